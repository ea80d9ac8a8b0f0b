import { ENTITLEMENTS, leastPlanWith, PLAN_LABELS } from "@dawnwatch/shared/plans";
import type { PropsWithChildren, ReactNode } from "react";
import type { HeaderProps } from "@/components/ui/header/header-start";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { UpgradeButtons } from "@/components/ui/upgrade-buttons";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";
import { Benefits } from "./benefits";

const PITCHES = {
  vulnerabilities: {
    screenTitle: "Vulnerabilities",
    icon: "shield",
    title: "Know what to patch first",
    benefits: [
      "Every new CVE, with its severity",
      "What attackers exploit today, from CISA and ENISA",
      "What they are likely to exploit next",
    ],
  },
  indicators: {
    screenTitle: "Indicators",
    icon: "chart",
    title: "See the month at a glance",
    benefits: ["Which sectors ransomware hit", "Whether data breaches are rising"],
  },
  alerts: {
    screenTitle: "Alerts",
    icon: "bell",
    title: "Hear it first, and only once",
    benefits: [
      `Follow ${ENTITLEMENTS.premium.alertLimit} companies, terms or sectors`,
      "A push within minutes, never a flood",
      "Alerts from an earlier plan resume as they were",
    ],
  },
  reports: {
    screenTitle: "Reports",
    icon: "report",
    title: "Brief the board every month",
    benefits: [
      "Key events and recommendations",
      "Mapped to ISO 27001, NIS 2 and DORA",
      "As PDF and editable PPTX",
    ],
  },
} as const;

/** Shows its screen to readers whose plan has the feature, and what it offers to the rest. */
export function PlanGate({
  feature,
  kind,
  children,
}: PropsWithChildren<{ feature: keyof typeof PITCHES } & Pick<HeaderProps, "kind">>): ReactNode {
  const entitlements = useAppSelector(selectEntitlements);
  if (entitlements[feature]) return children;
  const { screenTitle, icon, title, benefits } = PITCHES[feature];
  const plan = leastPlanWith(feature);
  return (
    <Screen title={screenTitle} kind={kind}>
      <Notice icon={icon} title={title} text={`Part of ${PLAN_LABELS[plan]}`}>
        <Benefits items={benefits} />
        <UpgradeButtons plan={plan} />
      </Notice>
    </Screen>
  );
}
