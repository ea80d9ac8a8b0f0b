import { randomInt, timingSafeEqual } from "node:crypto";
import { PASSCODE_DIGITS } from "@dawnwatch/shared/limits";
import { GrpcStatus, type DocumentReference } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import type { CallHandler } from "../platform/calls";
import { keyedHash } from "../platform/hashes";
import { refundAllowances, spendAllowances } from "../platform/refundable-allowances";
import { refusal } from "../platform/refusals";
import { newChallenge, passcodes, takeTry } from "./challenges";
import { findOrCreateUser } from "./ensure-user";
import { passcodeMail } from "./passcode-mail";
import { getGuessAllowances, getSendAllowances, MAILS_PER_IP } from "./sign-in-limits";

const MAX_ATTEMPTS = 5;

/** Reads no account, so neither the response nor its latency reveals whether one exists. */
export const requestPasscode: CallHandler<"requestPasscode"> = async (
  ctx,
  { email },
  { address },
) => {
  const sendAllowances = getSendAllowances(email, address);
  await spendAllowances(ctx, [...sendAllowances, [MAILS_PER_IP, address]]);
  const ref = passcodes(ctx).doc();
  const code = String(randomInt(10 ** PASSCODE_DIGITS)).padStart(PASSCODE_DIGITS, "0");
  const codeHash = keyedHash(ctx, ref.id, code);
  await ref.create({ ...newChallenge(ctx, MAX_ATTEMPTS), email, codeHash });
  try {
    await ctx.mail.send(passcodeMail(email, code));
  } catch (error) {
    logError(`Sending the passcode for challenge ${ref.id} failed: ${String(error)}`);
    await Promise.all([ref.delete(), refundAllowances(ctx, sendAllowances)]);
    throw refusal("unavailable", "The code could not be sent. Check the address and try again.");
  }
  return { challengeId: ref.id };
};

export const verifyPasscode: CallHandler<"verifyPasscode"> = async (
  ctx,
  { challengeId, code, timezone },
  { address },
) => {
  const invalidCodeError = refusal("invalid-argument", "Invalid code", { field: "code" });
  const ref = passcodes(ctx).doc(challengeId);
  const challenge = await takeTry(ctx, ref);
  if (!challenge) throw invalidCodeError;

  const { email, codeHash } = challenge;
  const guessAllowances = getGuessAllowances(email, address);
  await spendAllowances(ctx, guessAllowances);
  const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(keyedHash(ctx, ref.id, code)));
  if (!isMatch || !(await redeemChallenge(ref))) throw invalidCodeError;

  const [user] = await Promise.all([
    findOrCreateUser(ctx, email, timezone ?? undefined),
    refundAllowances(ctx, [...guessAllowances, ...getSendAllowances(email, address)]),
  ]);
  return { token: await ctx.auth.createCustomToken(user.id) };
};

/** Deletes the challenge. Returns true for only one of any concurrent callers. */
async function redeemChallenge(ref: DocumentReference): Promise<boolean> {
  try {
    await ref.delete({ exists: true });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}
