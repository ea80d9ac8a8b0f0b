import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { classifyArticle } from "../classify/classify-article";
import { MAX_CANDIDATES, STORY_WINDOW_MS } from "./choose-story";
import { groupStories } from "./group-stories";
import { scoreSameStory } from "./same-story";
import { buildStorySignature } from "./story-signature";

const START_TIME = Date.parse("2027-01-05T00:00Z");
const BREACH_TITLE = "Zorbex Bank confirms data breach";

/** By default, the article at `index` is from its own outlet and `index` hours after the first. */
function createArticle({ title, summary = "", ...fields }, index = 0) {
  const { sourceName = `Outlet ${index}`, offsetMs = index * HOUR_MS } = fields;
  const text = { title, summary, sourceName, sourceUrl: "https://wire.example/item" };
  const signature = buildStorySignature({
    ...text,
    ...classifyArticle(text),
    cveIds: findCveIds(`${title} ${summary}`),
    publishedAt: new Date(START_TIME + offsetMs).toISOString(),
  });
  return { id: String(index), signature };
}

const groupArticles = (articles) => groupStories(articles.map(createArticle)).map(Number);
const groupTitles = (titles) => groupArticles(titles.map((title) => ({ title })));

test.each([
  ["one victim", BREACH_TITLE, "Hackers stole customer data from Zorbex"],
  ["one CVE", "Zorbex patches CVE-2027-90001", "Gateway flaw CVE-2027-90001 is under attack"],
  [
    "one piece of malware",
    "QuillRAT malware spreads through job offers",
    "Fake recruiters deliver QuillRAT malware",
  ],
  [
    "one group under two names",
    "Fancy Bear targets Polish ministries",
    "APT28 campaign hits ministries in Poland",
  ],
  ["one Patch Tuesday", "Microsoft fixes 80 flaws", "January Patch Tuesday brings two zero-days"],
])("two articles about %s share a story", (_, first, second) => {
  expect(groupTitles([first, second])).toEqual([0, 0]);
});

test.each([
  ["two victims", BREACH_TITLE, "Quillon Bank confirms data breach"],
  [
    "two victims of one gang",
    "Qilin ransomware claims attack on Zorbex",
    "Qilin ransomware claims attack on Quillon",
  ],
  [
    "two equally large breaches",
    "Zorbex data breach affects 1.2 million people",
    "Quillon data breach affects 1.2 million people",
  ],
  [
    "two vendors",
    "Zorbex patches critical code execution flaw",
    "Quillon patches critical code execution flaw",
  ],
  [
    "two flaws of one vendor",
    "Cisco patches Webex flaw CVE-2027-90001",
    "Cisco patches Meraki flaw CVE-2027-90002",
  ],
  [
    "two vendors' patch days",
    "Microsoft Patch Tuesday fixes 80 flaws",
    "Adobe Patch Tuesday fixes 30 flaws",
  ],
  ["an event and a round-up", BREACH_TITLE, `Weekly recap: ${BREACH_TITLE}`],
  ["an event and an advert", BREACH_TITLE, `Webinar: ${BREACH_TITLE}`],
])("articles about %s are separate stories", (_, first, second) => {
  expect(groupTitles([first, second])).toEqual([0, 1]);
});

describe("templated notices", () => {
  const createNotice = (cveId) => ({
    title: "CISA Adds One Known Exploited Vulnerability to Catalog",
    summary: `The new entry is ${cveId}.`,
    sourceName: "CISA",
  });

  test("are separate stories despite equal titles", () => {
    expect(groupArticles(["CVE-2027-90001", "CVE-2027-90002"].map(createNotice))).toEqual([0, 1]);
  });

  test("join the story of their CVE", () => {
    const report = { title: "Zorbex flaw CVE-2027-90001 exploited" };
    expect(groupArticles([report, createNotice("CVE-2027-90001")])).toEqual([0, 0]);
  });
});

describe("limits", () => {
  test.each([
    [STORY_WINDOW_MS, [0, 0]],
    [STORY_WINDOW_MS + 1, [0, 1]],
  ])("equal articles %i ms apart get the story ids %j", (offsetMs, expected) => {
    expect(groupArticles([{ title: BREACH_TITLE }, { title: BREACH_TITLE, offsetMs }])).toEqual(
      expected,
    );
  });

  test.each([
    [MAX_CANDIDATES - 1, true],
    [MAX_CANDIDATES, false],
  ])("behind %i newer candidates, a match is found: %s", (candidateCount, expected) => {
    const otherTitles = range(candidateCount).map(
      (index) => `Quillon${index} Bank confirms data breach`,
    );
    expect(groupTitles([BREACH_TITLE, ...otherTitles, BREACH_TITLE]).at(-1) === 0).toBe(expected);
  });

  test("the signature of a very long article is under 2 KB", () => {
    const text = range(5000)
      .map((index) => `term${index} CVE-2027-${90000 + index}`)
      .join(" ");
    expect(
      JSON.stringify(createArticle({ title: text, summary: text }).signature).length,
    ).toBeLessThan(2048);
  });
});

describe("properties", () => {
  const title = fc
    .tuple(
      fc.constantFrom("Zorbex", "Quillon Bank", "Microsoft", "Polish hospital", ""),
      fc.constantFrom(
        "confirms data breach",
        "hit by ransomware",
        "patches CVE-2027-90001",
        "Patch Tuesday",
        "",
      ),
    )
    .map((pieces) => pieces.join(" "));
  const articles = fc
    .array(fc.record({ title, sourceName: fc.constantFrom("A", "B", "C") }), { minLength: 2 })
    .map((records) => records.map(createArticle));

  test("the score is symmetric", () => {
    fc.assert(
      fc.property(articles, ([{ signature: a }, { signature: b }]) => {
        expect(scoreSameStory(a, b)).toBeCloseTo(scoreSameStory(b, a), 10);
      }),
    );
  });

  test("input order changes no story id", () => {
    fc.assert(
      fc.property(articles, (input) => {
        expect(groupStories(input.toReversed()).toReversed()).toEqual(groupStories(input));
      }),
    );
  });

  test("a later article changes no earlier story id", () => {
    fc.assert(
      fc.property(articles, (input) => {
        expect(groupStories(input).slice(0, -1)).toEqual(groupStories(input.slice(0, -1)));
      }),
    );
  });
});
