import PQueue from "p-queue";
import { createStore } from "zustand/vanilla";

import { createApiClient, readBody } from "@/api/client";
import { hasStatus } from "@/api/errors";
import type { Adapters } from "@/platform/adapters";

import { logUnexpectedError } from "../backgroundTask";
import { Toasts } from "../toasts";
import type { UserServices } from "../userServices";
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from "./sessionStorage";
import { openUserSession, type UserSession } from "./userSession";

export type SessionState =
  { status: "loading" } | { status: "signedOut" } | { status: "signedIn"; services: UserServices };

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "loading" }));
  readonly toasts = new Toasts();
  /** Opening and closing never overlap. */
  private readonly transitions = new PQueue({ concurrency: 1 });
  private session: UserSession | null = null;

  constructor(private readonly adapters: Adapters) {}

  /** Opens the stored session without any request, so it works offline and with an expired token. */
  restore(): Promise<void> {
    return this.transitions.add(async () => {
      if (this.session) return;
      const storedSession = await readStoredSession(this.adapters.secretStore);
      if (storedSession) await this.openSession(storedSession);
      else this.store.setState({ status: "signedOut" }, true);
    });
  }

  /** Resolves to false when the learner cancels or is refused. Rejects when a request fails. */
  async signIn(): Promise<boolean> {
    const body = await this.adapters.identityProvider.authorize();
    if (!body) return false;
    try {
      const api = createApiClient(this.adapters.http);
      const { token, user } = await readBody(api.POST("/auth/signin", { body }));
      await this.transitions.add(() => this.switchSession({ token, userId: user.id }));
      return true;
    } catch (error) {
      if (hasStatus(error, 401) || hasStatus(error, 403)) return false;
      throw error;
    }
  }

  async signOut(): Promise<void> {
    if (!this.session) return;
    const { getToken, userId } = this.session.services;
    // Not awaited: signing out must work offline, and an unrevoked session expires by itself.
    const headers = { Authorization: `Bearer ${getToken()}` };
    const api = createApiClient(this.adapters.http);
    readBody(api.POST("/auth/signout", { headers })).catch(logUnexpectedError);
    await this.eraseSession(userId);
  }

  async deleteAccount(): Promise<void> {
    const { session } = this;
    if (!session) return;
    try {
      await readBody(session.services.api.DELETE("/account"));
    } catch (error) {
      // A repeated request gets 410, and another request's 410 aborts this one.
      if (!session.isAccountDeleted()) throw error;
    }
    await this.eraseSession(session.services.userId);
  }

  /** Stops the services and keeps all data. */
  close(): Promise<void> {
    return this.transitions.add(() => this.closeSession());
  }

  private async switchSession(storedSession: StoredSession): Promise<void> {
    await writeStoredSession(this.adapters.secretStore, storedSession);
    if (this.session?.services.userId === storedSession.userId) {
      this.session.renewToken(storedSession.token);
      return;
    }
    // The previous learner's database stays, with its outbox, until that learner returns.
    await this.closeSession();
    try {
      await this.openSession(storedSession);
    } catch (error) {
      this.store.setState({ status: "signedOut" }, true);
      throw error;
    }
  }

  private async openSession(storedSession: StoredSession): Promise<void> {
    this.session = await openUserSession({
      adapters: this.adapters,
      toasts: this.toasts,
      storedSession,
      onAccountDeleted: () => {
        this.eraseSession(storedSession.userId)
          .then((isErased) => isErased && this.toasts.show("This account was deleted."))
          .catch(logUnexpectedError);
      },
    });
    this.store.setState({ status: "signedIn", services: this.session.services }, true);
  }

  private async closeSession(): Promise<void> {
    const session = this.session;
    if (!session) return;
    this.session = null;
    this.store.setState({ status: "loading" }, true);
    await session.close();
    this.toasts.dismiss();
  }

  /** Resolves to false, and erases nothing, when `userId` is no longer the signed-in learner. */
  private eraseSession(userId: string): Promise<boolean> {
    return this.transitions.add(async () => {
      const { session } = this;
      if (session?.services.userId !== userId) return false;
      await this.closeSession();
      await session.eraseData().catch(logUnexpectedError);
      try {
        await deleteStoredSession(this.adapters.secretStore);
      } finally {
        this.store.setState({ status: "signedOut" }, true);
      }
      return true;
    });
  }
}
