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
const NUMERIC_DAY = /\b(\d{1,2})([-/.])(\d{1,2})\2(\d{4})$/;
const DAY_SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^\D*(?<day>\d{1,2})(?:ST|ND|RD|TH)?[ .-]+(?<month>[A-Z]{3})\D+(?<year>\d{4}|\d\d)$/,
  /\b(?<month>[A-Z]{3})[A-Z.]* (?<day>\d{1,2})\D+(?<year>\d{4})$/,
];
// prettier-ignore
const MONTHS = ["JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC"];
const MAX_LENGTH = 100;
/** Earlier dates are what software prints for "none", such as 1970. */
const EARLIEST_MS = Date.UTC(1990, 0);

/**
 * The moment in ISO form, or null if it is unreadable or ambiguous. No zone means UTC.
 * `Date.parse` would find a date in almost anything, and luxon refuses a wrong weekday.
 */
export function readDate(written: string): string | null {
  const tidy = written.replace(/\s+/g, " ").trim().toUpperCase().slice(0, MAX_LENGTH);
  const [, day = "", time = "00:00", half = "", zone = ""] = DAY_TIME_ZONE.exec(tidy) ?? [];
  const sinceMidnight = Date.parse(`1 JAN 1970 ${time} ${half} UTC`);
  const moment = midnightOf(day) + sinceMidnight - hoursAhead(zone) * HOUR_MS;
  return moment >= EARLIEST_MS ? new Date(moment).toISOString() : null;
}

function midnightOf(written: string): number {
  const spelling = DAY_SPELLINGS.find((pattern) => pattern.test(written));
  const { year = "", month = "", day } = spelling?.exec(written)?.groups ?? numericDay(written);
  const monthIndex = MONTHS.includes(month) ? MONTHS.indexOf(month) : Number(month) - 1;
  const midnight = new Date(Date.UTC(Number(year.padStart(4, "20")), monthIndex, Number(day)));
  return midnight.getUTCMonth() === monthIndex ? midnight.getTime() : NaN;
}

/** 01/02/2026 has two readings, and so gets none. */
function numericDay(written: string): Record<string, string | undefined> {
  const [, first, separator, second, year] = NUMERIC_DAY.exec(written) ?? [];
  if (Number(second) > 12) return { year, month: first, day: second };
  const dayFirst = separator === "." || Number(first) > 12 || Number(first) === Number(second);
  return dayFirst ? { year, month: second, day: first } : {};
}

function hoursAhead(zone: string): number {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (!sign) return ZONES[zone] ?? NaN;
  return (sign === "-" ? -1 : 1) * (Number(hours) + Number(minutes) / 60);
}
