import { createStore } from "zustand/vanilla";

import type { Adapters, NetworkState, Unsubscribe } from "@/platform/adapters";

import type { BackgroundService } from "./context";

export interface ConnectivityState extends NetworkState {
  isForeground: boolean;
  isSessionExpired: boolean;
}

function canSendRequests(state: ConnectivityState): boolean {
  return state.isOnline && !state.isSessionExpired;
}

export class Connectivity implements BackgroundService {
  readonly store = createStore<ConnectivityState>(() => ({
    isOnline: true,
    isCellular: false,
    isForeground: true,
    isSessionExpired: false,
  }));
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly adapters: Pick<Adapters, "appLifecycle" | "networkMonitor">) {}

  get canSendRequests(): boolean {
    return canSendRequests(this.store.getState());
  }

  async start(): Promise<void> {
    const { appLifecycle, networkMonitor } = this.adapters;
    this.store.setState(await networkMonitor.getState());
    this.subscriptions = [
      networkMonitor.subscribe((state) => this.store.setState(state)),
      appLifecycle.subscribe((isForeground) => this.store.setState({ isForeground })),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Calls `listener` when the network returns or an expired session is renewed. */
  onReconnect(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (canSendRequests(state) && !canSendRequests(previousState)) listener();
    });
  }

  onForeground(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (state.isForeground && !previousState.isForeground) listener();
    });
  }
}
