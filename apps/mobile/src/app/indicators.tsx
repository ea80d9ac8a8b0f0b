import type { ReactNode } from "react";
import { IndicatorCards } from "@/components/indicator/indicator-cards";
import { PlanGate } from "@/components/plan/plan-gate";
import { DataScreen } from "@/components/ui/screen/screen";
import { useCall } from "@/hooks/use-call";

export default function IndicatorsRoute(): ReactNode {
  return (
    <PlanGate feature="indicators">
      <Indicators />
    </PlanGate>
  );
}

function Indicators(): ReactNode {
  return (
    <DataScreen title="Indicators" call={useCall("getIndicators", {})}>
      {(indicator) => <IndicatorCards indicator={indicator} />}
    </DataScreen>
  );
}
