import { CALL_NAMES, type CallName } from "@dawnwatch/shared/contract";
import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";
import { initializeApp } from "firebase-admin/app";
import type { Firestore } from "firebase-admin/firestore";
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

/** Every Cloud Function by name. `services` runs on first use, when secrets can be read. */
export function createFunctions(
  services: (db: Firestore) => Services,
  secrets: GlobalOptions["secrets"] = [],
): Record<string, HttpsFunction | ScheduleFunction> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: "512MiB", maxInstances: 20, secrets });
  let context: Context | undefined;
  const getContext: GetContext = () => (context ??= createContext(initializeApp(), services));
  return Object.fromEntries([
    ...CALL_NAMES.map((name) => [name, callable(name, getContext)]),
    ...jobs.map((job) => [`${job.name}Job`, scheduled(job, getContext)]),
    ...workers.map((worker) => [worker.queue, dispatched(worker, getContext)]),
    ...endpoints.map((endpoint) => [endpoint.name, served(endpoint, getContext)]),
  ]);
}

function callable<Name extends CallName>(name: Name, getContext: GetContext): HttpsFunction {
  return onCall({ timeoutSeconds: 60 }, ({ data, auth, rawRequest }) =>
    answerCall<Name>(getContext(), name, callHandlers[name], {
      data,
      uid: auth?.uid,
      address: callerAddress(rawRequest.header("x-forwarded-for"), rawRequest.ip),
    }),
  );
}

function scheduled(
  { everyMinutes, timeoutSeconds, memory, run }: Job,
  getContext: GetContext,
): ScheduleFunction {
  const schedule =
    everyMinutes < 60 ? `*/${everyMinutes} * * * *` : `0 */${everyMinutes / 60} * * *`;
  return onSchedule(
    { schedule, timeZone: "UTC", timeoutSeconds, ...(memory && { memory }), maxInstances: 2 },
    async () => {
      await run(getContext());
    },
  );
}

function dispatched(
  { concurrency, timeoutSeconds, memory, run }: Worker,
  getContext: GetContext,
): HttpsFunction {
  const retryConfig = { maxAttempts: 5, minBackoffSeconds: 10 };
  const rateLimits = { maxConcurrentDispatches: concurrency };
  return onTaskDispatched(
    { retryConfig, rateLimits, timeoutSeconds, ...(memory && { memory }) },
    async ({ data }) => {
      await run(getContext(), data);
    },
  );
}

function served({ timeoutSeconds, memory, load }: Endpoint, getContext: GetContext): HttpsFunction {
  const start = async () => {
    const [{ getRequestListener }, createApp] = await Promise.all([
      import("@hono/node-server"),
      load(),
    ]);
    return getRequestListener(createApp(getContext()).fetch, { overrideGlobalObjects: false });
  };
  let listener: Awaited<ReturnType<typeof start>> | undefined;
  return onRequest(
    { timeoutSeconds, ...(memory && { memory }), maxInstances: 5 },
    async (request, response) => {
      listener ??= await start();
      await listener(request, response);
    },
  );
}
