import type { Period } from "./months";

const LOCALE = "en-GB";
const months = new Intl.DateTimeFormat(LOCALE, { month: "long", year: "numeric", timeZone: "UTC" });
const days = new Intl.DateTimeFormat(LOCALE, { dateStyle: "long", timeZone: "UTC" });
const lists = new Intl.ListFormat(LOCALE);

/** "July 2026". */
export function monthInWords(month: string): string {
  return months.format(new Date(month));
}

/** "14 July 2026". */
export function dayInWords(moment: string): string {
  return days.format(new Date(moment));
}

/** "1 to 31 July 2026". */
export function periodInWords({ from, to }: Period): string {
  return from === to ? dayInWords(to) : `${new Date(from).getUTCDate()} to ${dayInWords(to)}`;
}

export function listInWords(items: string[]): string {
  return lists.format(items);
}

/** "1 story", "1,204 stories". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString(LOCALE)} ${count === 1 ? one : many}`;
}

/** "up from 9". Counts this small would make percentages sound alarming. */
export function changeInWords(count: number, previous: number): string {
  if (count === previous) return "the same as";
  return `${count > previous ? "up" : "down"} from ${previous}`;
}
