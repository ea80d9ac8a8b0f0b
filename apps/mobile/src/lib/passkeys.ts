import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import type * as Passkeys from "react-native-passkeys";
import type { Failure } from "./backend/failure";

type Json = Record<string, unknown>;

/** Expo Go lacks the native module, and importing the library there throws. */
export function passkeysAvailable(): boolean {
  if (Platform.OS === "web") return "PublicKeyCredential" in globalThis;
  return requireOptionalNativeModule("ReactNativePasskeys") !== null;
}

export function thisDeviceName(): string {
  return Platform.select({
    ios: "Apple device",
    android: "Android device",
    default: "Web browser",
  });
}

export function createPasskey(options: Json): Promise<Json> {
  return askDevice(
    ({ create }) => create(options as Parameters<typeof create>[0]),
    "No passkey was added. This device may already have one for your account.",
  );
}

export function presentPasskey(options: Json): Promise<Json> {
  return askDevice(
    ({ get }) => get(options as Parameters<typeof get>[0]),
    "No passkey was used. Sign in with a code instead.",
  );
}

/** Platforms hide whether the reader declined or had no passkey, so both get one message. */
async function askDevice(
  ask: (library: typeof Passkeys) => Promise<object | null>,
  message: string,
): Promise<Json> {
  const credential = await import("react-native-passkeys").then(ask).catch(() => null);
  if (!credential) throw { kind: "refused", message } satisfies Failure;
  // Drops the library's methods, and the absent fields that a callable would send as null.
  return JSON.parse(JSON.stringify(credential));
}
