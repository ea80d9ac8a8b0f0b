import { Purchase } from "@dawnwatch/shared/models/account";
import { withTimeout } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import type { PurchaseCheck } from "../platform/services";

const TIMEOUT_MS = 10_000;

export async function verifyReceipt(
  purchaseCheck: PurchaseCheck,
  receipt: string,
): Promise<Purchase | "invalid" | "unreachable"> {
  try {
    const purchase = await withTimeout(() => purchaseCheck.verify(receipt), TIMEOUT_MS);
    return purchase ? Purchase.parse(purchase) : "invalid";
  } catch (error) {
    warn(`purchaseCheck.verify failed: ${String(error)}`);
    return "unreachable";
  }
}
