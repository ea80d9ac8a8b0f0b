import { DAY_MS, HOUR_MS, utcDay } from "@dawnwatch/shared/time";
import { range, sortBy } from "es-toolkit";
import { FEED_LENGTH } from "../providers/feeds";
import type { Outlet } from "../providers/provider-data";
import type { LocalContent } from "./content";

/** Leaves a margin below `FEED_LENGTH` for items that share a timestamp. */
const MAX_UNFETCHED_ITEMS = FEED_LENGTH * 0.8;

interface PastPoll {
  time: number;
  /** The date of the briefing that is due at `time`, if any. */
  editionDate?: string;
}

/** The fewest polls before `now` that fetch every item and draft every edition, oldest first. */
export function planPastPolls(
  { data, editionsFrom }: LocalContent,
  publishHourUtc: number,
  now: Date,
): PastPoll[] {
  const firstPublishTime = Date.parse(utcDay(editionsFrom)) + publishHourUtc * HOUR_MS;
  const editionPolls = range(firstPublishTime, now.getTime() + 1, DAY_MS)
    .filter((time) => time >= editionsFrom.getTime())
    .map((time) => ({ time, editionDate: utcDay(new Date(time)) }));
  const feedPolls = listFeedPollTimes(data.outlets)
    .filter((time) => time < now.getTime())
    .map((time) => ({ time }));
  return sortBy([...feedPolls, ...editionPolls], ["time"]);
}

/** One poll at the first item, then one whenever a feed has `MAX_UNFETCHED_ITEMS` new items. */
function listFeedPollTimes(outlets: Outlet[]): number[] {
  const publications = outlets.flatMap((outlet) =>
    outlet.items.map((item) => ({ outlet, time: Date.parse(item.publishedAt) })),
  );
  const pollTimes: number[] = [];
  const unfetchedCounts = new Map<Outlet, number>();
  for (const { outlet, time } of sortBy(publications, ["time"])) {
    const unfetchedCount = (unfetchedCounts.get(outlet) ?? 0) + 1;
    unfetchedCounts.set(outlet, unfetchedCount);
    if (pollTimes.length === 0 || unfetchedCount >= MAX_UNFETCHED_ITEMS) {
      pollTimes.push(time);
      unfetchedCounts.clear();
    }
  }
  return pollTimes;
}

/** Of the two months before `now`, those that start at or after `firstPollTime`, as YYYY-MM. */
export function listReportMonths(firstPollTime: number, now: Date): string[] {
  return [2, 1]
    .map((monthsAgo) => new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - monthsAgo)))
    .filter((monthStart) => monthStart.getTime() >= firstPollTime)
    .map((monthStart) => utcDay(monthStart).slice(0, 7));
}
