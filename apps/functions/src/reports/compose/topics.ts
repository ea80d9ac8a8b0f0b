import type { Story } from "../../briefings/stories/story";
import type { Theme } from "../../news/classify/themes";

type Fits = (story: Story, has: (theme: Theme) => boolean) => boolean;

/** The kinds of event that call for action. An event is mainly of the first kind that it fits. */
const FITS = {
  "Network gateways": ({ exploited }, has) => exploited && has("Edge device"),
  "Supplier incidents": ({ incident }, has) => incident && has("Third party"),
  Ransomware: ({ category }) => category === "ransomware",
  "Industrial systems": (_, has) => has("OT"),
  "Software supply chain": (_, has) => has("Supply chain"),
  "Unsupported products": (_, has) => has("End of life"),
  "Exploited software": ({ exploited, category }, has) =>
    exploited && category === "vulnerability" && !has("Edge device"),
  Insiders: (_, has) => has("Insider"),
  "Denial of service": (_, has) => has("DDoS"),
  Espionage: (_, has) => has("Espionage"),
  "AI tools": (_, has) => has("AI"),
  "Break-ins and leaks": ({ category }) => category === "breach",
  "Account theft": (_, has) => has("Phishing") || has("Credentials"),
  "Cloud services": (_, has) => has("Cloud"),
} satisfies Record<string, Fits>;

export type Topic = keyof typeof FITS;
export const TOPICS = Object.keys(FITS) as Topic[];

/** None for commentary, arrests and trials, which tell of no new attack. */
export function topicsOf(story: Story, themes: Theme[]): Topic[] {
  if (story.category === "publication" || themes.includes("Law enforcement")) return [];
  return TOPICS.filter((topic) => FITS[topic](story, (theme) => themes.includes(theme)));
}
