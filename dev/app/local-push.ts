import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { Push, ReceivedPush } from "@/lib/push";
import { originOf } from "../addresses";
import { DEV_HOST } from "./dev-host";
import { getPermission, requestPermission } from "./push-permission";
import { randomId } from "./random-id";

const TOKEN_KEY = "local-push-token";
const POLL_MS = 3000;

/** Raises this device's pushes from the dev server's outbox, on a timer and after each sync. */
export function localPush(): Push {
  const handlers = new Set<(push: ReceivedPush) => void>();
  const raisedIds = new Set<string>();
  let registration: Promise<string> | undefined;

  async function raiseNew(): Promise<void> {
    if (!registration) return;
    const response = await fetch(`${originOf("inbox", DEV_HOST)}/push?token=${await registration}`);
    const newestFirst: Omit<ReceivedPush, "tapped">[] = await response.json();
    for (const push of newestFirst.reverse().filter(({ id }) => !raisedIds.has(id))) {
      raisedIds.add(push.id);
      for (const handler of handlers) handler({ ...push, tapped: false });
    }
  }

  // Offline, pushes wait in the outbox for the next poll.
  const catchUp = (): void => void raiseNew().catch(() => undefined);

  return {
    getPermission,
    requestPermission,
    catchUp,
    registerToken: async () => ({
      token: await (registration ??= deviceToken()),
      platform: Platform.OS,
    }),
    onReceive(handler) {
      handlers.add(handler);
      const timer = setInterval(catchUp, POLL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}

async function deviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}
