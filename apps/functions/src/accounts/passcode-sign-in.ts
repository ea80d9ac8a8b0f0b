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
import { guessAllowances, sendAllowances } from "./sign-in-limits";

const TRIES = 5;

/** Never looks for an account, so neither its reply nor its speed tells whether there is one. */
export const requestPasscode: CallHandler<"requestPasscode"> = async (ctx, { email }, caller) => {
  const allowances = sendAllowances(email, caller.address);
  await spendAllowances(ctx, allowances);
  const ref = passcodes(ctx).doc();
  const code = String(randomInt(10 ** PASSCODE_DIGITS)).padStart(PASSCODE_DIGITS, "0");
  await ref.create({ ...newChallenge(ctx, TRIES), email, codeHash: keyedHash(ctx, ref.id, code) });
  try {
    await ctx.mail.send(passcodeMail(email, code));
  } catch (error) {
    logError(`A passcode could not be mailed: ${String(error)}`);
    await Promise.all([ref.delete(), refundAllowances(ctx, allowances)]);
    throw refusal("unavailable", "The code could not be sent. Check the address and try again.");
  }
  return { challengeId: ref.id };
};

export const verifyPasscode: CallHandler<"verifyPasscode"> = async (
  ctx,
  { challengeId, code, timezone },
  { address },
) => {
  const invalid = refusal("invalid-argument", "Invalid code", { field: "code" });
  const ref = passcodes(ctx).doc(challengeId);
  const challenge = await takeTry(ctx, ref);
  if (!challenge) throw invalid;

  const { email, codeHash } = challenge;
  const guesses = guessAllowances(email, address);
  await spendAllowances(ctx, guesses);
  const matches = timingSafeEqual(Buffer.from(codeHash), Buffer.from(keyedHash(ctx, ref.id, code)));
  if (!matches || !(await redeem(ref))) throw invalid;

  const [user] = await Promise.all([
    findOrCreateUser(ctx, email, timezone ?? undefined),
    refundAllowances(ctx, [...guesses, ...sendAllowances(email, address)]),
  ]);
  return { token: await ctx.auth.createCustomToken(user.id) };
};

/** True for one caller only, however many hold the right code. */
async function redeem(ref: DocumentReference): Promise<boolean> {
  try {
    await ref.delete({ exists: true });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}
