import { addDays, utcDay } from "@dawnwatch/shared/time";

/** UTC days, both included. */
export interface Period {
  from: string;
  to: string;
}

export function getMonth(date: Date | string): string {
  return utcDay(date).slice(0, 7);
}

export function getPreviousMonth(month: string): string {
  return getMonth(addDays(`${month}-01`, -1));
}

export function getMonthPeriod(month: string): Period {
  const from = `${month}-01`;
  return { from, to: addDays(`${getMonth(addDays(from, 31))}-01`, -1) };
}
