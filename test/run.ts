import { once, takeWhile } from "es-toolkit";
import { runCommand, startProgram } from "../dev/command";
import { sampleContent } from "../dev/sample/sample-content";
import { exportWebApp, serveWebApp } from "../dev/stack/app";
import { requireFreePorts } from "../dev/stack/prerequisites";
import { startStack } from "../dev/stack/start-stack";

const run = (command: string, ...args: string[]) => startProgram(command, args).succeeded;

/** The first part that needs the stack starts it. It stops when the command ends. */
const startSampleStack = once(() => startStack(sampleContent()));

const PARTS: Record<string, (args: string[]) => Promise<boolean>> = {
  unit: (args) => run("vitest", "run", "--project", "unit", ...args),
  app: (args) => run("npm", "test", "--workspace", "apps/mobile", "--", ...args),
  async emulators(args) {
    await startSampleStack();
    return run("vitest", "run", "--project", "emulators", ...args);
  },
  async e2e(args) {
    await requireFreePorts(["app"]);
    const [directory] = await Promise.all([exportWebApp(), startSampleStack()]);
    const site = await serveWebApp(directory);
    return run("playwright", "test", ...args).finally(site.close);
  },
};

runCommand(async () => {
  const words = process.argv.slice(2);
  const chosen = takeWhile(words, (word) => Object.hasOwn(PARTS, word));
  const args = words.slice(chosen.length);
  if (args.length > 0 && chosen.length !== 1)
    throw new Error(`Name one part (${Object.keys(PARTS).join(", ")}) before "${args[0]}".`);

  const results = [];
  for (const name of chosen.length > 0 ? chosen : Object.keys(PARTS)) {
    console.log(`\n── ${name} ──`);
    const start = Date.now();
    const passed = await PARTS[name](args).catch((error) => console.error(error.message));
    results.push({ name, passed, seconds: Math.round((Date.now() - start) / 1000) });
  }
  console.log();
  for (const { name, passed, seconds } of results)
    console.log(`${name.padEnd(10)} ${passed ? "passed" : "FAILED"} in ${seconds} s`);
  if (!results.every(({ passed }) => passed)) throw new Error("\nSome tests failed.");
});
