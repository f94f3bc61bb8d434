import type { Unsubscribe } from "@/platform/adapters";

import { BackgroundTask } from "../backgroundTask";
import type { BackgroundService, ServiceContext } from "../context";
import type { Synchronizer } from "./synchronizer";

const LOCAL_CHANGE_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 60_000;

/** Syncs at launch, after local changes, on a reconnect or lifecycle change, and once a minute. */
export class SyncScheduler implements BackgroundService {
  private readonly task = new BackgroundTask(() => this.run());
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly synchronizer: Synchronizer,
  ) {}

  start(): void {
    const { connectivity, database } = this.context;
    this.subscriptions = [
      connectivity.onReconnect(() => this.requestSync()),
      // Entering the background counts too, because Android then holds a delayed request.
      connectivity.store.subscribe((state, previousState) => {
        if (state.isForeground !== previousState.isForeground) this.requestSync();
      }),
      database.subscribe((scopes) => {
        if (!scopes.includes("outbox")) return;
        // Android runs no timers in the background.
        if (connectivity.store.getState().isForeground) {
          this.task.requestAfter(LOCAL_CHANGE_DELAY_MS);
        } else {
          this.requestSync();
        }
      }),
    ];
    this.requestSync();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  requestSync(): void {
    this.task.request();
  }

  private async run(): Promise<void> {
    this.task.requestAfter(POLL_INTERVAL_MS);
    if (this.context.connectivity.canSendRequests) await this.synchronizer.synchronize();
  }
}
