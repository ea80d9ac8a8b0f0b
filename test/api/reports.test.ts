import { jobRecords } from "@dawnwatch/functions/platform/jobs";
import { changeSettings } from "@dawnwatch/functions/platform/settings";
import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { storedReports } from "@dawnwatch/functions/reports/stored-report";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { addStory } from "../support/report-month";

async function startReportsBackend() {
  const backend = startBackend();
  const user = await backend.addUser("professional");
  return {
    ...backend,
    listReports: (cursor) => backend.call("listReports", { cursor }, user),
    getReport: (month) => backend.call("getReport", { month }, user),
    setKevPollTime: (lastSuccessAt) => jobRecords(backend.ctx).doc("kev").set({ lastSuccessAt }),
    addBreach: (publishedAt, title = "Ostra left orders exposed") =>
      addStory(backend, publishedAt, title, { category: "breach", incident: true }),
    runReportJob: async () => (await backend.runJob("report")).counts,
  };
}

test("listReports pages through the published reports, newest first", async () => {
  const { ctx, listReports } = await startReportsBackend();
  const report = await draftReport(ctx, "2026-12");
  const olderMonths = range(12, 0, -1).map((number) => `2025-${`${number}`.padStart(2, "0")}`);
  await Promise.all(
    olderMonths.map((month) =>
      storedReports(ctx)
        .doc(month)
        .set({ ...report, month }),
    ),
  );

  const firstPage = await listReports();
  const secondPage = await listReports(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    "2026-12",
    ...olderMonths,
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

describe("incomplete data", () => {
  test("a partly collected month states when collection began", async () => {
    const { ctx, addBreach } = await startReportsBackend();
    await addBreach("2026-11-20");

    const { highlights } = await draftReport(ctx, "2026-11");

    expect(highlights.at(-1)).toContain("collected only from 20 November 2026");
  });

  test("incidents are not compared with a partly collected month", async () => {
    const { ctx, addBreach } = await startReportsBackend();
    await addBreach("2026-11-20");
    await addBreach("2026-12-20", "Brightcart loses customer records");

    const { figures } = await draftReport(ctx, "2026-12");

    expect(figures.breaches).toEqual({ count: 1, previous: null });
  });

  test("a draft of the current month states its period", async () => {
    const { ctx, addBreach } = await startReportsBackend();
    await addBreach("2027-01-01");

    const { highlights } = await draftReport(ctx, "2027-01");

    expect(highlights.at(-1)).toContain("covers 1 to 7 January 2027");
  });

  test("a draft of the current month is not compared with the previous month", async () => {
    const { figures } = await draftReport(startBackend().ctx, "2027-01");

    expect(figures.exploited.previous).toBeNull();
  });
});

describe("the report job", () => {
  async function startWithDecemberCollected() {
    const backend = await startReportsBackend();
    await backend.addBreach("2026-12-01");
    await backend.setKevPollTime(NOW);
    return backend;
  }

  test("publishes the previous month's report on the first of the month", async () => {
    const backend = await startWithDecemberCollected();
    backend.setTime("2027-01-01T01:00:00Z");

    await backend.runReportJob();

    expect((await backend.listReports()).items).toMatchObject([{ title: "December 2026" }]);
  });

  test("drafts nothing if collection began after the month", async () => {
    const backend = await startReportsBackend();
    await backend.addBreach("2027-01-06");
    await backend.setKevPollTime(NOW);

    expect(await backend.runReportJob()).toEqual({ drafted: 0, waiting: 1 });
  });

  test("waits until KEV has been polled after the end of the month", async () => {
    const backend = await startWithDecemberCollected();
    await backend.setKevPollTime("2026-12-28T00:00:00.000Z");

    expect(await backend.runReportJob()).toEqual({ drafted: 0, waiting: 1 });
  });

  test("leaves a published report unchanged when a late article arrives", async () => {
    const backend = await startWithDecemberCollected();
    await backend.runReportJob();
    const published = await backend.getReport("2026-12");

    await backend.addBreach("2026-12-30", "Brightcart loses customer records");
    await backend.runReportJob();

    expect(await backend.getReport("2026-12")).toEqual(published);
  });

  test("does not publish when autoPublishReports is false", async () => {
    const backend = await startWithDecemberCollected();
    await changeSettings(backend.ctx, { autoPublishReports: false });

    expect(await backend.runReportJob()).toMatchObject({ drafted: 1 });
    expect((await backend.listReports()).items).toEqual([]);
  });
});
