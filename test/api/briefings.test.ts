import { readPublishedEdition } from "@dawnwatch/functions/briefings/current-edition";
import { draftEdition } from "@dawnwatch/functions/briefings/draft-edition";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { changeSettings } from "@dawnwatch/functions/platform/settings";
import { addDays, HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startBackend } from "../support/backend";
import { addCve } from "../support/cves";
import { addEdition } from "../support/editions";

const TODAY = "2027-01-07";
const YESTERDAY = "2027-01-06";
const DRAFTING_TIME = "2027-01-07T03:45:00Z";
const PUBLISHING_TIME = "2027-01-07T04:00:00Z";
const CVE_ID = "CVE-2027-90001";
const ARTICLES = [
  ["Brightcart confirms data breach", "Intruders copied order histories from a support portal."],
  ["Fake invoices spread Quillstealer malware", "Accountants received rigged spreadsheets."],
  ["Vexmoor hackers spy on diplomats", "Embassy staff were lured with party invitations."],
  ["Tarnworm malware hijacks build servers", "Poisoned packages copy publishing tokens."],
  ["Ransomware halts surgery at Halden Health", "Nurses have moved to paper records for now."],
  ["Zorblax botnet spreads through cameras", "Thousands of devices are flooding websites."],
].map(([title, summary]) => ({ title, summary }));

async function addArticles(backend, articles) {
  for (const article of articles) await addArticle(backend, article);
}

/** Returns the number of editions that the job wrote. */
async function runBriefingJob(backend) {
  return (await backend.runJob("briefing")).counts.drafted;
}

/** A backend at the publishing time, whose edition was drafted on time from all of `ARTICLES`. */
async function startWithCompleteEdition() {
  const backend = startBackend({ now: DRAFTING_TIME });
  await addArticles(backend, ARTICLES);
  await runBriefingJob(backend);
  backend.setTime(PUBLISHING_TIME);
  return backend;
}

async function startWithOperator() {
  const backend = startBackend();
  const user = await backend.addUser("free", { role: "operator" });
  const sendRequest = async (method, path, json) => {
    const response = await backend.request("admin", `/briefings/${path}`, { method, json, user });
    return { status: response.status, body: await response.json() };
  };
  return { backend, sendRequest };
}

describe("the briefing job", () => {
  test("drafts an edition 15 minutes before the publishing hour", async () => {
    const backend = startBackend({ now: "2027-01-07T03:44:00Z" });
    await addEdition(backend, { date: YESTERDAY, rewritten: true });
    await addArticle(backend, ARTICLES[0]);
    expect(await runBriefingJob(backend)).toBe(0);
    backend.setTime(DRAFTING_TIME);
    expect(await runBriefingJob(backend)).toBe(1);
  });

  test("does not change a complete edition when news arrives", async () => {
    const backend = await startWithCompleteEdition();
    await addCve(backend, { id: CVE_ID, vendor: "Norvane", score: 9.8, kev: true });
    expect(await runBriefingJob(backend)).toBe(0);
  });

  test("replaces an item whose article was withdrawn", async () => {
    const backend = await startWithCompleteEdition();
    const [{ articleId }] = (await readPublishedEdition(backend.ctx, TODAY)).items;
    await correctArticle(backend.ctx, articleId, { withdrawn: true });
    await runBriefingJob(backend);
    const { items } = await readPublishedEdition(backend.ctx, TODAY);
    expect(items).toHaveLength(5);
    expect(items.map((item) => item.articleId)).not.toContain(articleId);
  });

  test("fills a short edition as articles arrive", async () => {
    const backend = startBackend();
    await addArticle(backend, ARTICLES[0]);
    await runBriefingJob(backend);
    backend.advance(3 * HOUR_MS);
    await addArticle(backend, ARTICLES[1]);
    await runBriefingJob(backend);
    expect((await readPublishedEdition(backend.ctx, TODAY)).items).toHaveLength(2);
  });

  test("does not rewrite a short edition if nothing changed", async () => {
    const backend = startBackend();
    await addArticle(backend, ARTICLES[0]);
    await runBriefingJob(backend);
    expect(await runBriefingJob(backend)).toBe(0);
  });

  test("does not repeat yesterday's story", async () => {
    const backend = startBackend({ now: "2027-01-06T12:00:00Z" });
    await addArticle(backend, ARTICLES[0]);
    await runBriefingJob(backend);
    backend.setTime(PUBLISHING_TIME);
    const { id } = await addArticle(backend, ARTICLES[1]);
    await runBriefingJob(backend);
    expect((await readPublishedEdition(backend.ctx, TODAY)).items).toMatchObject([
      { articleId: id },
    ]);
  });
});

test("a past edition uses only what was published by its drafting time", async () => {
  const backend = startBackend();
  await addCve(backend, {
    id: CVE_ID,
    vendor: "Norvane",
    score: 9.8,
    published: "2027-01-04",
    kev: "2027-01-05",
  });
  await addArticle(backend, {
    title: `Norvane patches gateway flaw ${CVE_ID}`,
    summary: "A crafted request to the management page gives administrator rights.",
    publishedAt: "2027-01-04T15:00Z",
  });
  await addArticle(backend, ARTICLES[0]);
  const { items } = await draftEdition(backend.ctx, "2027-01-05");
  expect(items).toMatchObject([
    { cveId: CVE_ID, kev: false, takeaway: expect.stringMatching(/^Patch soon/) },
  ]);
});

describe("getBriefing", () => {
  test("switches to the new edition at the publishing hour", async () => {
    const backend = startBackend({ now: DRAFTING_TIME });
    await addEdition(backend, { date: YESTERDAY });
    await addEdition(backend, { date: TODAY });
    expect(await backend.call("getBriefing", {})).toMatchObject({
      date: YESTERDAY,
      preparing: false,
    });
    backend.setTime(PUBLISHING_TIME);
    expect(await backend.call("getBriefing", {})).toMatchObject({ date: TODAY, preparing: false });
  });

  test("refuses an edition whose day has not begun", async () => {
    const backend = startBackend({ now: DRAFTING_TIME });
    await addEdition(backend, { date: TODAY });
    await expect(backend.call("getBriefing", { date: TODAY })).rejects.toMatchObject({
      code: "not-found",
    });
  });

  test("returns yesterday's edition while today's is unpublished", async () => {
    const backend = startBackend();
    await addEdition(backend, { date: YESTERDAY });
    await addEdition(backend, { date: TODAY, status: "draft" });
    expect(await backend.call("getBriefing", {})).toMatchObject({
      date: YESTERDAY,
      preparing: true,
    });
  });

  test("reports stale providers when the store is empty", async () => {
    expect(await startBackend().call("getBriefing", {})).toMatchObject({
      date: TODAY,
      preparing: true,
      items: [],
      freshness: { staleProviders: expect.arrayContaining(["CISA KEV"]) },
    });
  });

  test("sends a free caller two items and the count of the rest", async () => {
    const backend = startBackend();
    await addEdition(backend, { date: TODAY });
    const briefing = await backend.call("getBriefing", {});
    expect(briefing).toMatchObject({ items: [{ order: 1 }, { order: 2 }], lockedCount: 4 });
    expect(JSON.stringify(briefing)).not.toMatch(/Headline [3-6]/);
  });

  test("sends a Premium caller every item", async () => {
    const backend = startBackend();
    const { items } = await addEdition(backend, { date: TODAY });
    const briefing = await backend.call("getBriefing", {}, await backend.addUser("premium"));
    expect(briefing).toMatchObject({ items, lockedCount: 0 });
  });
});

test("listBriefings pages through the visible editions, newest first", async () => {
  const backend = startBackend();
  const dates = range(1, 33).map((daysAgo) => addDays(TODAY, -daysAgo));
  await Promise.all(dates.map((date) => addEdition(backend, { date })));
  await addEdition(backend, { date: TODAY, status: "withdrawn" });
  await addEdition(backend, { date: addDays(TODAY, 1) });
  const firstPage = await backend.call("listBriefings", {});
  const secondPage = await backend.call("listBriefings", { cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map((row) => row.date)).toEqual(dates);
});

describe("the operator's routes", () => {
  async function startWithRewrite() {
    const { backend, sendRequest } = await startWithOperator();
    await addArticle(backend, ARTICLES[0]);
    const { body: draft } = await sendRequest("POST", `${TODAY}/draft`);
    const items = [{ ...draft.items[0], text: "In our own words." }];
    const { body: rewrite } = await sendRequest("PUT", TODAY, { ...draft, title: "Ours", items });
    return { backend, sendRequest, rewrite };
  }

  test("with manual publishing, a draft is invisible until it is published", async () => {
    const { backend, sendRequest } = await startWithOperator();
    await changeSettings(backend.ctx, { autoPublishBriefings: false });
    await addArticle(backend, ARTICLES[0]);
    await runBriefingJob(backend);
    expect(await backend.call("getBriefing", {})).toMatchObject({ preparing: true });
    await sendRequest("POST", `${TODAY}/publish`);
    expect(await backend.call("getBriefing", {})).toMatchObject({ preparing: false });
  });

  test("the job does not change a manually published edition", async () => {
    const { backend, sendRequest } = await startWithOperator();
    await changeSettings(backend.ctx, { autoPublishBriefings: false });
    await addEdition(backend, { date: TODAY, status: "draft" });
    await sendRequest("POST", `${TODAY}/publish`);
    await addArticle(backend, ARTICLES[0]);
    expect(await runBriefingJob(backend)).toBe(0);
  });

  test("a withdrawal survives the job and the next draft", async () => {
    const { backend, sendRequest } = await startWithOperator();
    await addEdition(backend, { date: TODAY });
    await sendRequest("POST", `${TODAY}/withdraw`);
    await addArticle(backend, ARTICLES[0]);
    await runBriefingJob(backend);
    expect((await sendRequest("POST", `${TODAY}/draft`)).body.status).toBe("withdrawn");
  });

  test("a rewrite survives the job and the next draft", async () => {
    const { backend, sendRequest, rewrite } = await startWithRewrite();
    await addArticle(backend, ARTICLES[1]);
    await runBriefingJob(backend);
    const { body } = await sendRequest("POST", `${TODAY}/draft`);
    expect(body).toEqual(rewrite);
    expect(body).toMatchObject({ title: "Ours", items: [{ text: "In our own words." }] });
  });

  test("discardRewrite replaces a rewrite with a new draft", async () => {
    const { sendRequest } = await startWithRewrite();
    await sendRequest("POST", `${TODAY}/draft`, { discardRewrite: true });
    expect((await sendRequest("GET", TODAY)).body).toMatchObject({
      rewritten: false,
      items: [{ text: ARTICLES[0].summary }],
    });
  });

  test("an item that links a CVE takes its badges and credit from the record", async () => {
    const { backend, sendRequest } = await startWithOperator();
    await addCve(backend, { id: CVE_ID, score: 9.8 });
    const item = { headline: "Patch the gateway", text: "Do it today.", cveId: CVE_ID };
    const { body } = await sendRequest("PUT", TODAY, { title: "Ours", items: [item] });
    expect(body.items).toMatchObject([
      { ...item, order: 1, severity: "critical", sourceName: "NVD" },
    ]);
  });

  test.each([
    ["no link", {}, "items.0.articleId"],
    ["an unknown article", { articleId: "unknown" }, "items.0.articleId"],
    ["an unknown CVE", { cveId: CVE_ID }, "items.0.cveId"],
    ["a misspelt field", { takeway: "Misspelt." }, "takeway"],
  ])("an item with %s is refused, naming the field", async (_, fields, expectedField) => {
    const { sendRequest } = await startWithOperator();
    const items = [{ headline: "Headline", text: "Text.", ...fields }];
    expect(await sendRequest("PUT", TODAY, { title: "Ours", items })).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(expectedField) } },
    });
  });

  test.each([
    ["a new edition without items", "PUT", TODAY, { title: "Ours" }, "items"],
    ["a date that does not exist", "GET", "2027-02-30", undefined, "date"],
    ["a draft for after tomorrow", "POST", "2027-01-09/draft", undefined, "date"],
  ])("%s is refused, naming the field", async (_, method, path, json, field) => {
    const { sendRequest } = await startWithOperator();
    expect(await sendRequest(method, path, json)).toMatchObject({
      status: 400,
      body: { error: { field } },
    });
  });

  test("publishing an edition that does not exist returns 404", async () => {
    const { sendRequest } = await startWithOperator();
    expect((await sendRequest("POST", `${TODAY}/publish`)).status).toBe(404);
  });
});
