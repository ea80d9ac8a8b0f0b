import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from "@simplewebauthn/server";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import { refusal } from "../platform/refusals";
import { beginCeremony, finishCeremony } from "./passkey-ceremony";
import { passkeyRef, passkeys, passkeysOf } from "./stored-passkey";

const MAX_PASSKEYS = 10;

function requireRoom(held: number): void {
  if (held >= MAX_PASSKEYS)
    throw refusal("aborted", `An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
}

export const beginPasskeyRegistration: CallHandler<"beginPasskeyRegistration"> = async (
  ctx,
  _,
  { user, address },
) => {
  const held = await readAll(passkeysOf(ctx, user.id));
  requireRoom(held.length);
  const options = await generateRegistrationOptions({
    rpName: "Dawnwatch",
    rpID: ctx.config.passkeyDomain,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return beginCeremony(ctx, { userId: user.id, address }, options);
};

export const finishPasskeyRegistration: CallHandler<"finishPasskeyRegistration"> = async (
  ctx,
  { challengeId, response, name },
  { user: { id: userId }, address },
) => {
  const { registrationInfo } = await finishCeremony(
    ctx,
    { challengeId, userId, address },
    (expected) =>
      verifyRegistrationResponse({
        ...expected,
        response: response as unknown as RegistrationResponseJSON,
      }),
  );
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const ref = passkeyRef(ctx, credentialId);
  const passkey = { id: ref.id, name, createdAt: ctx.realNow().toISOString(), lastUsedAt: null };
  await ctx.db.runTransaction(async (transaction) => {
    requireRoom((await transaction.get(passkeysOf(ctx, userId))).size);
    if ((await transaction.get(ref)).exists)
      throw refusal("already-exists", "This passkey is already registered");
    transaction.create(ref, { ...passkey, userId, credentialId, publicKey, counter });
  });
  return passkey;
};

export const deletePasskey: CallHandler<"deletePasskey"> = async (ctx, { id }, { user }) => {
  const passkey = await passkeys(ctx).doc(id).get();
  if (passkey.data()?.userId !== user.id) throw refusal("not-found", "No such passkey");
  await passkey.ref.delete();
  return {};
};
