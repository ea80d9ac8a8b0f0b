import type { Queue } from "../platform/services";
import type { Resources } from "../platform/subject";

export const NVD_RESOURCES: Resources = { timeoutSeconds: 540, memory: "1GiB" };

/** Goes on with a poll that ran out of time. */
export const nvdCatchUpQueue: Queue<object> = "nvdCatchUp";

export interface BackfillTask {
  /** Where the backfill starts from, if it has not yet. */
  before: string;
}
export const nvdBackfillQueue: Queue<BackfillTask> = "nvdBackfill";

export const nvdLookUpQueue: Queue<{ cursor: string | null }> = "nvdLookUp";

export interface RetagTask {
  /** Whether to go over the CVEs that have the tag, or those that lack it. */
  tagged: boolean;
  cursor: string | null;
}
export const retagQueue: Queue<RetagTask> = "retagCves";
