import { createApiClient } from "@/api/client";
import type { Adapters } from "@/platform/adapters";
import { Database } from "@/storage/database";

import { Connectivity } from "../connectivity";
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
  renewToken(token: string): void;
  close(): Promise<void>;
  /** Removes the learner's data from this device. Call it after `close`. */
  eraseData(): Promise<void>;
}

export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
  const { adapters, toasts, storedSession, onAccountDeleted } = options;
  const { userId } = storedSession;
  let token = storedSession.token;
  const getToken = (): string => token;
  const abortController = new AbortController();
  const connectivity = new Connectivity(adapters);
  const api = createApiClient(adapters.http, {
    getToken,
    signal: abortController.signal,
    onRejected(status) {
      if (status === 410) onAccountDeleted();
      connectivity.store.setState({ isSessionExpired: true });
    },
  });
  const database = await Database.open(adapters.sqlDriver, userId);
  const context = { adapters, api, connectivity, database, getToken, toasts, userId };
  const services = createUserServices(context);
  for (const service of services.backgroundServices) await service.start();

  return {
    services,
    renewToken(newToken) {
      token = newToken;
      connectivity.store.setState({ isSessionExpired: false });
    },
    async close() {
      // Offline first, so that no service counts an aborted request as a failure.
      connectivity.store.setState({ isOnline: false });
      abortController.abort();
      for (const service of [...services.backgroundServices].reverse()) await service.stop();
      await database.close();
    },
    async eraseData() {
      for (const service of services.backgroundServices) await service.eraseData?.();
      await Database.delete(adapters.sqlDriver, userId);
    },
  };
}
