import Constants from "expo-constants";
import type { Services } from "./services";

/** The settings that app.config.ts validates and embeds. */
export interface ReleaseSettings {
  firebase: { projectId: string; apiKey: string };
  appUrl: string;
}

export function createProductionServices(): Services {
  const release: ReleaseSettings | undefined = Constants.expoConfig?.extra?.release;
  if (!release) throw new Error("Dawnwatch was built without its settings. See .env.example.");
  return {
    appUrl: release.appUrl,
    storageName: "dawnwatch",
    async loadBackend() {
      const { firebaseBackend } = await import("./backend/firebase-backend");
      return firebaseBackend(release.firebase);
    },
  };
}
