import { readFileSync } from "node:fs";
import { json } from "node:stream/consumers";
import { parseEnv } from "node:util";
import { readEnvironment } from "@dawnwatch/functions/production/environment";
import { productionServices } from "@dawnwatch/functions/production/services";
import { endpoints, jobs, workers } from "@dawnwatch/functions/subjects";
import { CALL_NAMES } from "@dawnwatch/shared/contract";
import { mapValues } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import productionFunctions from "../../apps/functions/index";
import { localPurchaseCheck } from "../../dev/billing/local-purchase-check";
import { encodeReceipt } from "../../dev/billing/local-receipt";
import { NOW, startBackend } from "../support/backend";
import { startLocalServer } from "../support/local-server";

const VARIABLES = {
  ...parseEnv(readFileSync("apps/functions/.env.example", "utf8")),
  GCLOUD_PROJECT: "demo-live",
  SMTP_URL: "smtps://user:password@mail.example.test",
  SIGNING_KEY: "k".repeat(32),
};
const createServices = (variables = {}) =>
  productionServices(readEnvironment({ ...VARIABLES, ...variables }));

afterEach(() => vi.unstubAllEnvs());

describe("the production entry", () => {
  const manifests = mapValues(productionFunctions, (cloudFunction) => cloudFunction.__endpoint);

  test("has a distinct function for every callable, job, queue and HTTP endpoint", () => {
    // Cloud Run names each service after its function, in lower case.
    const serviceNames = new Set(Object.keys(manifests).map((name) => name.toLowerCase()));
    expect(serviceNames.size).toBe([...CALL_NAMES, ...jobs, ...workers, ...endpoints].length);
  });

  test("declares each function's region, memory, timeout, instance cap and secrets", () => {
    for (const [name, manifest] of Object.entries(manifests)) {
      expect(manifest, name).toMatchObject({
        region: ["europe-west1"],
        availableMemoryMb: expect.any(Number),
        timeoutSeconds: expect.any(Number),
        maxInstances: expect.any(Number),
        secretEnvironmentVariables: [{ key: "SMTP_URL" }, { key: "SIGNING_KEY" }],
      });
    }
  });

  test("keeps each task's timeout within Cloud Tasks' 10-minute dispatch deadline", () => {
    for (const { queue } of workers)
      expect(manifests[queue].timeoutSeconds, queue).toBeLessThanOrEqual(600);
  });

  test.each([
    ["sweepJob", "*/1 * * * *"],
    ["feedsJob", "*/5 * * * *"],
    ["nvdJob", "0 */2 * * *"],
  ])("schedules %s as %s", (name, schedule) => {
    expect(manifests[name].scheduleTrigger).toMatchObject({ schedule, timeZone: "UTC" });
  });
});

test("a deployed instance with no settings does not start", async () => {
  vi.stubEnv("K_SERVICE", "admin").stubEnv("APP_URL", "");
  // The query string makes Vitest evaluate the module again.
  await expect(import("../../apps/functions/index?deployed")).rejects.toThrow("APP_URL: Not set");
});

test("the production services refuse a purchase claim that the dev services accept", async () => {
  const receipt = encodeReceipt({ purchaseId: "1", productId: "premium_yearly", purchasedAt: NOW });
  const local = startBackend({ purchaseCheck: localPurchaseCheck });
  const bought = await local.call("syncPurchase", { receipt }, await local.addUser("free"));
  expect(bought.plan).toBe("premium");

  const production = startBackend(createServices());
  const user = await production.addUser("free");
  await expect(production.call("syncPurchase", { receipt }, user)).rejects.toMatchObject({
    code: "failed-precondition",
  });
  expect(await production.call("getAccount", {}, user)).toMatchObject({
    plan: "free",
    purchases: [],
  });
});

test("settings are trimmed and normalised", () => {
  const android = `android:apk-key-hash:${"a".repeat(43)}`;
  const { config, providers } = createServices({
    APP_URL: " https://App.Example.com/ ",
    SIGNING_KEY: `${VARIABLES.SIGNING_KEY}\n`,
    PASSKEY_ORIGINS: `${android}, https://beta.app.example.com/,`,
  });
  expect(config).toEqual({
    functionsUrl: "https://europe-west1-demo-live.cloudfunctions.net",
    appUrl: "https://app.example.com",
    signingKey: VARIABLES.SIGNING_KEY,
    passkeyDomain: "app.example.com",
    passkeyOrigins: ["https://app.example.com", android, "https://beta.app.example.com"],
  });
  expect(providers.nvdApiKey).toBeUndefined();
});

test("one message names every missing or wrong setting, and no value", () => {
  const invalidVariables = {
    APP_URL: undefined,
    MAIL_FROM: "",
    SMTP_URL: "user:secret@mail.example.test",
    SIGNING_KEY: "secret",
    PASSKEY_ORIGINS: "beta.example.com",
  };
  expect(() => createServices(invalidVariables)).toThrowErrorMatchingInlineSnapshot(`
    [Error: The server is not configured. See apps/functions/.env.example.
    - APP_URL: Not set
    - MAIL_FROM: Not set
    - SMTP_URL: Write it as smtps://user:password@host
    - SIGNING_KEY: Use at least 32 random characters
    - PASSKEY_ORIGINS: Each is an https origin or android:apk-key-hash:…]
  `);
});

test("a task goes to the queue of its worker, in the functions' region", async () => {
  const received = [];
  const tasksUrl = await startLocalServer(async (request, response) => {
    const { task } = await json(request);
    received.push([request.url, JSON.parse(atob(task.httpRequest.body))]);
    response.end("{}");
  });
  vi.stubEnv("CLOUD_TASKS_EMULATOR_HOST", new URL(tasksUrl).host);
  // With both named, the SDK has nothing to look up elsewhere.
  const app = initializeApp({ projectId: "demo-live", serviceAccountId: "tasks@example.test" });
  onTestFinished(() => deleteApp(app));
  await createServices().tasks.enqueue("matchBatch", { batchId: "1" });
  expect(received).toEqual([
    [
      "/projects/demo-live/locations/europe-west1/queues/matchBatch/tasks",
      { data: { batchId: "1" } },
    ],
  ]);
});
