import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";

export function AlertLimitBanner(): ReactNode {
  const { alertLimit } = useAppSelector(selectEntitlements);
  const most = ENTITLEMENTS.professional.alertLimit;
  const upgrade = {
    label: `Get ${most} with Professional`,
    onPress: () => router.push("/paywall?plan=professional"),
  };
  return (
    <Banner
      icon="lock"
      text={`Limit reached. Your plan has ${alertLimit} alerts; delete one to add another.`}
      action={alertLimit < most ? upgrade : undefined}
    />
  );
}
