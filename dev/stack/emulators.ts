import { copyFile, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { mapValues } from "es-toolkit";
import { bundleFunctions } from "../../apps/functions/build/bundle";
import { LOOPBACK, PROJECT_ID } from "../addresses";
import { atExit, ROOT, startProgram } from "../command";
import { freePort } from "./prerequisites";

const STARTED = "emulators-started";
/** The emulators last as long as this script, which ends with our process even if that is killed. */
const LIFELINE = `echo ${STARTED} && cat`;

export interface EmulatorOptions {
  ports: { auth: number; firestore: number; functions?: number };
  host?: string;
  /** What the functions emulator loads, and what its process is told. */
  functions?: { entry: string; env: Record<string, string> };
}

export interface Emulators {
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

/** Starts the emulators empty, and points this process and its later children at them. */
export async function startEmulators({
  ports,
  host = LOOPBACK,
  functions,
}: EmulatorOptions): Promise<Emulators> {
  const folder = await makeProjectFolder(mapValues(ports, (port) => ({ host, port })));
  const args = ["--project", PROJECT_ID, "--only", Object.keys(ports).join()];
  if (functions) {
    await bundleFunctions(functions.entry, join(folder, "functions"));
    // This runs all functions in one process, where each would otherwise take its own 140 MB.
    args.push(`--inspect-functions=${await freePort()}`);
  }

  const emulators = await launch(args, folder, functions?.env);
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: "none",
  });
  return emulators;
}

async function makeProjectFolder(addresses: object): Promise<string> {
  await mkdir(join(ROOT, ".cache"), { recursive: true });
  const folder = await mkdtemp(join(ROOT, ".cache/emulators-"));
  atExit(() => rm(folder, { recursive: true, force: true }));
  await copyFile(join(ROOT, "firestore.rules"), join(folder, "firestore.rules"));
  const project = {
    functions: { source: "functions" },
    firestore: { rules: "firestore.rules" },
    emulators: { ...addresses, ui: { enabled: false }, singleProjectMode: false },
  };
  await writeFile(join(folder, "firebase.json"), JSON.stringify(project));
  // With settings of its own, the CLI has no login, sends no analytics and fetches no news.
  await mkdir(join(folder, "configstore"));
  const settings = { usage: false, motd: { fetched: Date.now() } };
  await writeFile(join(folder, "configstore/firebase-tools.json"), JSON.stringify(settings));
  return folder;
}

function launch(args: string[], folder: string, env?: Record<string, string>): Promise<Emulators> {
  return new Promise((resolve, reject) => {
    let failure = "the Firebase CLI gave no reason";
    const { succeeded, stop } = startProgram("firebase", ["emulators:exec", ...args, LIFELINE], {
      cwd: folder,
      // Out of Ctrl-C's reach: on a second signal the CLI quits and leaves Java running.
      detached: true,
      env: {
        ...env,
        XDG_CONFIG_HOME: folder,
        METADATA_SERVER_DETECTION: "none",
        NO_UPDATE_NOTIFIER: "1",
        npm_config_offline: "true",
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      },
      onLine(line) {
        if (line === STARTED) resolve({ ended: succeeded, stop });
        else if (line.startsWith("Error: ")) failure = line.slice("Error: ".length);
        else if (isWorthShowing(line)) console.error(line);
      },
    });
    succeeded.then(() => reject(new Error(`The emulators did not start: ${failure}`)), reject);
  });
}

const ROUTINE =
  /Debugger|nodejs\.org|debug mode|"node" version|Callable request verification|variable override|Received SIG/;

/** The CLI's warnings and the functions' own output, less what every run prints. */
function isWorthShowing(line: string): boolean {
  return /^[⚠>]/.test(line) && !ROUTINE.test(line);
}
