import { z } from "zod";
import { asCveId } from "../cve-ids";
import { ITEM_TYPES } from "../vocabulary";

export const Moment = z.iso.datetime();
export const Day = z.iso.date("Write the date as YYYY-MM-DD");
export const Month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "Write the month as YYYY-MM");

/** Safe as one segment of a Firestore path. */
export const DocumentId = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, "Not a valid id");

export const CveId = z
  .string()
  .max(60)
  .overwrite((text) => asCveId(text) ?? text)
  .regex(/^CVE-\d{4}-\d{4,}$/, "Write the id as CVE-2026-12345");

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email("Enter a valid email address"));

export const Cursor = z.string().max(1000).nullish();

export const ItemRef = z.object({ itemType: z.enum(ITEM_TYPES), itemId: z.string() });
export type ItemRef = z.infer<typeof ItemRef>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
