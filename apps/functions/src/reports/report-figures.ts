import { Day } from "@dawnwatch/shared/models/common";
import type { Report } from "@dawnwatch/shared/models/report";
import { z } from "zod";
import { formatDay } from "./format";

/** `previous` is null unless both months were collected whole. */
const Trend = z.object({ count: z.int(), previous: z.int().nullable() });
export type Trend = z.infer<typeof Trend>;

const Tally = z.object({
  label: z.string(),
  count: z.int(),
  /** It gathers what the other rows leave over. */
  remainder: z.boolean().optional(),
});
export type Tally = z.infer<typeof Tally>;

/** What was counted when the report was drafted. Nobody rewrites it. */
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

/** Tells a month that was not collected from a quiet one. */
export function getCoverageCaveat({ period, collectedSince }: ReportFigures): string | null {
  if (!collectedSince || collectedSince > period.to)
    return "News was not being collected in this period, so the incident counts are incomplete.";
  if (collectedSince <= period.from) return null;
  return `News was collected only from ${formatDay(collectedSince)}, so the incident counts are incomplete.`;
}

export function getHeadlineNumbers(figures: ReportFigures): Report["numbers"] {
  return [
    { label: "Ransomware incidents", ...figures.ransomware },
    { label: "Data breaches", ...figures.breaches },
    { label: "Newly exploited flaws", ...figures.exploited },
    { label: "Of which zero-days", ...figures.zeroDays },
  ];
}
