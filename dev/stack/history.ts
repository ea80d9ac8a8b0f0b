import { DAY_MS, HOUR_MS, utcDay } from "@dawnwatch/shared/time";
import { range, sortBy } from "es-toolkit";
import { FEED_LENGTH } from "../providers/feeds";
import type { Outlet } from "../providers/provider-data";
import type { LocalContent } from "./content";

/** A past moment at which the providers are polled. */
export interface Visit {
  time: number;
  /** The date of the briefing that is due then. */
  edition?: string;
}

/** The few moments before `now` that give a server the past of one that had run all along. */
export function planVisits(
  { data, editionsFrom }: LocalContent,
  publishHourUtc: number,
  now: Date,
): Visit[] {
  const firstHour = Date.parse(utcDay(editionsFrom)) + publishHourUtc * HOUR_MS;
  const editions = range(firstHour, now.getTime() + 1, DAY_MS)
    .filter((time) => time >= editionsFrom.getTime())
    .map((time) => ({ time, edition: utcDay(new Date(time)) }));
  const polls = pollTimes(data.outlets)
    .filter((time) => time < now.getTime())
    .map((time) => ({ time }));
  return sortBy([...polls, ...editions], ["time"]);
}

/** At the first item, then whenever a feed is nearly full of new ones, so that it drops none. */
function pollTimes(outlets: Outlet[]): number[] {
  const arrivals = outlets.flatMap((outlet) =>
    outlet.items.map((item) => ({ outlet, time: Date.parse(item.publishedAt) })),
  );
  const times: number[] = [];
  const unfetched = new Map<Outlet, number>();
  for (const { outlet, time } of sortBy(arrivals, ["time"])) {
    const waiting = (unfetched.get(outlet) ?? 0) + 1;
    unfetched.set(outlet, waiting);
    if (times.length === 0 || waiting >= FEED_LENGTH * 0.8) {
      times.push(time);
      unfetched.clear();
    }
  }
  return times;
}

/** Of the two months before `now`'s, those that began at or after `since`, as YYYY-MM. */
export function reportMonths(since: number, now: Date): string[] {
  return [2, 1]
    .map((back) => new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - back)))
    .filter((start) => start.getTime() >= since)
    .map((start) => utcDay(start).slice(0, 7));
}
