import type { StoreReceipt } from "@/api/types";
import type { Billing, Offer, PurchaseResult } from "@/platform/billing";

export type PurchaseStatus = PurchaseResult["status"];

/** A store whose receipts the dev servers accept. `chooseStatus` simulates its payment dialog. */
export class FakeBilling implements Billing {
  offers: Offer[] = [
    { id: "premium.yearly", period: "year", price: "$39.99" },
    { id: "premium.monthly", period: "month", price: "$5.99" },
  ];
  private activeReceipt: StoreReceipt | null = null;

  constructor(public chooseStatus: () => Promise<PurchaseStatus>) {}

  async getOffers(): Promise<Offer[]> {
    return this.offers;
  }

  /** A pending purchase is approved by the time that the app next asks for the entitlement. */
  async purchase(offerId: string, userId: string): Promise<PurchaseResult> {
    const status = await this.chooseStatus();
    if (status === "cancelled" || status === "failed") return { status };
    const receipt: StoreReceipt = {
      store: "app_store",
      receipt: `dev-receipt:${userId}:${offerId}`,
    };
    this.activeReceipt = receipt;
    return status === "pending" ? { status } : { status, receipt };
  }

  restore(): Promise<StoreReceipt | null> {
    return this.entitlement();
  }

  async entitlement(): Promise<StoreReceipt | null> {
    return this.activeReceipt;
  }
}
