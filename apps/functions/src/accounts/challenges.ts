import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import type { DocumentReference } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";

export const CHALLENGE_MINUTES = 10;

/** Something that a caller must answer, within a time and a number of tries. */
interface Challenge {
  triesLeft: number;
  expiresAt: string;
  purgeAt: Date;
}

export const passcodes = collection<Challenge & { email: string; codeHash: string }>("passcodes");

/** `userId` is the account that is adding a passkey, or null for a sign-in. */
export const passkeyChallenges = collection<Challenge & { nonce: string; userId: string | null }>(
  "passkeyChallenges",
);

export function newChallenge(ctx: Context, tries: number): Challenge {
  const end = addMs(ctx.realNow(), CHALLENGE_MINUTES * MINUTE_MS);
  return { triesLeft: tries, expiresAt: end.toISOString(), purgeAt: end };
}

/** A try is taken before its answer is looked at, so that racing guesses get no extra ones. */
export function takeTry<Stored extends Challenge>(
  ctx: Context,
  ref: DocumentReference<Stored>,
): Promise<Stored | undefined> {
  return guardedWrite(ref, (challenge) =>
    challenge && challenge.triesLeft > 0 && new Date(challenge.expiresAt) > ctx.realNow()
      ? { ...challenge, triesLeft: challenge.triesLeft - 1 }
      : undefined,
  );
}
