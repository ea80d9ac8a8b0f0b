import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { DEFAULT_FEEDS } from "@dawnwatch/functions/news/default-feeds";
import { createContext, type Context } from "@dawnwatch/functions/platform/context";
import type { Providers, ServerConfig } from "@dawnwatch/functions/platform/services";
import { jobs, workers } from "@dawnwatch/functions/subjects";
import { VULNERABILITY_PROVIDERS } from "@dawnwatch/functions/vulnerabilities/provider-addresses";
import { compact, noop, pick } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { APP_DOMAIN, functionsUrl, LOOPBACK, originOf, PORTS, PROJECT_ID } from "../addresses";
import { atExit, ROOT } from "../command";
import { inboxApp, type InboxState } from "../inbox/inbox";
import { Outbox } from "../inbox/outbox";
import { listen } from "../listen";
import { startProviderServer } from "../providers/server";
import { createDevAccounts } from "../server/accounts";
import { startRelay } from "../server/relay";
import { startSchedules } from "../server/schedules";
import { devServices, type DevSettings, type Outgoing } from "../server/services";
import { createTaskRunner, type TaskRunner } from "../server/task-runner";
import type { Content } from "./content";
import { startEmulators } from "./emulators";
import { ingestLive, ingestLocal } from "./first-ingestion";
import { requireEmulatorTools, requireFreePorts } from "./prerequisites";

const DEV_ENTRY = join(ROOT, "dev/server/index.ts");

interface StackOptions {
  /** This machine's LAN address. When set, the stack listens on all interfaces. */
  lanHost?: string;
  /** Receives a log line for each start-up step, mail and push. */
  report?(line: string): void;
  /** The module that the functions emulator loads. Defaults to the dev entry. */
  entry?: string;
  /** Whether jobs run on their schedules. Benchmarks disable this. */
  schedules?: boolean;
}

export interface Stack {
  /** The server context in which the dev process runs jobs and tasks. */
  ctx: Context;
  tasks: TaskRunner;
  /** Resolves when the emulators exit. */
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

/** Starts everything except the app on the dev ports. Resolves after the first ingestion. */
export async function startStack(
  { local, clockOffsetMs }: Content,
  { lanHost, report = noop, entry = DEV_ENTRY, schedules = true }: StackOptions = {},
): Promise<Stack> {
  requireEmulatorTools();
  await requireFreePorts(["functions", "auth", "firestore", "inbox"]);
  report("Starting the emulators…");
  const host = lanHost ? "0.0.0.0" : LOOPBACK;
  const inboxState: InboxState = { mails: new Outbox(), pushes: new Outbox(), ready: false };
  const tasks = createTaskRunner(workers);

  async function deliver(outgoing: Outgoing): Promise<void> {
    if ("task" in outgoing) tasks.enqueue(ctx, outgoing.task.queue, outgoing.task.payload);
    if ("mail" in outgoing && inboxState.mails.add(outgoing.mail, outgoing.mail.messageId))
      report(`Mail to ${outgoing.mail.to}: ${outgoing.mail.subject}`);
    if (
      "push" in outgoing &&
      inboxState.pushes.add(outgoing.push, outgoing.push.id + outgoing.push.token)
    )
      report(`Push: ${outgoing.push.title}`);
  }

  const hosts = compact([LOOPBACK, APP_DOMAIN, lanHost]);
  const inbox = await listen(inboxApp(inboxState, hosts), { port: PORTS.inbox, host });
  const relay = await startRelay(deliver);
  const providerServer = local && (await startProviderServer(local.data, () => ctx.contentNow()));
  const settings: DevSettings = {
    config: createServerConfig(lanHost),
    providers: providerServer?.providers ?? getLiveProviders(),
    clockOffsetMs,
  };
  const emulators = await startEmulators({
    ports: pick(PORTS, ["auth", "firestore", "functions"]),
    host,
    functions: { entry, env: { DEV_SETTINGS: JSON.stringify(settings), DEV_RELAY_URL: relay.url } },
  });

  const app = initializeApp({ projectId: PROJECT_ID }, "dev");
  const ctx: Context = createContext(app, devServices(settings, deliver));
  report("Ingesting news and CVEs…");
  const ingestion = local
    ? ingestLocal(ctx, settings, local, (date) => report(`  briefing of ${date}`))
    : ingestLive(ctx, tasks);
  await Promise.all([ingestion, emulators.ready.then(() => createDevAccounts(ctx))]);
  const stopSchedules = startSchedules(ctx, schedules ? jobs : []);
  inboxState.ready = true;

  const stop = atExit(async () => {
    stopSchedules();
    await emulators.stop();
    await Promise.all([inbox.close(), relay.close(), providerServer?.close(), deleteApp(app)]);
  });
  return { ctx, tasks, ended: emulators.ended, stop };
}

function createServerConfig(lanHost?: string): ServerConfig {
  return {
    functionsUrl: functionsUrl(lanHost),
    appUrl: originOf("app", lanHost ?? APP_DOMAIN),
    signingKey: randomUUID(),
    passkeyDomain: APP_DOMAIN,
    passkeyOrigins: [originOf("app", APP_DOMAIN)],
  };
}

function getLiveProviders(): Providers {
  return {
    ...VULNERABILITY_PROVIDERS,
    defaultFeeds: DEFAULT_FEEDS,
    nvdApiKey: process.env.NVD_API_KEY,
  };
}
