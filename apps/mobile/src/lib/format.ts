import { createDateFormatter, formatCount, type Timestamp } from "@dawnwatch/shared/format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";

// Calendar dates ("2027-01-07") parse as UTC, so they are formatted in UTC.
export const formatWeekday = createDateFormatter({
  weekday: "long",
  day: "numeric",
  month: "long",
  timeZone: "UTC",
});
export const formatDay = createDateFormatter({
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});

export const formatLocalDate = createDateFormatter({
  day: "numeric",
  month: "short",
  year: "numeric",
});
const formatLocalTime = createDateFormatter({ hour: "2-digit", minute: "2-digit" });

export function formatAge(time: Timestamp, now: number): string {
  const ageMs = now - new Date(time).getTime();
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (ageMs < 7 * DAY_MS) return `${formatCount(Math.floor(ageMs / DAY_MS), "day")} ago`;
  return formatLocalDate(time);
}

/** Returns "at 08:12" if `time` is on the same local day as `now`, else "on 6 Jan 2027". */
export function formatTimeOrDate(time: Timestamp, now: number): string {
  const date = formatLocalDate(time);
  return date === formatLocalDate(now) ? `at ${formatLocalTime(time)}` : `on ${date}`;
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}

const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

/** Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
