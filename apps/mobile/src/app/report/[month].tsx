import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanGate } from "@/components/plan/plan-gate";
import { ReportView } from "@/components/report/report-view";
import { DataScreen } from "@/components/ui/screen/screen";
import { useCall } from "@/hooks/use-call";

export default function ReportRoute(): ReactNode {
  return (
    <PlanGate feature="reports">
      <MonthlyReport month={useLocalSearchParams<{ month: string }>().month} />
    </PlanGate>
  );
}

function MonthlyReport({ month }: { month: string }): ReactNode {
  return (
    <DataScreen title="Report" ownHeading call={useCall("getReport", { month })}>
      {(report) => <ReportView report={report} />}
    </DataScreen>
  );
}
