import { createApiClient } from "@/api/client";
import type { Adapters } from "@/platform/adapters";
import { Database } from "@/storage/database";

import { logUnexpectedError } from "../backgroundTask";
import { Connectivity } from "../connectivity";
import type { BackgroundService } from "../context";
import type { Toasts } from "../toasts";
import { createUserServices, type UserServices } from "../userServices";
import type { StoredSession } from "./sessionStorage";

interface UserSessionOptions {
  adapters: Adapters;
  toasts: Toasts;
  storedSession: StoredSession;
  onAccountDeleted(): void;
}

/** One learner's open database and running services. */
export interface UserSession {
  services: UserServices;
  /** True once the server has answered any request with HTTP 410. */
  isAccountDeleted(): boolean;
  renewToken(token: string): void;
  close(): Promise<void>;
  /** Removes the learner's data from this device. Call it after `close`. */
  eraseData(): Promise<void>;
}

/** On failure, leaves no service running and the database closed. */
export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
  const { adapters, toasts, storedSession, onAccountDeleted } = options;
  const { userId } = storedSession;
  let token = storedSession.token;
  let isAccountDeleted = false;
  const getToken = (): string => token;
  const abortController = new AbortController();
  const connectivity = new Connectivity(adapters);
  const pauseRequests = (): void => connectivity.store.setState({ isSessionExpired: true });
  const api = createApiClient(adapters.http, {
    getToken,
    signal: abortController.signal,
    onTokenExpired: pauseRequests,
    onAccountDeleted() {
      if (isAccountDeleted) return;
      isAccountDeleted = true;
      pauseRequests();
      onAccountDeleted();
    },
  });
  const database = await Database.open(adapters.sqlDriver, userId);
  const context = { adapters, api, connectivity, database, getToken, toasts, userId };
  const services = createUserServices(context);

  const session: UserSession = {
    services,
    isAccountDeleted: () => isAccountDeleted,
    renewToken(newToken) {
      token = newToken;
      connectivity.store.setState({ isSessionExpired: false });
    },
    async close() {
      // Offline first, so that no service counts an aborted request as a failure.
      connectivity.store.setState({ isOnline: false });
      abortController.abort();
      await runOnEach([...services.backgroundServices].reverse(), (service) => service.stop());
      await database.close().catch(logUnexpectedError);
    },
    async eraseData() {
      await runOnEach(services.backgroundServices, (service) => service.eraseData?.());
      await adapters.documentExchange.deleteSharedFiles?.().catch(logUnexpectedError);
      await Database.delete(adapters.sqlDriver, userId);
    },
  };

  try {
    for (const service of services.backgroundServices) await service.start();
  } catch (error) {
    await session.close();
    throw error;
  }
  return session;
}

/** Logs a failure and continues, so that one service cannot keep the others running or their data. */
async function runOnEach(
  services: BackgroundService[],
  action: (service: BackgroundService) => Promise<void> | void,
): Promise<void> {
  for (const service of services) {
    try {
      await action(service);
    } catch (error) {
      logUnexpectedError(error);
    }
  }
}
