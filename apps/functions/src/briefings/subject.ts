import { job, type Subject } from "../platform/subject";

export const briefings = {
  calls: {
    getBriefing: async () => (await import("./get-briefing")).getBriefing,
    listBriefings: async () => (await import("./list-briefings")).listBriefings,
  },
  jobs: [
    job(
      { name: "briefing", everyMinutes: 5, timeoutSeconds: 120 },
      async () => (await import("./draft-due-edition")).draftDueEdition,
    ),
  ],
} satisfies Subject;
