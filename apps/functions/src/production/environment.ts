import { mapValues } from "es-toolkit";
import { z } from "zod";

const NOT_SET = { error: "Not set" };
const ANDROID_ORIGIN = /^android:apk-key-hash:[\w-]{43}$/;

const HttpsUrl = z
  .string(NOT_SET)
  .pipe(z.url({ protocol: /^https$/, error: "Not an https address" }));

const PasskeyOrigin = z
  .string()
  .refine(
    (origin) => ANDROID_ORIGIN.test(origin) || HttpsUrl.safeParse(origin).success,
    "Each is an https origin or android:apk-key-hash:…",
  )
  .transform((origin) => (ANDROID_ORIGIN.test(origin) ? origin : new URL(origin).origin));

const Environment = z.object({
  /** Cloud Functions sets this one. */
  GCLOUD_PROJECT: z.string(NOT_SET),
  APP_URL: HttpsUrl.transform((url) => new URL(url).href.replace(/\/$/, "")),
  MAIL_FROM: z
    .string(NOT_SET)
    .regex(/^([^<>]*<\S+@\S+>|[^\s<>]+@[^\s<>]+)$/, "Write it as Dawnwatch <news@example.com>"),
  SMTP_URL: z
    .string(NOT_SET)
    .pipe(z.url({ protocol: /^smtps?$/, error: "Write it as smtps://user:password@host" })),
  SIGNING_KEY: z.string(NOT_SET).min(32, "Use at least 32 random characters"),
  PASSKEY_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(PasskeyOrigin))
    .default([]),
  NVD_API_KEY: z.string().optional(),
});
export type Environment = z.infer<typeof Environment>;

/** Throws one error that names every invalid variable. It omits the values, which may be secrets. */
export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = Environment.safeParse(mapValues(variables, (value) => value?.trim() || undefined));
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => `- ${String(path[0])}: ${message}`);
  throw new Error(
    ["The server is not configured. See apps/functions/.env.example.", ...errors].join("\n"),
  );
}
