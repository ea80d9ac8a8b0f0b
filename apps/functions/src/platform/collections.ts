import type { CollectionReference, DocumentData, Query } from "firebase-admin/firestore";
import type { Context } from "./context";

/** Firestore's limit for `in` and `array-contains-any`. */
export const VALUES_PER_QUERY = 30;

export type Collection<Stored> = (ctx: Pick<Context, "db">) => CollectionReference<Stored>;

/**
 * Times are stored as ISO strings, which sort and travel as they are. The one exception is
 * `purgeAt`, a timestamp, by which Firestore expires short-lived documents.
 */
export function collection<Stored>(name: string): Collection<Stored> {
  return ({ db }) => db.collection(name) as CollectionReference<Stored>;
}

export async function readAll<Stored>(query: Query<Stored>): Promise<Stored[]> {
  return (await query.get()).docs.map((doc) => doc.data());
}

/** The documents that exist among `ids`, in that order, in one round trip. */
export async function readByIds<Stored extends DocumentData>(
  from: CollectionReference<Stored>,
  ids: Iterable<string>,
): Promise<Map<string, Stored>> {
  const refs = [...new Set(ids)].map((id) => from.doc(id));
  const docs = refs.length > 0 ? await from.firestore.getAll(...refs) : [];
  return new Map(docs.filter((doc) => doc.exists).map((doc) => [doc.id, doc.data() as Stored]));
}

const DELETES_PER_BATCH = 400;

export async function deleteAll(query: Query<unknown>): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(DELETES_PER_BATCH).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const doc of docs) batch.delete(doc.ref);
    await batch.commit();
  }
}
