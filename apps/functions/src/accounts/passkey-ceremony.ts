import type { CallOutput } from "@dawnwatch/shared/contract";
import { warn } from "firebase-functions/logger";
import type { Context } from "../platform/context";
import { refundAllowances, spendAllowances } from "../platform/refundable-allowances";
import { refusal } from "../platform/refusals";
import { newChallenge, passkeyChallenges, takeTry } from "./challenges";
import { passkeyAllowances } from "./sign-in-limits";

/** Who a challenge is for: an account that adds a passkey, or (null) anyone who signs in. */
interface Party {
  userId: string | null;
  address: string;
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

export async function beginCeremony(
  ctx: Context,
  { userId, address }: Party,
  options: { challenge: string },
): Promise<CallOutput<"beginPasskeySignIn">> {
  await spendAllowances(ctx, passkeyAllowances(address));
  const ref = passkeyChallenges(ctx).doc();
  await ref.create({ ...newChallenge(ctx, 1), nonce: options.challenge, userId });
  // A callable would turn each undefined option into null, which authenticators refuse.
  return { challengeId: ref.id, options: JSON.parse(JSON.stringify(options)) };
}

/** Uses up the challenge, whether or not `verify` accepts the answer. */
export async function finishCeremony<Verdict extends { verified: boolean }>(
  ctx: Context,
  { challengeId, userId, address }: Party & { challengeId: string },
  verify: (expected: Expectations) => Promise<Verdict>,
): Promise<Verdict & { verified: true }> {
  const challenge = await takeTry(ctx, passkeyChallenges(ctx).doc(challengeId));
  if (challenge?.userId !== userId)
    throw refusal("invalid-argument", "The passkey request has expired. Try again.");
  const verdict = await verify({
    expectedChallenge: challenge.nonce,
    expectedOrigin: ctx.config.passkeyOrigins,
    expectedRPID: ctx.config.passkeyDomain,
    requireUserVerification: true,
  }).catch((error: unknown) => warn(`A passkey was refused: ${String(error).slice(0, 300)}`));
  if (!verdict?.verified) throw refusal("invalid-argument", "The passkey could not be verified");
  await refundAllowances(ctx, passkeyAllowances(address));
  return { ...verdict, verified: true };
}
