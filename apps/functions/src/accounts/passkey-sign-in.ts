import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from "@simplewebauthn/server";
import type { CallHandler } from "../platform/calls";
import { refusal } from "../platform/refusals";
import { beginCeremony, finishCeremony } from "./passkey-ceremony";
import { passkeyRef } from "./stored-passkey";

/** Names no credential: the device offers its own, so nothing is told about any account. */
export const beginPasskeySignIn: CallHandler<"beginPasskeySignIn"> = async (ctx, _, { address }) =>
  beginCeremony(
    ctx,
    { userId: null, address },
    await generateAuthenticationOptions({
      rpID: ctx.config.passkeyDomain,
      userVerification: "required",
    }),
  );

export const finishPasskeySignIn: CallHandler<"finishPasskeySignIn"> = async (
  ctx,
  { challengeId, response },
  { address },
) => {
  const ref = passkeyRef(ctx, typeof response.id === "string" ? response.id : "");
  const passkey = (await ref.get()).data();
  if (!passkey)
    throw refusal("invalid-argument", "This passkey is not registered. Sign in with a code.");
  const { credentialId: id, publicKey, counter, userId } = passkey;
  const { authenticationInfo } = await finishCeremony(
    ctx,
    { challengeId, userId: null, address },
    (expected) =>
      verifyAuthenticationResponse({
        ...expected,
        response: response as unknown as AuthenticationResponseJSON,
        credential: { id, publicKey: new Uint8Array(publicKey), counter },
      }),
  );
  await ref.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: ctx.realNow().toISOString(),
  });
  return { token: await ctx.auth.createCustomToken(userId) };
};
