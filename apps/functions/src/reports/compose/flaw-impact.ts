import type { StoredCve } from "../../vulnerabilities/stored-cve";

/** By descending harm; the first match wins. */
const IMPACT_PATTERNS: [pattern: RegExp, impact: string][] = [
  [
    /\b(?:code|command) (?:execution|injection)|\bexecut\w+ (?:\w+ ){0,4}(?:code|commands?)\b|\bRCE\b/i,
    "Run their own commands on the system",
  ],
  [/\btake ?over\b/i, "Take the system over"],
  [
    /authentication bypass|bypass(?:es)? authentication|improper authentication|hard-?coded (?:password|credential)/i,
    "Get in without an account of their own",
  ],
  [
    /(?:elevat|escalat)\w+ (?:\w+ )?privileges?|privilege escalation/i,
    "Gain more rights than they should have",
  ],
  [/server-side request forgery|\bSSRF\b/i, "Reach the internal systems behind it"],
  [/cross-site scripting|\bXSS\b/i, "Act in the name of a signed-in user"],
  [
    /SQL injection|(?:path|directory) traversal|information disclosure|(?:read|disclose|access) (?:\w+ ){0,2}(?:files|data|information)/i,
    "Get at protected data",
  ],
  [/denial.of.service|deny service/i, "Put the system out of service"],
];

/** What an attacker gains, in business language. Null if the description matches no pattern. */
export function describeImpact({
  kevName,
  description,
}: Pick<StoredCve, "kevName" | "description">): string | null {
  const text = `${kevName ?? ""} ${description}`;
  return IMPACT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
