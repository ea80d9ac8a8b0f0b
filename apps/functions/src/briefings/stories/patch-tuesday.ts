import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import type { NewsItem, Story } from "./story";

/** Microsoft releases at 10:00 in Redmond, which is 17:00 or 18:00 UTC. */
const RELEASE_MS = 17 * HOUR_MS;
const AFTERMATH_MS = 3 * DAY_MS;

export function namesPatchTuesday({ title }: NewsItem): boolean {
  return /\bpatch tuesday\b/i.test(title);
}

/** The release itself, or one of the Microsoft flaws that it fixed, which outlets write up singly. */
export function isOfPatchTuesday(story: Story): boolean {
  if (story.articles.some(namesPatchTuesday)) return true;
  if (story.category !== "vulnerability" || story.companies[0] !== "Microsoft") return false;
  const [cve] = story.cves;
  const newsAt = story.articles[0]?.publishedAt ?? `${cve?.exploitedSince}T23:59:59Z`;
  if (!followsRelease(newsAt)) return false;
  return cve ? followsRelease(cve.publishedAt) : !story.exploited && story.sourceCount === 1;
}

function followsRelease(moment: string): boolean {
  const eighth = new Date(`${moment.slice(0, 7)}-08`);
  const daysToTuesday = (9 - eighth.getUTCDay()) % 7;
  const elapsed = Date.parse(moment) - addMs(eighth, daysToTuesday * DAY_MS + RELEASE_MS).getTime();
  return elapsed >= 0 && elapsed < AFTERMATH_MS;
}
