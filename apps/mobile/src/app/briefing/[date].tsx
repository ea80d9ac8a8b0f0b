import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BriefingView } from "@/components/briefing/briefing-view";
import { useShareBriefing } from "@/components/briefing/use-share-briefing";
import { DataScreen } from "@/components/ui/screen/screen";
import { useCall } from "@/hooks/use-call";

export default function BriefingRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const call = useCall("getBriefing", { date });
  const share = useShareBriefing();
  return (
    <DataScreen title="Briefing" actions={call.data && [share(call.data)]} call={call}>
      {(briefing) => <BriefingView briefing={briefing} />}
    </DataScreen>
  );
}
