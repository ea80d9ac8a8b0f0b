import type { Story } from "../../briefings/stories/story";
import type { Theme } from "../../news/classify/themes";

type TopicRule = (story: Story, themes: Theme[]) => boolean;

/** The kinds of event that have a playbook entry. The first match is an event's primary topic. */
const TOPIC_RULES = {
  "Network gateways": (story, themes) => story.exploited && themes.includes("Edge device"),
  "Supplier incidents": (story, themes) => story.incident && themes.includes("Third party"),
  Ransomware: (story) => story.category === "ransomware" && mentionsEncryption(story),
  "Industrial systems": (_, themes) => themes.includes("OT"),
  "Software supply chain": (_, themes) => themes.includes("Supply chain"),
  "Unsupported products": (_, themes) => themes.includes("End of life"),
  "Exploited software": (story, themes) =>
    story.exploited && story.category === "vulnerability" && !themes.includes("Edge device"),
  Insiders: (_, themes) => themes.includes("Insider"),
  "Denial of service": (_, themes) => themes.includes("DDoS"),
  Espionage: (_, themes) => themes.includes("Espionage"),
  "AI tools": (_, themes) => themes.includes("AI"),
  "Break-ins and leaks": ({ category, incident }) =>
    incident && (category === "breach" || category === "ransomware"),
  "Account theft": (_, themes) => themes.includes("Phishing") || themes.includes("Credentials"),
  "Cloud services": (_, themes) => themes.includes("Cloud"),
} satisfies Record<string, TopicRule>;

export type Topic = keyof typeof TOPIC_RULES;
export const TOPICS = Object.keys(TOPIC_RULES) as Topic[];

/** Empty for commentary, arrests, fines and sanctions, which report no new attack. */
export function findTopics(story: Story, themes: Theme[]): Topic[] {
  const isOfficialAction = themes.includes("Law enforcement") || themes.includes("Policy");
  const isAttack = story.incident || story.exploited;
  if (story.category === "publication" || (isOfficialAction && !isAttack)) return [];
  return TOPICS.filter((topic) => TOPIC_RULES[topic](story, themes));
}

/** The ransomware category includes extortion by data theft alone, which backups do not mitigate. */
function mentionsEncryption({ articles }: Story): boolean {
  return articles.some(({ title, summary }) => /ransomware|\bencrypt/i.test(`${title} ${summary}`));
}
