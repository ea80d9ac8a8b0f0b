import { range, uniq } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { THEMES } from "../../news/classify/themes";
import { buildStorySignature } from "../../news/stories/story-signature";
import { ReportText } from "../report-text";
import { composeReport } from "./compose-report";
import { PLAYBOOK } from "./playbook";

const BREACH = { category: "breach", incident: true };
const RANSOMWARE = { category: "ransomware", incident: true };

function createArticle(title, fields) {
  const id = fields?.id ?? title.replace(/\W/g, "");
  const article = {
    id,
    storyId: id,
    lead: !fields?.storyId,
    title,
    summary: "Investigators described their findings on Monday. Further details should follow.",
    sourceName: "Harbour Wire",
    sourceUrl: `https://news.example.test/${id}`,
    publishedAt: "2026-12-10T09:00:00.000Z",
    category: "threat",
    severity: "medium",
    scale: 0,
    companies: [],
    sectors: [],
    feedSectors: ["unknown"],
    actors: [],
    tags: [],
    cveIds: [],
    ...fields,
  };
  // Without the shared summary, which would make all articles look like one event.
  return { ...article, signature: buildStorySignature({ ...article, summary: "" }) };
}

const composeFrom = (articles, overrides) =>
  composeReport({
    month: "2026-12",
    period: { from: "2026-12-01", to: "2026-12-31" },
    collectedSince: "2026-01-01",
    articles,
    exploitedCves: [],
    citedCves: new Map(),
    previousNews: null,
    previousExploitedCves: null,
    ...overrides,
  });

const getTitles = (items) => items.map(({ title }) => title);
const getActions = ({ recommendations }) => recommendations.map(({ text }) => text);

describe("key events", () => {
  test("a later story about the same victim becomes a related report", () => {
    const { keyEvents } = composeFrom([
      createArticle("Halden discloses a breach", { ...BREACH, companies: ["Halden"], scale: 2 }),
      createArticle("Halden notifies its patients", { ...BREACH, companies: ["Halden"] }),
    ]);

    expect(keyEvents).toMatchObject([
      { title: "Halden discloses a breach", related: [{ title: "Halden notifies its patients" }] },
    ]);
  });

  test("an article about another company is not a related report, even in the same story", () => {
    const lead = createArticle("Halden discloses a breach", { ...BREACH, companies: ["Halden"] });
    const misgrouped = createArticle("Ostra discloses a breach", {
      ...BREACH,
      companies: ["Ostra"],
      storyId: lead.storyId,
    });

    expect(composeFrom([lead, misgrouped]).keyEvents[0].related).toEqual([]);
  });

  test("a new topic ranks above a second event of the same topic", () => {
    const { keyEvents } = composeFrom([
      createArticle("Halden discloses a breach", { ...BREACH, scale: 3 }),
      createArticle("Ostra left orders exposed", { ...BREACH, scale: 2 }),
      createArticle("Saboteurs probe Tarnbeck pumps", { tags: ["OT"] }),
    ]);

    expect(keyEvents[1].title).toBe("Saboteurs probe Tarnbeck pumps");
  });

  test("a criminal's claim is labelled as unverified", () => {
    const { keyEvents } = composeFrom([createArticle("Gang claims files from Pellam", RANSOMWARE)]);

    expect(keyEvents[0].facts).toContainEqual({
      label: "Evidence",
      value: "1 source; includes unverified claims",
    });
  });

  test("an arrest is listed under law enforcement instead", () => {
    const title = "Police arrest a ransomware suspect";

    const report = composeFrom([
      createArticle(title, { category: "ransomware", tags: ["Law enforcement"] }),
    ]);

    expect(report).toMatchObject({ keyEvents: [], lawEnforcement: [{ title }] });
  });
});

describe("recommendations", () => {
  test.each([
    ["Ransomware", "Ransomware halts Halden", RANSOMWARE],
    ["Break-ins and leaks", "Gang extorts Halden over stolen files", RANSOMWARE],
    ["Supplier incidents", "Payroll firm leaks Halden files", { ...BREACH, tags: ["Third party"] }],
    ["Industrial systems", "Saboteurs probe Tarnbeck pumps", { tags: ["OT"] }],
    ["Software supply chain", "Poisoned package steals keys", { tags: ["Supply chain"] }],
  ])("the action for %s follows from %j", (topic, title, labels) => {
    expect(getActions(composeFrom([createArticle(title, labels)]))).toEqual([
      PLAYBOOK[topic].action,
    ]);
  });

  test("commentary prompts no action", () => {
    const article = createArticle("Ten thoughts on agents", {
      category: "publication",
      tags: ["AI"],
    });

    expect(getActions(composeFrom([article]))).toEqual([]);
  });
});

test("the policy section lists official acts and omits commentary", () => {
  const labels = { category: "publication", tags: ["Policy"] };

  const { policy } = composeFrom([
    createArticle("Parliament adopts a reporting law", labels),
    createArticle("The coming decade of oversight", labels),
  ]);

  expect(getTitles(policy)).toEqual(["Parliament adopts a reporting law"]);
});

describe("highlights", () => {
  const createBreaches = (count, sector) =>
    range(count).map((index) =>
      createArticle(`Breach ${index} in ${sector}`, { ...BREACH, feedSectors: [sector] }),
    );

  test("name a sector that leads clearly", () => {
    const { highlights } = composeFrom([
      ...createBreaches(3, "retail"),
      ...createBreaches(1, "finance"),
    ]);

    expect(highlights).toContain(
      "4 data breaches were reported. Retail was the sector hit most, with 3.",
    );
  });

  test("name no sector that leads by one incident", () => {
    const { highlights } = composeFrom([
      ...createBreaches(2, "retail"),
      ...createBreaches(1, "finance"),
    ]);

    expect(highlights).toContain("3 data breaches were reported.");
  });

  test("do not report zero incidents for a month without articles", () => {
    expect(composeFrom([]).highlights).toEqual([
      "No software flaws were newly confirmed as under attack.",
      "No news was collected in this period, so this report cannot say which incidents took place.",
    ]);
  });
});

test("incidents are not compared with a month that has no stories", () => {
  const { figures } = composeFrom([createArticle("Halden discloses a breach", BREACH)], {
    previousNews: { storyCount: 0, incidents: [] },
  });

  expect(figures.breaches).toEqual({ count: 1, previous: null });
});

describe("for any articles", () => {
  const articleFields = fc.record({
    title: fc.constantFrom(
      "Police arrest a suspect",
      "Regulator fines Ostra",
      "Ransomware halts Halden",
      "Tessel leaks files",
      "Łódź ".repeat(60).trim(),
    ),
    category: fc.constantFrom("threat", "breach", "ransomware", "vulnerability", "publication"),
    incident: fc.boolean(),
    exploitation: fc.boolean(),
    tags: fc.subarray([...THEMES], { maxLength: 2 }),
    companies: fc.subarray(["Halden", "Ostra", "Tessel"], { maxLength: 1 }),
  });
  const reports = fc
    .array(articleFields, { maxLength: 20, size: "max" })
    .map((items) =>
      composeFrom(
        items.map((fields, index) =>
          createArticle(fields.title, { ...fields, id: `article${index}` }),
        ),
      ),
    );
  const assertForReports = (assertion) =>
    fc.assert(fc.property(reports, assertion), { numRuns: 20 });

  test("the draft passes the validation of an operator's rewrite", () => {
    assertForReports((report) => {
      expect(ReportText.safeParse(report).error).toBeUndefined();
    });
  });

  test("a recommendation cites every key event", () => {
    assertForReports(({ keyEvents, recommendations }) => {
      const citedIds = recommendations.flatMap(({ events }) =>
        events.map(({ articleId }) => articleId),
      );

      expect(citedIds).toEqual(expect.arrayContaining(keyEvents.map(({ articleId }) => articleId)));
    });
  });

  test("no article appears in two sections", () => {
    assertForReports(
      ({ keyEvents, policy, lawEnforcement, notableRansomware, notableBreaches }) => {
        const articleIds = [keyEvents, policy, lawEnforcement, notableRansomware, notableBreaches]
          .flat()
          .map(({ articleId }) => articleId);

        expect(articleIds).toEqual(uniq(articleIds));
      },
    );
  });
});
