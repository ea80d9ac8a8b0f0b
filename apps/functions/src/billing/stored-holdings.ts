import { Purchase } from "@dawnwatch/shared/models/account";
import type { DocumentReference, Query } from "firebase-admin/firestore";
import { collection, deleteAll, readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import type { HeldPlan, StoredPurchase } from "./holdings";

export const purchases = collection<StoredPurchase>("purchases");

/** By user id. */
export const grants = collection<HeldPlan>("grants");

/** One document for each of the store's ids, so that a purchase has one owner. */
export function purchaseRef(ctx: Context, purchase: Purchase): DocumentReference<StoredPurchase> {
  return purchases(ctx).doc(stableId(purchase.id));
}

export function purchasesOf(ctx: Context, userId: string): Query<StoredPurchase> {
  return purchases(ctx).where("userId", "==", userId);
}

/** Newest first, without the receipts. */
export async function readPurchaseHistory(ctx: Context, userId: string): Promise<Purchase[]> {
  return (await readAll(purchasesOf(ctx, userId)))
    .map((stored) => Purchase.parse(stored))
    .sort((a, b) => b.purchasedAt.localeCompare(a.purchasedAt));
}

export async function eraseHoldings(ctx: Context, userId: string): Promise<void> {
  await Promise.all([deleteAll(purchasesOf(ctx, userId)), grants(ctx).doc(userId).delete()]);
}
