import type { DocumentReference } from "firebase-admin/firestore";
import { collection } from "../../platform/collections";
import type { Context } from "../../platform/context";
import type { FeedAddress } from "../../platform/services";

export interface FeedSource extends Required<FeedAddress> {
  id: string;
  /** Only the operator turns a source off; errors never do. */
  enabled: boolean;
  addedAt: string;
  /** When it last answered with a feed that held articles. */
  checkedAt: string | null;
  /** How far back its first such answer reached. */
  coversSince: string | null;
}

interface SourceList {
  sources: FeedSource[];
}

/** One document holds them all, so that every briefing can tell their freshness in one read. */
export function sourceList(ctx: Context): DocumentReference<SourceList> {
  return collection<SourceList>("newsroom")(ctx).doc("sources");
}

export async function readSources(ctx: Context): Promise<FeedSource[]> {
  return (await sourceList(ctx).get()).data()?.sources ?? [];
}
