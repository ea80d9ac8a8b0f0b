import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PushPermission } from "@/lib/push";
import { systemPrompt } from "./system-prompt";

const STORAGE_KEY = "local-push-permission";

export async function getPermission(): Promise<PushPermission> {
  return ((await AsyncStorage.getItem(STORAGE_KEY)) as PushPermission | null) ?? "undetermined";
}

export async function requestPermission(): Promise<PushPermission> {
  const permission = await systemPrompt(
    "Allow notifications?",
    "Local notifications show while the app is open.",
    { denied: "Don’t allow", granted: "Allow" },
  );
  await AsyncStorage.setItem(STORAGE_KEY, permission);
  return permission;
}
