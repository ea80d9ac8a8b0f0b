import { job, type Subject } from "../platform/subject";

export const billing = {
  calls: {},
  jobs: [
    job(
      { name: "plans", everyMinutes: 1, timeoutSeconds: 540 },
      async () => (await import("./review-plans")).reviewPlans,
    ),
  ],
} satisfies Subject;
