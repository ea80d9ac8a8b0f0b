import { addDays, utcDay } from "@dawnwatch/shared/time";

/** UTC days, both included. */
export interface Period {
  from: string;
  to: string;
}

export function monthOf(moment: Date | string): string {
  return utcDay(moment).slice(0, 7);
}

export function monthBefore(month: string): string {
  return monthOf(addDays(`${month}-01`, -1));
}

export function daysOf(month: string): Period {
  const from = `${month}-01`;
  return { from, to: addDays(`${monthOf(addDays(from, 31))}-01`, -1) };
}
