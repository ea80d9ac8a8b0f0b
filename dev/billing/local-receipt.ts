import { PRODUCT_IDS, PRODUCTS } from "@dawnwatch/shared/plans";
import { z } from "zod";

/** What the local Billing keeps on the device, and sends to the server as proof of purchase. */
const LocalReceipt = z.object({
  purchaseId: z.string().min(1).max(200),
  productId: z.enum(PRODUCT_IDS),
  purchasedAt: z.iso.datetime(),
});
export type LocalReceipt = z.infer<typeof LocalReceipt>;

export function encodeReceipt(receipt: LocalReceipt): string {
  return JSON.stringify(receipt);
}

export function decodeReceipt(text: string): LocalReceipt | null {
  try {
    return LocalReceipt.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The end of the period that `now` falls in. A local subscription renews for ever. */
export function periodEnd({ productId, purchasedAt }: LocalReceipt, now: Date): Date {
  const step = PRODUCTS[productId].period === "year" ? 12 : 1;
  for (let months = step; ; months += step) {
    const end = addMonths(new Date(purchasedAt), months);
    if (end > now) return end;
  }
}

function addMonths(start: Date, months: number): Date {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + months);
  // 31 January renews on the last day of February.
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}
