import { readCurrentEdition } from "@dawnwatch/functions/briefings/current-edition";
import { draftEdition } from "@dawnwatch/functions/briefings/draft-edition";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { changeSettings } from "@dawnwatch/functions/platform/settings";
import { addDays, HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startBackend } from "../support/backend";
import { addCve } from "../support/cves";
import { addEdition } from "../support/editions";

const TODAY = "2027-01-07";
const VICTIMS = ["Halden", "Brightcart", "Ostra", "Tessel", "Arden", "Quillsoft"];

async function addBreaches(backend, victims) {
  for (const victim of victims) {
    await addArticle(backend, {
      title: `${victim} confirms data breach`,
      summary: `Intruders copied payroll files from ${victim} last month, the company said.`,
    });
  }
}

const drafted = async (backend) => (await backend.runJob("briefing")).counts.drafted;

async function operatorOf(backend) {
  const user = await backend.addUser("free", { role: "operator" });
  return async (method, path, json) => {
    const response = await backend.request("admin", `/briefings/${path}`, { method, json, user });
    return { http: response.status, ...(await response.json()) };
  };
}

test("an edition is drafted early, shown on the hour, and changes only if an article goes", async () => {
  const backend = startBackend({ now: "2027-01-07T03:44:00Z" });
  const user = await backend.addUser();
  const read = (input = {}) => backend.call("getBriefing", input, user);
  await addEdition(backend, { date: "2027-01-06", rewritten: true });
  await addBreaches(backend, VICTIMS);
  expect(await drafted(backend)).toBe(0);

  backend.setTime("2027-01-07T03:45:00Z");
  expect(await drafted(backend)).toBe(1);
  expect(await read()).toMatchObject({ date: "2027-01-06", preparing: false });
  await expect(read({ date: TODAY })).rejects.toMatchObject({ code: "not-found" });
  expect((await backend.call("listBriefings", {})).items).toHaveLength(1);

  backend.setTime("2027-01-07T04:00:00Z");
  const { date, items } = await read();
  expect([date, items.length]).toEqual([TODAY, 5]);
  await addCve(backend, { id: "CVE-2027-90001", score: 9.8, kev: true });
  expect(await drafted(backend)).toBe(0);

  await correctArticle(backend.ctx, items[0].articleId, { withdrawn: true });
  expect(await drafted(backend)).toBe(1);
  const ids = (await read()).items.map((item) => item.articleId);
  expect(ids.filter(Boolean)).toHaveLength(5);
  expect(ids).not.toContain(items[0].articleId);
});

test("a first start at noon gets an edition, which fills as the store does", async () => {
  const backend = startBackend();
  expect(await drafted(backend)).toBe(0);
  expect(await backend.call("getBriefing", {})).toMatchObject({
    date: TODAY,
    preparing: true,
    items: [],
    freshness: { staleProviders: expect.arrayContaining(["CISA KEV"]) },
  });

  await addBreaches(backend, VICTIMS.slice(0, 1));
  expect([await drafted(backend), await drafted(backend)]).toEqual([1, 0]);
  backend.advance(3 * HOUR_MS);
  await addBreaches(backend, VICTIMS.slice(1, 5));
  await drafted(backend);
  expect((await readCurrentEdition(backend.ctx)).items).toHaveLength(5);
});

test("a past edition knows only what was out by its drafting time", async () => {
  const backend = startBackend();
  const id = "CVE-2027-90001";
  await addCve(backend, {
    id,
    vendor: "Norvane",
    score: 9.8,
    published: "2027-01-04",
    kev: "2027-01-05",
  });
  await addArticle(backend, {
    title: `Norvane patches gateway flaw ${id}`,
    summary: "A crafted request to the management page gives administrator rights.",
    publishedAt: "2027-01-04T15:00Z",
  });
  await addBreaches(backend, ["Halden"]);
  const { items } = await draftEdition(backend.ctx, "2027-01-05");
  expect(items).toMatchObject([
    { cveId: id, kev: false, takeaway: expect.stringMatching(/^Patch soon/) },
  ]);
});

test("a free caller gets two items and a count, and nothing of the rest", async () => {
  const backend = startBackend();
  await addEdition(backend, { date: TODAY });
  const briefing = await backend.call("getBriefing", {});
  expect(briefing).toMatchObject({ items: [{ order: 1 }, { order: 2 }], lockedCount: 4 });
  expect(JSON.stringify(briefing)).not.toMatch(/Headline [3-6]/);
});

test("earlier editions are listed newest first, without the withdrawn", async () => {
  const backend = startBackend();
  const [withdrawn, ...dates] = range(33).map((back) => addDays(TODAY, -back));
  await Promise.all(dates.map((date) => addEdition(backend, { date })));
  await addEdition(backend, { date: withdrawn, status: "withdrawn" });
  const first = await backend.call("listBriefings", {});
  const second = await backend.call("listBriefings", { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((row) => row.date)).toEqual(dates);
});

test("published by hand, an edition waits for the operator, and no job undoes a withdrawal", async () => {
  const backend = startBackend();
  const operator = await operatorOf(backend);
  const read = () => backend.call("getBriefing", {});
  await changeSettings(backend.ctx, { autoPublishBriefings: false });
  await addEdition(backend, { date: "2027-01-06" });
  await addBreaches(backend, ["Halden"]);
  await drafted(backend);
  expect(await read()).toMatchObject({ date: "2027-01-06", preparing: true });
  expect(await readCurrentEdition(backend.ctx)).toBeNull();

  await operator("POST", `${TODAY}/publish`);
  await addBreaches(backend, ["Ostra"]);
  expect(await drafted(backend)).toBe(0);
  expect(await read()).toMatchObject({ date: TODAY, preparing: false });

  await changeSettings(backend.ctx, { autoPublishBriefings: true });
  await operator("POST", `${TODAY}/withdraw`);
  await drafted(backend);
  expect(await operator("POST", `${TODAY}/draft`)).toMatchObject({ status: "withdrawn" });
  expect(await read()).toMatchObject({ preparing: true });
});

test("an operator's text survives the job and the next draft, until they discard it", async () => {
  const backend = startBackend();
  const operator = await operatorOf(backend);
  await addBreaches(backend, ["Halden"]);
  await addCve(backend, { id: "CVE-2027-90001", score: 9.8 });
  const { http, ...draft } = await operator("POST", `${TODAY}/draft`);
  const items = [
    { headline: "Patch the gateway", text: "Do it today.", cveId: "CVE-2027-90001" },
    { ...draft.items[0], text: "In our own words." },
  ];
  const rewritten = await operator("PUT", TODAY, { ...draft, title: "Ours", items });
  expect(rewritten.items).toMatchObject([
    { ...items[0], order: 1, severity: "critical", sourceName: "NVD" },
    { ...items[1], order: 2 },
  ]);

  await addBreaches(backend, ["Ostra"]);
  await drafted(backend);
  expect(await operator("POST", `${TODAY}/draft`)).toEqual(rewritten);
  await operator("POST", `${TODAY}/draft`, { discardRewrite: true });
  expect(await operator("GET", TODAY)).toMatchObject({
    rewritten: false,
    items: [{ cveId: null }, { cveId: null }],
  });
});

test("the operator's mistakes are named", async () => {
  const operator = await operatorOf(startBackend());
  const put = (link) =>
    operator("PUT", TODAY, { title: "Ours", items: [{ headline: "H", text: "T", ...link }] });
  const fault = (field) => ({ http: 400, error: { field } });
  expect(await put({})).toMatchObject(fault("items.0.articleId"));
  expect(await put({ articleId: "unknown" })).toMatchObject(fault("items.0.articleId"));
  expect(await put({ cveId: "CVE-2027-90009" })).toMatchObject(fault("items.0.cveId"));
  expect(await put({ takeway: "Misspelt." })).toMatchObject({
    error: { message: expect.stringContaining("takeway") },
  });
  expect(await operator("PUT", TODAY, { title: "Ours" })).toMatchObject(fault("items"));
  expect(await operator("GET", "2027-02-30")).toMatchObject(fault("date"));
  expect(await operator("POST", "2027-01-09/draft")).toMatchObject(fault("date"));
  expect(await operator("POST", `${TODAY}/publish`)).toMatchObject({ http: 404 });
});
