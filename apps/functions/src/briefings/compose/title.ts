import type { Candidate } from "./candidates";
import { capitaliseFirstWord } from "./sentence-case";
import { describeTopic } from "./topic";

/** Such as "A zero-day in Norvane VPN, and ransomware at Halden Health". */
export function composeTitle(topItems: Candidate[]): string {
  const topics = topItems.map(({ story, itemText }) => describeTopic(story, itemText.headline));
  return capitaliseFirstWord([...new Set(topics)].join(", and "));
}
