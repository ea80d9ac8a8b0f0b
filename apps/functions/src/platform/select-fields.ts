import type { CollectionReference, Query } from "firebase-admin/firestore";

/** The same query, transferring only these fields. */
export function selectFields<Stored, Field extends keyof Stored & string>(
  query: Query<Stored>,
  fields: readonly Field[],
): Query<Pick<Stored, Field>> {
  return query.select(...fields) as Query<Pick<Stored, Field>>;
}

/** These fields of the documents that exist among `ids`, in one round trip. */
export async function readFieldsByIds<Stored, Field extends keyof Stored & string>(
  from: CollectionReference<Stored>,
  ids: Iterable<string>,
  fields: readonly Field[],
): Promise<Map<string, Pick<Stored, Field>>> {
  const refs = Array.from(new Set(ids), (id) => from.doc(id).withConverter(null));
  if (refs.length === 0) return new Map();
  const docs = await from.firestore.getAll(...refs, { fieldMask: [...fields] });
  const found = docs.filter((doc) => doc.exists);
  return new Map(found.map((doc) => [doc.id, doc.data() as Pick<Stored, Field>]));
}
