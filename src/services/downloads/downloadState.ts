import { createStore, type StoreApi } from "zustand/vanilla";

import type { ConnectivityState } from "../connectivity";

export type PauseReason = "offline" | "sessionExpired" | "cellular";
export type DownloadStatus = "none" | "queued" | "downloading" | "downloaded";

export interface DownloadState {
  /** The size in bytes of each verified file, by lesson id. */
  fileSizes: ReadonlyMap<string, number>;
  /** In request order. The lesson in `transfer` stays here until it succeeds or fails. */
  requestedIds: ReadonlySet<string>;
  transfer: { lessonId: string; percent: number } | null;
  pauseReason: PauseReason | null;
}

export type DownloadStore = StoreApi<DownloadState>;

export function createDownloadStore(): DownloadStore {
  return createStore<DownloadState>(() => ({
    fileSizes: new Map(),
    requestedIds: new Set(),
    transfer: null,
    pauseReason: null,
  }));
}

export function getDownloadStatus(state: DownloadState, lessonId: string): DownloadStatus {
  if (state.fileSizes.has(lessonId)) return "downloaded";
  if (!state.requestedIds.has(lessonId)) return "none";
  return state.transfer?.lessonId === lessonId ? "downloading" : "queued";
}

export function getPauseReason(state: ConnectivityState, isWifiOnly: boolean): PauseReason | null {
  if (!state.isOnline) return "offline";
  if (state.isSessionExpired) return "sessionExpired";
  return isWifiOnly && state.isCellular ? "cellular" : null;
}
