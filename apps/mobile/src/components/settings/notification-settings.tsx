import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { Group, Section } from "@/components/ui/section";
import { Sheet, useSheet } from "@/components/ui/sheet/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services";
import { usePreferences } from "@/hooks/use-preferences";
import { formatHour } from "@/lib/format";
import { requestPushPermission } from "@/store/actions/push";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";
import { PushUnavailable } from "./push-unavailable";

const PUSH_SETTINGS = [
  {
    field: "briefingPush",
    title: "Daily briefing",
    detail: "A push at your briefing time",
    paid: false,
  },
  {
    field: "alertPush",
    title: "Real-time alerts",
    detail: "When something you follow is in the news",
    paid: true,
  },
  {
    field: "criticalCvePush",
    title: "Critical CVEs",
    detail: "Exploited flaws at once, other critical ones daily",
    paid: true,
  },
] as const;

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function NotificationSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const [preferences, updatePreferences] = usePreferences();
  const { realtimePush } = useAppSelector(selectEntitlements);
  const isPermissionUndetermined = useAppSelector(
    (state) => state.device.pushPermission === "undetermined",
  );
  const [hourSheet, showHourSheet] = useSheet();

  function setPushEnabled(field: (typeof PUSH_SETTINGS)[number]["field"], on: boolean): void {
    updatePreferences({ [field]: on });
    if (on && preferences) void dispatch(requestPushPermission());
  }

  function selectHour(briefingHour: number): void {
    updatePreferences({ briefingHour });
    hourSheet.onClose();
  }

  return (
    <Section title="Notifications">
      <PushUnavailable />
      <Group>
        <ListRow
          title="Briefing time"
          value={preferences ? formatHour(preferences.briefingHour) : "Sign in to set"}
          onPress={preferences ? showHourSheet : () => router.push("/sign-in")}
        />
        {PUSH_SETTINGS.map(({ field, title, detail, paid }) =>
          paid && !realtimePush ? (
            <ListRow key={field} title={title} value="With Premium" href="/paywall" />
          ) : (
            // Shown as off until this device has requested permission, regardless of the preference.
            <SwitchRow
              key={field}
              title={title}
              detail={detail}
              disabled={!push}
              on={!isPermissionUndetermined && !!preferences?.[field]}
              onChange={(on) => setPushEnabled(field, on)}
            />
          ),
        )}
      </Group>
      <Sheet title="Briefing time" {...hourSheet}>
        <Text color="muted">
          The daily push and the newsletter arrive at this hour, wherever you are.
        </Text>
        <ChipRow role="radiogroup" aria-label="Hour">
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={formatHour(hour)}
              selected={hour === preferences?.briefingHour}
              onPress={() => selectHour(hour)}
              style={styles.hour}
            />
          ))}
        </ChipRow>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Wide enough for the check mark, so that the hours stay in columns.
  hour: { minWidth: 84 },
});
