import { pushQueue } from "../alerts/queues";
import { job, worker, type Subject } from "../platform/subject";
import { dailyPushQueue } from "./queues";

export const notifications = {
  calls: {
    registerDevice: async () => (await import("./devices")).registerDevice,
    unregisterDevice: async () => (await import("./devices")).unregisterDevice,
  },
  jobs: [
    job(
      { name: "sweep", everyMinutes: 1, timeoutSeconds: 55 },
      async () => (await import("./sweep")).sweep,
    ),
    // Every zone's hours begin on a quarter of a UTC hour.
    job(
      { name: "dailyPushes", everyMinutes: 15, timeoutSeconds: 300 },
      async () => (await import("./daily-pushes")).queueDailyPushes,
    ),
  ],
  workers: [
    worker(
      pushQueue,
      { timeoutSeconds: 300, concurrency: 50 },
      async () => (await import("./send-pushes")).sendPushes,
    ),
    worker(
      dailyPushQueue,
      { timeoutSeconds: 300, concurrency: 20 },
      async () => (await import("./daily-pushes")).prepareDailyPushes,
    ),
  ],
} satisfies Subject;
