import type { SignInRequest } from "@/api/types";

import type { AudioPlayer } from "./audioPlayer";
import type { Billing } from "./billing";
import type { DocumentExchange } from "./documentExchange";
import type { FileStore } from "./fileStore";
import type { ReminderScheduler } from "./reminderScheduler";

export type Unsubscribe = () => void;

export type SqlParameter = string | number | null;

export interface SqlExecutor {
  /** Runs a script of statements without parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: SqlParameter[]): Promise<void>;
  query<Row>(statement: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlDriver {
  open(fileName: string): Promise<SqlConnection>;
  delete(fileName: string): Promise<void>;
}

export interface HttpTransport {
  apiUrl: string;
  fetch(request: Request, options: RequestInit): Promise<Response>;
  /** Null for a server without live updates; the app then relies on polling. */
  openWebSocket: ((url: string) => WebSocket) | null;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export interface IdentityProvider {
  /** Resolves to null when the learner cancels or the provider refuses. */
  authorize(): Promise<SignInRequest | null>;
}

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
}

export interface Clipboard {
  setText(text: string): Promise<void>;
}

export type LegalPage = "privacyPolicy" | "terms";

/** The publisher's web pages, to which both app stores require links. */
export interface LegalPages {
  open(page: LegalPage): Promise<void>;
}

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clipboard: Clipboard;
  clipPlayer: AudioPlayer;
  createId(): string;
  documentExchange: DocumentExchange;
  fileStore: FileStore;
  getNow(): Date;
  haptics: Haptics;
  http: HttpTransport;
  identityProvider: IdentityProvider;
  legalPages: LegalPages;
  lessonPlayer: AudioPlayer;
  networkMonitor: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  secretStore: SecretStore;
  sqlDriver: SqlDriver;
}
