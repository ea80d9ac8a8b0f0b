import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import { addEdition } from "../support/editions";
import {
  addFollower,
  buildCve,
  publishCves,
  runJobAndTasks,
  updateUser,
} from "../support/followers";

/** Runs the daily job and returns the pushes that this run sent. */
async function sendDailyPushes(backend) {
  const previousCount = backend.pushes.length;
  await runJobAndTasks(backend, "dailyPushes");
  return backend.pushes.slice(previousCount);
}

describe("briefing push", () => {
  const addRecipient = (backend, fields) =>
    addFollower(backend, [], { plan: "free", briefingPush: true, briefingHour: 12, ...fields });

  test.each([
    ["Europe/Paris", 7, "2027-03-27T06:00:00Z", "2027-03-27"],
    ["Europe/Paris", 7, "2027-03-28T05:00:00Z", "2027-03-28"],
    ["Europe/Paris", 2, "2027-03-28T01:00:00Z", "2027-03-27"],
    ["Europe/Paris", 2, "2027-10-31T00:00:00Z", "2027-10-30"],
    ["Asia/Calcutta", 7, "2027-01-07T01:30:00Z", "2027-01-06"],
    ["Mars/Base", 7, "2027-01-07T07:00:00Z", "2027-01-07"],
  ])("in %s, hour %i is pushed once, at %s", async (timezone, briefingHour, dueAt, date) => {
    const backend = startBackend();
    await addRecipient(backend, { timezone, briefingHour });
    await addEdition(backend, { date });
    const pushCounts = [];
    for (const offsetMinutes of [-15, 0, 15, 60]) {
      backend.setTime(addMs(dueAt, offsetMinutes * MINUTE_MS));
      pushCounts.push((await sendDailyPushes(backend)).length);
    }
    expect(pushCounts).toEqual([0, 1, 0, 0]);
  });

  test("is sent once when the next edition appears during the user's hour", async () => {
    const backend = startBackend();
    await addRecipient(backend, { timezone: "Asia/Kolkata", briefingHour: 9 });
    await addEdition(backend, { date: "2027-01-06" });
    await addEdition(backend, { date: "2027-01-07" });
    for (const time of ["2027-01-07T03:30:00Z", "2027-01-07T04:00:00Z"]) {
      backend.setTime(time);
      await sendDailyPushes(backend);
    }
    expect(backend.pushes).toMatchObject([{ url: "/briefing/2027-01-06" }]);
  });

  test("carries each day's edition", async () => {
    const backend = startBackend();
    await addRecipient(backend);
    for (const date of ["2027-01-07", "2027-01-08"]) {
      const { title } = await addEdition(backend, { date });
      expect(await sendDailyPushes(backend)).toMatchObject([
        { title: "Your daily briefing (3 min)", body: title, url: `/briefing/${date}` },
      ]);
      backend.advance(DAY_MS);
    }
  });

  test("is not sent with briefingPush off", async () => {
    const backend = startBackend();
    await addRecipient(backend, { briefingPush: false });
    await addEdition(backend, { date: "2027-01-07" });
    expect(await sendDailyPushes(backend)).toEqual([]);
  });

  test("is skipped while the day's edition is unpublished", async () => {
    const backend = startBackend();
    await addRecipient(backend);
    await addEdition(backend, { date: "2027-01-06" });
    await addEdition(backend, { date: "2027-01-07", status: "draft" });
    expect(await sendDailyPushes(backend)).toEqual([]);
  });

  test("is not repeated after a change of time zone", async () => {
    const backend = startBackend();
    const user = await addRecipient(backend);
    await addEdition(backend, { date: "2027-01-07" });
    await sendDailyPushes(backend);
    await updateUser(backend, user, { timezone: "Europe/Paris", briefingHour: 13 });
    await sendDailyPushes(backend);
    expect(backend.pushes).toHaveLength(1);
  });

  test("costs no reads for users who are not due", async () => {
    const backend = startBackend();
    const countReads = async () => (await countOperations(() => sendDailyPushes(backend))).reads;
    await addEdition(backend, { date: "2027-01-07" });
    await addRecipient(backend, { briefingHour: 7 });
    const baselineReads = await countReads();
    await Promise.all(range(5).map(() => addRecipient(backend, { briefingHour: 7 })));
    expect(await countReads()).toBe(baselineReads);
  });
});

describe("critical CVE summary", () => {
  async function startWithRecipient(alerts = [], fields = {}) {
    const backend = startBackend();
    await addFollower(backend, alerts, { criticalCvePush: true, briefingHour: 12, ...fields });
    return backend;
  }

  test("lists the CVEs that match an alert first", async () => {
    const backend = await startWithRecipient([{ value: "Norvane", push: false }]);
    await publishCves(
      backend,
      buildCve(1, { score: 9.8 }),
      buildCve(2, { vendor: "Norvane", score: 9 }),
    );
    await sendDailyPushes(backend);
    expect(backend.pushes).toMatchObject([
      {
        title: "Daily summary: 2 new critical CVEs",
        body: [
          "CVE-2027-90002 in Norvane Gateway (CVSS 9.0)",
          "CVE-2027-90001 in Acme Gateway (CVSS 9.8)",
          "You follow Norvane",
        ].join("\n"),
        url: "/vulnerabilities",
      },
    ]);
  });

  test("includes an unscored CVE on the day that it is scored 9.8", async () => {
    const backend = await startWithRecipient();
    await publishCves(backend, buildCve(4));
    await sendDailyPushes(backend);
    expect(backend.pushes).toEqual([]);
    backend.advance(DAY_MS);
    await publishCves(backend, buildCve(4, { score: 9.8 }));
    expect(await sendDailyPushes(backend)).toMatchObject([{ url: "/cve/CVE-2027-90004" }]);
  });

  test.each([
    ["scored 8.9", { score: 8.9 }, {}],
    ["published in 2010", { score: 9.8, published: "2010-06-01" }, {}],
    ["already pushed as exploited", { score: 9.8, kev: true }, {}],
    ["loaded by a backfill", { score: 9.8 }, { backlog: true }],
  ])("omits a CVE %s", async (_, fields, options) => {
    const backend = await startWithRecipient();
    await addCves(backend, [buildCve(1, fields)], options);
    await backend.runTasks();
    expect(await sendDailyPushes(backend)).toEqual([]);
  });

  test("omits a rejected CVE", async () => {
    const backend = await startWithRecipient();
    await publishCves(backend, buildCve(5, { score: 10 }));
    await publishCves(backend, { id: "CVE-2027-90005", rejected: true });
    expect(await sendDailyPushes(backend)).toEqual([]);
  });

  test("defers a CVE that arrives after it to the next day", async () => {
    const backend = await startWithRecipient();
    await publishCves(backend, buildCve(1, { score: 9.8 }));
    await sendDailyPushes(backend);
    await publishCves(backend, buildCve(2, { score: 9.1 }));
    expect(await sendDailyPushes(backend)).toEqual([]);
    backend.advance(DAY_MS);
    expect(await sendDailyPushes(backend)).toMatchObject([{ url: "/cve/CVE-2027-90002" }]);
  });

  test("is not sent on the free plan", async () => {
    const backend = await startWithRecipient([], { plan: "free" });
    await publishCves(backend, buildCve(1, { score: 9.8 }));
    expect(await sendDailyPushes(backend)).toEqual([]);
  });
});
