import Constants from "expo-constants";
import type { ReactNode } from "react";
import { AccountStatusBanner } from "@/components/account/account-status-banner";
import { NewsletterSwitch } from "@/components/newsletter/newsletter-switch";
import { AccountSettings } from "@/components/settings/account-settings";
import { LeaveAccount } from "@/components/settings/leave-account";
import { NotificationSettings } from "@/components/settings/notification-settings";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen/screen";
import { Group, Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deviceChanged, type AppearanceChoice } from "@/store/slices/device";
import { selectAccount } from "@/store/slices/session";

const APPEARANCE_LABELS: Record<AppearanceChoice, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

export default function SettingsRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const chosenAppearance = useAppSelector((state) => state.device.appearance);
  return (
    <Screen title="Settings">
      {account && <AccountStatusBanner />}
      <AccountSettings />
      <NotificationSettings />
      <Group title="Email">
        <NewsletterSwitch />
      </Group>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_LABELS}
          value={chosenAppearance}
          onChange={(appearance) => dispatch(deviceChanged({ appearance }))}
        />
      </Section>
      <Group title="About">
        <ListRow title="Data credits" href="/settings/credits" />
        <ListRow title="Terms" href="/terms" />
        <ListRow title="Privacy" href="/privacy" />
        <ListRow title="Version" value={Constants.expoConfig?.version} />
      </Group>
      {account && <LeaveAccount />}
    </Screen>
  );
}
