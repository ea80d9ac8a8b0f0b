import { Timezone } from "@dawnwatch/shared/models/account";
import { addMs, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";

interface DueHours {
  hours: number[];
  /** When the current local hour began, to the minute. */
  startedAt: Date;
}

/**
 * The local hours that began in `zone` within the last 60 minutes. An hour that a clock change
 * skips is due with the next one, and a repeated hour is due once. An unknown zone is read as UTC.
 */
export function getDueHours(zone: string, now: Date): DueHours {
  const timeZone = Timezone.catch("UTC").parse(zone);
  const hourFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    hour: "numeric",
    hourCycle: "h23",
  });
  const minuteFormat = new Intl.DateTimeFormat("en-GB", { timeZone, minute: "numeric" });
  const previousHour = Number(hourFormat.format(addMs(now, -HOUR_MS)));
  const elapsedHours = (Number(hourFormat.format(now)) - previousHour + 24) % 24;
  const isClockSetBack = elapsedHours > 12;
  return {
    hours: isClockSetBack
      ? []
      : range(elapsedHours).map((offset) => (previousHour + 1 + offset) % 24),
    startedAt: addMs(now, -Number(minuteFormat.format(now)) * MINUTE_MS),
  };
}
