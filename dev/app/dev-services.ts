import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/lib/services";
import { APP_DOMAIN, originOf } from "../addresses";
import { localBilling } from "./local-billing";
import { createLocalPush } from "./local-push";

const STORAGE_PREFIX = "dev-run-";
const NOTICES: Record<string, string> = { sample: "Sample data", replay: "Replay" };

export function createDevServices(): Services {
  const content = process.env.EXPO_PUBLIC_CONTENT ?? "sample";
  return {
    loadBackend: async () => (await import("./emulator-backend")).emulatorBackend(),
    appUrl: originOf("app", APP_DOMAIN),
    storageName: `${STORAGE_PREFIX}${content}-${process.env.EXPO_PUBLIC_CONTENT_ID ?? 0}`,
    contentClockOffsetMs: Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0),
    contentNotice: NOTICES[content],
    billing: localBilling,
    push: createLocalPush(),
  };
}

/** Removes the storage of previous dev runs, which would exhaust the quota. */
export async function clearStaleStorage(storageName: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(STORAGE_PREFIX) && !key.startsWith(`${storageName}:`)),
  );
}
