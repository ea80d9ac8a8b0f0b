import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { uniq } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { storySignature } from "../../news/stories/story-signature";
import { readMinutesOf } from "../reading-time";
import { composeEdition } from "./compose-edition";

// The morning after a Patch Tuesday.
const DUE_AT = new Date("2027-01-13T03:45:00Z");
const hoursAgo = (hours) => addMs(DUE_AT, -hours * HOUR_MS).toISOString();

/** One story, as `outlets` articles. */
function story(title, summary, { outlets = 1, age = 6, ...labels } = {}) {
  return Array.from({ length: outlets }, (_, outlet) => {
    const article = {
      ...{ id: `${title} ${outlet}`, storyId: title, title, summary, publishedAt: hoursAgo(age) },
      ...{ sourceName: `Outlet ${outlet}`, sourceUrl: "https://news.example.test", isBlog: false },
      ...{ category: "threat", severity: "medium", scale: 0, cveIds: findCveIds(summary) },
      ...{ promo: false, roundUp: false, incident: false, exploitation: false },
      ...{ companies: [], sectors: [], actors: [], tags: [], ...labels },
    };
    return { ...article, signature: storySignature(article) };
  });
}

const flaw = (fields) => ({
  ...{ id: "CVE-2027-90001", record: "published", vendor: "Norvane", product: "Gateway" },
  ...{ description: "A crafted request lets anyone act as an administrator.", cvssScore: 9.8 },
  ...{ severity: "critical", fixedVersions: ["7.4.3"], publishedAt: hoursAgo(200) },
  ...{ kev: false, zeroDay: false, exploitedSince: null, updatedAt: hoursAgo(1), ...fields },
});
const IN_KEV = {
  kev: true,
  kevDateAdded: "2027-01-12",
  kevDueDate: "2027-01-15",
  exploitedSince: "2027-01-12",
};

const onFlaw = (company, more) => ({ category: "vulnerability", companies: [company], ...more });
const patch = (more) =>
  story(
    "Norvane patches Gateway flaw",
    "The sign-in bypass in Norvane Gateway, CVE-2027-90001, gives admin access.",
    onFlaw("Norvane", more),
  );
const hospital = (more) =>
  story(
    "Ransomware halts surgery at Halden Health",
    "The group has moved to paper records while it restores its systems.",
    { category: "ransomware", incident: true, companies: ["Halden Health"], ...more },
  );
const botnet = (more) =>
  story(
    "Zorblax botnet spreads through cameras",
    "Researchers counted thousands of devices that Zorblax uses to flood websites.",
    more,
  );
const OTHERS = [
  [
    "Fake invoices spread Quillstealer",
    "Accountants across Europe received the booby-trapped spreadsheets.",
  ],
  ["Vexmoor spies on diplomats", "Embassy staff were lured with invitations to a wine tasting."],
  [
    "Tarnworm hijacks build servers",
    "Poisoned packages copy publishing tokens and republish themselves.",
  ],
  [
    "Police seize Grimbazaar forum",
    "Officers arrested two administrators and took eleven servers.",
  ],
  ["Plumlure texts target drivers", "Messages about unpaid tolls lead to card-stealing pages."],
];

function compose(stories, { cves = [], told = [] } = {}) {
  const items = told.map(([article]) => ({ articleId: article.id, cveId: null }));
  return composeEdition({
    date: "2027-01-13",
    dueAt: DUE_AT,
    cutoff: hoursAgo(0),
    articles: [...stories, ...told].flat(),
    cves: new Map(cves.map((cve) => [cve.id, cve])),
    earlier: [{ date: "2027-01-12", cutoff: hoursAgo(24), items }],
  });
}
const headlines = (...args) => compose(...args).items.map((item) => item.headline);
const titleOf = ([article]) => article.title;

test("an exploited flaw leads with what to do, and the title tells of the top two alone", () => {
  const { title, items } = compose([botnet(), hospital({ outlets: 2 }), patch({ outlets: 2 })], {
    cves: [flaw({ ...IN_KEV, zeroDay: true })],
  });
  expect(title).toBe("A zero-day in Norvane Gateway, and ransomware at Halden Health");
  expect(items.map((item) => item.category)).toEqual(["vulnerability", "ransomware", "threat"]);
  expect(items[0]).toMatchObject({ cveId: "CVE-2027-90001", kev: true, sourceCount: 2 });
  expect(items[0].takeaway).toBe(
    "Patch now: CISA listed CVE-2027-90001 (CVSS 9.8) as exploited on 12 January and gives US agencies until 15 January. Fixed in 7.4.3.",
  );
});

test("a title does not turn a claim into a fact", () => {
  const claim = story(
    "Hacker claims theft of Brightcart records",
    "A forum post offers two million addresses for sale.",
    { category: "breach", incident: true, companies: ["Brightcart"] },
  );
  expect(compose([claim, botnet()]).title).toBe(
    "Claims of a breach at Brightcart, and Zorblax botnet",
  );
});

test("a newly exploited flaw that no outlet covered is an item, once for its product", () => {
  const cves = [flaw(IN_KEV), flaw({ ...IN_KEV, id: "CVE-2027-90002", severity: "high" })];
  expect(compose([], { cves }).items).toMatchObject([
    {
      headline: "Attackers exploit a flaw in Norvane Gateway",
      text: cves[0].description,
      articleId: null,
      cveId: cves[0].id,
      sourceName: "NVD",
    },
  ]);
});

test("an event that grouping split is one item, and so is Patch Tuesday", () => {
  const release = story(
    "Microsoft's January Patch Tuesday fixes 90 flaws",
    "Eight are rated critical and one was already public.",
    onFlaw("Microsoft", { outlets: 2 }),
  );
  const stories = [
    release,
    story(
      "Outlook flaw lets attackers run code",
      "Previewing a crafted message is enough to trigger it.",
      onFlaw("Microsoft"),
    ),
    story(
      "ICS Patch Tuesday brings Ostra fixes",
      "Controller makers published twelve advisories.",
      onFlaw("Ostra"),
    ),
    hospital({ outlets: 3 }),
    story("Clinics turn patients away", "Ambulances were diverted overnight, officials said.", {
      category: "breach",
      incident: true,
      companies: ["Halden Health"],
    }),
  ];
  expect(headlines(stories)).toEqual([hospital(), release].map(titleOf));
});

test("a story is not told again, even under another id, until it escalates", () => {
  const told = [botnet({ age: 30 }), patch({ age: 30 })];
  const again = story(
    "Cameras conscripted by Zorblax",
    "The Zorblax botnet floods websites from thousands of devices.",
    { outlets: 4 },
  );
  expect(headlines([again], { told, cves: [flaw()] })).toEqual([]);

  const attacks = story(
    "Attackers now exploit Norvane bug",
    "Honeypots saw CVE-2027-90001 used to plant web shells.",
    onFlaw("Norvane", { exploitation: true }),
  );
  expect(compose([again, attacks], { told, cves: [flaw()] }).items).toMatchObject([
    {
      headline: titleOf(attacks),
      takeaway: expect.stringContaining("since the briefing of 12 January"),
    },
  ]);
});

test("a quiet day reaches back for five, and minor stories never make it longer", () => {
  const older = OTHERS.map((texts) => story(...texts, { age: 70 }));
  const told = headlines([...older, botnet(), hospital({ age: 200, outlets: 6 })]);
  expect(told).toHaveLength(5);
  expect(told[0]).toBe(titleOf(botnet()));
  expect(told).not.toContain(titleOf(hospital()));
});

test("another category gets a place among equally covered threats", () => {
  const threats = OTHERS.map((texts) => story(...texts, { outlets: 3 }));
  expect(headlines([...threats, patch({ outlets: 2 })]).slice(0, 3)).toContain(titleOf(patch()));
});

test.each([
  [
    "a cut-off tail",
    "Thousands of devices now flood websites. The operators also",
    "Thousands of devices now flood websites.",
  ],
  [
    "a call to read on",
    "Thousands of devices now flood websites. Learn how to stay safe.",
    "Thousands of devices now flood websites.",
  ],
  ["no whole sentence", "Researchers counted thousands of devices that are used to…", undefined],
  ["only the headline again", "The Zorblax botnet is spreading through cameras.", undefined],
])("a summary with %s", (_, summary, text) => {
  expect(compose([story(titleOf(botnet()), summary)]).items[0]?.text).toBe(text);
});

test("any day's edition has up to eight distinct items in their sources' words, and no round-up", () => {
  const traits = fc.record({
    outlets: fc.integer({ min: 1, max: 5 }),
    age: fc.nat(100),
    roundUp: fc.boolean(),
  });
  const makers = [
    patch,
    hospital,
    botnet,
    ...OTHERS.map((texts) => (more) => story(...texts, more)),
  ];
  fc.assert(
    fc.property(fc.tuple(...makers.map((make) => traits.map(make))), (stories) => {
      const { items } = compose(stories);
      const usable = stories.filter(([article]) => !article.roundUp);
      expect(uniq(items.map((item) => item.headline))).toHaveLength(items.length);
      expect(items.length).toBeGreaterThanOrEqual(Math.min(5, usable.length));
      for (const { articleId: id, headline: title, text: summary } of items)
        expect(usable.flat()).toContainEqual(expect.objectContaining({ id, title, summary }));
    }),
    { numRuns: 30 },
  );
});

test("reading time counts every word shown, rounded up", () => {
  const item = {
    headline: "word ".repeat(10),
    text: "word ".repeat(70),
    takeaway: "word ".repeat(20),
  };
  expect(readMinutesOf("Title", [item])).toBe(1);
  expect(readMinutesOf("Title", Array(8).fill(item))).toBe(5);
});
