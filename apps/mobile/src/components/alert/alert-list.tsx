import { appPaths } from "@dawnwatch/shared/app-paths";
import type { Alert } from "@dawnwatch/shared/models/alert";
import { ALERT_TYPES } from "@dawnwatch/shared/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PushUnavailable } from "@/components/settings/push-unavailable";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { DataScreen } from "@/components/ui/screen/screen";
import { Group } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCall } from "@/hooks/use-call";
import { describeAlertActivity, getAlertName } from "./alert-text";

const GROUP_TITLES = { company: "Companies", term: "Terms", sector: "Sectors" };

const openAlertEditor = (): void => router.push("/alert-editor");

export function AlertList(): ReactNode {
  return (
    <DataScreen
      kind="tab"
      title="Alerts"
      actions={[{ icon: "add", label: "Add alert", onPress: openAlertEditor }]}
      call={useCall("listAlerts", {})}
    >
      {({ items, limit }) => (
        <>
          <Text variant="caption" color="muted">
            {items.length} / {limit} followed
          </Text>
          {items.some((alert) => alert.push) && <PushUnavailable />}
          {ALERT_TYPES.map((type) => (
            <Group key={type} title={GROUP_TITLES[type]}>
              {items
                .filter((alert) => alert.type === type)
                .map((alert) => (
                  <AlertRow key={alert.id} alert={alert} />
                ))}
            </Group>
          ))}
          {items.length === 0 && (
            <Notice
              icon="bell"
              title="Follow what matters to you"
              text="Your suppliers, your products, your sector: Dawnwatch tells you when they are in the news or have a new CVE."
            >
              <Button label="Follow something" icon="add" onPress={openAlertEditor} />
            </Notice>
          )}
        </>
      )}
    </DataScreen>
  );
}

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const statusIndicator = alert.paused ? (
    <Badge label="Paused" color="medium" />
  ) : (
    <View accessible role="img" aria-label={alert.push ? "Push on" : "Push off"}>
      <Icon name={alert.push ? "bell" : "bellOff"} size={16} color="muted" />
    </View>
  );
  return (
    <ListRow
      title={getAlertName(alert)}
      detail={describeAlertActivity(alert)}
      trailing={statusIndicator}
      href={appPaths.alertMatches(alert.id)}
    />
  );
}
