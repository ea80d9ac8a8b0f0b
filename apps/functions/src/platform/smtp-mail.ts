import { once } from "es-toolkit";
import type { Mail } from "./services";

/** Short enough that a sign-in hears of a dead server before the app gives up on the call. */
const TIMEOUT_MS = 10_000;

/** `url` is smtps://user:password@host, or smtp://… for STARTTLS. */
export function smtpMail({ url, from }: { url: string; from: string }): Mail {
  const transport = once(async () =>
    (await import("nodemailer")).createTransport({
      url,
      // Otherwise a server that offers no STARTTLS gets the password and passcodes in the clear.
      requireTLS: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    }),
  );
  return {
    async send({ to, ...message }) {
      await (await transport()).sendMail({ ...message, from, to: { name: "", address: to } });
    },
  };
}
