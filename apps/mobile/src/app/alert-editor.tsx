import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AlertEditor } from "@/components/alert/alert-editor";
import { PlanGate } from "@/components/plan/plan-gate";

export default function AlertEditorRoute(): ReactNode {
  const { id, company } = useLocalSearchParams<{ id?: string; company?: string }>();
  return (
    <PlanGate feature="alerts" kind="modal">
      <AlertEditor id={id} company={company} />
    </PlanGate>
  );
}
