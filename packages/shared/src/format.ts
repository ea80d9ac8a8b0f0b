const LOCALE = "en-GB";

/** An ISO 8601 string or epoch milliseconds. */
export type Timestamp = string | number;

/** Constructing `Intl.DateTimeFormat` is slow, so each instance is created lazily and reused. */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (time: Timestamp) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (time) => {
    formatter ??= new Intl.DateTimeFormat(LOCALE, options);
    return formatter.format(new Date(time));
  };
}

// Calendar dates ("2027-01-07") and months ("2027-01") parse as UTC, so they are formatted in UTC.

/** "14 Jul". */
export const formatShortDay = createDateFormatter({
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});

/** "July 2026". */
export const formatMonth = createDateFormatter({ month: "long", year: "numeric", timeZone: "UTC" });

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

/** "1 story", "1,204 stories". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
