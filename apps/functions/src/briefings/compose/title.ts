import type { Candidate } from "./candidates";
import { capitaliseFirstWord } from "./sentence-case";
import { describeTopic, UNDER_ATTACK } from "./topic";

/** Such as "A zero-day in Norvane VPN, and ransomware at Halden Health". */
export function composeTitle(topItems: Candidate[]): string {
  const topics = topItems.map(({ story, itemText }) => describeTopic(story, itemText.headline));
  if (topics.length > 1 && topics.every((topic) => topic.endsWith(UNDER_ATTACK))) {
    const products = topics.map((topic) => topic.replace(UNDER_ATTACK, ""));
    return [...new Set(products)].join(" and ") + UNDER_ATTACK;
  }
  return capitaliseFirstWord([...new Set(topics)].join(", and "));
}
