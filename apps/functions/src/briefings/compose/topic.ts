import { containsPhrase, splitWords } from "@dawnwatch/shared/words";
import { VULNERABILITY_TERM } from "../stories/exploitation";
import { isPatchTuesdayRelease } from "../stories/patch-tuesday";
import type { Story } from "../stories/story";
import { formatProductName } from "./item-text";
import { extractMainClause } from "./main-clause";

const MAX_NAME_LENGTH = 28;
const MAX_CLAUSE_LENGTH = 56;
/** Consecutive words with an upper-case letter, such as "VMware vCenter". */
const NAME = /(?<![\p{L}\d-])\p{Ll}*\p{Lu}[\p{L}\d.&+-]*(?: \p{Ll}*\p{Lu}[\p{L}\d.&+-]*)*/gu;
const NAMED_THREAT = new RegExp(
  `${NAME.source} (?:ransomware|malware|botnet|backdoor|spyware|worm|rootkit|trojan|(?:info)?stealer|(?:phishing |espionage )?campaign|supply[- ]chain attack)\\b`,
  "u",
);
/** Capitalised words that are no part of a product's name. */
const NON_NAME = /\b(?:CISA|FBI|KEV|CVE-[\d-]+|CVSS|RCE|PoC|DoS|SQLi?|XSS|SSRF|MFA|SYSTEM)\b/g;
const UNCONFIRMED =
  /\b(?:claim|alleg|prob(?:es|ing)|investigat|possibl|potential|suspect|reportedly|den(?:ies|y)|may\b|not?\b)/i;
const DATA_LOSS = /\b(?:breach|leak|stole|steal|theft|expos)/i;
const PLURAL_VULNERABILITY_TERM = /\b(?:flaws|bugs|vulnerabilities|holes|CVEs|zero-days)\b/i;

/** An item in a few words, for use in mid-sentence. `headline` must be in mid-sentence case. */
export function describeTopic(story: Story, headline: string): string {
  if (isPatchTuesdayRelease(story)) return "Microsoft’s Patch Tuesday";
  const topic = story.incident
    ? describeIncident(story, headline)
    : describeVulnerability(story, headline);
  if (topic) return topic;
  const clause = extractMainClause(headline);
  return clause.length <= MAX_CLAUSE_LENGTH ? clause : (describeThreat(story, headline) ?? clause);
}

function describeThreat({ category, articles }: Story, headline: string): string | null {
  if (category === "publication" || category === "vulnerability") return null;
  const namedThreat = NAMED_THREAT.exec(headline)?.[0];
  if (namedThreat) return `the ${namedThreat}`;
  const isSupplyChainAttack = articles.every(({ tags }) => tags.includes("Supply chain"));
  return isSupplyChainAttack ? "a supply chain attack" : null;
}

/** Null for an unconfirmed incident, which only the headline's own words describe accurately. */
function describeIncident({ companies }: Story, headline: string): string | null {
  const [victim] = companies;
  if (!isShortName(victim) || UNCONFIRMED.test(headline)) return null;
  if (!containsPhrase(splitWords(headline), splitWords(victim))) return null;
  if (/\bransomware\b/i.test(headline)) return `ransomware at ${victim}`;
  if (DATA_LOSS.test(headline)) return `a breach at ${victim}`;
  return /\bcyberattack\b/i.test(headline) ? `a cyberattack on ${victim}` : null;
}

function describeVulnerability(story: Story, headline: string): string | null {
  if (!VULNERABILITY_TERM.test(headline)) return null;
  if (story.category !== "vulnerability" && !story.exploited) return null;
  const product = findProductName(story, headline);
  if (!product) return null;

  const isPlural = PLURAL_VULNERABILITY_TERM.test(headline);
  if (story.exploited && /\bransomware\b/i.test(headline))
    return `ransomware attacks through ${product}`;
  if (/\b(?:zero|0)-day/i.test(headline))
    return isPlural ? `zero-days in ${product}` : `a zero-day in ${product}`;
  // "Acme under attack" would refer to the company instead of its product.
  if (story.exploited && product.includes(" ") && !story.companies.includes(product))
    return `${product} under attack`;
  if (story.exploited)
    return isPlural ? `exploited ${product} flaws` : `an exploited ${product} flaw`;
  const severity = /\bcritical\b/i.test(headline) ? "critical " : "";
  return isPlural ? `${severity}flaws in ${product}` : `a ${severity}flaw in ${product}`;
}

/** The name in `headline` that shares a word with the story's vendor or product. */
function findProductName({ companies, cves: [cve] }: Story, headline: string): string | undefined {
  const knownWords = new Set(splitWords([...companies, cve?.vendor, cve?.product].join(" ")));
  const names = headline.replace(NON_NAME, "|").match(NAME) ?? [];
  const headlineName = names.find((name) => splitWords(name).some((word) => knownWords.has(word)));
  return [headlineName, cve && formatProductName(cve), cve?.vendor].find(isShortName);
}

function isShortName(name: string | null | undefined): name is string {
  return Boolean(name && name.length <= MAX_NAME_LENGTH);
}
