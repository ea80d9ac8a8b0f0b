import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import { DocumentId, type Page } from "@dawnwatch/shared/models/common";
import { FieldPath, type Query } from "firebase-admin/firestore";
import { z } from "zod";
import { refusal } from "./refusals";

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function decodeCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw refusal("invalid-argument", "cursor: Not a cursor of this list", { field: "cursor" });
  }
}

/** One page by `sortField`, highest first. The id breaks ties, so no row is skipped or repeated. */
export async function readPage<Stored>(
  query: Query<Stored>,
  sortField: keyof Stored & string,
  cursor: string | null | undefined,
  size: number = PAGE_SIZE,
): Promise<Page<Stored>> {
  let sorted = query.orderBy(sortField, "desc").orderBy(FieldPath.documentId(), "desc");
  if (cursor) {
    const [, value, id] = decodeCursor(
      cursor,
      z.tuple([z.literal(sortField), z.union([z.string(), z.number(), z.null()]), DocumentId]),
    );
    sorted = sorted.startAfter(value, id);
  }
  const { docs } = await sorted.limit(size + 1).get();
  const last = docs.length > size ? docs[size - 1] : undefined;
  return {
    items: docs.slice(0, size).map((doc) => doc.data()),
    nextCursor: last ? encodeCursor([sortField, last.get(sortField), last.id]) : null,
  };
}
