import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import type { Theme } from "../../news/classify/themes";
import { namesIn, type Name } from "../stories/names";
import { namesPatchTuesday } from "../stories/patch-tuesday";
import { commonestFirst, type Story } from "../stories/story";
import type { Candidate } from "./candidates";
import { formatProductName } from "./item-text";

const MAX_NAME_LENGTH = 26;
const UNCONFIRMED = /\b(?:claim|alleg|prob(?:es|ing)|investigat|possibl|suspect|den(?:ies|y))/i;
const DATA_LOST = /\b(?:breach|leak|stole|steal|theft|expos)/i;
const SEVERAL_FLAWS = /\b(?:flaws|bugs|vulnerabilities|holes|CVEs|zero-days)\b/i;
const KIND_OF_THREAT =
  /^['’”"]?(?:-linked)? (?:ransomware|malware|botnet|backdoor|spyware|worm|rootkit|trojan|(?:info)?stealer|RAT|APT|hackers|phishing|(?:supply[- ]chain )?attacks?|campaign|scams?)\b/i;
const THREATS: Partial<Record<Theme, string>> = {
  "Law enforcement": "a cybercrime crackdown",
  "Supply chain": "a supply chain attack",
  Espionage: "a spying campaign",
  Phishing: "a phishing campaign",
  DDoS: "DDoS attacks",
  OT: "a threat to industrial systems",
  Fraud: "an online scam",
  Malware: "a malware campaign",
};

/** An item in a few words, as they would stand in mid-sentence, or null if no phrase is safe. */
export function topicOf({ story, wording }: Candidate, known: Map<string, string>): string | null {
  const { headline } = wording;
  const names = namesIn(headline, known).filter(({ text }) => isShort(text));
  if (story.articles.some(namesPatchTuesday)) return "Patch Tuesday";
  if (story.category === "vulnerability") return flawTopic(story, headline, names);
  if (story.incident && story.category !== "threat") return incidentTopic(story, headline);
  return story.category === "publication" ? null : threatTopic(story, names);
}

function isShort(name: string | null | undefined): name is string {
  return Boolean(name && name.length <= MAX_NAME_LENGTH);
}

function flawTopic(story: Story, headline: string, names: Name[]): string | null {
  const [cve] = story.cves;
  const own = new Set(splitWords([...story.companies, cve?.vendor, cve?.product].join(" ")));
  const written = names.find(({ text }) => splitWords(text).some((word) => own.has(word)));
  const recorded = cve && formatProductName(cve);
  const choices = story.articles.length > 0 ? [written?.text, recorded] : [recorded];
  const subject = [...choices, story.companies[0]].find(isShort);
  if (!subject) return null;

  const several = SEVERAL_FLAWS.test(headline);
  if (story.zeroDay) return `a zero-day in ${subject}`;
  // "Acme under attack" would be said of the company and not of its product.
  if (story.exploited && !story.companies.includes(subject)) return `${subject} under attack`;
  if (story.exploited)
    return several ? `exploited ${subject} flaws` : `an exploited ${subject} flaw`;
  const grade = story.severity === "critical" || /\bcritical\b/i.test(headline) ? "critical " : "";
  return several ? `${grade}flaws in ${subject}` : `a ${grade}flaw in ${subject}`;
}

function incidentTopic({ category, companies, sector }: Story, headline: string): string {
  const extortion = /ransomware/i.test(headline) ? "ransomware" : "extortion";
  const intrusion = DATA_LOST.test(headline) ? "a breach" : "a cyberattack";
  const event = category === "ransomware" ? extortion : intrusion;
  const claimed = UNCONFIRMED.test(headline)
    ? `claims of ${event === "extortion" ? "a breach" : event}`
    : event;
  if (isShort(companies[0])) return `${claimed} at ${companies[0]}`;
  return sector ? `${claimed} in the ${SECTOR_LABELS[sector].toLowerCase()} sector` : claimed;
}

function threatTopic({ articles, category }: Story, names: Name[]): string | null {
  for (const { text, rest } of names) {
    const kind = KIND_OF_THREAT.exec(rest)?.[0].replace(/^['’”"]/, "");
    if (kind) return text + kind.replace(/\p{Lu}\p{Ll}/gu, (start) => start.toLowerCase());
  }
  const [actor] = commonestFirst(articles.flatMap((article) => article.actors));
  if (category === "ransomware") return actor ? `the ${actor} gang` : "ransomware";
  const themes = commonestFirst(articles.flatMap((article) => article.tags));
  return themes.map((theme) => THREATS[theme]).find(Boolean) ?? null;
}
