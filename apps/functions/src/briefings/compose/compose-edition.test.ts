import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { uniq } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildStorySignature } from "../../news/stories/story-signature";
import { composeEdition } from "./compose-edition";

// The morning after a Patch Tuesday.
const DUE_AT = new Date("2027-01-13T03:45:00Z");
const getTimeHoursAgo = (hours) => addMs(DUE_AT, -hours * HOUR_MS).toISOString();

/** The articles of one story, one per outlet. */
function createArticles({ title, summary, outletCount = 1, ageHours = 6, ...fields }) {
  return Array.from({ length: outletCount }, (_, index) => {
    const article = {
      id: `${title} ${index}`,
      storyId: title,
      title,
      summary,
      publishedAt: getTimeHoursAgo(ageHours),
      sourceName: `Outlet ${index} of ${title}`,
      sourceUrl: "https://news.example.test",
      isBlog: false,
      category: "threat",
      severity: "medium",
      scale: 0,
      cveIds: findCveIds(`${title} ${summary}`),
      promo: false,
      roundUp: false,
      incident: false,
      exploitation: false,
      companies: [],
      sectors: [],
      actors: [],
      tags: [],
      ...fields,
    };
    return { ...article, signature: buildStorySignature(article) };
  });
}

const CVE = {
  id: "CVE-2027-90001",
  record: "published",
  vendor: "Norvane",
  product: "Gateway",
  description: "A crafted request lets anyone act as an administrator.",
  cvssScore: 9.8,
  cvssVector: null,
  severity: "critical",
  affected: [],
  affectedCount: 1,
  fixedVersions: ["7.4.3"],
  publishedAt: getTimeHoursAgo(200),
  updatedAt: getTimeHoursAgo(1),
  kev: false,
  kevDateAdded: null,
  exploitedSince: null,
  zeroDay: false,
  epss: null,
  likelyExploited: false,
  facts: {},
};
const KEV_CVE = {
  ...CVE,
  kev: true,
  kevDateAdded: "2027-01-12",
  kevDueDate: "2027-01-15",
  exploitedSince: "2027-01-12",
  facts: { kev: { description: "Norvane Gateway contains an authentication bypass." } },
};

const PATCH = {
  title: "Norvane patches Gateway flaw",
  summary: "The sign-in bypass in Norvane Gateway, CVE-2027-90001, gives admin access.",
  category: "vulnerability",
  companies: ["Norvane"],
};
const ATTACK = {
  ...PATCH,
  title: "Attackers exploit Norvane Gateway flaw",
  summary: "Honeypots recorded web shells being planted on dozens of appliances.",
  exploitation: true,
};
const RANSOMWARE = {
  title: "Ransomware halts surgery at Halden Health",
  summary: "The group has moved to paper records while it restores its systems.",
  category: "ransomware",
  incident: true,
  companies: ["Halden Health"],
};
const BREACH = {
  title: "Brightcart confirms data breach",
  summary: "Intruders copied order histories from a support portal last month.",
  category: "breach",
  incident: true,
  companies: ["Brightcart"],
};
const BOTNET = {
  title: "Zorblax botnet spreads through cameras",
  summary: "Researchers counted thousands of devices that Zorblax uses to flood websites.",
};
const PATCH_TUESDAY = {
  title: "Microsoft's January Patch Tuesday fixes 90 flaws",
  summary: "Eight are rated critical and one was already public.",
  category: "vulnerability",
  companies: ["Microsoft"],
  outletCount: 2,
};
const MINOR_THREATS = [
  ["Fake invoices spread Quillstealer", "Accountants across Europe received rigged spreadsheets."],
  ["Vexmoor spies on diplomats", "Embassy staff were lured with invitations to a wine tasting."],
  ["Tarnworm hijacks build servers", "Poisoned packages copy publishing tokens and replicate."],
  ["Police seize Grimbazaar forum", "Officers arrested two administrators and took its domains."],
  ["Plumlure texts target drivers", "Messages about unpaid tolls lead to card-stealing pages."],
].map(([title, summary]) => ({ title, summary }));

/** Composes an edition from `stories`, after yesterday's was composed from `previousStories`. */
function composeFrom(stories, { cves = [], previousStories = [] } = {}) {
  const previousArticles = previousStories.flatMap((story) =>
    createArticles({ ...story, ageHours: 30 }),
  );
  const previousTimes = { date: "2027-01-12", cutoff: getTimeHoursAgo(24) };
  const previousEdition = composeEdition({
    ...previousTimes,
    dueAt: new Date(previousTimes.cutoff),
    articles: previousArticles,
    cves: new Map(),
    previousEditions: [],
  });
  return composeEdition({
    date: "2027-01-13",
    dueAt: DUE_AT,
    cutoff: DUE_AT.toISOString(),
    articles: [...stories.flatMap(createArticles), ...previousArticles],
    cves: new Map(cves.map((cve) => [cve.id, cve])),
    previousEditions: [{ ...previousTimes, ...previousEdition }],
  });
}

function composeHeadlines(stories, options) {
  return composeFrom(stories, options).items.map((item) => item.headline);
}

describe("ranking", () => {
  test("wider coverage ranks higher", () => {
    const [threat] = MINOR_THREATS;
    expect(composeHeadlines([threat, { ...BOTNET, outletCount: 3 }])[0]).toBe(BOTNET.title);
  });

  test("exploitation outranks a second outlet", () => {
    expect(composeHeadlines([{ ...BOTNET, outletCount: 2 }, ATTACK])[0]).toBe(ATTACK.title);
  });

  test("a widely covered product announcement ranks below one outlet's incident", () => {
    const announcement = {
      title: "Chatterly launches usernames",
      summary: "People can soon hide their phone numbers from strangers.",
      category: "publication",
      severity: "low",
      outletCount: 4,
    };
    expect(composeHeadlines([announcement, BREACH])[0]).toBe(BREACH.title);
  });

  test("another category is included among more widely covered threats", () => {
    const threats = [...MINOR_THREATS, BOTNET].map((story) => ({ ...story, outletCount: 2 }));
    expect(composeHeadlines([...threats, PATCH])).toContain(PATCH.title);
  });

  test("a quiet day is filled to five items with older stories", () => {
    const olderStories = MINOR_THREATS.map((story) => ({ ...story, ageHours: 70 }));
    expect(composeHeadlines([...olderStories, BOTNET])).toHaveLength(5);
  });

  test("a late article does not revive a story from over six days ago", () => {
    const lateArticle = {
      ...BOTNET,
      title: "Zorblax botnet is still growing",
      storyId: BOTNET.title,
    };
    expect(composeHeadlines([{ ...BOTNET, ageHours: 200 }, lateArticle])).toEqual([]);
  });
});

describe("duplicates", () => {
  test("two stories on one victim are one item", () => {
    const sameVictim = { ...BREACH, title: "Clinics turn patients away", companies: ["Halden"] };
    const headlines = composeHeadlines([{ ...RANSOMWARE, outletCount: 3 }, sameVictim]);
    expect(headlines).toEqual([RANSOMWARE.title]);
  });

  test("similar reports on different victims are separate items", () => {
    const otherVictim = { ...BREACH, title: "Tessel confirms data breach", companies: ["Tessel"] };
    expect(composeHeadlines([BREACH, otherVictim])).toHaveLength(2);
  });

  test("one day's reports on one threat actor are one item", () => {
    const reports = MINOR_THREATS.slice(0, 2).map((story) => ({ ...story, actors: ["Vexmoor"] }));
    expect(composeHeadlines(reports)).toHaveLength(1);
  });

  test("Patch Tuesday is one item", () => {
    const singleFix = {
      ...PATCH_TUESDAY,
      title: "Outlook flaw lets attackers run code",
      summary: "Previewing a crafted message is enough to trigger it.",
      outletCount: 1,
    };
    const otherVendor = {
      ...PATCH,
      title: "ICS Patch Tuesday brings Norvane fixes",
      summary: "Controller makers published twelve advisories.",
    };
    expect(composeHeadlines([PATCH_TUESDAY, singleFix, otherVendor])).toEqual([
      PATCH_TUESDAY.title,
    ]);
  });

  test("a report of attacks on an unnamed Microsoft flaw is part of Patch Tuesday", () => {
    const followUp = {
      ...ATTACK,
      title: "Spies exploited Microsoft bug",
      companies: ["Microsoft"],
    };
    expect(composeHeadlines([{ ...PATCH_TUESDAY, outletCount: 6 }, followUp])).toEqual([
      PATCH_TUESDAY.title,
    ]);
  });

  test("a story is not repeated under another story id", () => {
    const repeat = {
      title: "Cameras conscripted by Zorblax",
      summary: "The Zorblax botnet floods websites from thousands of devices.",
      outletCount: 4,
    };
    expect(composeHeadlines([repeat], { previousStories: [BOTNET] })).toEqual([]);
  });

  test("a catalog entry does not repeat attacks that were reported without a CVE id", () => {
    expect(composeHeadlines([], { cves: [KEV_CVE], previousStories: [ATTACK] })).toEqual([]);
  });

  test("an item on ransomware does not suppress a later catalog entry for its product", () => {
    const previous = {
      ...ATTACK,
      title: "Ransomware gangs exploit Norvane Gateway flaw",
      category: "ransomware",
    };
    const { items } = composeFrom([], { cves: [KEV_CVE], previousStories: [previous] });
    expect(items).toMatchObject([{ cveId: CVE.id }]);
  });

  test("attacks on another product of the same vendor are not a repeat", () => {
    const firstProduct = {
      ...ATTACK,
      title: "Attackers exploit Cisco Webex flaw",
      companies: ["Cisco"],
    };
    const secondProduct = { ...firstProduct, title: "Attackers exploit Cisco AnyConnect flaw" };
    const headlines = composeHeadlines([secondProduct], { previousStories: [firstProduct] });
    expect(headlines).toEqual([secondProduct.title]);
  });
});

describe("escalation", () => {
  test("a vulnerability returns when attacks begin", () => {
    const { items } = composeFrom([{ ...ATTACK, storyId: PATCH.title }], {
      cves: [CVE],
      previousStories: [PATCH],
    });
    expect(items).toMatchObject([{ headline: ATTACK.title, cveId: CVE.id }]);
    expect(items[0].takeaway).toMatch(/^New since the briefing of 12 January: attacks have begun/);
  });

  test("a vulnerability returns when a catalog lists it", () => {
    const { items } = composeFrom([], { cves: [KEV_CVE], previousStories: [PATCH] });
    expect(items).toMatchObject([{ cveId: CVE.id, kev: true }]);
  });

  test("an exploited vulnerability returns when ransomware uses it", () => {
    const title = "Ransomware gangs exploit Norvane Gateway flaw";
    const update = { ...ATTACK, title, storyId: ATTACK.title };
    expect(composeHeadlines([update], { previousStories: [ATTACK] })).toEqual([title]);
  });

  test("an incident returns when a headline reports a larger scale", () => {
    const title = "Brightcart breach affects 12 million customers";
    const update = { ...BREACH, title, scale: 3, storyId: BREACH.title };
    expect(composeHeadlines([update], { previousStories: [BREACH] })).toEqual([title]);
  });

  test("a second report of the same attacks is no escalation", () => {
    const update = {
      ...ATTACK,
      title: "Norvane flaw exploited in the wild",
      storyId: ATTACK.title,
    };
    expect(composeHeadlines([update], { previousStories: [ATTACK] })).toEqual([]);
  });

  test("a report that known malware exploits old flaws is no escalation", () => {
    const title = "Zorblax botnet exploits old flaws";
    const update = { ...BOTNET, title, exploitation: true, storyId: BOTNET.title };
    expect(composeHeadlines([update], { previousStories: [BOTNET] })).toEqual([]);
  });
});

describe("catalog entries", () => {
  test("an entry that no outlet reported is an item in CISA's words", () => {
    expect(composeFrom([], { cves: [KEV_CVE] }).items).toMatchObject([
      {
        headline: "Attackers exploit a flaw in Norvane Gateway",
        text: KEV_CVE.facts.kev.description,
        articleId: null,
        cveId: CVE.id,
        sourceName: "CISA",
      },
    ]);
  });

  test("one day's entries for one product are one item", () => {
    const cves = [KEV_CVE, { ...KEV_CVE, id: "CVE-2027-90002", cvssScore: 8.1 }];
    expect(composeFrom([], { cves }).items).toMatchObject([
      { cveId: CVE.id, takeaway: expect.stringContaining("Also exploited: CVE-2027-90002.") },
    ]);
  });

  test("an entry is linked to a report that names only the product", () => {
    expect(composeFrom([ATTACK], { cves: [KEV_CVE] }).items).toMatchObject([
      { headline: ATTACK.title, cveId: CVE.id, kev: true },
    ]);
  });

  test("Patch Tuesday takes in Microsoft's entries of that day", () => {
    const cve = {
      ...KEV_CVE,
      vendor: "Microsoft",
      product: "Windows",
      publishedAt: getTimeHoursAgo(9),
    };
    expect(composeFrom([PATCH_TUESDAY], { cves: [cve] }).items).toMatchObject([
      { headline: PATCH_TUESDAY.title, cveId: CVE.id },
    ]);
  });

  test("an ENISA entry is headlined with the product that its description names", () => {
    const cve = {
      ...CVE,
      exploitedSince: "2027-01-12",
      description: "Norvane Console lets anyone act as an administrator.",
      affected: [
        { vendor: "Norvane", product: "Gateway" },
        { vendor: "Norvane", product: "Console" },
      ],
    };
    expect(composeHeadlines([], { cves: [cve] })).toEqual([
      "Attackers exploit a flaw in Norvane Console",
    ]);
  });

  test("an entry with no product name is skipped", () => {
    expect(composeHeadlines([], { cves: [{ ...KEV_CVE, vendor: null, product: null }] })).toEqual(
      [],
    );
  });

  test("an old exploited CVE cited as a precedent does not replace the story's own", () => {
    const precedent = { ...KEV_CVE, id: "CVE-2024-90009", exploitedSince: "2024-05-01" };
    const summary = `${PATCH.summary} Spies once used ${precedent.id} in the same product.`;
    const { items } = composeFrom([{ ...PATCH, summary }], { cves: [CVE, precedent] });
    expect(items).toMatchObject([{ cveId: CVE.id, kev: false }]);
  });
});

describe("takeaway", () => {
  test.each([
    [
      "in KEV",
      KEV_CVE,
      "Patch now: CISA listed CVE-2027-90001 (CVSS 9.8) as exploited on 12 January and gives US agencies until 15 January. Fixed in 7.4.3.",
    ],
    [
      "in ENISA's catalog",
      { ...CVE, exploitedSince: "2026-12-30" },
      "Patch now: ENISA listed CVE-2027-90001 (CVSS 9.8) as exploited on 30 December 2026. Fixed in 7.4.3.",
    ],
    [
      "that is likely exploited",
      { ...CVE, epss: 0.42, likelyExploited: true },
      "Patch soon: EPSS puts the chance that CVE-2027-90001 (CVSS 9.8) is exploited within 30 days at 42%. Fixed in 7.4.3.",
    ],
    [
      "that is critical and remote",
      { ...CVE, cvssVector: "CVSS:3.1/AV:N/AC:L/PR:N/UI:N" },
      "Patch soon: CVE-2027-90001 (CVSS 9.8) is critical, though no catalog lists it as exploited. It works over the network, with no sign-in. Fixed in 7.4.3.",
    ],
    [
      "that affects several products",
      { ...CVE, cvssScore: 5, severity: "medium", affectedCount: 3 },
      "Watch: no catalog lists CVE-2027-90001 (CVSS 5.0) as exploited. Fixed in 7.4.3 (Gateway).",
    ],
  ])("for a CVE %s", (_, cve, expected) => {
    expect(composeFrom([{ ...PATCH, outletCount: 4 }], { cves: [cve] }).items[0].takeaway).toBe(
      expected,
    );
  });

  test("the first incident of a sector counts that sector's recent incidents", () => {
    const incidents = ["Brightcart", "Tessel", "Ostra"].map((victim) => ({
      ...BREACH,
      title: `${victim} confirms data breach`,
      companies: [victim],
      sectors: ["retail"],
    }));
    expect(composeFrom(incidents).items.map((item) => item.takeaway)).toEqual([
      "One of at least 3 incidents reported in the retail sector in the past 7 days.",
      null,
      null,
    ]);
  });
});

describe("title", () => {
  test("uses only the top two items", () => {
    expect(composeFrom([BOTNET, RANSOMWARE, ATTACK]).title).toBe(
      "Norvane Gateway under attack, and ransomware at Halden Health",
    );
  });

  test("does not state a claim as a fact", () => {
    const claim = { ...BREACH, title: "Hacker claims breach of Brightcart" };
    expect(composeFrom([claim]).title).toBe(claim.title);
  });

  test("does not name a supplier as the victim", () => {
    const title = "Tessel discloses data breach linked to Brightcart attacks";
    expect(composeFrom([{ ...BREACH, title }]).title).toBe("Tessel discloses data breach");
  });

  test("merges two topics of the same kind", () => {
    const second = { ...BREACH, title: "Tessel confirms data breach", companies: ["Tessel"] };
    expect(composeFrom([{ ...BREACH, outletCount: 2 }, second]).title).toBe(
      "Breaches at Brightcart and Tessel",
    );
  });
});

test("a title-case headline is converted to sentence case, except for its names", () => {
  const story = {
    title: "New ‘Night Shift’ Campaign Uses Safe Mode to Disable Zorblax EDR",
    summary: "Intruders reboot servers into Safe Mode before they encrypt files.",
  };
  expect(composeHeadlines([story])).toEqual([
    "New ‘Night Shift’ campaign uses Safe Mode to disable Zorblax EDR",
  ]);
});

describe("for any coverage and ages", () => {
  const variation = fc.record({
    outletCount: fc.integer({ min: 1, max: 4 }),
    ageHours: fc.nat(100),
    roundUp: fc.constantFrom(false, false, false, true),
  });
  const anyStories = fc.tuple(
    ...[PATCH, RANSOMWARE, BREACH, BOTNET, ...MINOR_THREATS].map((story) =>
      variation.map((fields) => ({ ...story, ...fields })),
    ),
  );
  const assertProperty = (check) => fc.assert(fc.property(anyStories, check), { numRuns: 20 });

  test("an edition has five to eight distinct items if there are enough stories", () => {
    assertProperty((stories) => {
      const headlines = composeHeadlines(stories);
      const usableCount = stories.filter((story) => !story.roundUp).length;
      expect(uniq(headlines)).toEqual(headlines);
      expect(headlines.length).toBeGreaterThanOrEqual(Math.min(5, usableCount));
      expect(headlines.length).toBeLessThanOrEqual(8);
    });
  });

  test("every item quotes an article that is not a round-up", () => {
    assertProperty((stories) => {
      for (const { headline: title, text: summary } of composeFrom(stories).items)
        expect(stories).toContainEqual(expect.objectContaining({ title, summary, roundUp: false }));
    });
  });
});
