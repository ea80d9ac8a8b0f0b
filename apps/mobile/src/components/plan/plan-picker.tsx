import { ENTITLEMENTS, isAtLeast, PLAN_LABELS } from "@dawnwatch/shared/plans";
import { useState, type ReactNode } from "react";
import { LegalLinks } from "@/components/legal/legal-links";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useServices } from "@/contexts/services";
import { useAppSelector } from "@/store/hooks";
import { selectPlan } from "@/store/slices/session";
import { Benefits } from "./benefits";
import { Offers } from "./offers";
import { useCheckout } from "./use-checkout";

const { free, ...PAID_PLAN_LABELS } = PLAN_LABELS;
type PaidPlan = keyof typeof PAID_PLAN_LABELS;

const BENEFITS: Record<PaidPlan, string[]> = {
  premium: [
    "The full daily briefing and news feed",
    "Vulnerabilities with KEV, ENISA and EPSS",
    "Ransomware and breach indicators",
    `${ENTITLEMENTS.premium.alertLimit} alerts, in real time`,
  ],
  professional: [
    "Everything in Premium",
    "A monthly board report, as PDF and PPTX",
    "Advice mapped to ISO 27001, NIS 2 and DORA",
    `${ENTITLEMENTS.professional.alertLimit} alerts, and search back 5 years`,
  ],
};

export function PlanPicker({
  preselectProfessional,
}: {
  preselectProfessional: boolean;
}): ReactNode {
  const { billing } = useServices();
  const currentPlan = useAppSelector(selectPlan);
  const [plan, setPlan] = useState<PaidPlan>(
    preselectProfessional || currentPlan !== "free" ? "professional" : "premium",
  );
  const checkout = useCheckout();
  const ownsPlan = isAtLeast(currentPlan, plan);
  return (
    <>
      <SegmentedControl label="Plan" options={PAID_PLAN_LABELS} value={plan} onChange={setPlan} />
      <Benefits items={BENEFITS[plan]} />
      {ownsPlan && (
        <Banner
          icon="check"
          color="accent"
          text={`You have ${PLAN_LABELS[currentPlan]}. A subscription is changed or cancelled in your store account.`}
        />
      )}
      {!ownsPlan &&
        (billing ? (
          <Offers plan={plan} busy={checkout.busy} onSubscribe={checkout.startCheckout} />
        ) : (
          <Banner icon="info" text="Subscriptions cannot be bought in this version of Dawnwatch." />
        ))}
      <LegalLinks>
        {billing && (
          <Button
            label="Restore purchases"
            look="plain"
            onPress={() => checkout.startCheckout("restore")}
          />
        )}
      </LegalLinks>
    </>
  );
}
