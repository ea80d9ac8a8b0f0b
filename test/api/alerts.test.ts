import { eraseAlerts } from "@dawnwatch/functions/alerts/erase-alerts";
import { eraseNotifications } from "@dawnwatch/functions/notifications/erase-notifications";
import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import {
  addFollower,
  changeUser,
  follow,
  matchesOf,
  publish,
  publishCves,
} from "../support/followers";
import { documentsHolding } from "../support/stored-text";

const firms = (count, from = 0) => range(from, from + count).map((number) => `Firm${number}`);
const list = (backend, user) => backend.call("listAlerts", {}, user);
const conflict = (message) => ({ message, httpErrorCode: { status: 409 } });

test("an alert is created, renamed and deleted, and its matches follow", async () => {
  const backend = startBackend();
  await publish(backend, "Acme confirms a breach");
  await publish(backend, "Norvane patches its routers");
  const user = await addFollower(backend, ["  Acme "]);
  const [{ id }] = user.alerts;
  expect(await list(backend, user)).toEqual({ items: user.alerts, limit: 10 });
  expect(user.alerts[0]).toEqual({
    id,
    userId: user.id,
    type: "company",
    value: "Acme",
    push: true,
    minSeverity: null,
    paused: false,
    recentMatchCount: 1,
    createdAt: NOW,
    lastMatchAt: NOW,
  });

  const update = (change) => backend.call("updateAlert", { id, ...change }, user);
  await update({ minSeverity: "high" });
  expect(await update({ value: "Norvane" })).toMatchObject({ minSeverity: "high", push: true });
  expect(await matchesOf(backend, user)).toMatchObject([
    { reason: "“Norvane” is in the title", notified: false },
  ]);
  expect(await update({ minSeverity: null })).toMatchObject({
    minSeverity: null,
    recentMatchCount: 1,
  });

  await backend.call("deleteAlert", { id }, user);
  expect((await list(backend, user)).items).toEqual([]);
  expect((await backend.ctx.db.collection("alertMatches").get()).size).toBe(0);
  await publish(backend, "Norvane and Acme merge");
  expect(backend.pushes).toEqual([]);
});

test("20 creates at once at 9 of 10 store exactly one, and Professional allows more", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, firms(9));
  const results = await Promise.allSettled(firms(20, 9).map((name) => follow(backend, user, name)));
  const refusals = results.flatMap(({ reason }) => reason ?? []);
  expect(refusals).toMatchObject(range(19).map(() => conflict("Limit reached")));
  expect((await list(backend, user)).items).toHaveLength(10);

  await changeUser(backend, user, { plan: "professional" });
  await follow(backend, user, "Acme");
  expect(await list(backend, user)).toMatchObject({ items: { length: 11 }, limit: 20 });
});

test("a duplicate is refused in any spelling, also by renaming", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Société Acme, Inc.", "Norvane"]);
  const refused = conflict("You already follow Société Acme");
  await expect(follow(backend, user, "SOCIETE  acme")).rejects.toMatchObject(refused);
  const rename = { id: user.alerts[1].id, value: "Société Acme Ltd" };
  await expect(backend.call("updateAlert", rename, user)).rejects.toMatchObject(refused);
  expect((await list(backend, user)).items).toEqual(user.alerts);
});

test("a sector is given by id or label, and must be on the list", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, [{ type: "sector", value: "PROFESSIONAL Services" }]);
  expect(user.alerts[0].value).toBe("professional-services");
  const sector = (value) => follow(backend, user, { type: "sector", value });
  await expect(sector("professional-services")).rejects.toMatchObject({ code: "already-exists" });
  await expect(sector("Wizardry")).rejects.toThrow("Choose a sector from healthcare, finance");

  await publish(backend, "Law firm loses client files", { sectors: ["professional-services"] });
  expect(await matchesOf(backend, user)).toMatchObject([
    { reason: "“Professional services” is a sector in this story" },
  ]);
});

test("nobody can read, change or delete another user's alert", async () => {
  const backend = startBackend();
  const owner = await addFollower(backend, ["Acme"]);
  const other = await backend.addUser("professional", { role: "operator" });
  const [{ id }] = owner.alerts;
  for (const [name, input] of [
    ["listAlertMatches", { alertId: id }],
    ["updateAlert", { id, value: "Mine now", userId: owner.id }],
    ["deleteAlert", { id }],
  ])
    await expect(backend.call(name, input, other)).rejects.toMatchObject({ code: "not-found" });
  expect((await list(backend, other)).items).toEqual([]);
  expect((await list(backend, owner)).items).toEqual(owner.alerts);
});

test("a new alert starts with the last 7 days, which no later edit pushes", async () => {
  const backend = startBackend();
  const recent = await addArticle(backend, {
    title: "Blue Harbour hit",
    publishedAt: "2027-01-01",
  });
  await addArticle(backend, { title: "Blue Harbour opens", publishedAt: "2026-12-30" });
  await addArticle(backend, { title: "A harbour turns blue" });
  const vendor = "Blue Harbour";
  await publishCves(
    backend,
    { id: "CVE-2027-90001", vendor },
    { id: "CVE-2019-90002", vendor, published: "2019-03-01", kev: "2027-01-05" },
    { id: "CVE-2019-90003", vendor, published: "2019-03-01" },
  );
  const user = await addFollower(backend, ["Blue Harbour GmbH"]);
  const found = await matchesOf(backend, user);
  expect(found.map((match) => match.itemId)).toEqual([
    "CVE-2027-90001",
    "CVE-2019-90002",
    recent.id,
  ]);

  await publishCves(backend, { id: "CVE-2027-90001", vendor, score: 7.5 });
  expect(backend.pushes).toEqual([]);
});

test("a downgrade pauses the newest alerts, expiry all, and an upgrade resumes them", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, firms(12), { plan: "professional" });
  const state = async (field) => (await list(backend, user)).items.map((alert) => alert[field]);
  await changeUser(backend, user, { plan: "premium" });
  await publish(backend, "Firm9 buys Firm10 and Firm11");
  expect((await state("paused")).slice(8)).toEqual([false, false, true, true]);
  expect((await state("recentMatchCount")).slice(8)).toEqual([0, 1, 0, 0]);
  await expect(follow(backend, user, "Acme")).rejects.toThrow("Limit reached");
  await backend.call("deleteAlert", { id: user.alerts[0].id }, user);
  expect((await state("paused")).slice(8)).toEqual([false, false, true]);

  await changeUser(backend, user, { planExpiresAt: NOW });
  await publish(backend, "Firm9 is breached");
  await changeUser(backend, user, { plan: "professional", planExpiresAt: null });
  await publish(backend, "Ransomware stops Firm11");
  expect((await state("recentMatchCount")).slice(8)).toEqual([1, 0, 1]);
  expect(backend.pushes).toHaveLength(2);
});

test("matches page without gaps, and the count covers 7 days", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  const ids = range(35).map((number) => `CVE-2027-${90100 + number}`);
  await publishCves(backend, ...ids.map((id) => ({ id, vendor: "Acme" })));
  await addCves(backend, [{ id: "CVE-2024-90001", vendor: "Acme", published: "2024-05-01" }], {
    backlog: true,
  });
  await backend.runTasks();

  const page = (cursor) =>
    backend.call("listAlertMatches", { alertId: user.alerts[0].id, cursor }, user);
  const first = await page();
  const second = await page(first.nextCursor);
  const listed = [...first.items, ...second.items].map((match) => match.itemId);
  expect(listed.pop()).toBe("CVE-2024-90001");
  expect([listed.sort(), second.nextCursor]).toEqual([ids, null]);
  expect((await list(backend, user)).items[0].recentMatchCount).toBe(35);
  backend.advance(7 * DAY_MS + 1);
  expect((await list(backend, user)).items).toMatchObject([
    { recentMatchCount: 0, lastMatchAt: first.items[0].matchedAt },
  ]);
});

test("For you has the last day's items once, exploited first, from every follow", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme", "Norvane", { type: "term", value: "wiper" }]);
  await publish(backend, "Norvane names a new chief");
  await publishCves(backend, { id: "CVE-2027-90001", vendor: "Acme", score: 5 });
  backend.advance(25 * HOUR_MS);
  const article = await publish(backend, "A wiper hits Norvane");
  await publish(backend, "Norvane confirms the wiper", { storyId: article.storyId });
  await publishCves(backend, { id: "CVE-2027-90001", vendor: "Acme", score: 5, kev: true });
  const patchDay = range(35).map((n) => ({
    id: `CVE-2027-${90100 + n}`,
    vendor: "Acme",
    score: 9.8,
  }));
  await publishCves(backend, ...patchDay);

  const { items } = await backend.call("listForYou", {}, user);
  expect(items[0]).toMatchObject({ cve: { id: "CVE-2027-90001", kev: true } });
  expect(items.flatMap((match) => match.article?.storyId ?? [])).toEqual([article.storyId]);
  expect(await backend.call("listForYou", {}, await backend.addUser())).toEqual({ items: [] });
});

test("companies are suggested by the start of any of their words", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const suggest = async (prefix) =>
    (await backend.call("suggestCompanies", { prefix }, user)).items;
  expect((await suggest(" FORTIN"))[0]).toBe("Fortinet");
  expect(await suggest("alto n")).toContain("Palo Alto Networks");
  expect(await suggest("ortinet")).toEqual([]);
  expect(await suggest(" ")).toEqual([]);
});

test("erasing a reader leaves nothing of theirs, and takes nothing of anyone else's", async () => {
  const backend = startBackend();
  const leaver = await addFollower(backend, ["Acme", "Norvane"]);
  const stayer = await addFollower(backend, ["Acme"]);
  await publish(backend, "Acme sues Norvane");
  for (const erase of [eraseAlerts, eraseNotifications, eraseAlerts])
    await erase(backend.ctx, leaver);
  expect(await documentsHolding(backend, leaver.id)).toEqual([`users/${leaver.id}`]);
  expect((await backend.ctx.db.collection("followedKeys").get()).size).toBe(1);

  await publish(backend, "Ransomware stops Acme");
  expect(backend.pushes.slice(2)).toMatchObject([{ token: stayer.id }]);
});
