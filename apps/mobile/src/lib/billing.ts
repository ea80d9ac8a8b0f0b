import type { ProductId } from "@dawnwatch/shared/plans";

export interface Offer {
  productId: ProductId;
  /** As the store writes it for this reader, such as "€6.99". */
  price: string;
}

export interface Entitlement {
  productId: ProductId;
  /** What the server checks with the store before it grants a plan. */
  receipt: string;
}

export type PurchaseResult = "purchased" | "cancelled" | "failed";

/** The app stores' own billing. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Asks the store for purchases made on other devices. */
  restore(): Promise<Entitlement | null>;
  /** The running subscription that this device knows of. */
  getEntitlement(): Promise<Entitlement | null>;
}
