import { job, worker, type Subject } from "../platform/subject";
import { POLL_EVERY_MINUTES, POLL_TIMEOUT_SECONDS, pollQueue } from "./sources/poll-queue";

export const news = {
  calls: { listArticles: async () => (await import("./list-articles")).listArticles },
  jobs: [
    job(
      { name: "feeds", everyMinutes: POLL_EVERY_MINUTES, timeoutSeconds: 60 },
      async () => (await import("./sources/queue-polls")).queuePolls,
    ),
    job(
      { name: "articleSeverity", everyMinutes: 15, timeoutSeconds: 180 },
      async () => (await import("./review-severities")).reviewSeverities,
    ),
  ],
  workers: [
    worker(
      pollQueue,
      { concurrency: 8, timeoutSeconds: POLL_TIMEOUT_SECONDS, memory: "1GiB" },
      async () => (await import("./sources/poll-source")).pollWhenDue,
    ),
  ],
} satisfies Subject;
