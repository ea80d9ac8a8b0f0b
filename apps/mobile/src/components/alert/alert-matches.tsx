import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { ConfirmSheet } from "@/components/ui/sheet/confirm-sheet";
import { useSheet } from "@/components/ui/sheet/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { usePages } from "@/hooks/use-pages";
import { joinMetadata } from "@/lib/format";
import { goBack } from "@/lib/navigation";
import { deleteAlert } from "@/store/actions/alerts";
import { ALERT_TYPE_LABELS, describeAlertActivity, getAlertName } from "./alert-text";
import { MatchCard } from "./match-card";

export function AlertMatches({ id }: { id: string }): ReactNode {
  const alert = useCall("listAlerts", {}).data?.items.find((candidate) => candidate.id === id);
  const deleteAction = useAction();
  const [confirmation, showConfirmation] = useSheet();
  return (
    <>
      <ListScreen
        title={alert ? getAlertName(alert) : "Matches"}
        actions={
          alert && [
            {
              icon: "edit",
              label: "Edit alert",
              onPress: () => router.push({ pathname: "/alert-editor", params: { id } }),
            },
            { icon: "remove", label: "Delete alert", onPress: showConfirmation },
          ]
        }
        rows={usePages("listAlertMatches", { alertId: id })}
        getKey={(match) => match.itemId}
        renderRow={(match) => <MatchCard match={match} />}
        empty={
          <Notice
            icon="bell"
            title="No matches yet"
            text="Articles and CVEs that mention it will appear here as they arrive."
          />
        }
      >
        {alert && (
          <Text variant="caption" color="muted">
            {joinMetadata(ALERT_TYPE_LABELS[alert.type], describeAlertActivity(alert))}
          </Text>
        )}
      </ListScreen>
      <ConfirmSheet
        {...confirmation}
        title="Delete this alert?"
        text="Its matches go with it. Items that you saved stay."
        confirmLabel="Delete"
        action={deleteAction}
        onConfirm={() => deleteAction.run(deleteAlert(id), goBack)}
      />
    </>
  );
}
