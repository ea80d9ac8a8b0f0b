import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { noop } from "es-toolkit";
import { PORTS } from "../addresses";
import { listen } from "../listen";

export function requireEmulatorTools(): void {
  const pathDirectories = process.env.PATH?.split(delimiter) ?? [];
  if (!pathDirectories.some((directory) => existsSync(join(directory, "firebase"))))
    throw new Error("The Firebase CLI is missing: run `npm install --global firebase-tools@14`.");
  // macOS has a `java` stub on the PATH even when no JRE is installed.
  if (spawnSync("java", ["-version"]).status !== 0)
    throw new Error("Java is missing: the Firestore emulator needs Java 17 or later on the PATH.");
}

export async function requireFreePorts(services: (keyof typeof PORTS)[]): Promise<void> {
  for (const service of services) {
    const port = PORTS[service];
    const probe = await listen(noop, { port }).catch(() => {
      throw new Error(`Port ${port} (${service}) is in use: stop the process that listens on it.`);
    });
    await probe.close();
  }
}

export async function findFreePort(): Promise<number> {
  const probe = await listen(noop);
  await probe.close();
  return Number(new URL(probe.url).port);
}
