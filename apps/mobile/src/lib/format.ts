import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";

type Moment = string | number;

/** A formatter is costly to make, so each is made once, on first use. */
function formatter(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (moment) =>
    (format ??= new Intl.DateTimeFormat("en-GB", options)).format(new Date(moment));
}

// Days and months (2027-01-07, 2027-01) name no moment, so no time zone may shift them.
export const formatWeekday = formatter({
  weekday: "long",
  day: "numeric",
  month: "long",
  timeZone: "UTC",
});
export const formatDay = formatter({
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});
export const formatShortDay = formatter({ day: "numeric", month: "short", timeZone: "UTC" });
export const formatMonth = formatter({ month: "long", year: "numeric", timeZone: "UTC" });

export const formatLocalDate = formatter({ day: "numeric", month: "short", year: "numeric" });
const formatLocalTime = formatter({ hour: "2-digit", minute: "2-digit" });

export function formatAge(moment: Moment, now: number): string {
  const age = now - new Date(moment).getTime();
  if (age < MINUTE_MS) return "just now";
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return age < 7 * DAY_MS
    ? `${counted(Math.floor(age / DAY_MS), "day")} ago`
    : formatLocalDate(moment);
}

/** "at 08:12" today, and "on 6 Jan 2027" before that. */
export function formatWhen(moment: Moment, now: number): string {
  const date = formatLocalDate(moment);
  return date === formatLocalDate(now) ? `at ${formatLocalTime(moment)}` : `on ${date}`;
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function ordinal(number: number): string {
  const teen = number % 100 >= 11 && number % 100 <= 13;
  return `${number}${(!teen && ["th", "st", "nd", "rd"][number % 10]) || "th"}`;
}

/** A line of facts, without those that are missing. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
