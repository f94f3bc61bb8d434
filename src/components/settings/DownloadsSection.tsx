import { useQuery } from "@tanstack/react-query";
import prettyBytes from "pretty-bytes";
import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListItem } from "@/components/ui/ListItem";
import { SwitchItem } from "@/components/ui/SwitchItem";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/domain/formatting";
import { useDownloadAction, useDownloadState } from "@/hooks/useDownloads";
import { useStoredValue } from "@/hooks/useLocalQuery";
import { useServices } from "@/hooks/useServices";
import { LOW_SPACE_BYTES } from "@/services/downloads/downloadService";
import { DOWNLOAD_PREFERENCES, type DownloadPreferences } from "@/storage/downloadRepository";

import { SettingsSection } from "./SettingsSection";

export function DownloadsSection(): ReactElement | null {
  const preferences = useStoredValue(DOWNLOAD_PREFERENCES);
  const hasDownloads = useDownloadState(
    (state) => state.fileSizes.size + state.requestedIds.size > 0,
  );
  const runAction = useDownloadAction();
  const [isClearing, setIsClearing] = useState(false);
  if (!preferences) return null;

  const updatePreferences = (changes: Partial<DownloadPreferences>): void =>
    runAction((downloads) => downloads.updatePreferences(changes));
  return (
    <>
      <SettingsSection title="Downloads">
        <SwitchItem
          title="Download new lessons"
          subtitle="Automatically, when they are ready"
          value={preferences.isAutomatic}
          onValueChange={(isAutomatic) => updatePreferences({ isAutomatic })}
        />
        <SwitchItem
          title="Wi-Fi only"
          subtitle="Don't download on mobile data"
          value={preferences.isWifiOnly}
          onValueChange={(isWifiOnly) => updatePreferences({ isWifiOnly })}
        />
        <StorageItem />
        <ListItem
          title="Clear downloads"
          color="danger"
          disabled={!hasDownloads}
          onPress={() => setIsClearing(true)}
        />
      </SettingsSection>
      {isClearing && (
        <ConfirmDialog
          title="Clear all downloads?"
          message="Your lessons stay in your list. You will need a connection to play them."
          confirmLabel="Clear"
          onConfirm={() => {
            setIsClearing(false);
            runAction((downloads) => downloads.clearDownloads());
          }}
          onCancel={() => setIsClearing(false)}
        />
      )}
    </>
  );
}

function StorageItem(): ReactElement {
  const { fileStore } = useServices().adapters;
  const fileSizes = useDownloadState((state) => state.fileSizes);
  const usedBytes = [...fileSizes.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  const { data: freeSpaceBytes = Infinity } = useQuery({
    queryKey: ["freeSpaceBytes", usedBytes],
    queryFn: () => fileStore.getFreeSpaceBytes(),
    gcTime: 0,
  });
  const warning = freeSpaceBytes < LOW_SPACE_BYTES ? " · Your phone is almost full" : "";
  return (
    <ListItem
      title="Storage used"
      subtitle={formatCount(fileSizes.size, "lesson") + warning}
      accessory={
        <Text color="textMuted">{prettyBytes(usedBytes, { maximumFractionDigits: 1 })}</Text>
      }
    />
  );
}
