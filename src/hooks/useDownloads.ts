import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { DownloadService } from "@/services/downloads/downloadService";
import {
  type DownloadState,
  type DownloadStatus,
  getDownloadStatus,
  type PauseReason,
} from "@/services/downloads/downloadState";

import { useServices } from "./useServices";

export interface LessonDownload {
  status: DownloadStatus;
  /** Zero unless the status is "downloading". */
  percent: number;
  /** Null unless the status is "queued". */
  pauseReason: PauseReason | null;
}

export function useDownloadState<Value>(selector: (state: DownloadState) => Value): Value {
  return useStore(useServices().downloads.store, useShallow(selector));
}

/** Another lesson's progress does not re-render the caller. */
export function useLessonDownload(lessonId: string): LessonDownload {
  return useDownloadState((state) => {
    const status = getDownloadStatus(state, lessonId);
    return {
      status,
      percent: status === "downloading" ? (state.transfer?.percent ?? 0) : 0,
      pauseReason: status === "queued" ? state.pauseReason : null,
    };
  });
}

type DownloadAction = (downloads: DownloadService) => Promise<void>;

/** Returns a function that runs an action on the service and shows a toast if it fails. */
export function useDownloadAction(): (action: DownloadAction) => void {
  const { downloads } = useServices();
  return useMutation({ mutationFn: (action: DownloadAction) => action(downloads) }).mutate;
}
