import { Day } from "@dawnwatch/shared/models/common";
import type { Report } from "@dawnwatch/shared/models/report";
import { z } from "zod";
import { formatDay, formatPeriod } from "./format";
import { getMonth, getMonthPeriod } from "./months";

/** `previous` is null unless both months were collected whole. */
const Trend = z.object({ count: z.int(), previous: z.int().nullable() });
export type Trend = z.infer<typeof Trend>;

const Tally = z.object({
  label: z.string(),
  count: z.int(),
  /** True for a catch-all row, such as the unknown sector. */
  remainder: z.boolean().optional(),
});
export type Tally = z.infer<typeof Tally>;

/** The counts at drafting time. Read-only for the operator. */
export const ReportFigures = z.object({
  /** The whole month, unless it was drafted early. */
  period: z.object({ from: Day, to: Day }),
  /** The first day for which the server has news. */
  collectedSince: Day.nullable(),
  sourceNames: z.array(z.string()),
  articleCount: z.int(),
  stories: Trend,
  ransomware: Trend,
  breaches: Trend,
  exploited: Trend,
  zeroDays: Trend,
  topics: z.array(Tally),
  ransomwareBySector: z.array(Tally),
  ransomwareGroups: z.array(Tally),
  breachesBySector: z.array(Tally),
});
export type ReportFigures = z.infer<typeof ReportFigures>;

/** Null if the news of the whole month was collected. Distinguishes missing data from a count of 0. */
export function getCoverageCaveat({
  period,
  collectedSince,
  articleCount,
}: ReportFigures): string | null {
  if (articleCount === 0)
    return "No news was collected in this period, so this report cannot say which incidents took place.";
  if (!collectedSince || collectedSince > period.to)
    return "Most news sources were not yet being collected, so the incident counts are incomplete.";
  if (collectedSince > period.from)
    return `News was collected only from ${formatDay(collectedSince)}, so the incident counts are incomplete.`;
  if (period.to < getMonthPeriod(getMonth(period.to)).to)
    return `The month was not over: this report covers ${formatPeriod(period)}.`;
  return null;
}

export function getHeadlineNumbers(figures: ReportFigures): Report["numbers"] {
  return [
    { label: "Ransomware incidents", ...figures.ransomware },
    { label: "Data breaches", ...figures.breaches },
    { label: "Newly exploited flaws", ...figures.exploited },
    { label: "Of which zero-days", ...figures.zeroDays },
  ];
}
