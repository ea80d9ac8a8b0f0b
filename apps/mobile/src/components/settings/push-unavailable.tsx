import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Banner } from "@/components/ui/banner";
import { useServices } from "@/contexts/services";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { toastShown } from "@/store/slices/view";

/** Beside any push toggle: says so when no push can arrive, and how to change that. */
export function PushUnavailable(): ReactNode {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const denied = useAppSelector((state) => state.device.pushPermission === "denied");
  if (!push)
    return (
      <Banner
        icon="bellOff"
        text="This version of Dawnwatch has no notifications. Alerts still collect their matches."
      />
    );
  if (!denied) return null;

  function enable(): void {
    // A page cannot open the browser's settings.
    if (Platform.OS === "web")
      dispatch(
        toastShown({
          title: "Allow notifications for this site",
          body: "The site’s settings are beside the address bar.",
        }),
      );
    else void openSettings();
  }

  return (
    <Banner
      icon="bellOff"
      text="Notifications are off for Dawnwatch. Alerts still collect their matches."
      action={{ label: "Enable in system settings", onPress: enable }}
    />
  );
}
