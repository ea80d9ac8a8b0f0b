import { severityRank } from "@dawnwatch/shared/severity";
import type { Story } from "./story";

const POINTS = {
  eachDoublingOfOutlets: 2,
  exploited: 2.5,
  zeroDay: 0.5,
  eachSeverityBand: 0.75,
  eachStepOfScale: 0.6,
  incident: 0.75,
  ransomware: 0.5,
};

/** From about 1, for one outlet's opinion piece, to about 12, for a zero-day that all report. */
export function scoreImportance(story: Story): number {
  return (
    POINTS.eachDoublingOfOutlets * Math.log2(story.sourceCount) +
    // An exploited flaw that has no score yet is taken as high.
    POINTS.eachSeverityBand * severityRank(story.severity ?? "high") +
    POINTS.eachStepOfScale * story.scale +
    (story.exploited ? POINTS.exploited : 0) +
    (story.zeroDay ? POINTS.zeroDay : 0) +
    (story.incident ? POINTS.incident : 0) +
    (story.category === "ransomware" ? POINTS.ransomware : 0)
  );
}
