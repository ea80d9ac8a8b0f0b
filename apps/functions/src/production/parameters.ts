import type { GlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";

/** Has `firebase deploy` stop and ask for any required setting that it lacks. Gives the secrets. */
export function declareParameters(): GlobalOptions["secrets"] {
  defineString("APP_URL", { description: "The https address that links to the app lead to" });
  defineString("MAIL_FROM", { description: "The sender of passcodes and the newsletter" });
  return [defineSecret("SMTP_URL"), defineSecret("SIGNING_KEY")];
}
