import { randomUUID } from "node:crypto";
import { USER_DEFAULTS } from "@dawnwatch/functions/accounts/ensure-user";
import { users } from "@dawnwatch/functions/platform/callers";
import { answerCall } from "@dawnwatch/functions/platform/calls";
import { createContext, type Context } from "@dawnwatch/functions/platform/context";
import type { JobOutcome } from "@dawnwatch/functions/platform/jobs";
import type {
  MailMessage,
  Providers,
  PushMessage,
  Services,
} from "@dawnwatch/functions/platform/services";
import { callHandlers, jobs, workers } from "@dawnwatch/functions/subjects";
import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import type { User } from "@dawnwatch/shared/models/account";
import type { Plan } from "@dawnwatch/shared/plans";
import { addMs } from "@dawnwatch/shared/time";
import { deleteApp, initializeApp } from "firebase-admin/app";

export interface BackendOptions extends Partial<Omit<Services, "providers">> {
  now: string;
  providers?: Partial<Providers>;
}

export interface IsolatedBackend {
  projectId: string;
  ctx: Context;
  mails: MailMessage[];
  pushes: PushMessage[];
  queued: { queue: string; payload: unknown }[];
  setTime(time: Date | string): void;
  advance(ms: number): void;
  /** Calls as `user`, or signed out. */
  call<Name extends CallName>(
    name: Name,
    data: CallInput<Name>,
    user?: User,
    address?: string,
  ): Promise<CallOutput<Name>>;
  runJob(name: string): Promise<JobOutcome>;
  /** Runs queued tasks, and those that they queue, until none is left. */
  runTasks(): Promise<void>;
  addUser(plan?: Plan, fields?: Partial<User>): Promise<User>;
  /** Deletes all that was stored. */
  close(): Promise<void>;
}

const NO_PROVIDERS: Providers = {
  defaultFeeds: [],
  nvdUrl: "",
  nvdPauseMs: 0,
  kevUrl: "",
  euvdUrl: "",
  epssUrl: "",
};

/**
 * The real server on the Firestore and Auth emulators, in a project of its own, for tests and
 * benchmarks. It runs in this process, so calls are concurrent, and the caller controls the clock
 * and the task queue.
 */
export function createIsolatedBackend({
  now,
  providers,
  ...services
}: BackendOptions): IsolatedBackend {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const sent: Pick<IsolatedBackend, "mails" | "pushes" | "queued"> = {
    mails: [],
    pushes: [],
    queued: [],
  };
  let clock = new Date(now);
  const ctx = createContext(app, {
    config: {
      functionsUrl: "https://functions.example.test",
      appUrl: "https://app.example.test",
      signingKey: randomUUID(),
      passkeyDomain: "app.example.test",
      passkeyOrigins: ["https://app.example.test"],
    },
    providers: { ...NO_PROVIDERS, ...providers },
    contentNow: () => clock,
    mail: { send: async (mail) => void sent.mails.push(mail) },
    pushSender: {
      async send(push) {
        sent.pushes.push(push);
        return "sent";
      },
    },
    tasks: { enqueue: async (queue, payload) => void sent.queued.push({ queue, payload }) },
    ...services,
  });
  ctx.realNow = () => clock;

  return {
    ...sent,
    projectId,
    ctx,
    setTime: (time) => void (clock = new Date(time)),
    advance: (ms) => void (clock = addMs(clock, ms)),
    call: (name, data, user, address = "192.0.2.1") =>
      answerCall(ctx, name, callHandlers[name], { data, uid: user?.id, address }),
    async runJob(name) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`Unknown job "${name}"`);
      return job.run(ctx);
    },
    async runTasks() {
      for (let task; (task = sent.queued.shift());) {
        const { queue, payload } = task;
        const worker = workers.find((candidate) => candidate.queue === queue);
        if (!worker) throw new Error(`No worker is registered for queue "${queue}"`);
        await worker.run(ctx, payload);
      }
    },
    async addUser(plan = "premium", fields = {}) {
      const email = fields.email ?? `${randomUUID()}@example.test`;
      const { uid } = await ctx.auth.createUser({ email });
      const createdAt = clock.toISOString();
      const user: User = { ...USER_DEFAULTS, id: uid, email, createdAt, plan, ...fields };
      await users(ctx).doc(uid).set(user);
      return user;
    },
    async close() {
      await deleteApp(app);
      const project = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
      await fetch(`${project}/databases/(default)/documents`, { method: "DELETE" });
    },
  };
}
