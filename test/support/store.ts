import { NOW } from "./backend";

export const PERIOD_END = "2027-02-07T12:00:00.000Z";

/** A store whose records a test changes. A receipt is its purchase's id. */
export function createStore() {
  const purchases = new Map();
  return {
    reachable: true,
    sell(id, fields = {}) {
      const purchase = {
        id,
        productId: "premium_monthly",
        status: "active",
        purchasedAt: NOW,
        expiresAt: PERIOD_END,
        autoRenews: true,
        ...fields,
      };
      purchases.set(id, purchase);
      return purchase;
    },
    async verify(receipt) {
      if (!this.reachable) throw new Error("The store is down");
      return purchases.get(receipt) ?? null;
    },
  };
}
