import { CALL_NAMES, type CallName } from "@dawnwatch/shared/contract";
import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";
import { initializeApp } from "firebase-admin/app";
import { onCall, onRequest, type HttpsFunction } from "firebase-functions/https";
import { setGlobalOptions, type GlobalOptions } from "firebase-functions/options";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";
import { onTaskDispatched } from "firebase-functions/tasks";
import { callerAddress } from "./platform/caller-address";
import { answerCall } from "./platform/calls";
import { createContext, type Context } from "./platform/context";
import type { Services } from "./platform/services";
import type { Endpoint, Job, Worker } from "./platform/subject";
import { callHandlers, endpoints, jobs, workers } from "./subjects";

type GetContext = () => Context;

const DEFAULT_MEMORY = "512MiB";
const CALL_TIMEOUT_SECONDS = 60;
const MAX_INSTANCES = { callable: 20, job: 2, worker: 20, endpoint: 5 };
/** At the default of 80, one instance would hold a whole queue's tasks in memory. */
const TASKS_PER_INSTANCE = 8;
const TASK_RETRY_CONFIG = { maxAttempts: 5, minBackoffSeconds: 10 };

/** Every Cloud Function by name. `createServices` runs on first use, when secrets are readable. */
export function createFunctions(
  createServices: () => Services,
  secrets: GlobalOptions["secrets"] = [],
): Record<string, HttpsFunction | ScheduleFunction> {
  setGlobalOptions({ region: FUNCTIONS_REGION, secrets });
  let context: Context | undefined;
  const getContext: GetContext = () =>
    (context ??= createContext(initializeApp(), createServices()));
  return Object.fromEntries([
    ...CALL_NAMES.map((name) => [name, createCallable(name, getContext)]),
    ...jobs.map((job) => [`${job.name}Job`, createScheduledFunction(job, getContext)]),
    ...workers.map((worker) => [worker.queue, createTaskFunction(worker, getContext)]),
    ...endpoints.map((endpoint) => [endpoint.name, createHttpFunction(endpoint, getContext)]),
  ]);
}

function createCallable<Name extends CallName>(name: Name, getContext: GetContext): HttpsFunction {
  return onCall(
    {
      timeoutSeconds: CALL_TIMEOUT_SECONDS,
      memory: DEFAULT_MEMORY,
      maxInstances: MAX_INSTANCES.callable,
    },
    ({ data, auth, rawRequest }) =>
      answerCall<Name>(getContext(), name, callHandlers[name], {
        data,
        uid: auth?.uid,
        address: callerAddress(rawRequest.header("x-forwarded-for"), rawRequest.ip),
      }),
  );
}

function createScheduledFunction(
  { everyMinutes, timeoutSeconds, memory = DEFAULT_MEMORY, run }: Job,
  getContext: GetContext,
): ScheduleFunction {
  const schedule =
    everyMinutes < 60 ? `*/${everyMinutes} * * * *` : `0 */${everyMinutes / 60} * * *`;
  return onSchedule(
    { schedule, timeZone: "UTC", timeoutSeconds, memory, maxInstances: MAX_INSTANCES.job },
    async () => {
      const outcome = await run(getContext());
      // Cloud Scheduler and its alerts count only a thrown error as a failed run.
      if (outcome.status === "failed") throw new Error(outcome.error);
    },
  );
}

function createTaskFunction(
  { concurrency, timeoutSeconds, memory = DEFAULT_MEMORY, run }: Worker,
  getContext: GetContext,
): HttpsFunction {
  return onTaskDispatched(
    {
      retryConfig: TASK_RETRY_CONFIG,
      rateLimits: { maxConcurrentDispatches: concurrency },
      timeoutSeconds,
      memory,
      maxInstances: MAX_INSTANCES.worker,
      concurrency: TASKS_PER_INSTANCE,
    },
    async ({ data }) => {
      await run(getContext(), data);
    },
  );
}

function createHttpFunction(
  { timeoutSeconds, memory = DEFAULT_MEMORY, load }: Endpoint,
  getContext: GetContext,
): HttpsFunction {
  async function createListener() {
    const [{ getRequestListener }, createApp] = await Promise.all([
      import("@hono/node-server"),
      load(),
    ]);
    return getRequestListener(createApp(getContext()).fetch, { overrideGlobalObjects: false });
  }
  let listener: Awaited<ReturnType<typeof createListener>> | undefined;
  return onRequest(
    { timeoutSeconds, memory, maxInstances: MAX_INSTANCES.endpoint },
    async (request, response) => {
      listener ??= await createListener();
      await listener(request, response);
    },
  );
}
