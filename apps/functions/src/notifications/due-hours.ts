import { Timezone } from "@dawnwatch/shared/models/account";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";

/**
 * The hours of the day that began in a zone within the last 60 minutes. An hour that a clock change
 * skips begins with the next one, and a repeated hour begins only once. An unknown zone is UTC.
 */
export function dueHours(zone: string, now: Date): number[] {
  const timeZone = Timezone.catch("UTC").parse(zone);
  const clock = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric", hourCycle: "h23" });
  const before = Number(clock.format(addMs(now, -HOUR_MS)));
  const passed = (Number(clock.format(now)) - before + 24) % 24;
  const wentBack = passed > 12;
  return wentBack ? [] : range(1, passed + 1).map((step) => (before + step) % 24);
}
