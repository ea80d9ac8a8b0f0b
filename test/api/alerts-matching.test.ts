import { USERS_PER_TASK } from "@dawnwatch/functions/alerts/queues";
import { draftArticle } from "@dawnwatch/functions/news/article-draft";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { ingestArticles } from "@dawnwatch/functions/news/ingest-articles";
import { DAY_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import pMap from "p-map";
import { describe, expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves, createCpes } from "../support/cves";
import {
  addFollower,
  buildCve,
  listAlerts,
  listMatches,
  publishArticle,
  publishCves,
} from "../support/followers";

const toTermAlert = (value) => ({ type: "term", value });

async function ingestFeed(backend, items, { silent = false } = {}) {
  const source = { id: "wire", name: "Harbour Wire", blog: false, fullText: false };
  const drafts = items.map((item, index) =>
    draftArticle(
      { summary: "", publishedAt: NOW, url: `https://wire.example.test/${index}`, ...item },
      source,
    ),
  );
  await ingestArticles(backend.ctx, drafts, { silent });
  await backend.runTasks();
}

describe("articles", () => {
  test("a followed company's article is pushed once and listed once", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const { id } = await publishArticle(backend, "Acme breached");
    expect(backend.pushes).toMatchObject([
      { token: user.id, title: "Acme: 1 new story", url: `/article/${id}` },
    ]);
    expect(await listMatches(backend, user)).toMatchObject([
      { itemId: id, matchedAt: NOW, notified: true, reason: "“Acme” is in the title" },
    ]);
  });

  test.each([
    ["C++", "A C++ parser flaw", "Net income at C Corp"],
    [".NET", "Flaw in .NET runtime", "See example.net today"],
    ["santé", "La santé visée", "Santec is breached"],
    ["Société", "Société’s leak", "A society leaks"],
  ])("the term %j matches %j and not %j", async (value, matchingTitle, otherTitle) => {
    const backend = startBackend();
    const user = await addFollower(backend, [toTermAlert(value)]);
    await ingestFeed(backend, [{ title: matchingTitle }, { title: otherTitle }]);
    expect(await listMatches(backend, user)).toMatchObject([{ article: { title: matchingTitle } }]);
  });

  test.each([
    [
      "company",
      "Fortinet",
      "Attackers scan for FortiGate firewalls",
      "“Fortinet” is a company in this story",
    ],
    [
      "sector",
      "healthcare",
      "Ransomware closes a hospital",
      "“Healthcare” is a sector in this story",
    ],
  ])("the %s %s matches %j through its tags", async (type, value, title, reason) => {
    const backend = startBackend();
    const user = await addFollower(backend, [{ type, value }]);
    await ingestFeed(backend, [{ title }]);
    expect(await listMatches(backend, user)).toMatchObject([{ reason }]);
  });

  test("one feed makes one push for several alerts and articles", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme", "Norvane"]);
    await ingestFeed(backend, [{ title: "Acme breached" }, { title: "Norvane patches routers" }]);
    expect(backend.pushes).toMatchObject([
      { title: "Acme and Norvane: 2 new stories", url: "/alerts" },
    ]);
  });

  test("a corrected link makes no second match or push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const item = { title: "Acme breached", summary: "Thieves took its customer list on Monday." };
    await ingestFeed(backend, [{ ...item, url: "https://wire.example.test/acme-braech" }]);
    await ingestFeed(backend, [{ ...item, url: "https://wire.example.test/acme-breach" }]);
    expect(backend.pushes).toHaveLength(1);
    expect(await listMatches(backend, user)).toHaveLength(1);
  });

  test("a new source's backlog is matched without a push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    await ingestFeed(backend, [{ title: "Acme breached" }], { silent: true });
    expect(await listMatches(backend, user)).toHaveLength(1);
    expect(backend.pushes).toEqual([]);
  });

  test("every article of a story is matched, but the story is pushed once", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const { storyId } = await addArticle(backend, { title: "Acme breached" });
    await publishArticle(backend, "Thieves raid Acme", { storyId, sourceName: "Quay News" });
    await publishArticle(backend, "Acme admits a theft", { storyId, sourceName: "Pier Post" });
    expect(backend.pushes).toMatchObject([{ title: "Acme: 1 new story" }]);
    expect(await listMatches(backend, user)).toHaveLength(3);
  });

  test.each([{ withdrawn: true }, { title: "Norvane breached", companies: ["Norvane"] }])(
    "the correction %j removes the match",
    async (correction) => {
      const backend = startBackend();
      const user = await addFollower(backend, ["Acme"]);
      const { id } = await publishArticle(backend, "Acme breached");
      await correctArticle(backend.ctx, id, correction);
      await backend.runTasks();
      expect(await listAlerts(backend, user)).toMatchObject([{ recentMatchCount: 0 }]);
    },
  );

  test("a restored article is matched again without a second push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"]);
    const { id } = await publishArticle(backend, "Acme breached");
    for (const withdrawn of [true, false]) {
      await correctArticle(backend.ctx, id, { withdrawn });
      await backend.runTasks();
    }
    expect(await listMatches(backend, user)).toHaveLength(1);
    expect(backend.pushes).toHaveLength(1);
  });
});

describe("CVEs", () => {
  const listMatchedIds = async (backend, user) =>
    (await listMatches(backend, user)).map((match) => match.itemId).sort();

  test("a vendor matches in every spelling", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Fortinet, Inc."]);
    const vendors = ["fortinet", "Fortinet Inc", "n/a", "[UNKNOWN]"];
    await publishCves(backend, ...vendors.map((vendor, index) => buildCve(index, { vendor })));
    expect(await listMatchedIds(backend, user)).toEqual(["CVE-2027-90000", "CVE-2027-90001"]);
  });

  test.each(["switch", "Acme router", "cve–2027–90001"])(
    "the term %j matches a record whose names are only in its CPEs",
    async (value) => {
      const backend = startBackend();
      const user = await addFollower(backend, [toTermAlert(value)]);
      const configurations = createCpes("acme:router", "acme:switch");
      await publishCves(backend, buildCve(1, { vendor: "n/a", product: "n/a", configurations }));
      expect(await listMatchedIds(backend, user)).toEqual(["CVE-2027-90001"]);
    },
  );

  test("a vendor that arrives two days late is pushed once, on that day", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Fortinet"]);
    await publishCves(backend, { id: "CVE-2027-90003" });
    expect(backend.pushes).toEqual([]);
    backend.advance(2 * DAY_MS);
    await publishCves(backend, buildCve(3, { vendor: "Fortinet" }));
    await publishCves(backend, buildCve(3, { vendor: "Fortinet", score: 8.1 }));
    expect(backend.pushes).toMatchObject([{ url: "/cve/CVE-2027-90003" }]);
  });

  test("CVEs below minSeverity and unscored ones are matched without a push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, [{ value: "Acme", minSeverity: "high" }]);
    await publishCves(backend, buildCve(1), buildCve(2, { score: 6.9 }));
    expect(await listMatches(backend, user)).toHaveLength(2);
    expect(backend.pushes).toEqual([]);
  });

  test.each([{ score: 7 }, { score: 4, kev: true }])(
    "an unscored CVE passes minSeverity once it has %j",
    async (update) => {
      const backend = startBackend();
      await addFollower(backend, [{ value: "Acme", minSeverity: "high" }]);
      await publishCves(backend, buildCve(1));
      await publishCves(backend, buildCve(1, update));
      expect(backend.pushes).toMatchObject([{ body: expect.stringContaining("CVSS") }]);
    },
  );

  test("250 Microsoft CVEs in one batch make one push that names the exploited first", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Microsoft"]);
    const overrides = { 7: { score: 9.8 }, 120: { score: 5.5, kev: true }, 249: { kev: true } };
    const specs = range(250).map((index) =>
      buildCve(index, { vendor: "Microsoft", product: "Windows", score: 7.8, ...overrides[index] }),
    );
    await publishCves(backend, ...specs);
    expect(backend.pushes).toMatchObject([
      {
        title: "Microsoft: 250 new CVEs, 2 exploited, 1 critical",
        body: [
          "CVE-2027-90249 in Microsoft Windows (exploited, CVSS 7.8)",
          "CVE-2027-90120 in Microsoft Windows (exploited, CVSS 5.5)",
          "CVE-2027-90007 in Microsoft Windows (CVSS 9.8)",
          "and 247 more",
        ].join("\n"),
        url: `/alert/${user.alerts[0].id}`,
      },
    ]);
  });
});

describe("exploitation", () => {
  const SOURCE_FIELDS = {
    nvd: { score: 9.8 },
    kev: { record: false, kev: true },
    enisa: { record: false, enisa: true },
  };
  const ALERT_TITLE = "Fortinet: 1 new CVE";
  const EXPLOITED_TITLE = expect.stringMatching(/^Now exploited/);
  const OLD_CVE = { id: "CVE-2010-90002", vendor: "Acme", score: 9.8, published: "2010-06-01" };

  test.each([
    [
      ["nvd", "kev", "enisa"],
      [ALERT_TITLE, EXPLOITED_TITLE],
    ],
    [
      ["nvd", "enisa", "kev"],
      [ALERT_TITLE, EXPLOITED_TITLE],
    ],
    [["kev", "nvd", "enisa"], [EXPLOITED_TITLE]],
    [["kev", "enisa", "nvd"], [EXPLOITED_TITLE]],
    [
      ["enisa", "nvd", "kev"],
      [EXPLOITED_TITLE, ALERT_TITLE],
    ],
    [
      ["enisa", "kev", "nvd"],
      [EXPLOITED_TITLE, ALERT_TITLE],
    ],
  ])("a CVE that arrives from %j repeats no match or push", async (sources, expectedTitles) => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Fortinet"], { criticalCvePush: true });
    for (const source of sources)
      await publishCves(backend, buildCve(1, { vendor: "Fortinet", ...SOURCE_FIELDS[source] }));
    expect(backend.pushes.map(({ title }) => title)).toEqual(expectedTitles);
    expect(await listMatches(backend, user)).toMatchObject([
      { notified: true, cve: { kev: true, enisaExploited: true } },
    ]);
  });

  test("an alert does not push a CVE again when it enters a catalog", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme"]);
    await publishCves(backend, buildCve(1));
    await publishCves(backend, buildCve(1, { kev: true }));
    expect(backend.pushes).toHaveLength(1);
  });

  test("an edit to a 2010 CVE pushes nothing", async () => {
    const backend = startBackend();
    await addFollower(backend, ["Acme"], { criticalCvePush: true });
    await publishCves(backend, OLD_CVE);
    expect(backend.pushes).toEqual([]);
  });

  test.each([
    ["the critical CVEs toggle", [], { criticalCvePush: true }],
    ["an alert", ["Acme"], {}],
    ["the toggle and an alert", ["Acme"], { criticalCvePush: true }],
  ])("a 2010 CVE that enters KEV is pushed once for %s", async (_, alerts, userFields) => {
    const backend = startBackend();
    await addFollower(backend, alerts, userFields);
    await publishCves(backend, OLD_CVE);
    backend.advance(DAY_MS);
    await publishCves(backend, { ...OLD_CVE, kev: true });
    expect(backend.pushes).toMatchObject([
      { body: expect.stringContaining("(exploited, CVSS 9.8)"), url: "/cve/CVE-2010-90002" },
    ]);
  });

  test("the push names a matching alert whose own push is off", async () => {
    const backend = startBackend();
    await addFollower(backend, [{ value: "Acme", push: false }], { criticalCvePush: true });
    await publishCves(backend, buildCve(1, { score: 4, kev: true }));
    expect(backend.pushes).toMatchObject([
      { title: "Now exploited: Acme Gateway", body: expect.stringContaining("You follow Acme") },
    ]);
  });

  test("the critical CVEs toggle has no effect on the free plan", async () => {
    const backend = startBackend();
    await addFollower(backend, [], { plan: "free", criticalCvePush: true });
    await publishCves(backend, buildCve(1, { kev: true }));
    expect(backend.pushes).toEqual([]);
  });

  test("a catalog's first load is matched without a push", async () => {
    const backend = startBackend();
    const user = await addFollower(backend, ["Acme"], { criticalCvePush: true });
    await addCves(backend, [buildCve(1, { kev: true })], { backlog: true });
    await backend.runTasks();
    expect(await listMatches(backend, user)).toHaveLength(1);
    expect(backend.pushes).toEqual([]);
  });
});

describe("fan-out", () => {
  test("alerts that do not match add no reads", async () => {
    const backend = startBackend();
    const countMatchingReads = async (spec) => {
      await addCves(backend, [spec]);
      return (await countOperations(backend.runTasks)).reads;
    };
    await addFollower(backend, ["Acme"]);
    const baselineReads = await countMatchingReads(buildCve(1));
    await addFollower(backend, ["Acme Bank", "North Acme", "Norvane"]);
    expect(await countMatchingReads(buildCve(2))).toBe(baselineReads);
  });

  test("several pages reach each follower and each user with the toggle once", async () => {
    const backend = startBackend();
    const users = await pMap(
      range(USERS_PER_TASK + 10),
      (index) => addFollower(backend, index < 10 ? ["Acme"] : [], { criticalCvePush: index >= 5 }),
      { concurrency: 8 },
    );
    await publishCves(backend, buildCve(1, { kev: true }));
    expect(backend.pushes.map(({ token }) => token).sort()).toEqual(
      users.map(({ id }) => id).sort(),
    );
  });
});
