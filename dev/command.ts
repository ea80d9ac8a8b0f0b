import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { constants } from "node:os";
import { join, resolve as resolvePath } from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { once } from "es-toolkit";

export const ROOT = join(import.meta.dirname, "..");

/** npm runs a script in the root, but a path is typed from wherever npm was called. */
export function typedPath(path: string): string {
  return resolvePath(process.env.INIT_CWD ?? "", path);
}

type Stop = () => Promise<unknown>;
const stops: Stop[] = [];

/** Runs a command's `main`. However that ends, all that was started is stopped, newest first. */
export function runCommand(main: () => Promise<unknown>): void {
  const finish = once(async (code: number, error?: unknown) => {
    if (error) console.error(error instanceof Error ? error.message : error);
    for (let stop; (stop = stops.pop());) await stop().catch(console.error);
    process.exit(code);
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const)
    process.on(signal, () => finish(128 + constants.signals[signal]));
  process.on("uncaughtException", (error) => finish(1, error.stack));
  main().then(
    () => finish(0),
    (error: unknown) => finish(1, error),
  );
}

/** Has `stop` run when the command ends, unless the function returned has run it sooner. */
export function atExit(stop: Stop): Stop {
  const stopOnce = once(stop);
  stops.push(stopOnce);
  return stopOnce;
}

export interface Program {
  child: ChildProcess;
  /** Settles once it has ended. */
  succeeded: Promise<boolean>;
  stop: Stop;
}

interface ProgramOptions extends SpawnOptions {
  /** Takes the output in place of the terminal. */
  onLine?(line: string): void;
}

/** Starts a program that does not outlive the command. `env` adds to the environment. */
export function startProgram(
  command: string,
  args: string[],
  { onLine, env, ...options }: ProgramOptions = {},
): Program {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: onLine ? "pipe" : "inherit",
    ...options,
  });
  for (const input of [child.stdout, child.stderr]) {
    if (input)
      createInterface({ input }).on("line", (line) => onLine?.(stripVTControlCharacters(line)));
  }
  const succeeded = new Promise<boolean>((resolve, reject) => {
    child.on("error", reject).on("exit", (code) => resolve(code === 0));
  });
  const stop = atExit(async () => {
    if (child.kill()) await succeeded;
  });
  return { child, succeeded, stop };
}
