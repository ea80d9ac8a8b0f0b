import { mapValues } from "es-toolkit";
import { z } from "zod";

const missing = { error: "Not set" };
const ANDROID_ORIGIN = /^android:apk-key-hash:[\w-]{43}$/;

const HttpsUrl = z
  .string(missing)
  .pipe(z.url({ protocol: /^https$/, error: "Not an https address" }));

const PasskeyOrigin = z.union(
  [
    z.string().regex(ANDROID_ORIGIN, { abort: true }),
    HttpsUrl.transform((url) => new URL(url).origin),
  ],
  { error: "Each is an https origin or android:apk-key-hash:…" },
);

const Environment = z.object({
  /** Cloud Functions sets this one. */
  GCLOUD_PROJECT: z.string(missing),
  APP_URL: HttpsUrl.transform((url) => new URL(url).href.replace(/\/$/, "")),
  MAIL_FROM: z
    .string(missing)
    .regex(/^([^<>]*<\S+@\S+>|[^\s<>]+@[^\s<>]+)$/, "Write it as Dawnwatch <news@example.com>"),
  SMTP_URL: z
    .string(missing)
    .pipe(z.url({ protocol: /^smtps?$/, error: "Write it as smtps://user:password@host" })),
  SIGNING_KEY: z.string(missing).min(32, "Use at least 32 random characters"),
  PASSKEY_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(PasskeyOrigin))
    .default([]),
  NVD_API_KEY: z.string().optional(),
});
export type Environment = z.infer<typeof Environment>;

/** Throws one error that names every setting at fault, and never a value. */
export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = Environment.safeParse(mapValues(variables, (value) => value?.trim() || undefined));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `- ${String(path[0])}: ${message}`);
  throw new Error(
    ["The server is not configured. See apps/functions/.env.example.", ...faults].join("\n"),
  );
}
