import type { ReactNode } from "react";
import { ReportList } from "@/components/report/report-list";
import { PlanGate } from "@/components/plan/plan-gate";

export default function ReportsRoute(): ReactNode {
  return (
    <PlanGate feature="reports" kind="tab">
      <ReportList />
    </PlanGate>
  );
}
