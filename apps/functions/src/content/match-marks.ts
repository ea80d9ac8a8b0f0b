import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import type { Queue } from "../platform/services";

/** "To be matched against alerts": written with its item, and deleted once that is done. */
export interface MatchMark extends ItemRef {
  /** Shared by all the items of one feed or page of CVEs, which make one push together. */
  batchId: string;
  /** Collect matches but push nothing: a backlog, a first load, an edit to an old record. */
  silent: boolean;
  /** The CVE has just entered its first exploitation catalog. */
  newlyExploited: boolean;
  /** On the real clock. */
  markedAt: string;
}

export const matchMarks = collection<MatchMark>("matchMarks");

/** Ingestion queues this once a batch's last item is stored. */
export const matchQueue: Queue<{ batchId: string }> = "matchBatch";

export function markForMatching(
  ctx: Context,
  batch: WriteBatch,
  mark: Omit<MatchMark, "markedAt">,
): void {
  const ref = matchMarks(ctx).doc(`${mark.batchId}_${mark.itemId}`);
  batch.set(ref, { ...mark, markedAt: ctx.realNow().toISOString() });
}
