import type { PurchaseCheck } from "@dawnwatch/functions/platform/services";
import { decodeReceipt, periodEnd } from "./local-receipt";

/** Stands in for a store: it takes the local Billing's receipts at their word. */
export const localPurchaseCheck: PurchaseCheck = {
  async verify(text) {
    const receipt = decodeReceipt(text);
    return (
      receipt && {
        id: receipt.purchaseId,
        productId: receipt.productId,
        status: "active",
        purchasedAt: receipt.purchasedAt,
        expiresAt: periodEnd(receipt, new Date()).toISOString(),
        autoRenews: true,
      }
    );
  },
};
