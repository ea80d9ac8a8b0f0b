import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { workers } from "@dawnwatch/functions/subjects";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range, uniq } from "es-toolkit";
import fc from "fast-check";
import { WriteBatch } from "firebase-admin/firestore";
import { expect, onTestFinished, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import {
  addFollower,
  changeUser,
  matchesOf,
  publish,
  publishCves,
  runToEnd,
} from "../support/followers";

const flaw = (number, vendor = "Acme") => ({ id: `CVE-2027-${90000 + number}`, vendor });

function sweepAfter(backend, ms) {
  backend.advance(ms);
  return runToEnd(backend, "sweep");
}

async function waitingWork({ ctx }) {
  const all = await Promise.all(
    ["matchMarks", "fanOuts", "notices"].map((name) => ctx.db.collection(name).get()),
  );
  return all.flatMap(({ docs }) => docs.map((doc) => doc.ref.path));
}

/** As if the reader had just had ten pushes. */
function useUpCap({ ctx }, user) {
  return ctx.db.doc(`outboxes/${user.id}`).set({ entry: null, sentAt: range(10).map(() => NOW) });
}

test("every task run three times, two of them at once, gives one match and one push", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  await addArticle(backend, { title: "Acme breached" });
  for (let task; (task = backend.queued.shift());) {
    const { run } = workers.find(({ queue }) => queue === task.queue);
    await Promise.all([run(backend.ctx, task.payload), run(backend.ctx, task.payload)]);
    await run(backend.ctx, task.payload);
  }
  await sweepAfter(backend, 2 * MINUTE_MS);
  expect(backend.pushes).toHaveLength(1);
  expect(await matchesOf(backend, user)).toHaveLength(1);
});

test("a crash at any write, task or send loses no match and shows no push twice", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"], { criticalCvePush: true });
  let stepsLeft = Infinity;
  for (const [owner, step] of [
    [WriteBatch.prototype, "commit"],
    [backend.ctx.tasks, "enqueue"],
    [backend.ctx.pushSender, "send"],
  ]) {
    const real = owner[step];
    vi.spyOn(owner, step).mockImplementation(async function (...args) {
      if (stepsLeft-- <= 0) throw new Error("The instance died");
      return real.apply(this, args);
    });
  }
  onTestFinished(() => void vi.restoreAllMocks());

  let steps = 0;
  for (let crashed = true; crashed; steps++) {
    await addCves(backend, [{ ...flaw(steps), kev: true }]);
    stepsLeft = steps;
    crashed = await backend.runTasks().then(
      () => false,
      () => true,
    );
    stepsLeft = Infinity;
    backend.queued.length = 0;
    await sweepAfter(backend, HOUR_MS);
    expect(uniq(backend.pushes.splice(0).map(({ id, url }) => `${url} ${id}`))).toEqual([
      expect.stringContaining(flaw(steps).id),
    ]);
  }
  expect(steps).toBeGreaterThan(7);
  expect(await matchesOf(backend, user)).toMatchObject(
    range(steps).map(() => ({ notified: true })),
  );
  expect(await waitingWork(backend)).toEqual([]);
});

test("past 10 pushes, matches wait for one digest, sent as soon as the hour has room", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  for (const number of range(13))
    await publishCves(backend, { ...flaw(number), kev: number === 11 });
  expect(backend.pushes).toHaveLength(10);

  backend.setTime(addMs(NOW, HOUR_MS));
  expect(await sweepAfter(backend, 999)).toMatchObject({ readers: 0 });
  await sweepAfter(backend, 1);
  expect(backend.pushes.slice(10)).toMatchObject([
    { title: "Digest: 3 new matches for Acme", body: expect.stringMatching(/^CVE-2027-90011/) },
  ]);
  expect(await matchesOf(backend, user)).toMatchObject(range(13).map(() => ({ notified: true })));
});

test("no 60 minutes hold more than 10 pushes, and no match is left out", async () => {
  const arrival = fc.record({
    minutes: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 30),
    outage: fc.constantFrom(false, false, false, false, true),
  });
  let digests = 0;
  const holds = async (arrivals) => {
    const sentAt = [];
    let isDown = false;
    const send = async ({ title }) => {
      if (isDown) throw new Error("The push service is down");
      sentAt.push(backend.ctx.realNow());
      digests += title.startsWith("Digest");
      told += Number(/(\d+) new match/.exec(title)[1]);
      return "sent";
    };
    let told = 0;
    const backend = startBackend({ pushSender: { send } });
    await addFollower(backend, ["Acme"]);
    for (const [number, { minutes, outage }] of arrivals.entries()) {
      isDown = outage;
      await publishCves(backend, flaw(number));
      isDown = false;
      if (minutes > 0) await sweepAfter(backend, minutes * MINUTE_MS);
    }
    await sweepAfter(backend, HOUR_MS);
    for (const [index, moment] of sentAt.slice(10).entries())
      expect(moment - sentAt[index]).toBeGreaterThanOrEqual(HOUR_MS);
    expect(told).toBe(arrivals.length);
  };
  const days = fc.array(arrival, { minLength: 18, maxLength: 22 });
  await fc.assert(fc.asyncProperty(days, holds), { numRuns: 3, endOnFailure: true });
  expect(digests).toBeGreaterThan(0);
});

test("what is withdrawn, rejected or unfollowed leaves a waiting push", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme", "Norvane"], { criticalCvePush: true });
  await useUpCap(backend, user);
  const { id } = await publish(backend, "Acme breached");
  await publishCves(backend, flaw(1), flaw(2, "Norvane"), { ...flaw(5), epss: 0.42 });
  await correctArticle(backend.ctx, id, { withdrawn: true });
  await publishCves(backend, { id: flaw(5).id, rejected: true });
  await backend.call("deleteAlert", { id: user.alerts[1].id }, user);

  await sweepAfter(backend, HOUR_MS);
  expect(backend.pushes).toMatchObject([{ body: "CVE-2027-90001 in Acme Gateway" }]);
  expect(await matchesOf(backend, user)).toHaveLength(1);
  expect((await backend.call("listAlerts", {}, user)).items[0].recentMatchCount).toBe(1);
});

test.each([{ planExpiresAt: NOW }, { alertPush: false }])(
  "a waiting push is dropped once the reader has %o",
  async (change) => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await useUpCap(backend, user);
    await publishCves(backend, flaw(1));
    await changeUser(backend, user, change);
    await sweepAfter(backend, HOUR_MS);
    expect([backend.pushes, await waitingWork(backend)]).toEqual([[], []]);
  },
);

test.each([
  ["a push sender", { services: { pushSender: undefined } }],
  ["a device", { unregistered: true }],
  ["the reader's toggle", { fields: { alertPush: false } }],
  ["the alert's toggle", { push: false }],
])(
  "without %s, matches collect and nothing piles up",
  async (_, { services, fields, push = true, unregistered }) => {
    const backend = startBackend(services);
    const user = await addFollower(backend, [{ value: "Acme", push }], fields);
    if (unregistered) await backend.call("unregisterDevice", { token: user.id });
    await publishCves(backend, flaw(1));
    expect(await matchesOf(backend, user)).toMatchObject([{ notified: false }]);
    expect([backend.pushes, await waitingWork(backend)]).toEqual([[], []]);
  },
);

test("a token belongs to the last account that registered it", async () => {
  const backend = startBackend();
  const seller = await addFollower(backend, ["Acme"]);
  const buyer = await addFollower(backend, ["Norvane"]);
  await backend.call("registerDevice", { token: seller.id, platform: "android" }, buyer);
  await publishCves(backend, flaw(1), flaw(2, "Norvane"));
  expect(backend.pushes.map(({ token }) => token).sort()).toEqual([seller.id, buyer.id].sort());
  expect(uniq(backend.pushes.map(({ title }) => title))).toEqual(["1 new match for Norvane"]);
});

test("an eleventh device replaces the one unseen for longest", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  backend.advance(MINUTE_MS);
  const tokens = range(10).map((number) => `a/b:${number}`);
  for (const token of tokens)
    await backend.call("registerDevice", { token, platform: "ios" }, user);
  await publishCves(backend, flaw(1));
  expect(backend.pushes.map(({ token }) => token).sort()).toEqual(tokens);
});

test("a dead token is dropped, and a failing device is retried alone, for a while", async () => {
  const tried = [];
  const send = async ({ token, url }) => {
    tried.push(`${token} ${url.at(-1)}`);
    if (token === "failing") throw new Error("Timed out");
    return token === "dead" ? "dead-token" : "sent";
  };
  const backend = startBackend({ pushSender: { send } });
  const user = await addFollower(backend, ["Acme"]);
  for (const token of ["dead", "failing"])
    await backend.call("registerDevice", { token, platform: "ios" }, user);
  await publishCves(backend, flaw(1));
  await publishCves(backend, flaw(2));
  await sweepAfter(backend, MINUTE_MS);
  await sweepAfter(backend, MINUTE_MS);
  expect(tried.sort()).toEqual(
    [
      "dead 1",
      "failing 1",
      "failing 1",
      "failing 1",
      "failing 2",
      `${user.id} 1`,
      `${user.id} 2`,
    ].sort(),
  );
});

test("a push that could not be sent for a day is given up", async () => {
  const backend = startBackend();
  await addFollower(backend, ["Acme"]);
  vi.spyOn(backend.ctx.pushSender, "send").mockRejectedValueOnce(new Error("Down"));
  await publishCves(backend, flaw(1));
  await sweepAfter(backend, DAY_MS);
  expect([backend.pushes, await waitingWork(backend)]).toEqual([[], []]);
});
