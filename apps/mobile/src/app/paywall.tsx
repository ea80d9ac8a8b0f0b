import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanPicker } from "@/components/plan/plan-picker";
import { Screen } from "@/components/ui/screen/screen";
import { Heading } from "@/components/ui/text";

export default function PaywallRoute(): ReactNode {
  const { plan } = useLocalSearchParams<{ plan?: string }>();
  return (
    <Screen kind="modal" title="Plans" ownHeading>
      <Heading level={1} variant="title">
        Know what to act on, every morning
      </Heading>
      <PlanPicker preselectProfessional={plan === "professional"} />
    </Screen>
  );
}
