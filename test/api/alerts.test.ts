import { commitForCurrentAlerts } from "@dawnwatch/functions/alerts/followers";
import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves } from "../support/cves";
import {
  addFollower,
  buildCve,
  createAlert,
  listAlerts,
  listMatches,
  publishArticle,
  publishCves,
  updateUser,
} from "../support/followers";
import { documentsHolding } from "../support/stored-text";

const buildCompanyNames = (start, end) => range(start, end).map((index) => `Firm${index}`);
const buildConflict = (message) => ({ message, httpErrorCode: { status: 409 } });
const getItemIds = (matches) => matches.map((match) => match.itemId);
const countDocuments = async ({ ctx }, name) => (await ctx.db.collection(name).get()).size;

function updateFirstAlert(backend, user, change) {
  return backend.call("updateAlert", { id: user.alerts[0].id, ...change }, user);
}

describe("editing", () => {
  test("a created alert is listed with its trimmed value and the plan's limit", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["  Acme "]);
    expect(await backend.call("listAlerts", {}, user)).toEqual({
      limit: 10,
      items: [
        {
          id: user.alerts[0].id,
          userId: user.id,
          type: "company",
          value: "Acme",
          push: true,
          minSeverity: null,
          paused: false,
          recentMatchCount: 0,
          createdAt: NOW,
          lastMatchAt: null,
        },
      ],
    });
  });

  test("an update keeps the fields that it omits", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, [{ value: "Acme", minSeverity: "high" }]);
    const updated = await updateFirstAlert(backend, user, { push: false });
    expect(updated).toEqual({ ...user.alerts[0], push: false });
  });

  test("an update clears minSeverity with null", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, [{ value: "Acme", minSeverity: "high" }]);
    const updated = await updateFirstAlert(backend, user, { minSeverity: null });
    expect(updated.minSeverity).toBeNull();
  });

  test("a rename replaces the alert's matches", async () => {
    const backend = startBackend();
    await publishCves(backend, buildCve(1), buildCve(2, { vendor: "Norvane" }));
    const user = await addFollower(backend, ["Acme"]);
    await updateFirstAlert(backend, user, { value: "Norvane" });
    expect(getItemIds(await listMatches(backend, user))).toEqual(["CVE-2027-90002"]);
    expect(await countDocuments(backend, "alertMatches")).toBe(1);
  });

  test("a deleted alert keeps no matches and collects no more", async () => {
    const backend = startBackend();
    await publishCves(backend, buildCve(1));
    const user = await addFollower(backend, ["Acme"]);
    await backend.call("deleteAlert", { id: user.alerts[0].id }, user);
    await publishCves(backend, buildCve(2));
    expect(await listAlerts(backend, user)).toEqual([]);
    expect(await countDocuments(backend, "alertMatches")).toBe(0);
  });

  test("a match write starts over when the alert is deleted before its commit", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const alertCounts = [];
    await commitForCurrentAlerts(backend.ctx, user.id, async (alerts) => {
      alertCounts.push(alerts.length);
      for (const { id } of alerts) await backend.call("deleteAlert", { id }, user);
    });
    expect(alertCounts).toEqual([1, 0]);
  });

  test("a duplicate in another spelling is refused", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Société Acme, Inc."]);
    await expect(createAlert(backend, user, "SOCIETE  acme")).rejects.toMatchObject(
      buildConflict("You already follow Société Acme"),
    );
  });

  test("a rename to another alert's value is refused", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Norvane", "Acme"]);
    await expect(updateFirstAlert(backend, user, { value: "Acme Ltd" })).rejects.toMatchObject(
      buildConflict("You already follow Acme"),
    );
  });

  test("a sector's label is stored as its id", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, [{ type: "sector", value: "PROFESSIONAL Services" }]);
    expect(user.alerts[0].value).toBe("professional-services");
  });

  test("an unknown sector is refused with the list of sectors", async () => {
    const backend = startBackend();
    await expect(addFollower(backend, [{ type: "sector", value: "Wizardry" }])).rejects.toThrow(
      "Choose a sector from healthcare, finance",
    );
  });
});

describe("ownership", () => {
  test.each(["listAlertMatches", "updateAlert", "deleteAlert"])(
    "%s does not find another user's alert",
    async (callName) => {
      const backend = startBackend();
      const owner = await addFollower(backend, ["Acme"]);
      const otherUser = await backend.addUser("professional", { role: "operator" });
      const [{ id }] = owner.alerts;
      const input = { id, alertId: id, value: "Norvane", userId: owner.id };
      await expect(backend.call(callName, input, otherUser)).rejects.toMatchObject({
        code: "not-found",
      });
      expect(await listAlerts(backend, owner)).toEqual(owner.alerts);
    },
  );

  test.each(["listAlerts", "listForYou"])("%s omits another user's data", async (callName) => {
    const backend = startBackend();
    await publishCves(backend, buildCve(1));
    await addFollower(backend, ["Acme"]);
    const otherUser = await backend.addUser();
    expect((await backend.call(callName, {}, otherUser)).items).toEqual([]);
  });
});

describe("plan limits", () => {
  test("20 concurrent creates at 9 of 10 store exactly one", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, buildCompanyNames(0, 9));
    const results = await Promise.allSettled(
      buildCompanyNames(9, 29).map((name) => createAlert(backend, user, name)),
    );
    const errors = results
      .filter(({ status }) => status === "rejected")
      .map(({ reason }) => reason);
    expect(errors).toMatchObject(range(19).map(() => buildConflict("Limit reached")));
    expect(await listAlerts(backend, user)).toHaveLength(10);
  });

  test("a downgrade pauses the alerts past the limit, and they collect nothing", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, buildCompanyNames(0, 11), { plan: "professional" });
    await updateUser(backend, user, { plan: "premium" });
    await publishArticle(backend, "Firm9 buys Firm10");
    expect((await listAlerts(backend, user)).slice(9)).toMatchObject([
      { value: "Firm9", paused: false, recentMatchCount: 1 },
      { value: "Firm10", paused: true, recentMatchCount: 0 },
    ]);
  });

  test("an alert collects nothing between the plan's expiry and its renewal", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await updateUser(backend, user, { planExpiresAt: NOW });
    await publishCves(backend, buildCve(1));
    await updateUser(backend, user, { planExpiresAt: null });
    await publishCves(backend, buildCve(2));
    expect(getItemIds(await listMatches(backend, user))).toEqual(["CVE-2027-90002"]);
  });
});

describe("backfill of a new alert", () => {
  test("includes the articles of the last 7 days that contain the phrase", async () => {
    const backend = startBackend();
    const recent = await addArticle(backend, {
      title: "Blue Harbour hit",
      publishedAt: "2027-01-01",
    });
    await addArticle(backend, { title: "Blue Harbour opens", publishedAt: "2026-12-30" });
    await addArticle(backend, { title: "A harbour turns blue" });
    const user = await addFollower(backend, ["Blue Harbour GmbH"]);
    expect(getItemIds(await listMatches(backend, user))).toEqual([recent.id]);
  });

  test("includes an old CVE only if it entered a catalog in the last 7 days", async () => {
    const backend = startBackend();
    const published = "2019-03-01";
    await publishCves(
      backend,
      buildCve(1, { published, kev: "2027-01-05" }),
      buildCve(2, { published }),
    );
    const user = await addFollower(backend, ["Acme"]);
    expect(getItemIds(await listMatches(backend, user))).toEqual(["CVE-2027-90001"]);
  });

  test("is not pushed by a later edit to an item", async () => {
    const backend = startBackend();
    await publishCves(backend, buildCve(1));
    await addFollower(backend, ["Acme"]);
    await publishCves(backend, buildCve(1, { score: 7.5 }));
    expect(backend.pushes).toEqual([]);
  });

  test("does not suppress the push of a CVE that reaches minSeverity later", async () => {
    const backend = startBackend();
    await publishCves(backend, buildCve(1));
    await addFollower(backend, [{ value: "Acme", minSeverity: "critical" }]);
    await publishCves(backend, buildCve(1, { score: 9.8 }));
    expect(backend.pushes).toMatchObject([{ url: "/cve/CVE-2027-90001" }]);
  });
});

describe("match lists", () => {
  test("a batch is paged without gaps, exploited first and then by score", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const exploited = buildCve(99, { score: 4, kev: true });
    const highestFirst = range(32).map((index) => buildCve(index, { score: (100 - index) / 10 }));
    await publishCves(backend, ...highestFirst.toReversed(), exploited);

    const alertId = user.alerts[0].id;
    const first = await backend.call("listAlertMatches", { alertId }, user);
    const second = await backend.call(
      "listAlertMatches",
      { alertId, cursor: first.nextCursor },
      user,
    );
    expect(getItemIds([...first.items, ...second.items])).toEqual(
      [exploited, ...highestFirst].map(({ id }) => id),
    );
  });

  test("a match leaves the count after 7 days", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await publishArticle(backend, "Acme breached");
    backend.advance(7 * DAY_MS);
    expect(await listAlerts(backend, user)).toMatchObject([{ recentMatchCount: 1 }]);
    backend.advance(1);
    expect(await listAlerts(backend, user)).toMatchObject([
      { recentMatchCount: 0, lastMatchAt: NOW },
    ]);
  });

  test("a backlog match takes its item's date", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await addCves(backend, [buildCve(1, { published: "2024-05-01" })], { backlog: true });
    await backend.runTasks();
    expect(await listMatches(backend, user)).toMatchObject([
      { matchedAt: "2024-05-01T00:00:00.000Z" },
    ]);
  });
});

describe("For you", () => {
  const listForYou = async (backend, user) => (await backend.call("listForYou", {}, user)).items;

  test("omits matches older than a day, unless they are newly exploited", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await publishCves(backend, buildCve(1), buildCve(2));
    backend.advance(25 * HOUR_MS);
    await publishCves(backend, buildCve(2, { kev: true }));
    expect(getItemIds(await listForYou(backend, user))).toEqual(["CVE-2027-90002"]);
  });

  test("puts an exploited CVE before a newer critical one", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await publishCves(backend, buildCve(1, { score: 5, kev: true }));
    await publishCves(backend, buildCve(2, { score: 9.8 }));
    expect(getItemIds(await listForYou(backend, user))).toEqual([
      "CVE-2027-90001",
      "CVE-2027-90002",
    ]);
  });

  test("lists a story once across articles and alerts", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Norvane", { type: "term", value: "wiper" }]);
    const { storyId } = await addArticle(backend, { title: "A wiper hits Norvane" });
    await publishArticle(backend, "Norvane confirms the wiper", { storyId });
    expect(await listForYou(backend, user)).toMatchObject([{ article: { storyId } }]);
  });

  test("keeps another alert's match on one vendor's patch day", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme", "Norvane"]);
    await publishCves(backend, buildCve(99, { vendor: "Norvane" }));
    await publishCves(backend, ...range(31).map((index) => buildCve(index, { score: 9.8 })));
    expect(getItemIds(await listForYou(backend, user))).toContain("CVE-2027-90099");
  });
});

test.each([
  [" FORTIN", ["Fortinet"]],
  ["alto n", ["Palo Alto Networks"]],
  ["ortinet", []],
  [" ", []],
])("the prefix %j suggests the companies %j", async (prefix, expected) => {
  const backend = startBackend();
  const user = await backend.addUser();
  expect((await backend.call("suggestCompanies", { prefix }, user)).items).toEqual(expected);
});

describe("account deletion", () => {
  test("removes the user's alerts, matches, devices and push records", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await publishArticle(backend, "Acme breached");
    await backend.call("deleteAccount", {}, user);
    expect(await documentsHolding(backend, user.id)).toEqual([]);
    expect(await countDocuments(backend, "followedKeys")).toBe(0);
  });

  test("keeps another user's alert for the same company working", async () => {
    const backend = startBackend();
    const deletedUser = await addFollower(backend, ["Acme"]);
    const remainingUser = await addFollower(backend, ["Acme"]);
    await backend.call("deleteAccount", {}, deletedUser);
    await publishCves(backend, buildCve(1));
    expect(backend.pushes).toMatchObject([{ token: remainingUser.id }]);
  });
});
