import { PLAN_LABELS, PRODUCTS, type ProductId } from "@dawnwatch/shared/plans";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Billing, Entitlement } from "@/lib/billing";
import { encodeReceipt } from "../billing/local-receipt";
import { randomId } from "./random-id";
import { systemPrompt } from "./system-prompt";

const STORAGE_KEY = "local-billing";

const PRICES: Record<ProductId, string> = {
  premium_yearly: "€59.99",
  premium_monthly: "€6.99",
  professional_monthly: "€24.99",
};

async function storedEntitlement(): Promise<Entitlement | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null");
}

/** A store on the device. Its sheet lets the developer pick each of the three results. */
export const localBilling: Billing = {
  getOffers: async () =>
    (Object.keys(PRICES) as ProductId[]).map((productId) => ({
      productId,
      price: PRICES[productId],
    })),

  async purchase(productId) {
    const { plan, period } = PRODUCTS[productId];
    const result = await systemPrompt(
      "Local store",
      `${PLAN_LABELS[plan]}, ${PRICES[productId]} a ${period}. Nothing is charged.`,
      {
        purchased: "Confirm purchase",
        failed: "Decline the card",
        cancelled: "Cancel",
      },
    );
    if (result === "purchased") {
      const receipt = encodeReceipt({
        purchaseId: randomId(),
        productId,
        purchasedAt: new Date().toISOString(),
      });
      await AsyncStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ productId, receipt } satisfies Entitlement),
      );
    }
    return result;
  },

  restore: storedEntitlement,
  getEntitlement: storedEntitlement,
};
