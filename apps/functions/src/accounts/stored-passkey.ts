import type { Passkey } from "@dawnwatch/shared/models/account";
import type { DocumentReference, Query } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";

interface StoredPasskey extends Passkey {
  userId: string;
  credentialId: string;
  publicKey: Uint8Array;
  /** The authenticator's count of signatures; one that goes back betrays a clone. */
  counter: number;
}

export const passkeys = collection<StoredPasskey>("passkeys");

export function passkeyRef(ctx: Context, credentialId: string): DocumentReference<StoredPasskey> {
  return passkeys(ctx).doc(stableId(credentialId));
}

export function passkeysOf(ctx: Context, userId: string): Query<StoredPasskey> {
  return passkeys(ctx).where("userId", "==", userId);
}
