import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { workers } from "@dawnwatch/functions/subjects";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range, sumBy, uniqBy } from "es-toolkit";
import fc from "fast-check";
import { WriteBatch } from "firebase-admin/firestore";
import { describe, expect, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import {
  addFollower,
  buildCve,
  listAlerts,
  listMatches,
  publishArticle,
  publishCves,
  registerDevice,
  runJobAndTasks,
  updateUser,
} from "../support/followers";

function sweepAfter(backend, delayMs) {
  backend.advance(delayMs);
  return runJobAndTasks(backend, "sweep");
}

async function listPendingPaths({ ctx }) {
  const snapshots = await Promise.all(
    ["matchMarks", "fanOuts", "notices"].map((name) => ctx.db.collection(name).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map((doc) => doc.ref.path));
}

/** Adds a follower of Acme who received ten pushes at NOW. */
async function addCappedFollower(backend) {
  const user = await addFollower(backend, ["Acme"]);
  await backend.ctx.db.doc(`outboxes/${user.id}`).set({ entry: null, sentAt: Array(10).fill(NOW) });
  return user;
}

describe("retries and crashes", () => {
  /**
   * Runs the queued tasks, fails every commit, enqueue and send after the first `stepCount`, and
   * discards the tasks that remain. Returns whether a step failed.
   */
  async function runTasksUntilCrash(backend, stepCount) {
    let remainingSteps = stepCount;
    for (const [target, method] of [
      [WriteBatch.prototype, "commit"],
      [backend.ctx.tasks, "enqueue"],
      [backend.ctx.pushSender, "send"],
    ]) {
      const original = target[method];
      vi.spyOn(target, method).mockImplementation(async function (...args) {
        remainingSteps--;
        if (remainingSteps < 0) throw new Error("Simulated crash");
        return original.apply(this, args);
      });
    }
    await Promise.allSettled([backend.runTasks()]);
    vi.restoreAllMocks();
    backend.queued.length = 0;
    return remainingSteps < 0;
  }

  test("running every task three times, twice concurrently, gives one match and one push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await addArticle(backend, { title: "Acme breached" });
    while (backend.queued.length > 0) {
      const { queue, payload } = backend.queued.shift();
      const runTask = () =>
        workers.find((worker) => worker.queue === queue).run(backend.ctx, payload);
      await Promise.all([runTask(), runTask()]);
      await runTask();
    }
    await sweepAfter(backend, 2 * MINUTE_MS);
    expect(backend.pushes).toHaveLength(1);
    expect(await listMatches(backend, user)).toHaveLength(1);
  });

  test("after a crash at any step, the sweep delivers the push under a single id", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"], { criticalCvePush: true });
    let stepCount = 0;
    let hasCrashed = true;
    while (hasCrashed) {
      const spec = buildCve(stepCount, { kev: true });
      await addCves(backend, [spec]);
      hasCrashed = await runTasksUntilCrash(backend, stepCount);
      await sweepAfter(backend, HOUR_MS);

      const distinctPushes = uniqBy(backend.pushes.splice(0), ({ id }) => id);
      expect(distinctPushes).toMatchObject([{ url: `/cve/${spec.id}` }]);
      expect(await listPendingPaths(backend)).toEqual([]);
      stepCount++;
    }
    expect(stepCount).toBeGreaterThan(7);
    expect(await listMatches(backend, user)).toMatchObject(
      Array(stepCount).fill({ notified: true }),
    );
  });

  test("a CVE that enters a catalog while its first push is being sent is pushed as exploited", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme"], { criticalCvePush: true });
    vi.spyOn(backend.ctx.pushSender, "send").mockImplementationOnce(async () => {
      await publishCves(backend, buildCve(1, { kev: true }));
      return "sent";
    });
    await publishCves(backend, buildCve(1));
    expect(backend.pushes).toMatchObject([{ body: expect.stringContaining("(exploited)") }]);
  });

  test("a push that could not be sent for a day is discarded", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme"]);
    vi.spyOn(backend.ctx.pushSender, "send").mockRejectedValueOnce(new Error("Unavailable"));
    await publishCves(backend, buildCve(1));
    await sweepAfter(backend, DAY_MS);
    expect(backend.pushes).toEqual([]);
    expect(await listPendingPaths(backend)).toEqual([]);
  });
});

describe("hourly cap", () => {
  test("matches past 10 pushes make one digest, as soon as the hour has room", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme"]);
    for (const index of range(13)) await publishCves(backend, buildCve(index));
    const firstPushAt = addMs(NOW, 1000);

    backend.setTime(firstPushAt);
    await sweepAfter(backend, HOUR_MS - 1);
    expect(backend.pushes).toHaveLength(10);
    await sweepAfter(backend, 1);
    expect(backend.pushes.slice(10)).toMatchObject([{ title: "Digest · Acme: 3 new CVEs" }]);
  });

  /** Ingests one CVE per arrival, and returns the delivered pushes with their times. */
  async function deliverArrivals(arrivals) {
    const delivered = [];
    let isOutage = false;
    const send = async ({ title }) => {
      if (isOutage) throw new Error("Unavailable");
      delivered.push({ title, sentAt: backend.ctx.realNow() });
      return "sent";
    };
    const backend = startBackend({ pushSender: { send } });
    await addFollower(backend, ["Acme"]);
    for (const [index, arrival] of arrivals.entries()) {
      isOutage = arrival.isOutage;
      await publishCves(backend, buildCve(index));
      isOutage = false;
      if (arrival.gapMinutes > 0) await sweepAfter(backend, arrival.gapMinutes * MINUTE_MS);
    }
    await sweepAfter(backend, HOUR_MS);
    return delivered;
  }

  test("no 60 minutes hold more than 10 pushes, and no match is left out", async () => {
    const arrival = fc.record({
      gapMinutes: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 30),
      isOutage: fc.constantFrom(false, false, false, false, true),
    });
    const burst = Array(12).fill({ gapMinutes: 0, isOutage: false });
    await fc.assert(
      fc.asyncProperty(fc.array(arrival, { minLength: 14, maxLength: 18 }), async (arrivals) => {
        const delivered = await deliverArrivals(arrivals);
        for (const { sentAt: start } of delivered) {
          const window = delivered.filter(
            ({ sentAt }) => sentAt >= start && sentAt - start < HOUR_MS,
          );
          expect(window.length).toBeLessThanOrEqual(10);
        }
        const pushedCveCount = sumBy(delivered, ({ title }) =>
          Number(/(\d+) new CVE/.exec(title)[1]),
        );
        expect(pushedCveCount).toBe(arrivals.length);
      }),
      { examples: [[burst]], numRuns: 3, endOnFailure: true },
    );
  }, 120_000);
});

describe("a deferred push", () => {
  test("omits a CVE that was rejected, as does the alert's count", async () => {
    const backend = startBackend();
    const user = await addCappedFollower(backend);
    await publishCves(backend, buildCve(1), buildCve(5));
    await publishCves(backend, { id: "CVE-2027-90005", rejected: true });
    await sweepAfter(backend, HOUR_MS);
    expect(backend.pushes).toMatchObject([{ url: "/cve/CVE-2027-90001" }]);
    expect(await listAlerts(backend, user)).toMatchObject([{ recentMatchCount: 1 }]);
  });

  test.each([
    ["the plan expires", ({ backend, user }) => updateUser(backend, user, { planExpiresAt: NOW })],
    [
      "pushes are turned off",
      ({ backend, user }) => updateUser(backend, user, { alertPush: false }),
    ],
    [
      "the alert is deleted",
      ({ backend, user }) => backend.call("deleteAlert", user.alerts[0], user),
    ],
    [
      "the article is withdrawn",
      ({ backend, article }) => correctArticle(backend.ctx, article.id, { withdrawn: true }),
    ],
  ])("is discarded when %s", async (_, applyChange) => {
    const backend = startBackend();
    const user = await addCappedFollower(backend);
    const article = await publishArticle(backend, "Acme breached");
    await applyChange({ backend, user, article });
    await sweepAfter(backend, HOUR_MS);
    expect(backend.pushes).toEqual([]);
    expect(await listPendingPaths(backend)).toEqual([]);
  });
});

test.each([
  ["no push sender", { services: { pushSender: undefined } }],
  ["no device", { isUnregistered: true }],
  ["alertPush off", { userFields: { alertPush: false } }],
  ["the alert's push off", { push: false }],
])("with %s, a match is stored and no push stays pending", async (_, scenario) => {
  const { services, userFields, push = true, isUnregistered } = scenario;
  const backend = startBackend(services);
  const user = await addFollower(backend, [{ value: "Acme", push }], userFields);
  if (isUnregistered) await backend.call("unregisterDevice", { token: user.id });
  await publishCves(backend, buildCve(1));
  expect(await listMatches(backend, user)).toMatchObject([{ notified: false }]);
  expect(backend.pushes).toEqual([]);
  expect(await listPendingPaths(backend)).toEqual([]);
});

describe("devices", () => {
  /** Starts a follower of Acme with a working device and a second one that `sendToSecond` answers. */
  async function startWithSecondDevice(sendToSecond) {
    const sendToFirst = vi.fn().mockResolvedValue("sent");
    const send = (push) => (push.token === "second" ? sendToSecond(push) : sendToFirst(push));
    const backend = startBackend({ pushSender: { send } });
    await registerDevice(backend, await addFollower(backend, ["Acme"]), "second");
    return { backend, sendToFirst };
  }

  test("a token belongs to the last account that registered it", async () => {
    const backend = startBackend();
    const previousOwner = await addFollower(backend, ["Acme"]);
    const newOwner = await addFollower(backend, ["Norvane"]);
    await registerDevice(backend, newOwner, previousOwner.id);
    await publishCves(backend, buildCve(1), buildCve(2, { vendor: "Norvane" }));
    expect(backend.pushes.filter(({ token }) => token === previousOwner.id)).toMatchObject([
      { title: "Norvane: 1 new CVE" },
    ]);
  });

  test("an eleventh device evicts the least recently registered", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    backend.advance(MINUTE_MS);
    const tokens = range(10).map((index) => `a/b:${index}`);
    for (const token of tokens) await registerDevice(backend, user, token);
    await publishCves(backend, buildCve(1));
    expect(backend.pushes.map(({ token }) => token).sort()).toEqual(tokens);
  });

  test("a dead token gets no further push", async () => {
    const sendToSecond = vi.fn().mockResolvedValue("dead-token");
    const { backend } = await startWithSecondDevice(sendToSecond);
    await publishCves(backend, buildCve(1));
    await publishCves(backend, buildCve(2));
    expect(sendToSecond).toHaveBeenCalledTimes(1);
  });

  test("only the failing device is retried, for three attempts in all", async () => {
    const sendToSecond = vi.fn().mockRejectedValue(new Error("Timeout"));
    const { backend, sendToFirst } = await startWithSecondDevice(sendToSecond);
    await publishCves(backend, buildCve(1));
    for (let minute = 0; minute < 3; minute++) await sweepAfter(backend, MINUTE_MS);
    expect(sendToFirst).toHaveBeenCalledTimes(1);
    expect(sendToSecond).toHaveBeenCalledTimes(3);
  });

  test("a failing device does not delay the next push to a working one", async () => {
    const sendToSecond = vi.fn().mockRejectedValue(new Error("Timeout"));
    const { backend, sendToFirst } = await startWithSecondDevice(sendToSecond);
    await publishCves(backend, buildCve(1));
    await publishCves(backend, buildCve(2));
    expect(sendToFirst).toHaveBeenCalledTimes(2);
  });
});
