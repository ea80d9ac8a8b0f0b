import { copyFile, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { mapValues, retry } from "es-toolkit";
import { bundleFunctions } from "../../apps/functions/build/bundle";
import { LOOPBACK, PROJECT_ID } from "../addresses";
import { atExit, ROOT, startProgram } from "../command";
import { findFreePort } from "./prerequisites";

const READY_MARKER = "emulators-ready";
/** `cat` exits when this process closes its stdin, so the emulators stop even after a SIGKILL. */
const KEEP_ALIVE_SCRIPT = `echo ${READY_MARKER} && cat`;
const POLL_INTERVAL_MS = 200;
const ERROR_PREFIX = "Error: ";
/** The CLI prefixes its warnings with ⚠ and the functions' output with >. */
const FORWARDED_OUTPUT = /^[⚠>]/;
const IGNORED_OUTPUT =
  /Debugger|nodejs\.org|debug mode|"node" version|Callable request verification|variable override|Received SIG|multiple instances|starting on \d+ instead/;

interface EmulatorOptions {
  ports: { auth: number; firestore: number; functions?: number };
  host?: string;
  /** The module that the functions emulator loads, and its extra environment variables. */
  functions?: { entry: string; env: Record<string, string> };
}

interface Emulators {
  /** Resolves when every emulator accepts requests. */
  ready: Promise<void>;
  /** Resolves when the Firebase CLI exits. */
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

/**
 * Starts empty emulators and points this process and its later children at them. Resolves as soon
 * as Firestore accepts requests, so that the caller can fill it while Auth and Functions start.
 */
export async function startEmulators({
  ports,
  host = LOOPBACK,
  functions,
}: EmulatorOptions): Promise<Emulators> {
  const directory = await createProjectDirectory(mapValues(ports, (port) => ({ host, port })));
  const args = ["--project", PROJECT_ID, "--only", Object.keys(ports).join()];
  if (functions) {
    await bundleFunctions(functions.entry, join(directory, "functions"));
    // Runs all functions in one process. By default each has its own, of about 140 MB.
    args.push(`--inspect-functions=${await findFreePort()}`);
  }

  const emulators = startFirebaseCli(args, directory, functions?.env);
  const firestoreHost = `${LOOPBACK}:${ports.firestore}`;
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: "none",
  });

  const polling = new AbortController();
  const firestoreReady = retry(() => fetch(`http://${firestoreHost}`), {
    delay: POLL_INTERVAL_MS,
    signal: polling.signal,
  });
  await Promise.race([firestoreReady, emulators.ready]).finally(() => polling.abort());
  return emulators;
}

async function createProjectDirectory(emulatorAddresses: object): Promise<string> {
  await mkdir(join(ROOT, ".cache"), { recursive: true });
  const directory = await mkdtemp(join(ROOT, ".cache/emulators-"));
  atExit(() => rm(directory, { recursive: true, force: true }));
  await copyFile(join(ROOT, "firestore.rules"), join(directory, "firestore.rules"));
  const firebaseConfig = {
    functions: { source: "functions" },
    firestore: { rules: "firestore.rules" },
    emulators: { ...emulatorAddresses, ui: { enabled: false }, singleProjectMode: false },
  };
  await writeFile(join(directory, "firebase.json"), JSON.stringify(firebaseConfig));
  // With this config store the CLI has no login, sends no analytics and fetches no MOTD.
  await mkdir(join(directory, "configstore"));
  const cliConfig = { usage: false, motd: { fetched: Date.now() } };
  await writeFile(join(directory, "configstore/firebase-tools.json"), JSON.stringify(cliConfig));
  return directory;
}

function startFirebaseCli(
  args: string[],
  directory: string,
  env?: Record<string, string>,
): Emulators {
  let errorMessage = "the Firebase CLI printed no error";
  let markReady: () => void;
  const markerPrinted = new Promise<void>((resolve) => (markReady = resolve));
  const cli = startProgram("firebase", ["emulators:exec", ...args, KEEP_ALIVE_SCRIPT], {
    cwd: directory,
    // In its own process group it gets one signal, from `stop`. On a second it would orphan Java.
    detached: true,
    env: {
      ...env,
      XDG_CONFIG_HOME: directory,
      METADATA_SERVER_DETECTION: "none",
      NO_UPDATE_NOTIFIER: "1",
      npm_config_offline: "true",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      // The JVM's optimising compiler takes twice the CPU of the Firestore emulator's own work.
      JAVA_TOOL_OPTIONS: "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC",
    },
    onLine(line) {
      if (line === READY_MARKER) markReady();
      else if (line.startsWith(ERROR_PREFIX)) errorMessage = line.slice(ERROR_PREFIX.length);
      else if (FORWARDED_OUTPUT.test(line) && !IGNORED_OUTPUT.test(line)) console.error(line);
    },
  });
  const exitedEarly = cli.succeeded.then(() => {
    throw new Error(`The emulators did not start: ${errorMessage}`);
  });
  return {
    ready: Promise.race([markerPrinted, exitedEarly]),
    ended: cli.succeeded,
    stop: cli.stop,
  };
}
