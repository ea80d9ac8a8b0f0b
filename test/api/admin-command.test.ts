import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { latestPasscode } from "../../dev/stack/client";

// These go through the functions emulator of the dev stack, which `npm test` starts.

const OPERATOR = "operator@example.test";

/** Runs `npm run admin`, and types the mailed code if it asks for one. */
async function admin(args, env = {}) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "apps/functions/cli/admin.ts", ...args],
    {
      env: {
        ...process.env,
        DAWNWATCH_FIREBASE_PROJECT_ID: "",
        DAWNWATCH_FIREBASE_API_KEY: "",
        ...env,
      },
    },
  );
  let stderr = "";
  child.stderr.on("data", async (chunk) => {
    stderr += chunk;
    if (chunk.includes("mailed to you")) child.stdin.end(`${await latestPasscode(OPERATOR)}\n`);
  });
  const [stdout, [status]] = await Promise.all([text(child.stdout), once(child, "close")]);
  return { status, stdout, stderr };
}

test("it signs in once, sends bodies, and shows where JSON is malformed", async () => {
  const grant = { email: "zoe@example.test", plan: "premium" };
  const granted = await admin(["put", "/plans", JSON.stringify(grant), "--email", OPERATOR]);
  expect(granted).toMatchObject({ status: 0, stderr: "The code that was mailed to you: " });
  expect(JSON.parse(granted.stdout)).toMatchObject(grant);

  expect(await admin(["PUT", "plans", '{"plan": "premium",}'])).toEqual({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/^400 Bad Request.*position 19/s),
  });
});

test("half the settings of a deployed project stop it before any request", async () => {
  expect(await admin(["GET", "/settings"], { DAWNWATCH_FIREBASE_API_KEY: "key" })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("needs both"),
  });
});
