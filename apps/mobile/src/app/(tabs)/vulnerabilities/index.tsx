import type { ReactNode } from "react";
import { CveList } from "@/components/cve/cve-list";
import { PlanGate } from "@/components/plan/plan-gate";

export default function VulnerabilitiesRoute(): ReactNode {
  return (
    <PlanGate feature="vulnerabilities" kind="tab">
      <CveList />
    </PlanGate>
  );
}
