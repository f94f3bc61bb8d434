import { type ReactElement, type ReactNode, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Touchable } from "@/components/ui/Touchable";
import { useDownloadAction } from "@/hooks/useDownloads";
import type { DownloadStatus } from "@/services/downloads/downloadState";

const ACTION_LABELS: Record<DownloadStatus, string> = {
  none: "Download",
  queued: "Cancel download",
  downloading: "Cancel download",
  downloaded: "Remove download",
};

interface DownloadControlProps {
  lessonId: string;
  status: DownloadStatus;
  /** Tells the buttons of a list apart for screen readers. */
  lessonTitle?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that downloads the lesson, cancels its download, or removes it after asking. */
export function DownloadControl({
  lessonId,
  status,
  lessonTitle,
  style,
  children,
}: DownloadControlProps): ReactElement {
  const runAction = useDownloadAction();
  // An id, not a flag: the list may reuse this row for another lesson while the dialog is open.
  const [lessonIdToRemove, setLessonIdToRemove] = useState<string | null>(null);
  const removeDownload = (id: string): void => {
    setLessonIdToRemove(null);
    runAction((downloads) => downloads.removeDownloads([id]));
  };
  const handlePress = (): void => {
    if (status === "none") runAction((downloads) => downloads.requestDownloads([lessonId]));
    else if (status === "downloaded") setLessonIdToRemove(lessonId);
    else removeDownload(lessonId);
  };
  const label = [ACTION_LABELS[status], lessonTitle].filter(Boolean).join(": ");
  return (
    <>
      <Touchable aria-label={label} style={style} onPress={handlePress}>
        {children}
      </Touchable>
      {lessonIdToRemove && (
        <ConfirmDialog
          title="Remove this download?"
          message="The lesson stays in your list. You will need a connection to play it."
          confirmLabel="Remove"
          onConfirm={() => removeDownload(lessonIdToRemove)}
          onCancel={() => setLessonIdToRemove(null)}
        />
      )}
    </>
  );
}
