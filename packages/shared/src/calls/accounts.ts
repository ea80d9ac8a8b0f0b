import { z } from "zod";
import { PASSCODE_DIGITS } from "../limits";
import { Account, Passkey, Timezone } from "../models/account";
import { DocumentId, Email } from "../models/common";
import { forAnyone, forSignedIn, Nothing } from "./access";

/** Takes a code as it is pasted: "123 456" or "123-456". */
export const Passcode = z
  .string()
  .max(40)
  .overwrite((code) => code.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
  .regex(new RegExp(`^\\d{${PASSCODE_DIGITS}}$`), `Enter the ${PASSCODE_DIGITS}-digit code`);

/** WebAuthn's JSON forms, which the passkey libraries check at both ends. */
const WebAuthnJson = z.record(z.string(), z.unknown());
const PasskeyChallenge = z.object({ challengeId: z.string(), options: WebAuthnJson });
const PasskeyAnswer = z.object({ challengeId: DocumentId, response: WebAuthnJson });
const CustomToken = z.object({ token: z.string() });

export const accountCalls = {
  requestPasscode: {
    ...forAnyone,
    input: z.object({ email: Email }),
    output: z.object({ challengeId: z.string() }),
  },
  verifyPasscode: {
    ...forAnyone,
    // A new account starts in the phone's time zone.
    input: z.object({
      challengeId: DocumentId,
      code: Passcode,
      timezone: Timezone.nullish().catch(null),
    }),
    output: CustomToken,
  },
  beginPasskeySignIn: { ...forAnyone, input: Nothing, output: PasskeyChallenge },
  finishPasskeySignIn: { ...forAnyone, input: PasskeyAnswer, output: CustomToken },
  beginPasskeyRegistration: { ...forSignedIn, input: Nothing, output: PasskeyChallenge },
  finishPasskeyRegistration: {
    ...forSignedIn,
    input: PasskeyAnswer.extend({ name: z.string().trim().min(1).max(60) }),
    output: Passkey,
  },
  deletePasskey: { ...forSignedIn, input: z.object({ id: DocumentId }), output: Nothing },
  getAccount: { ...forSignedIn, input: Nothing, output: Account },
  syncPurchase: {
    ...forSignedIn,
    input: z.object({ receipt: z.string().min(1).max(100_000) }),
    output: Account,
  },
  deleteAccount: { ...forSignedIn, input: Nothing, output: Nothing },
};
