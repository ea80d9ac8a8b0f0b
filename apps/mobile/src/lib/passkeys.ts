import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import type * as Passkeys from "react-native-passkeys";
import type { Failure } from "./backend/failure";

type Json = Record<string, unknown>;

/** Expo Go lacks the native module, and importing the library there throws. */
export function supportsPasskeys(): boolean {
  if (Platform.OS === "web") return "PublicKeyCredential" in globalThis;
  return requireOptionalNativeModule("ReactNativePasskeys") !== null;
}

export function getDeviceName(): string {
  return Platform.select({
    ios: "Apple device",
    android: "Android device",
    default: "Web browser",
  });
}

export function createPasskey(options: Json): Promise<Json> {
  return requestCredential(
    ({ create }) => create(options as Parameters<typeof create>[0]),
    "No passkey was added. This device may already have one for your account.",
  );
}

export function getPasskeyAssertion(options: Json): Promise<Json> {
  return requestCredential(
    ({ get }) => get(options as Parameters<typeof get>[0]),
    "No passkey was used. Sign in with a code instead.",
  );
}

/** Platforms report cancellation and a missing passkey identically, so `message` covers both. */
async function requestCredential(
  sendRequest: (library: typeof Passkeys) => Promise<object | null>,
  message: string,
): Promise<Json> {
  const credential = await import("react-native-passkeys").then(sendRequest).catch(() => null);
  if (!credential) throw { kind: "rejected", message } satisfies Failure;
  // Removes methods and undefined fields, which a callable would serialize as null.
  return JSON.parse(JSON.stringify(credential));
}
