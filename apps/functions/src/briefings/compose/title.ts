import { uniq } from "es-toolkit";
import type { Candidate } from "./candidates";
import { capitaliseFirstWord } from "./sentence-case";
import { describeTopic } from "./topic";

/** About three lines on a phone. A longer title keeps only its first topic. */
const MAX_TITLE_LENGTH = 115;

/** Such as "A Norvane VPN zero-day, and ransomware at Halden Health". */
export function composeTitle(topItems: Candidate[]): string {
  const topics = topItems.map(({ story, itemText }) => describeTopic(story, itemText.headline));
  const title = uniq(topics)
    .join(", and ")
    .replace(/^(.+) under attack, and (.+) under attack$/, "$1 and $2 under attack")
    .replace(/^a breach at (.+), and a breach at (.+)$/, "breaches at $1 and $2")
    .replace(/^ransomware at (.+), and ransomware at (.+)$/, "ransomware at $1 and $2")
    .replace(/^an exploited (.+) flaw, and an exploited (.+) flaw$/, "exploited $1 and $2 flaws");
  return capitaliseFirstWord(title.length <= MAX_TITLE_LENGTH ? title : (topics[0] ?? title));
}
