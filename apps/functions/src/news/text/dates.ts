import { HOUR_MS } from "@dawnwatch/shared/time";

/** Hours ahead of UTC. A name with several meanings, such as IST, is left out. */
// prettier-ignore
const ZONES: Record<string, number> = {
  "": 0, Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1, CET: 1, CEST: 2, MEZ: 1, MESZ: 2,
  EET: 2, EEST: 3, MSK: 3, SGT: 8, HKT: 8, AWST: 8, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12,
  NZDT: 13, EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8,
};

const DAY_TIME_ZONE =
  /^(.+?)(?:(?:T|[ ,-]+(?:AT )?)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?) ?([AP]M\b)? ?(.*?)(?: ?\(.*\))?)?$/;
const OFFSET = /^(?:GMT|UTC)? ?([+-])(\d{1,2}?):?(\d\d)?(?: [A-Z]+)?$/;
const YEAR_FIRST = /^\d{4}[-/.]\d{1,2}[-/.]\d{1,2}$/;
const YEAR_LAST = /\b(\d{1,2})([-/.])(\d{1,2})\2(\d{4})$/;
const MONTH_NAME = /JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC/;
const MAX_LENGTH = 100;
/** Earlier dates are what software prints for "none", such as 1970. */
const EARLIEST_MS = Date.UTC(1990, 0);

/** The moment in ISO form, or null if it is unreadable or ambiguous. No zone means UTC. */
export function readDate(written: string): string | null {
  const tidy = written.replace(/\s+/g, " ").trim().toUpperCase().slice(0, MAX_LENGTH);
  const [, day = "", time = "00:00", half = "", zone = ""] = DAY_TIME_ZONE.exec(tidy) ?? [];
  const calendarDay = unambiguousDay(day);
  if (!calendarDay) return null;
  const moment = Date.parse(`${calendarDay} ${time} ${half} UTC`) - hoursAhead(zone) * HOUR_MS;
  return moment >= EARLIEST_MS ? new Date(moment).toISOString() : null;
}

/** `Date.parse` finds a date in almost anything, so it is given only spellings with one reading. */
function unambiguousDay(day: string): string | null {
  if (YEAR_FIRST.test(day)) return day;
  if (MONTH_NAME.test(day) && /^\D*\d{1,4}\D+\d{2,4}\D*$/.test(day))
    return day.replace(/(?<=\d)(?:ST|ND|RD|TH)\b/, "");
  const [, first, separator, second, year] = YEAR_LAST.exec(day) ?? [];
  if (separator === "." || Number(first) > 12) return `${year}/${second}/${first}`;
  if (Number(second) > 12 || Number(first) === Number(second)) return `${year}/${first}/${second}`;
  return null;
}

function hoursAhead(zone: string): number {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (!sign) return ZONES[zone] ?? NaN;
  return (sign === "-" ? -1 : 1) * (Number(hours) + Number(minutes) / 60);
}
