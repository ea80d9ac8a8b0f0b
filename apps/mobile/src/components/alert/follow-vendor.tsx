import { appPaths } from "@dawnwatch/shared/app-paths";
import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import { ALERT_VALUE_LENGTH } from "@dawnwatch/shared/limits";
import { splitWords } from "@dawnwatch/shared/words";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { saveAlert } from "@/store/actions/alerts";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";

const companyKey = (name: string): string => splitWords(withoutLegalSuffix(name)).join(" ");

export function FollowVendor({ vendor }: { vendor: string }): ReactNode {
  const { alerts } = useAppSelector(selectEntitlements);
  const { data } = useCall("listAlerts", {}, alerts);
  const following = useAction(`Not following ${vendor}`);
  const alert = data?.items.find(
    ({ type, value }) => type === "company" && companyKey(value) === companyKey(vendor),
  );
  if (alert)
    return (
      <Button
        label={`Following ${vendor}`}
        icon="check"
        look="secondary"
        onPress={() => router.push(appPaths.alertMatches(alert.id))}
      />
    );

  function follow(): void {
    if (!alerts) return router.push("/paywall");
    // The reader shortens a name that is too long for an alert.
    if (vendor.length > ALERT_VALUE_LENGTH.max)
      return router.push({ pathname: "/alert-editor", params: { company: vendor } });
    void following.run(saveAlert({ type: "company", value: vendor, push: true }));
  }

  return <Button label={`Follow ${vendor}`} icon="follow" busy={following.busy} onPress={follow} />;
}
