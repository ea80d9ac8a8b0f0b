import { ransomwareBarFilters } from "@dawnwatch/shared/indicator-filters";
import { DAY_MS } from "@dawnwatch/shared/time";
import { describe, expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { startNewsBackend } from "../support/news-backend";

const getIndicators = (backend) => backend.call("getIndicators", {}, backend.reader);

const addIncident = (backend, category, fields) =>
  addArticle(backend, { title: "Incident", category, incident: true, storyId: null, ...fields });

describe("ransomware bars", () => {
  const addAttack = (backend, fields) =>
    addIncident(backend, "ransomware", { sectors: ["healthcare"], ...fields });

  /** Asserts the bars in order, and that each count equals the rows of the Feed that it opens. */
  async function expectBars(backend, expectedCounts) {
    const indicator = await getIndicators(backend);
    const bars = indicator.ransomwareBySector.map(({ sector, count }) => [sector, count]);
    expect(bars).toEqual(Object.entries(expectedCounts));
    for (const [sector, count] of bars)
      expect(await backend.listFeed(ransomwareBarFilters(indicator, sector))).toHaveLength(count);
  }

  test("count five outlets on one attack once", async () => {
    const backend = await startNewsBackend();
    const { storyId } = await addAttack(backend);
    for (const sourceName of ["B", "C", "D", "E"])
      await addAttack(backend, { sourceName, storyId });
    await expectBars(backend, { healthcare: 1 });
  });

  test("count incidents by each of their sectors, with the unknown sector last", async () => {
    const backend = await startNewsBackend();
    for (const sectors of [[], [], ["finance"], ["finance", "healthcare"]])
      await addAttack(backend, { sectors });
    await addAttack(backend, { incident: false });
    await expectBars(backend, { finance: 2, healthcare: 1, unknown: 2 });
  });

  test("cover a rolling window of 30 UTC days", async () => {
    const backend = await startNewsBackend();
    await addAttack(backend, { publishedAt: "2026-12-09T00:00:00Z" });
    await addAttack(backend, { publishedAt: "2026-12-08T23:59:59Z" });
    await expectBars(backend, { healthcare: 1 });
    backend.advance(DAY_MS);
    await expectBars(backend, {});
  });

  test("reflect an article change immediately", async () => {
    const backend = await startNewsBackend();
    await backend.runJob("indicators");
    const { id } = await addAttack(backend);
    await expectBars(backend, { healthcare: 1 });
    await backend.callAdmin("DELETE", `/articles/${id}`);
    await expectBars(backend, {});
  });
});

test("cached indicators cost four reads and no write", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  await source.publishItems({ title: "Acme confirms data breach" });
  await backend.runJob("indicators");
  expect(await countOperations(() => getIndicators(backend))).toEqual({ reads: 4, writes: 0 });
});

test("with no news there are no bars, 30 empty days and no change", async () => {
  const indicator = await getIndicators(await startNewsBackend());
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
  const backend = await startNewsBackend();
  await (
    await backend.addSource()
  ).publishItems({ title: "Glowworm malware spreads", pubDate: since });
  const blog = await backend.addSource("Lantern Labs", { blog: true });
  await blog.publishItems({ title: "Inside an old botnet", pubDate: "2024-01-01" });
  for (const day of [
    "2026-11-08",
    "2026-11-20",
    "2026-12-08",
    "2026-12-09",
    "2027-01-07",
    "2027-01-07",
  ])
    await addIncident(backend, "breach", { publishedAt: day });

  const indicator = await getIndicators(backend);
  expect(indicator).toMatchObject({ collectedSince: since, breachChangePct });
  expect(indicator.breachDaily.filter(({ count }) => count > 0)).toEqual([
    { date: "2026-12-09", count: 1 },
    { date: "2027-01-07", count: 2 },
  ]);
});
