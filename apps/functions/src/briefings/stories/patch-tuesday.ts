import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { getReportTimes, type Story } from "./story";

const TUESDAY = 2;
/** Microsoft releases at 10:00 Pacific time, which is 17:00 or 18:00 UTC. */
const RELEASE_TIME_MS = 17 * HOUR_MS;
const COVERAGE_WINDOW_MS = 3 * DAY_MS;

export function isPatchTuesdayRelease({ articles }: Story): boolean {
  return articles.some((article) => article.signature.patchTuesday);
}

/** The release, other vendors' releases under its name, or a single vulnerability that it fixed. */
export function belongsToPatchTuesday(story: Story): boolean {
  if (isPatchTuesdayRelease(story)) return true;
  if (story.articles.some(({ title }) => /\bpatch tuesday\b/i.test(title))) return true;
  if (story.category !== "vulnerability" || story.companies[0] !== "Microsoft") return false;
  const [firstReportTime] = getReportTimes(story);
  if (!firstReportTime || !isInCoverageWindow(firstReportTime)) return false;
  const [cve] = story.cves;
  if (cve?.record === "published") return isInCoverageWindow(cve.publishedAt);
  if (story.articles.length === 0) return new Date(firstReportTime).getUTCDay() === TUESDAY;
  if (!story.exploited) return story.sourceCount === 1;
  // Attacks on a named product may use an older vulnerability, which is a separate story.
  return (
    story.zeroDay || story.articles.every(({ signature }) => signature.titleNames.length === 0)
  );
}

function isInCoverageWindow(time: string): boolean {
  // The second Tuesday is the first one on or after the 8th.
  const eighth = new Date(`${time.slice(0, 7)}-08`);
  const daysToTuesday = (TUESDAY + 7 - eighth.getUTCDay()) % 7;
  const releaseTime = addMs(eighth, daysToTuesday * DAY_MS + RELEASE_TIME_MS);
  const elapsedMs = Date.parse(time) - releaseTime.getTime();
  return elapsedMs >= 0 && elapsedMs < COVERAGE_WINDOW_MS;
}
