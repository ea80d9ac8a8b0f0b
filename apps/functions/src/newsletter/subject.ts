import { job, worker, type Subject } from "../platform/subject";
import { newsletterQueue } from "./queues";

export const newsletter = {
  calls: {
    subscribeNewsletter: async () => (await import("./subscribe")).subscribeNewsletter,
  },
  jobs: [
    job(
      { name: "newsletter", everyMinutes: 15, timeoutSeconds: 300 },
      async () => (await import("./send-newsletters")).queueNewsletters,
    ),
  ],
  workers: [
    worker(
      newsletterQueue,
      { timeoutSeconds: 300, concurrency: 5 },
      async () => (await import("./send-newsletters")).sendNewsletters,
    ),
  ],
  endpoints: [
    {
      name: "newsletter",
      timeoutSeconds: 30,
      load: async () => (await import("./newsletter-app")).createNewsletterApp,
    },
  ],
} satisfies Subject;
