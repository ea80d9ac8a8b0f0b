import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AlertMatches } from "@/components/alert/alert-matches";
import { PlanGate } from "@/components/plan/plan-gate";

export default function AlertMatchesRoute(): ReactNode {
  return (
    <PlanGate feature="alerts">
      <AlertMatches id={useLocalSearchParams<{ id: string }>().id} />
    </PlanGate>
  );
}
