import type { CallName } from "@dawnwatch/shared/contract";
import type { MemoryOption } from "firebase-functions/options";
import type { CallHandler } from "./calls";
import type { Context } from "./context";
import { runLeased, type JobOutcome, type JobWork } from "./jobs";
import type { Queue } from "./services";

/** Code is loaded on first use, so that a cold start pays only for the function that it runs. */
type Lazy<Code> = () => Promise<Code>;

export interface Resources {
  timeoutSeconds: number;
  memory?: MemoryOption;
}

export type CallHandlers = { [Name in CallName]: Lazy<CallHandler<Name>> };

interface Schedule extends Resources {
  name: string;
  /** Each run decides for itself whether work is due, so a missed run is caught up by the next. */
  everyMinutes: 1 | 5 | 15 | 30 | 60 | 120;
}

export interface Job extends Schedule {
  run(ctx: Context): Promise<JobOutcome>;
}

export function job<Cursor>(schedule: Schedule, load: Lazy<JobWork<Cursor>>): Job {
  const lease = { id: schedule.name, timeoutSeconds: schedule.timeoutSeconds };
  return { ...schedule, run: async (ctx) => runLeased(ctx, lease, await load()) };
}

interface QueueLimits extends Resources {
  /** How many of the queue's tasks may run at once. */
  concurrency: number;
}

export interface Worker extends QueueLimits {
  queue: string;
  /** A throw has the task tried again. */
  run(ctx: Context, payload: unknown): Promise<unknown>;
}

export function worker<Payload>(
  queue: Queue<Payload>,
  limits: QueueLimits,
  load: Lazy<(ctx: Context, payload: Payload) => Promise<unknown>>,
): Worker {
  return { ...limits, queue, run: async (ctx, payload) => (await load())(ctx, payload as Payload) };
}

/** An HTTP function. Paths start after its name. */
export interface Endpoint extends Resources {
  name: string;
  load: Lazy<(ctx: Context) => { fetch(request: Request): Response | Promise<Response> }>;
}

/** What one subject of the server offers. */
export interface Subject {
  calls?: Partial<CallHandlers>;
  jobs?: Job[];
  workers?: Worker[];
  endpoints?: Endpoint[];
}
