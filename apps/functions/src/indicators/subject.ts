import { job, type Subject } from "../platform/subject";

export const indicators = {
  calls: { getIndicators: async () => (await import("./current-indicators")).currentIndicators },
  jobs: [
    job(
      { name: "indicators", everyMinutes: 15, timeoutSeconds: 60 },
      async () => (await import("./current-indicators")).refreshIndicators,
    ),
  ],
} satisfies Subject;
