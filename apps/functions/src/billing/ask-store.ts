import { Purchase } from "@dawnwatch/shared/models/account";
import { withTimeout } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import type { PurchaseCheck } from "../platform/services";

const TIMEOUT_MS = 10_000;

export async function askStore(
  check: PurchaseCheck,
  receipt: string,
): Promise<Purchase | "not-genuine" | "unreachable"> {
  try {
    const purchase = await withTimeout(() => check.verify(receipt), TIMEOUT_MS);
    return purchase ? Purchase.parse(purchase) : "not-genuine";
  } catch (error) {
    warn(`The purchase check failed: ${String(error)}`);
    return "unreachable";
  }
}
