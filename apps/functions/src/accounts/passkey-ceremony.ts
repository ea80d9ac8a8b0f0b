import type { CallOutput } from "@dawnwatch/shared/contract";
import { HttpsError } from "firebase-functions/https";
import { warn } from "firebase-functions/logger";
import type { Context } from "../platform/context";
import { refundAllowances, spendAllowances } from "../platform/refundable-allowances";
import { refusal } from "../platform/refusals";
import { newChallenge, passkeyChallenges, takeTry } from "./challenges";
import { getPasskeyAllowances } from "./sign-in-limits";

interface CeremonyCaller {
  /** The account that registers a passkey, or null for a sign-in. */
  userId: string | null;
  address: string;
}

interface VerificationOptions {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Stores the challenge of a WebAuthn registration or authentication ceremony. */
export async function beginCeremony(
  ctx: Context,
  { userId, address }: CeremonyCaller,
  options: { challenge: string },
): Promise<CallOutput<"beginPasskeySignIn">> {
  await spendAllowances(ctx, getPasskeyAllowances(address));
  const ref = passkeyChallenges(ctx).doc();
  await ref.create({ ...newChallenge(ctx, 1), nonce: options.challenge, userId });
  // The callable protocol encodes undefined as null, which authenticators reject.
  return { challengeId: ref.id, options: JSON.parse(JSON.stringify(options)) };
}

/** Consumes the challenge, whether or not `verify` succeeds. */
export async function finishCeremony<Result extends { verified: boolean }>(
  ctx: Context,
  { challengeId, userId, address }: CeremonyCaller & { challengeId: string },
  verify: (options: VerificationOptions) => Promise<Result>,
): Promise<Result & { verified: true }> {
  const challenge = await takeTry(ctx, passkeyChallenges(ctx).doc(challengeId));
  if (challenge?.userId !== userId)
    throw refusal("invalid-argument", "The passkey request has expired. Try again.");
  const result = await verify({
    expectedChallenge: challenge.nonce,
    expectedOrigin: ctx.config.passkeyOrigins,
    expectedRPID: ctx.config.passkeyDomain,
    requireUserVerification: true,
  }).catch((error: unknown) => {
    if (error instanceof HttpsError) throw error;
    warn(`Verification of passkey challenge ${challengeId} failed: ${String(error).slice(0, 300)}`);
  });
  if (!result?.verified) throw refusal("invalid-argument", "The passkey could not be verified");
  await refundAllowances(ctx, getPasskeyAllowances(address));
  return { ...result, verified: true };
}
