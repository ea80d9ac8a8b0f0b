import { createDateFormatter, formatNumber } from "@dawnwatch/shared/format";
import type { Period } from "./months";

const LIST_FORMAT = new Intl.ListFormat("en-GB");

/** "14 July 2026". */
export const formatDay = createDateFormatter({ dateStyle: "long", timeZone: "UTC" });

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

/** "up from 9". Percentages would exaggerate changes in counts this small. */
export function formatChange(count: number, previous: number): string {
  if (count === previous) return "the same as";
  return `${count > previous ? "up" : "down"} from ${formatNumber(previous)}`;
}
