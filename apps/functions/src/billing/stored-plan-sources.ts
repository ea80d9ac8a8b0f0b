import { Purchase } from "@dawnwatch/shared/models/account";
import type { DocumentReference, Query } from "firebase-admin/firestore";
import { collection, deleteAll, readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import type { PlanWithExpiry, StoredPurchase } from "./plan-sources";

export const purchases = collection<StoredPurchase>("purchases");

/** By user id. */
export const grants = collection<PlanWithExpiry>("grants");

/** By user id. Every change to a user's grant or purchases increments it, which serialises them. */
export const planRevisions = collection<{ revision: number }>("planRevisions");

/** The document id derives from the store's purchase id, so a purchase has only one owner. */
export function getPurchaseRef(ctx: Context, { id }: Purchase): DocumentReference<StoredPurchase> {
  return purchases(ctx).doc(stableId(id));
}

export function queryPurchases(ctx: Context, userId: string): Query<StoredPurchase> {
  return purchases(ctx).where("userId", "==", userId);
}

/** Newest first, without the receipts. */
export async function readPurchaseHistory(ctx: Context, userId: string): Promise<Purchase[]> {
  return (await readAll(queryPurchases(ctx, userId)))
    .map((stored) => Purchase.parse(stored))
    .sort((a, b) => b.purchasedAt.localeCompare(a.purchasedAt));
}

export async function deletePlanSources(ctx: Context, userId: string): Promise<void> {
  await Promise.all([
    deleteAll(queryPurchases(ctx, userId)),
    grants(ctx).doc(userId).delete(),
    planRevisions(ctx).doc(userId).delete(),
  ]);
}
