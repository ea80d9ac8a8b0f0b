import type { MailMessage } from "../platform/services";
import { CHALLENGE_MINUTES } from "./challenges";

const INTRODUCTION = "Enter this code in Dawnwatch to sign in:";
const TERMS = `It works once, for ${CHALLENGE_MINUTES} minutes. Nobody from Dawnwatch will ask you for it. If you did not request it, you can ignore this message.`;

/** The same for new and known addresses. */
export function passcodeMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Dawnwatch sign-in code`,
    text: `${INTRODUCTION}\n\n${code}\n\n${TERMS}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:32px 20px;background:#fff;color:#000;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:420px;margin:0 auto">
      <h1 style="margin:0 0 20px;font-size:22px;color:#00686b">Dawnwatch</h1>
      <p style="margin:0">${INTRODUCTION}</p>
      <p style="margin:16px 0;padding:16px;border-radius:16px;background:#f4f4f6;font-size:34px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
      <p style="margin:0;font-size:14px;color:#5c5c66">${TERMS}</p>
    </div>
  </body>
</html>`,
  };
}
