import { router } from "expo-router";
import type { ReactNode } from "react";
import { TodayView } from "@/components/briefing/today-view";
import { READING_ACTIONS } from "@/components/shell/header-actions";
import { DataScreen } from "@/components/ui/screen/screen";
import { useCall } from "@/hooks/use-call";

export default function TodayRoute(): ReactNode {
  return (
    <DataScreen
      kind="tab"
      title="Today"
      actions={[
        ...READING_ACTIONS,
        { icon: "settings", label: "Settings", onPress: () => router.push("/settings") },
      ]}
      call={useCall("getBriefing", {})}
    >
      {(briefing) => <TodayView briefing={briefing} />}
    </DataScreen>
  );
}
