import { readBody } from "@/api/client";
import { hasStatus } from "@/api/errors";
import type { StoreReceipt } from "@/api/types";
import type { Unsubscribe } from "@/platform/adapters";

import type { AccountService } from "./accountService";
import { BackgroundTask } from "./backgroundTask";
import type { BackgroundService, ServiceContext } from "./context";

export type BillingOutcome =
  | "purchased"
  | "restored"
  | "pending"
  | "cancelled"
  | "failed"
  | "nothingToRestore"
  | "ownedByAnotherAccount";

/** Passes the store's receipts to the server, which alone decides the entitlement. */
export class BillingService implements BackgroundService {
  // Completes a pending purchase, or one whose receipt did not reach the server.
  private readonly task = new BackgroundTask(() => this.submitActiveReceipt());
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly account: AccountService,
  ) {}

  start(): void {
    const { connectivity } = this.context;
    this.subscriptions = [
      connectivity.onForeground(() => this.task.request()),
      connectivity.onReconnect(() => this.task.request()),
    ];
    this.task.request();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  async purchaseOffer(offerId: string): Promise<BillingOutcome> {
    const result = await this.context.adapters.billing.purchase(offerId, this.context.userId);
    if (result.status !== "purchased") return result.status;
    return (await this.submitReceipt(result.receipt)) ?? "purchased";
  }

  async restorePurchase(): Promise<BillingOutcome> {
    const receipt = await this.context.adapters.billing.restore();
    if (!receipt) return "nothingToRestore";
    return (await this.submitReceipt(receipt)) ?? "restored";
  }

  private async submitActiveReceipt(): Promise<void> {
    if (!this.context.connectivity.canSendRequests) return;
    const receipt = await this.context.adapters.billing.entitlement();
    if (receipt) await this.submitReceipt(receipt);
  }

  /** Resolves to null when the account is premium, and otherwise to the reason why it is not. */
  private async submitReceipt(body: StoreReceipt): Promise<BillingOutcome | null> {
    try {
      const account = await readBody(this.context.api.POST("/billing/receipts", { body }));
      await this.account.saveAccount(account);
      return account.user.entitlement === "premium" ? null : "nothingToRestore";
    } catch (error) {
      if (hasStatus(error, 409)) return "ownedByAnotherAccount";
      if (hasStatus(error, 422)) return "failed";
      throw error;
    }
  }
}
