export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The UTC day of a moment, as YYYY-MM-DD. */
export function utcDay(moment: Date | string): string {
  return new Date(moment).toISOString().slice(0, 10);
}

export function addMs(moment: Date | string, ms: number): Date {
  return new Date(new Date(moment).getTime() + ms);
}

export function addDays(day: string, days: number): string {
  return utcDay(addMs(day, days * DAY_MS));
}
