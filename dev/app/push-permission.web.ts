import type { PushPermission } from "@/lib/push";

/** The browser's own permission for notifications. */
export async function getPermission(): Promise<PushPermission> {
  const { state } = await navigator.permissions.query({ name: "notifications" });
  return state === "prompt" ? "undetermined" : state;
}

export async function requestPermission(): Promise<PushPermission> {
  await Notification.requestPermission();
  return getPermission();
}
