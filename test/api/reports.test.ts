import { jobRecords } from "@dawnwatch/functions/platform/jobs";
import { changeSettings } from "@dawnwatch/functions/platform/settings";
import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { storedReports } from "@dawnwatch/functions/reports/stored-report";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { addStory, addTwoMonths } from "../support/report-month";

const BREACH = { category: "breach", incident: true };

async function start(options) {
  const backend = startBackend(options);
  const reader = await backend.addUser("professional");
  return {
    ...backend,
    list: (cursor) => backend.call("listReports", { cursor }, reader),
    get: (month) => backend.call("getReport", { month }, reader),
    kevReadAt: (lastSuccessAt) => jobRecords(backend.ctx).doc("kev").set({ lastSuccessAt }),
  };
}

test("a report tells its own month, and two months get different recommendations", async () => {
  const backend = await start();
  const { halden } = await addTwoMonths(backend);
  await draftReport(backend.ctx, "2026-11");
  await draftReport(backend.ctx, "2026-12");
  const [december, november] = (await backend.list()).items;

  expect(december).toEqual(await backend.get("2026-12"));
  expect(december.title).toBe("December 2026");
  expect(december.numbers).toEqual([
    { label: "Ransomware incidents", count: 2, previous: 0 },
    { label: "Data breaches", count: 1, previous: 1 },
    { label: "Newly exploited flaws", count: 3, previous: 0 },
    { label: "Of which zero-days", count: 1, previous: 0 },
  ]);
  expect(december.highlights.join(" ")).toContain("Healthcare was the sector hit most, with 2.");
  expect(december.keyEvents).toHaveLength(3);
  expect(december.keyEvents[0]).toMatchObject({
    articleId: halden.id,
    text: "Fourteen wards moved to paper records on Tuesday.",
    sourceUrl: "https://news.example.test/halden",
  });
  expect(december.flawsToFix).toEqual([
    {
      cveId: "CVE-2026-90001",
      name: "Norvane VPN Gateway",
      evidence: expect.stringMatching(/CISA.*4 December 2026.*Ransomware.*CVE-2026-90002/),
    },
    {
      cveId: "CVE-2026-90003",
      name: "Tessel Ledger",
      evidence: expect.stringMatching(/ENISA.*zero-day/),
    },
  ]);

  const actions = ({ recommendations }) => recommendations.map(({ text }) => text.split(" ")[0]);
  expect(actions(december)).toEqual(["Patch", "Fix", "Test", "Limit"]);
  expect(actions(november)).toEqual(["Limit", "Separate"]);
  expect(december.recommendations[2]).toMatchObject({
    rationale: "Prompted by 2 stories this month.",
    owner: "Head of operations",
    timeFrame: "Within 30 days",
    events: [{ articleId: halden.id }, { title: "Gang claims files from Pellam Care" }],
    frameworks: ["ISO27001", "NIS2", "DORA"],
    clause: expect.stringContaining("ISO 27001 A.8.13; NIS 2 Art. 21(2)(b)"),
    clauses: expect.arrayContaining([
      { framework: "DORA", clause: "Art. 12(2)", subject: expect.stringContaining("backups") },
    ]),
  });
});

test("a month that was collected in part says so, and is compared with no other", async () => {
  const backend = await start();
  await addStory(backend, "2026-11-20", "Ostra left orders exposed", BREACH);
  for (const month of ["2026-10", "2026-11", "2026-12", "2027-01"])
    await draftReport(backend.ctx, month);
  const [running, december, november, october] = (await backend.list()).items;

  const previous = ({ numbers }) => numbers.map((number) => number.previous);
  expect(previous(running)).toEqual([null, null, null, null]);
  expect(previous(december)).toEqual([null, null, 0, 0]);
  expect(december.highlights.join(" ")).not.toContain("incomplete");
  expect(november.highlights.at(-1)).toContain("collected only from 20 November 2026");
  expect(october.highlights.at(-1)).toContain("not being collected");
});

test("the list pages through every published report, newest first", async () => {
  const backend = await start();
  const report = await draftReport(backend.ctx, "2026-12");
  const months = Array.from(
    { length: 12 },
    (_, index) => `2025-${`${12 - index}`.padStart(2, "0")}`,
  );
  await Promise.all(
    months.map((month) =>
      storedReports(backend.ctx)
        .doc(month)
        .set({ ...report, month }),
    ),
  );

  const first = await backend.list();
  const second = await backend.list(first.nextCursor);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(["2026-12", ...months]);
  expect(second.nextCursor).toBeNull();
});

describe("the report job", () => {
  const drafted = async (backend) => (await backend.runJob("report")).counts.drafted;

  test("waits until the month is in the store, then publishes a fixed snapshot", async () => {
    const backend = await start();
    await backend.kevReadAt(NOW);
    expect(await drafted(backend)).toBe(0);
    await addStory(backend, "2027-01-06", "Quillsoft is broken into", BREACH);
    expect(await drafted(backend)).toBe(0);

    await addStory(backend, "2026-12-01", "Brightcart loses customer records", BREACH);
    await backend.kevReadAt("2026-12-28T00:00:00.000Z");
    expect(await drafted(backend)).toBe(0);
    expect((await backend.list()).items).toEqual([]);

    await backend.kevReadAt(NOW);
    expect(await drafted(backend)).toBe(1);
    const published = await backend.get("2026-12");
    expect(published.keyEvents).toHaveLength(1);

    await addStory(backend, "2026-12-30", "Ostra left orders exposed", BREACH);
    expect(await drafted(backend)).toBe(0);
    expect(await draftReport(backend.ctx, "2026-12")).toBeUndefined();
    expect(await backend.get("2026-12")).toEqual(published);
  });

  test("leaves publishing to the operator who asked for that", async () => {
    const backend = await start();
    await changeSettings(backend.ctx, { autoPublishReports: false });
    await addStory(backend, "2026-12-01", "Brightcart loses customer records", BREACH);
    await backend.kevReadAt(NOW);

    expect(await drafted(backend)).toBe(1);
    expect((await backend.list()).items).toEqual([]);
    await expect(backend.get("2026-12")).rejects.toMatchObject({ code: "not-found" });
  });
});
