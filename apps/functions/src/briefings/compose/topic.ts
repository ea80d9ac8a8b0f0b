import { splitWords } from "@dawnwatch/shared/words";
import { formatProductName } from "../product-name";
import { VULNERABILITY_TERM } from "../stories/exploitation";
import { isPatchTuesdayRelease } from "../stories/patch-tuesday";
import type { Story } from "../stories/story";
import { extractMainClause } from "./main-clause";

const MAX_NAME_LENGTH = 30;
const MAX_CLAUSE_LENGTH = 56;
/** Consecutive words with an upper-case letter, such as "VMware vCenter". */
const NAME =
  /(?<![\p{L}\d-])\p{Ll}*\p{Lu}[\p{L}\d.&+-]*(?: \p{Ll}*\p{Lu}[\p{L}\d.&+-]*)*(?: plugin| kernel)?/gu;
const NAMED_THREAT = new RegExp(
  `${NAME.source} (?:ransomware|malware|botnet|backdoor|spyware|worm|rootkit|trojan|(?:info)?stealer|(?:phishing |espionage )?campaign|supply[- ]chain attack)\\b`,
  "u",
);
const PACKAGE_NAME = new RegExp(
  `(?:${NAME.source}|npm) (?:packages?|crates?|releases|plugins?|extensions?)\\b`,
  "u",
);
/** Capitalised words that are no part of a product's name. */
const NON_NAME = /\b(?:CISA|FBI|KEV|CVE-[\d-]+|CVSS|RCE|PoC|DoS|SQLi?|XSS|SSRF|MFA|SYSTEM)\b/g;
const VENDOR_VERB = /^ (?:patches|fixes|warns|urges|confirms)\b/;
const VULNERABILITY_NOUN = /^ (?:flaw|bug|vulnerabilit|zero-day)/;
const UNCONFIRMED =
  /\b(?:claim|alleg|prob(?:es|ing)|investigat|possibl|potential|suspect|reportedly|den(?:ies|y)|may\b|not?\b)/i;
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
  const namedThreat = NAMED_THREAT.exec(headline.replace(NON_NAME, "|"))?.[0];
  if (namedThreat) return namedThreat.endsWith("ware") ? namedThreat : `the ${namedThreat}`;
  const isSupplyChainAttack = articles.every(({ tags }) => tags.includes("Supply chain"));
  const target = PACKAGE_NAME.exec(headline)?.[0];
  if (!isSupplyChainAttack) return null;
  return target ? `a supply chain attack on ${target}` : "a supply chain attack";
}

/** Null for an unconfirmed incident, which only the headline's own words describe accurately. */
function describeIncident({ companies: [victim] }: Story, headline: string): string | null {
  if (!isShortName(victim) || UNCONFIRMED.test(headline)) return null;
  // A company that is named after another one may be the supplier or the attacker.
  if (!findNames(headline)[0]?.includes(victim)) return null;
  if (/\bransomware\b/i.test(headline)) return `ransomware at ${victim}`;
  if (/\bbreach/i.test(headline)) return `a breach at ${victim}`;
  return /\bcyberattack\b/i.test(headline) ? `a cyberattack on ${victim}` : null;
}

function describeVulnerability(story: Story, headline: string): string | null {
  if (!VULNERABILITY_TERM.test(headline)) return null;
  if (story.category !== "vulnerability" && !story.exploited) return null;
  const product = findProductName(story, headline);
  if (!product) return null;

  const isPlural = PLURAL_VULNERABILITY_TERM.test(headline);
  if (story.exploited && /\bransomware\b/i.test(headline))
    return `ransomware through ${inflectPhrase(`${product} flaw`, isPlural)}`;
  if (/\b(?:zero|0)-day/i.test(headline)) return inflectPhrase(`${product} zero-day`, isPlural);
  // "Acme under attack" would refer to the company instead of its product.
  if (story.exploited && product.includes(" ") && !story.companies.includes(product))
    return `${product} under attack`;
  if (story.exploited) return inflectPhrase(`exploited ${product} flaw`, isPlural);
  const adjective = /\bcritical\b/i.test(headline) ? "critical" : "new";
  return inflectPhrase(`${adjective} ${product} flaw`, isPlural);
}

function inflectPhrase(nounPhrase: string, isPlural: boolean): string {
  if (isPlural) return `${nounPhrase}s`;
  return `${/^(?:[aeio]|[FHLMNRSX][A-Z\d]|[AEIO])/.test(nounPhrase) ? "an" : "a"} ${nounPhrase}`;
}

function findProductName({ companies, cves: [cve] }: Story, headline: string): string | undefined {
  const knownWords = new Set(splitWords([...companies, cve?.vendor, cve?.product].join(" ")));
  const names = findNames(headline);
  const vendor = companies.find((company) => isFollowedBy(company, VENDOR_VERB, headline));
  // A name after a comma is only the last of a list.
  const product = names.find(
    (name) => isFollowedBy(name, VULNERABILITY_NOUN, headline) && !headline.includes(`, ${name}`),
  );
  return [
    vendor && formatProductName({ vendor, product: product ?? null }),
    vendor,
    // A bare abbreviation is a protocol or a component, not the product.
    product?.toUpperCase() === product ? undefined : product,
    names.find((name) => splitWords(name).some((word) => knownWords.has(word))),
    cve && formatProductName(cve),
    cve?.vendor,
  ].find(isShortName);
}

function isFollowedBy(name: string, pattern: RegExp, headline: string): boolean {
  return pattern.test(headline.split(name)[1] ?? "");
}

function findNames(headline: string): string[] {
  return headline.replace(NON_NAME, "|").match(NAME) ?? [];
}

function isShortName(name: string | null | undefined): name is string {
  return Boolean(name && name.length <= MAX_NAME_LENGTH);
}
