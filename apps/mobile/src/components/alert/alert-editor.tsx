import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { DataScreen } from "@/components/ui/screen/screen";
import { useCall } from "@/hooks/use-call";
import { AlertForm } from "./alert-form";

/** Changes the alert with that `id`, or makes a new one, starting from `company`. */
export function AlertEditor({ id, company = "" }: { id?: string; company?: string }): ReactNode {
  return (
    <DataScreen
      kind="modal"
      title={id ? "Edit alert" : "New alert"}
      call={useCall("listAlerts", {})}
    >
      {({ items, limit }) => {
        if (!id)
          return (
            <AlertForm
              initial={{ type: "company", value: company, push: true, minSeverity: null }}
              atLimit={items.length >= limit}
            />
          );
        const alert = items.find((candidate) => candidate.id === id);
        return alert ? (
          <AlertForm initial={alert} atLimit={false} />
        ) : (
          <Notice
            icon="bellOff"
            title="This alert is gone"
            text="It was deleted. You can add it again from Alerts."
          />
        );
      }}
    </DataScreen>
  );
}
