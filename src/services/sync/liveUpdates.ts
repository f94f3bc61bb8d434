import type { Unsubscribe } from "@/platform/adapters";

import type { BackgroundService, ServiceContext } from "../context";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Keeps a WebSocket open in the foreground. Each message means that the server has new rows. */
export class LiveUpdates implements BackgroundService {
  private socket: WebSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "connectivity" | "getToken">,
    private readonly onServerChange: () => void,
  ) {}

  start(): void {
    this.unsubscribe = this.context.connectivity.store.subscribe(() => this.updateConnection());
    this.updateConnection();
  }

  stop(): void {
    this.unsubscribe?.();
    this.disconnect();
  }

  private updateConnection(): void {
    const { connectivity } = this.context;
    const shouldConnect =
      connectivity.canSendRequests && connectivity.store.getState().isForeground;
    if (!shouldConnect) this.disconnect();
    else if (!this.socket) this.connect();
  }

  private connect(): void {
    const { apiUrl, openWebSocket } = this.context.adapters.http;
    if (!openWebSocket) return;
    clearTimeout(this.reconnectTimer);
    const socket = openWebSocket(`${apiUrl.replace(/^http/, "ws")}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.context.getToken() }));
    socket.onmessage = () => {
      this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      this.onServerChange();
    };
    socket.onclose = () => {
      this.socket = null;
      this.reconnectTimer = setTimeout(() => this.updateConnection(), this.reconnectDelayMs);
      this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
    this.socket = socket;
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
