import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import { LOOPBACK, PORTS } from "../addresses";
import { ROOT, startProgram, type Program } from "../command";
import { listen, type LocalServer } from "../listen";
import type { Content } from "./content";

const DEV_APP = join(ROOT, "dev/app");
// Where "localhost" is ::1 first, Expo would not answer on 127.0.0.1.
const EXPO = [
  "--dns-result-order=ipv4first",
  createRequire(import.meta.url).resolve("expo/bin/cli"),
];
const NO_CALLS_OUT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
const ROUTINE =
  /^\s*$|^(Networking has been|Starting|Skipping dependency|Waiting on|Logs for|React Compiler|Using src)/;

/** Runs the dev entry under Metro, for the browser and for phones. */
export function startApp({ kind, clockOffsetMs }: Content, lanHost?: string): Program {
  const args = ["start", "--port", String(PORTS.app), lanHost ? "--lan" : "--localhost"];
  return startProgram(process.execPath, [...EXPO, ...args], {
    cwd: DEV_APP,
    env: {
      ...NO_CALLS_OUT,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      EXPO_PUBLIC_DEV_HOST: lanHost ?? LOOPBACK,
      EXPO_PUBLIC_CONTENT: kind,
      EXPO_PUBLIC_CONTENT_ID: randomUUID(),
      EXPO_PUBLIC_CLOCK_OFFSET_MS: String(clockOffsetMs),
    },
    onLine(line) {
      if (!ROUTINE.test(line)) console.log(line);
    },
  });
}

/** Exports an Expo project's web build, by default the dev entry's for sample data. */
export async function exportWebApp(
  project = DEV_APP,
  directory = join(project, "dist"),
): Promise<string> {
  const output: string[] = [];
  const args = ["export", "--platform", "web", "--output-dir", directory];
  // Metro's default is a single worker on two cores.
  args.push("--max-workers", String(availableParallelism()));
  const { succeeded } = startProgram(process.execPath, [...EXPO, ...args], {
    cwd: project,
    env: {
      ...NO_CALLS_OUT,
      EXPO_PUBLIC_DEV_HOST: LOOPBACK,
      EXPO_PUBLIC_CONTENT: "sample",
      EXPO_PUBLIC_CONTENT_ID: "export",
      EXPO_PUBLIC_CLOCK_OFFSET_MS: "0",
    },
    onLine: (line) => output.push(line),
  });
  if (!(await succeeded)) throw new Error(`The web export failed:\n${output.join("\n")}`);
  return directory;
}

/** Serves an export as a host would: any path that is not a file gets index.html. */
export function serveWebApp(directory: string, port = PORTS.app): Promise<LocalServer> {
  return listen(sirv(directory, { single: true, etag: true }), { port });
}
