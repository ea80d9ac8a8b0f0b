import { networkInterfaces } from "node:os";
import { compact } from "es-toolkit";
import { APP_DOMAIN, functionsUrl, originOf, PORTS } from "./addresses";
import { runCommand } from "./command";
import { parseDevOptions, type DevOptions } from "./options";
import { replayContent } from "./replay/replay-content";
import { sampleContent } from "./sample/sample-content";
import { DEV_ACCOUNTS } from "./server/accounts";
import { startApp } from "./stack/app";
import { LIVE_CONTENT, type Content } from "./stack/content";
import { requireFreePorts } from "./stack/prerequisites";
import { startStack } from "./stack/start-stack";

runCommand(async () => {
  const options = parseDevOptions(process.argv.slice(2));
  const lanHost = options.lan ? lanAddress() : undefined;
  if (options.app) await requireFreePorts(["app"]);
  const content = await chooseContent(options);

  const app = options.app ? startApp(content, lanHost) : undefined;
  const appEnded = app?.succeeded.then(() => "The app's server");
  const stackEnded = startStack(content, { lanHost, report: console.log }).then(async (stack) => {
    console.log(summary(content, options.app, lanHost));
    await stack.ended;
    return "The Firebase CLI";
  });
  throw new Error(`${await Promise.race(compact([appEnded, stackEnded]))} has stopped.`);
});

async function chooseContent({ live, replay }: DevOptions): Promise<Content> {
  if (replay) return replayContent(replay);
  return live ? LIVE_CONTENT : sampleContent();
}

function lanAddress(): string {
  const all = Object.values(networkInterfaces()).flat();
  const address = all.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) throw new Error("--lan needs a network that the phone is on too.");
  return address;
}

function summary({ kind }: Content, app: boolean, lanHost?: string): string {
  const rows = {
    App: app && originOf("app", APP_DOMAIN),
    Phone: lanHost && `exp://${lanHost}:${PORTS.app} (all of this is open to your network)`,
    Inbox: originOf("inbox"),
    Functions: functionsUrl(),
    Auth: originOf("auth"),
    Firestore: originOf("firestore"),
    Accounts: Object.keys(DEV_ACCOUNTS).join(`\n${" ".repeat(13)}`),
  };
  return [
    `\nDawnwatch is ready, on ${kind} data.\n`,
    ...Object.entries(rows).flatMap(([name, value]) =>
      value ? `  ${name.padEnd(11)}${value}` : [],
    ),
    "\nSign-in codes show here and in the inbox. Ctrl-C stops everything.\n",
  ].join("\n");
}
