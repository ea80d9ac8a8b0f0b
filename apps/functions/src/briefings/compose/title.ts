import { compact, uniq } from "es-toolkit";
import type { Candidate } from "./candidates";
import { topicOf } from "./topic";

/** Such as "A zero-day in Norvane VPN, and ransomware at Halden Health". */
export function titleOf(top: Candidate[], names: Map<string, string>): string {
  const topics = top.map((candidate) => topicOf(candidate, names));
  // A whole headline is better than a cut one, or than a title that skips the top story.
  if (!topics[0]) return top[0]?.wording.headline ?? "";
  const title = uniq(compact(topics)).join(", and ");
  // "macOS" keeps its spelling.
  return title.replace(/^\p{Ll}(?=\p{Ll}* )/u, (letter) => letter.toUpperCase());
}
