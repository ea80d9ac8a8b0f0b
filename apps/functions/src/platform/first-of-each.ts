import type { Query } from "firebase-admin/firestore";
import { readAll } from "./collections";

/** One document for each distinct value of `field`, at one read each however many share it. */
export async function* firstOfEach<Stored>(
  query: Query<Stored>,
  field: keyof Stored & string,
): AsyncIterable<Stored> {
  const first = query.orderBy(field).limit(1);
  let [found] = await readAll(first);
  while (found) {
    yield found;
    [found] = await readAll(first.startAfter(found[field]));
  }
}
