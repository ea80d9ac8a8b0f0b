import type { Period } from "./months";

const LOCALE = "en-GB";
const MONTH_FORMAT = new Intl.DateTimeFormat(LOCALE, {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});
const DAY_FORMAT = new Intl.DateTimeFormat(LOCALE, { dateStyle: "long", timeZone: "UTC" });
const LIST_FORMAT = new Intl.ListFormat(LOCALE);

/** "July 2026". */
export function formatMonth(month: string): string {
  return MONTH_FORMAT.format(new Date(month));
}

/** "14 July 2026". */
export function formatDay(isoDate: string): string {
  return DAY_FORMAT.format(new Date(isoDate));
}

/** "1 to 31 July 2026". */
export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatDay(to) : `${new Date(from).getUTCDate()} to ${formatDay(to)}`;
}

/** "A, B and C", or "A and B; C" if an item itself contains "and". */
export function formatList(items: string[]): string {
  return items.some((item) => item.includes(" and "))
    ? items.join("; ")
    : LIST_FORMAT.format(items);
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

/** "1 story", "1,204 stories". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "up from 9". Percentages would exaggerate changes in counts this small. */
export function formatChange(count: number, previous: number): string {
  if (count === previous) return "the same as";
  return `${count > previous ? "up" : "down"} from ${formatNumber(previous)}`;
}
