import { addMs, HOUR_MS, MINUTE_MS, utcDay } from "@dawnwatch/shared/time";
import type { Settings } from "../platform/settings";

export const DRAFTING_LEAD_MS = 15 * MINUTE_MS;

type Schedule = Pick<Settings, "publishHourUtc">;

/** An edition's day runs from one publishing hour to the next. */
export function getEditionDate(moment: Date, { publishHourUtc }: Schedule): string {
  return utcDay(addMs(moment, -publishHourUtc * HOUR_MS));
}

export function getDraftingTime(date: string, { publishHourUtc }: Schedule): Date {
  return addMs(date, publishHourUtc * HOUR_MS - DRAFTING_LEAD_MS);
}
