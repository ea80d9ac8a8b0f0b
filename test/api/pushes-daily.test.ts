import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import { addEdition } from "../support/editions";
import { addFollower, changeUser, publishCves, runToEnd } from "../support/followers";

const addListener = (backend, fields) =>
  addFollower(backend, [], { plan: "free", briefingPush: true, briefingHour: 12, ...fields });

test.each([
  ["Europe/Paris", 7, "2027-03-27T06:00:00Z", "2027-03-27"],
  ["Europe/Paris", 7, "2027-03-28T05:00:00Z", "2027-03-28"],
  ["Europe/Paris", 2, "2027-03-28T01:00:00Z", "2027-03-27"],
  ["Europe/Paris", 2, "2027-10-31T00:00:00Z", "2027-10-30"],
  ["Asia/Calcutta", 7, "2027-01-07T01:30:00Z", "2027-01-06"],
  ["Mars/Base", 7, "2027-01-07T07:00:00Z", "2027-01-07"],
])("in %s, hour %i is pushed once, at %s", async (timezone, briefingHour, moment, date) => {
  const backend = startBackend();
  await addListener(backend, { timezone, briefingHour });
  const { title } = await addEdition(backend, { date });
  const counts = [];
  for (const minutes of [-15, 0, 15, 60]) {
    backend.setTime(addMs(moment, minutes * MINUTE_MS));
    await runToEnd(backend, "dailyPushes");
    counts.push(backend.pushes.length);
  }
  expect(counts).toEqual([0, 1, 1, 1]);
  expect(backend.pushes).toMatchObject([
    { title: "Your daily briefing (3 min)", body: title, url: `/briefing/${date}` },
  ]);
});

test("the briefing push needs the toggle and a published edition, and comes once a day", async () => {
  const backend = startBackend();
  const user = await addListener(backend);
  await addListener(backend, { briefingPush: false });
  await addEdition(backend, { date: "2027-01-06" });
  await addEdition(backend, { date: "2027-01-07", status: "draft" });
  await runToEnd(backend, "dailyPushes");
  expect(backend.pushes).toEqual([]);

  await addEdition(backend, { date: "2027-01-07" });
  await runToEnd(backend, "dailyPushes");
  await changeUser(backend, user, { timezone: "Europe/Paris", briefingHour: 13 });
  await runToEnd(backend, "dailyPushes");
  backend.advance(DAY_MS);
  await addEdition(backend, { date: "2027-01-08" });
  await runToEnd(backend, "dailyPushes");
  expect(backend.pushes).toMatchObject([
    { token: user.id, url: "/briefing/2027-01-07" },
    { token: user.id, url: "/briefing/2027-01-08" },
  ]);
});

test("readers who are not due cost no reads", async () => {
  const backend = startBackend();
  await addEdition(backend, { date: "2027-01-07" });
  const addSleepers = (count) =>
    Promise.all(range(count).map(() => addListener(backend, { briefingHour: 7 })));
  const reads = async () => (await countOperations(() => runToEnd(backend, "dailyPushes"))).reads;
  await addSleepers(1);
  const few = await reads();
  await addSleepers(10);
  expect(await reads()).toBe(few);
});

test("other new critical CVEs make one summary a day, from when they are scored", async () => {
  const backend = startBackend();
  const watching = { criticalCvePush: true, briefingHour: 12 };
  const user = await addFollower(backend, [{ value: "Norvane", push: false }], watching);
  await addFollower(backend, [], { ...watching, plan: "free" });
  const summaries = async () => {
    await runToEnd(backend, "dailyPushes");
    return backend.pushes.splice(0).filter(({ title }) => !title.startsWith("Now exploited"));
  };
  const late = { id: "CVE-2027-90004", vendor: "Acme" };
  await addCves(backend, [{ id: "CVE-2027-90010", score: 9.8 }], { backlog: true });
  await publishCves(
    backend,
    late,
    { id: "CVE-2010-90002", score: 9.8, published: "2010-06-01" },
    { id: "CVE-2027-90011", score: 8.9 },
    { id: "CVE-2027-90012", score: 9.8, kev: true },
  );
  expect(await summaries()).toEqual([]);

  backend.advance(DAY_MS);
  const followed = { id: "CVE-2027-90013", vendor: "Norvane", score: 9 };
  await publishCves(backend, { ...late, score: 9.8 }, followed, {
    id: "CVE-2027-90005",
    score: 10,
  });
  await publishCves(backend, { id: "CVE-2027-90005", rejected: true });
  expect(await summaries()).toMatchObject([
    {
      token: user.id,
      title: "Daily summary: 2 new critical CVEs",
      body: "CVE-2027-90013 in Norvane Gateway (CVSS 9.0)\nCVE-2027-90004 in Acme Gateway (CVSS 9.8)\nYou follow Norvane",
      url: "/vulnerabilities",
    },
  ]);

  await publishCves(backend, { id: "CVE-2027-90014", score: 9.1 });
  expect(await summaries()).toEqual([]);
  backend.advance(DAY_MS);
  expect(await summaries()).toMatchObject([{ url: "/cve/CVE-2027-90014" }]);
});
