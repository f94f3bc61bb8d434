import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { formatCount } from "@/domain/formatting";
import { useServices } from "@/hooks/useServices";
import { sumStageCounts, useStageCounts } from "@/hooks/useWords";

import { SettingsSection } from "./SettingsSection";

export function ExportSection(): ReactElement {
  const { wordFiles } = useServices();
  const counts = useStageCounts();
  const wordCount = counts ? sumStageCounts(counts) : 0;
  const exportWords = useMutation({ mutationFn: () => wordFiles.exportWords() });
  return (
    <SettingsSection title="Your words">
      <ListItem
        title="Export words"
        subtitle={
          wordCount > 0
            ? `${formatCount(wordCount, "word")} with notes, as a CSV file`
            : "No words yet"
        }
        accessory={<Icon name="export-variant" color="textMuted" />}
        disabled={wordCount === 0 || exportWords.isPending}
        onPress={() => exportWords.mutate()}
      />
    </SettingsSection>
  );
}
