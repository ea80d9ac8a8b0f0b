import { CATEGORIES } from "@dawnwatch/shared/vocabulary";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { classifyArticle } from "./classify-article";

function classifyText(title, summary = "", fields = {}) {
  return classifyArticle({
    title,
    summary,
    sourceName: "Wire",
    sourceUrl: "https://wire.example/news/item",
    ...fields,
  });
}

describe("category", () => {
  test.each([
    ["ransomware", "Zorbex Foods hit by ransomware"],
    ["ransomware", "Zorbex confirms data breach", "The Qilin group listed the company."],
    ["ransomware", "Ransomware gangs exploit Fortinet flaw"],
    ["ransomware", "LockBit developer sentenced to prison"],
    ["breach", "Zorbex discloses data breach"],
    ["breach", "Zorbex confirms data breach", "The intruders did not deploy ransomware."],
    ["breach", "Regulator fines Zorbex over data breach"],
    ["vulnerability", "Zorbex patches critical flaw", "It is fixed. It could lead to ransomware."],
    ["vulnerability", "Hackers exploit Ivanti zero-day to install malware"],
    ["vulnerability", "Zorbex Loader", "The following versions of Zorbex Loader are affected."],
    ["threat", "Phishing campaign spreads new infostealer"],
    ["threat", "Police dismantle botnet"],
    ["publication", "Ransomware payments fell last quarter, survey finds"],
    ["publication", "Google adds scam warnings to Android"],
    ["publication", "Weekly recap: ransomware, a zero-day and a data breach"],
    ["publication", "A quiet word on security culture"],
  ])("is %s for %j", (expected, title, summary) => {
    expect(classifyText(title, summary).category).toBe(expected);
  });
});

describe("companies", () => {
  test.each([
    [["Zorbex Logistics"], "Cyberattack disrupts Zorbex Logistics"],
    [["Zorbex"], "Data breach at Dutch retailer Zorbex"],
    [["Zorbex"], "Zorbex, Inc. confirms data breach"],
    [["Zorbex", "Quillon"], "Zorbex and Quillon confirm data breach"],
    [["Zorbex Community Hospital"], "90,000 Affected by Zorbex Community Hospital Data Breach"],
    [["Central Eye Care"], "Central Eye Care Discloses Data Breach"],
    [
      ["Zorbex University"],
      "Zorbex University discloses data breach",
      "The University of Zorbex confirmed a breach.",
    ],
    [
      ["Zorbex Rowing Federation"],
      "Members' data stolen",
      "The Zorbex Rowing Federation (FAZ) disclosed a data breach.",
    ],
    [
      ["Zorbex"],
      "Zorbex confirms data breach",
      "Hackers stole data from its Salesforce environment.",
    ],
    [["Fortinet"], "FortiGate flaw allows code execution"],
    [["Google", "Mozilla"], "Chrome and Firefox patch critical flaws"],
    [
      ["Microsoft"],
      "Windows Print Queue Flaw Gives Attackers Control",
      "A flaw in the Print Queue is fixed.",
    ],
    [["Zorbex"], "Attackers exploit Zorbex Secure Gateway flaw"],
    [["Zorbex Forms"], "Critical flaw in Zorbex Forms exposes WordPress sites"],
    [["libzorb"], "Critical libzorb Flaw Allows Remote Code Execution"],
    [["OpenSSL"], "'ZorbBleed' flaw leaks private keys", "A vulnerability in OpenSSL is fixed."],
    [["Cisco"], "Mandiant finds zero-day in Cisco routers"],
    [[], "Phishing campaign impersonates PayPal"],
    [[], "UNC9876 breached a hospital in a cyberattack"],
  ])("are %j for %j", (expected, title, summary) => {
    expect(classifyText(title, summary).companies).toEqual(expected);
  });
});

describe("sectors", () => {
  test.each([
    [["telecom"], "Vodafone confirms data breach"],
    [["finance"], "Zorbex Bank confirms data breach"],
    [["healthcare"], "Medical software firm Zorbex confirms data breach"],
    [
      ["transport"],
      "Zorbex confirms data breach",
      "Zorbex, a regional airline, confirmed the breach.",
    ],
    [["education"], "Cyberattack closes a Belgian school"],
    [["finance", "energy"], "Espionage campaign targets banks and energy firms"],
    [[], "Siemens patches critical flaw", "Federal agencies must patch by Friday."],
    [[], "Trojan drains bank accounts"],
  ])("are %j for %j", (expected, title, summary) => {
    expect(classifyText(title, summary).sectors).toEqual(expected);
  });
});

describe("incident", () => {
  test.each([
    [true, "Zorbex confirms data breach"],
    [true, "Ransomware attack disrupts a Belgian hospital"],
    [false, "Zorbex settles data breach lawsuit"],
    [false, "Akira ransomware adds a Linux encryptor"],
    [false, "Phishing campaign targets hospitals"],
  ])("is %s for %j", (expected, title) => {
    expect(classifyText(title).incident).toBe(expected);
  });
});

describe("exploitation", () => {
  test.each([
    [true, "Zorbex flaw actively exploited"],
    [true, "CISA adds Zorbex bug to KEV"],
    [true, "No patch yet for actively exploited Zorbex flaw"],
    [
      true,
      "Zorbex warns of flaw",
      "It found no evidence of theft, but the bug is actively exploited.",
    ],
    [false, "Zorbex patches critical flaw", "There is no evidence of exploitation in the wild."],
    [false, "Zorbex patches critical flaw", "It has not been exploited in the wild."],
    [
      false,
      "Zorbex patches critical flaw",
      "Zorbex is not aware of it being exploited in attacks.",
    ],
    [false, "Zorbex patches critical flaw", "It could be exploited to install malware."],
    [false, "Hackers exploit tax season in phishing campaign"],
  ])("is %s for %j, %j", (expected, title, summary) => {
    expect(classifyText(title, summary).exploitation).toBe(expected);
  });
});

describe("scale", () => {
  test.each([
    [0, "Zorbex data breach affects 900 customers"],
    [0, "Zorbex data breach exposes Microsoft 365 accounts"],
    [1, "Zorbex data breach affects 4,200 customers"],
    [2, "Zorbex data breach affects 1.4M customers"],
    [2, "Zorbex loses $48 million in hack"],
    [2, "Zorbex patches maximum severity flaw"],
    [3, "Zorbex confirms data breach", "It began in May. It affects 12 million patients."],
    [0, "Zorbex patches flaw", "It is fixed. The app has 12 million users."],
  ])("is %i for %j", (expected, title, summary) => {
    expect(classifyText(title, summary).scale).toBe(expected);
  });
});

describe("promo", () => {
  test.each([
    [true, "Webinar: stop ransomware early"],
    [true, "Top 10 firewall tools"],
    [true, "Zorbex unifies access reviews", "Zorbex has launched a platform for audits."],
    [true, "Why passwords fail", "Reuse is common. Zorbex explains how to stop it."],
    [true, "ChatGPT gets a new voice"],
    [
      false,
      "CISA releases guide to logging",
      "The guide is out. CISA outlines a unified platform.",
    ],
    [false, "Why passwords fail", "An interview with a bank. Zorbex explains how it coped."],
    [false, "Zorbex raises $20 million", "Zorbex has announced funding for its platform."],
    [
      false,
      "Zorbex Panda spreads a backdoor",
      "Zorbex Panda has launched a cross-platform phishing campaign.",
    ],
    [false, "Fake webinar invitations spread malware"],
    [false, "Microsoft launches passkey sync"],
  ])("is %s for %j", (expected, title, summary) => {
    expect(classifyText(title, summary).promo).toBe(expected);
  });

  test.each([
    [true, { author: "Sponsored by Zorbex" }],
    [true, { tags: ["Security", "Sponsored"] }],
    [true, { sourceUrl: "https://wire.example/partner-content/item" }],
    [false, { tags: ["State-sponsored"] }],
    [false, { sourceUrl: "https://wire.example/news/sponsored-results-spread-malware" }],
  ])("is %s for the publisher's labels %j", (expected, fields) => {
    expect(classifyText("New malware steals passwords", "", fields).promo).toBe(expected);
  });
});

test("actors are listed by canonical name", () => {
  expect(classifyText("Fancy Bear and Cl0p share a loader with Storm-9876").actors).toEqual([
    "APT28",
    "Clop",
    "Storm-9876",
  ]);
});

test("themes come from the title and the lead only", () => {
  const { tags } = classifyText(
    "Firewall zero-day exploited",
    "A patch is out. Phishing rose too.",
  );
  expect(tags).toEqual(["Zero-day", "Edge device"]);
});

describe("properties", () => {
  const WORDS =
    "Zorbex Microsoft Qilin Bank hospital confirms patches data breach ransomware flaw exploited phishing attack on of and the 12 million customers survey constructor".split(
      " ",
    );
  const sentence = fc
    .array(fc.constantFrom(...WORDS), { maxLength: 14 })
    .map((words) => words.join(" "));
  const anyText = fc
    .array(
      fc.oneof(sentence, fc.string({ unit: "binary" }), fc.constantFrom(", ", "(", "'s ", ". ")),
    )
    .map((pieces) => pieces.join(""));

  test("any text gets a valid category", () => {
    fc.assert(
      fc.property(anyText, anyText, (title, summary) => {
        expect(CATEGORIES).toContain(classifyText(title, summary).category);
      }),
    );
  });

  test("only a breach or ransomware is an incident", () => {
    fc.assert(
      fc.property(sentence, sentence, (title, summary) => {
        const { incident, category } = classifyText(title, summary);
        fc.pre(incident);
        expect(["breach", "ransomware"]).toContain(category);
      }),
    );
  });

  test("the kind and amount of white space change no label", () => {
    fc.assert(
      fc.property(sentence, fc.constantFrom("  ", "\u00a0", "\n"), (title, space) => {
        expect(classifyText(title.replaceAll(" ", space))).toEqual(classifyText(title));
      }),
    );
  });

  test("a victim outside the vocabulary is found whatever its name", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^Zq[a-zéø]{3,10}$/), (name) => {
        expect(classifyText(`${name} confirms data breach`).companies).toEqual([name]);
      }),
    );
  });
});

test.each([
  "Zorbex Bank confirms data breach after ransomware attack",
  "Zorbex Bank Confirms Data Breach After Ransomware Attack",
  "ZORBEX BANK CONFIRMS DATA BREACH AFTER RANSOMWARE ATTACK",
])("the title's letter case changes no label: %j", (title) => {
  expect(classifyText(title)).toMatchObject({
    category: "ransomware",
    incident: true,
    companies: [expect.stringMatching(/^zorbex bank$/i)],
    sectors: ["finance"],
  });
});
