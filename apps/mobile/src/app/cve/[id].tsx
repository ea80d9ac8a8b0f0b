import { asCveId } from "@dawnwatch/shared/cve-ids";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CveView } from "@/components/cve/cve-view";
import { DataScreen } from "@/components/ui/screen/screen";
import { useDetail } from "@/hooks/use-detail";
import { useItemActions } from "@/hooks/use-item-actions";

export default function CveRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const call = useDetail("cve", asCveId(id) ?? id);
  return (
    <DataScreen
      title={call.data?.id ?? "Vulnerability"}
      ownHeading
      actions={useItemActions(call.data)}
      call={call}
    >
      {(cve) => <CveView cve={cve} />}
    </DataScreen>
  );
}
