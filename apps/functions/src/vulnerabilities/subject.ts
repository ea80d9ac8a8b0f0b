import type { Context } from "../platform/context";
import { job, worker, type Subject } from "../platform/subject";
import {
  NVD_RESOURCES,
  nvdBackfillQueue,
  nvdCatchUpQueue,
  nvdLookUpQueue,
  retagQueue,
} from "./queues";

// NVD asks for no more than one poll in two hours.
const nvdJob = job(
  { name: "nvd", everyMinutes: 120, ...NVD_RESOURCES },
  async () => (await import("./nvd/poll-nvd")).pollNvd,
);

async function catchUpWithNvd(ctx: Context): Promise<void> {
  const { status } = await nvdJob.run(ctx);
  if (status !== "done") throw new Error(`The NVD poll could not go on: ${status}`);
}

const NVD_TASK = { ...NVD_RESOURCES, concurrency: 1 };

export const vulnerabilities = {
  calls: {
    listCves: async () => (await import("./list-cves")).listCves,
    listNewlyExploited: async () => (await import("./list-newly-exploited")).listNewlyExploited,
  },
  jobs: [
    // First, so that where the jobs run in turn, CVEs are written once, with their scores.
    job(
      { name: "epss", everyMinutes: 60, timeoutSeconds: 540 },
      async () => (await import("./epss/poll-epss")).pollEpss,
    ),
    nvdJob,
    job(
      { name: "kev", everyMinutes: 5, timeoutSeconds: 240 },
      async () => (await import("./catalogs/poll-catalogs")).pollKev,
    ),
    job(
      { name: "euvd", everyMinutes: 60, timeoutSeconds: 240 },
      async () => (await import("./catalogs/poll-catalogs")).pollEuvd,
    ),
  ],
  workers: [
    worker(nvdCatchUpQueue, NVD_TASK, async () => catchUpWithNvd),
    worker(nvdBackfillQueue, NVD_TASK, async () => (await import("./nvd/backfill")).runBackfill),
    worker(
      nvdLookUpQueue,
      NVD_TASK,
      async () => (await import("./nvd/look-up-exploited")).lookUpExploited,
    ),
    worker(
      retagQueue,
      { timeoutSeconds: 300, concurrency: 2 },
      async () => (await import("./epss-threshold")).retagCves,
    ),
  ],
} satisfies Subject;
