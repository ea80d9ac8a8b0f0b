import type { WriteBatch } from "firebase-admin/firestore";
import type { MatchMark } from "../content/match-marks";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";

export interface FanOutWork {
  marks: MatchMark[];
  /** The followed keys that occur in the marked items. */
  keys: string[];
}

/** A batch's work for one range of user ids. Stored until done, so that a lost task loses nothing. */
export interface FanOut extends FanOutWork {
  after: string | null;
  /** Set once the readers beyond it have been handed to the next fan-out. */
  until: string | null;
  /** On the real clock. */
  queuedAt: string;
}

export const fanOuts = collection<FanOut>("fanOuts");

export function putFanOut(
  ctx: Context,
  batch: WriteBatch,
  id: string,
  { marks, keys }: FanOutWork,
  after: string | null,
): void {
  const queuedAt = ctx.realNow().toISOString();
  batch.set(fanOuts(ctx).doc(id), { marks, keys, after, until: null, queuedAt });
}
