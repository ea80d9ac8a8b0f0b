import type { Period } from "./months";

const LOCALE = "en-GB";
const months = new Intl.DateTimeFormat(LOCALE, { month: "long", year: "numeric", timeZone: "UTC" });
const days = new Intl.DateTimeFormat(LOCALE, { dateStyle: "long", timeZone: "UTC" });
const lists = new Intl.ListFormat(LOCALE);

/** "July 2026". */
export function formatMonth(month: string): string {
  return months.format(new Date(month));
}

/** "14 July 2026". */
export function formatDay(moment: string): string {
  return days.format(new Date(moment));
}

/** "1 to 31 July 2026". */
export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatDay(to) : `${new Date(from).getUTCDate()} to ${formatDay(to)}`;
}

export function formatList(items: string[]): string {
  return lists.format(items);
}

/** "1 story", "1,204 stories". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString(LOCALE)} ${count === 1 ? one : many}`;
}

/** "up from 9". Counts this small would make percentages sound alarming. */
export function formatChange(count: number, previous: number): string {
  if (count === previous) return "the same as";
  return `${count > previous ? "up" : "down"} from ${previous}`;
}
