import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { Push, ReceivedPush } from "@/lib/push";
import { originOf } from "../addresses";
import { DEV_HOST } from "./dev-host";
import { getPermission, requestPermission } from "./push-permission";
import { randomId } from "./random-id";

const TOKEN_KEY = "local-push-token";
const POLL_INTERVAL_MS = 3000;

/** Polls the dev server's outbox on an interval and after each sync. */
export function createLocalPush(): Push {
  const handlers = new Set<(push: ReceivedPush) => void>();
  const deliveredIds = new Set<string>();
  let tokenPromise: Promise<string> | undefined;

  async function deliverNewPushes(): Promise<void> {
    if (!tokenPromise) return;
    const response = await fetch(`${originOf("inbox", DEV_HOST)}/push?token=${await tokenPromise}`);
    const pushes: Omit<ReceivedPush, "tapped">[] = await response.json();
    for (const push of pushes.reverse().filter(({ id }) => !deliveredIds.has(id))) {
      deliveredIds.add(push.id);
      for (const handler of handlers) handler({ ...push, tapped: false });
    }
  }

  // A failed poll is retried by the next one.
  const pollMessages = (): void => void deliverNewPushes().catch(() => undefined);

  return {
    getPermission,
    requestPermission,
    pollMessages,
    registerToken: async () => ({
      token: await (tokenPromise ??= getDeviceToken()),
      platform: Platform.OS,
    }),
    onReceive(handler) {
      handlers.add(handler);
      const timer = setInterval(pollMessages, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}

async function getDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}
