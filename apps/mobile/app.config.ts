import type { ConfigContext, ExpoConfig } from "expo/config";
import { z } from "zod";
import type { ReleaseSettings } from "./src/lib/production-services";

const Setting = z.string("is missing").trim().min(1, "is empty");

const Environment = z.object({
  DAWNWATCH_FIREBASE_PROJECT_ID: Setting,
  DAWNWATCH_FIREBASE_API_KEY: Setting,
  DAWNWATCH_DOMAIN: Setting.toLowerCase().pipe(
    z.hostname("must be a host name, such as app.example.com"),
  ),
});

/** Completes app.json from the environment, and stops the build when a setting is missing. */
export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { data: env, error } = Environment.safeParse(process.env);
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
    throw new Error(`Dawnwatch is not configured: ${faults.join("; ")}. See .env.example.`);
  }
  const domain = env.DAWNWATCH_DOMAIN;
  const release: ReleaseSettings = {
    firebase: {
      projectId: env.DAWNWATCH_FIREBASE_PROJECT_ID,
      apiKey: env.DAWNWATCH_FIREBASE_API_KEY,
    },
    appUrl: `https://${domain}`,
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${domain}`, `webcredentials:${domain}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: domain }],
        },
      ],
    },
    extra: { ...config.extra, release },
  };
}
