import type { Plan } from "@dawnwatch/shared/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";
import { Button } from "./button";

/** `plan` is preselected on the paywall. */
export function UpgradeButtons({ plan }: { plan?: Plan }): ReactNode {
  const signedIn = useAppSelector((state) => selectAccount(state) !== null);
  return (
    <>
      <Button
        label="See plans"
        onPress={() => router.push({ pathname: "/paywall", params: { plan } })}
      />
      {!signedIn && (
        <Button
          label="Subscribed already? Sign in"
          look="plain"
          onPress={() => router.push("/sign-in")}
        />
      )}
    </>
  );
}
