import { readBody } from "@/api/client";
import type { Account } from "@/api/types";
import { ACCOUNT } from "@/storage/storedValues";
import { setValue } from "@/storage/valueRepository";

import { BackgroundTask } from "./backgroundTask";
import type { BackgroundService, ServiceContext } from "./context";

/** Keeps a local copy of the entitlement and the lesson quota. */
export class AccountService implements BackgroundService {
  private readonly task = new BackgroundTask(() => this.refresh());

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    this.requestRefresh();
  }

  stop(): Promise<void> {
    return this.task.stop();
  }

  requestRefresh(): void {
    this.task.request();
  }

  saveAccount(account: Account): Promise<void> {
    return this.context.database.write(["values"], (sql) => setValue(sql, ACCOUNT, account));
  }

  private async refresh(): Promise<void> {
    const { api, connectivity } = this.context;
    if (connectivity.canSendRequests) await this.saveAccount(await readBody(api.GET("/account")));
  }
}
