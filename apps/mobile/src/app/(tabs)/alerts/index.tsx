import type { ReactNode } from "react";
import { AlertList } from "@/components/alert/alert-list";
import { PlanGate } from "@/components/plan/plan-gate";

export default function AlertsRoute(): ReactNode {
  return (
    <PlanGate feature="alerts" kind="tab">
      <AlertList />
    </PlanGate>
  );
}
