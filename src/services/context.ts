import type { ApiClient } from "@/api/client";
import type { Adapters } from "@/platform/adapters";
import type { Database } from "@/storage/database";

import type { Connectivity } from "./connectivity";
import type { Toasts } from "./toasts";

/** The dependencies that all of one signed-in learner's services share. */
export interface ServiceContext {
  adapters: Adapters;
  api: ApiClient;
  connectivity: Connectivity;
  database: Database;
  getToken(): string;
  toasts: Toasts;
  userId: string;
}

/** A service with work of its own between sign-in and sign-out. */
export interface BackgroundService {
  /** Must not wait for the network: the first screen waits for it. */
  start(): Promise<void> | void;
  /** Resolves once the service no longer uses the database. Also runs after a failed launch. */
  stop(): Promise<void> | void;
  /** Removes the learner's data outside the database. Runs after `stop`. */
  eraseData?(): Promise<void> | void;
}
