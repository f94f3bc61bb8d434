import type { StoreReceipt } from "@/api/types";

export interface Offer {
  id: string;
  period: "month" | "year";
  /** Formatted by the store, in the learner's currency. */
  price: string;
}

export type PurchaseResult =
  { status: "purchased"; receipt: StoreReceipt } | { status: "pending" | "cancelled" | "failed" };

/** The app store's billing. `userId` goes into the receipt, which binds it to that account. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string, userId: string): Promise<PurchaseResult>;
  /** Like `entitlement`, but the store may ask the learner to sign in first. */
  restore(): Promise<StoreReceipt | null>;
  /** Returns the receipt of the store's active subscription, without any prompt. */
  entitlement(): Promise<StoreReceipt | null>;
}

/** For a build without a store library. The upgrade sheet says that purchases are unavailable. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: "failed" }),
  restore: async () => null,
  entitlement: async () => null,
};
