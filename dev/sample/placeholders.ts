import { addDays, addMs, HOUR_MS, utcDay } from "@dawnwatch/shared/time";
import { kebabCase } from "es-toolkit";

const DEFAULT_PUBLISH_HOUR = 4;

/** Counts back from the current edition's date, so that at any hour its stories are the same. */
export function sampleDay(now: Date, daysAgo: number): string {
  return addDays(utcDay(addMs(now, -DEFAULT_PUBLISH_HOUR * HOUR_MS)), -daysAgo);
}

/** The data files write this year's ids as CVE-YYYY-…. */
export function withYear<Data>(data: Data, now: Date): Data {
  const text = JSON.stringify(data).replaceAll("CVE-YYYY", `CVE-${now.getUTCFullYear()}`);
  return JSON.parse(text) as Data;
}

/** An address under .example, which nobody can own. */
export function sampleUrl(owner: string, page: string): string {
  return `https://${kebabCase(owner)}.example/${kebabCase(page)}`;
}
