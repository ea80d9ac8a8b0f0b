import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import { refusal } from "../platform/refusals";
import { beginCeremony, finishCeremony } from "./passkey-ceremony";
import { passkeyRef, passkeys, passkeysOf } from "./stored-passkey";

const MAX_PASSKEYS = 10;
/** What clients send when no attestation is requested. `packed` is self attestation. */
const ATTESTATION_FORMATS = ["none", "packed"];

function requireBelowLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS)
    throw refusal("aborted", `An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
}

/** Verifying another format can download a revocation list from a URL that the caller supplies. */
function requireSupportedAttestation({ response }: RegistrationResponseJSON): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  if (!ATTESTATION_FORMATS.includes(attestation.get("fmt")))
    throw refusal("invalid-argument", "This kind of passkey is not supported");
}

export const beginPasskeyRegistration: CallHandler<"beginPasskeyRegistration"> = async (
  ctx,
  _,
  { user, address },
) => {
  const registered = await readAll(passkeysOf(ctx, user.id));
  requireBelowLimit(registered.length);
  const options = await generateRegistrationOptions({
    rpName: "Dawnwatch",
    rpID: ctx.config.passkeyDomain,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    excludeCredentials: registered.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return beginCeremony(ctx, { userId: user.id, address }, options);
};

export const finishPasskeyRegistration: CallHandler<"finishPasskeyRegistration"> = async (
  ctx,
  { challengeId, response, name },
  { user: { id: userId }, address },
) => {
  const registration = response as unknown as RegistrationResponseJSON;
  const { registrationInfo } = await finishCeremony(
    ctx,
    { challengeId, userId, address },
    async (expected) => {
      requireSupportedAttestation(registration);
      return verifyRegistrationResponse({ ...expected, response: registration });
    },
  );
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const ref = passkeyRef(ctx, credentialId);
  const passkey = { id: ref.id, name, createdAt: ctx.realNow().toISOString(), lastUsedAt: null };
  await ctx.db.runTransaction(async (transaction) => {
    requireBelowLimit((await transaction.get(passkeysOf(ctx, userId))).size);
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
