import type { DocumentReference } from "firebase-admin/firestore";
import { collection } from "../../platform/collections";
import type { Context } from "../../platform/context";

/** Counts the writes to articles. What was worked out from them holds until it moves. */
export function newsRevision(ctx: Context): DocumentReference<{ revision: number }> {
  return collection<{ revision: number }>("newsroom")(ctx).doc("revision");
}
