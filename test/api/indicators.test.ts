import { ransomwareBarFilters } from "@dawnwatch/shared/indicator-filters";
import { DAY_MS } from "@dawnwatch/shared/time";
import { expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { startNewsroom } from "../support/newsroom";

const indicatorsOf = (room) => room.call("getIndicators", {}, room.reader);

const addIncident = (room, category, fields) =>
  addArticle(room, { title: "Incident", category, incident: true, storyId: null, ...fields });

test("each bar equals the rows that it opens, also straight after a change", async () => {
  const room = await startNewsroom();
  const attack = (fields) =>
    addIncident(room, "ransomware", { sectors: ["healthcare"], ...fields });
  const expectBars = async (bars) => {
    const indicator = await indicatorsOf(room);
    const counted = indicator.ransomwareBySector.map(({ sector, count }) => [sector, count]);
    expect(counted).toEqual(Object.entries(bars));
    for (const [sector, count] of counted)
      expect(await room.feed(ransomwareBarFilters(indicator, sector))).toHaveLength(count);
  };

  const { storyId } = await attack();
  for (const sourceName of ["B", "C", "D", "E"]) await attack({ sourceName, storyId });
  await attack({ sectors: ["finance", "healthcare"], publishedAt: "2026-12-09T00:00:00Z" });
  await attack({ publishedAt: "2026-12-08T23:59:59Z" });
  await attack({ incident: false });
  await room.runJob("indicators");
  await expectBars({ healthcare: 2, finance: 1 });

  const { id } = await attack({ sectors: [] });
  await expectBars({ healthcare: 2, finance: 1, unknown: 1 });
  await room.admin("DELETE", `/articles/${id}`);
  await expectBars({ healthcare: 2, finance: 1 });
  room.advance(DAY_MS);
  await expectBars({ healthcare: 1 });
  expect(await countOperations(() => indicatorsOf(room))).toEqual({ reads: 5, writes: 0 });
});

test("with no news there are no bars, 30 empty days and no change", async () => {
  const indicator = await indicatorsOf(await startNewsroom());
  expect(indicator).toMatchObject({
    windowStart: "2026-12-09",
    windowEnd: "2027-01-07",
    collectedSince: null,
    ransomwareBySector: [],
    breachDaily: Array(30).fill({ count: 0 }),
    breachChangePct: null,
  });
});

test.each([
  ["2026-11-09", 50],
  ["2026-11-10", null],
])("with news collected since %s, the change in breaches is %s", async (since, breachChangePct) => {
  const room = await startNewsroom();
  await (await room.addOutlet()).publish({ title: "Glowworm malware spreads", pubDate: since });
  const blog = await room.addOutlet("Lantern Labs", { blog: true });
  await blog.publish({ title: "Inside an old botnet", pubDate: "2024-01-01" });
  for (const day of [
    "2026-11-08",
    "2026-11-20",
    "2026-12-08",
    "2026-12-09",
    "2027-01-07",
    "2027-01-07",
  ])
    await addIncident(room, "breach", { publishedAt: day });

  const indicator = await indicatorsOf(room);
  expect(indicator).toMatchObject({ collectedSince: since, breachChangePct });
  expect(indicator.breachDaily.filter(({ count }) => count > 0)).toEqual([
    { date: "2026-12-09", count: 1 },
    { date: "2027-01-07", count: 2 },
  ]);
});
