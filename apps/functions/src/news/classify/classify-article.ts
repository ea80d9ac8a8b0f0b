import type { Category } from "@dawnwatch/shared/vocabulary";
import type { Labels, NewsText } from "./labels";
import { knownCompanyNames } from "./known-companies";

const CUES: [Category, RegExp][] = [
  ["ransomware", /ransom|extort/i],
  ["breach", /breach|leak|cyberattack/i],
  ["vulnerability", /vulnerab|flaw|CVE-|zero-day|patch/i],
  ["threat", /malware|phishing|botnet|hackers|campaign/i],
];

export function classifyArticle({ title, summary }: NewsText): Labels {
  const text = `${title} ${summary}`;
  const category = CUES.find(([, cue]) => cue.test(text))?.[0] ?? "publication";
  const victim = /^(.{2,40}?) (?:breached|confirms|hit by)/i.exec(title)?.[1];
  return {
    category,
    promo: false,
    roundUp: false,
    incident: victim !== undefined,
    exploitation: /exploited/i.test(text),
    scale: 0,
    companies: victim ? [victim] : knownCompanyNames().filter((name) => text.includes(name)),
    sectors: /health|hospital/i.test(text) ? ["healthcare"] : [],
    actors: [],
    tags: [],
  };
}
