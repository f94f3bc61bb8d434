import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader, StackHeader } from "@/components/ui/Headers";
import { IconButton } from "@/components/ui/IconButton";
import { listContentStyle, Screen } from "@/components/ui/Screen";
import { formatCount, formatNumber } from "@/domain/formatting";
import { MAX_IMPORT_WORD_COUNT } from "@/domain/import/extractWords";
import { FILE_ERROR_MESSAGES } from "@/domain/import/messages";
import type { ImportedWord } from "@/domain/import/types";
import { useServices } from "@/hooks/useServices";
import { describeAddResult } from "@/hooks/useWordEntry";
import type { ImportPreview } from "@/services/wordFileService";
import { spacing } from "@/theme/tokens";

import { buildPreviewItems } from "./previewItems";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

interface PreviewScreenProps {
  preview: ImportPreview;
  isChoosingFile: boolean;
  onChooseFile(): void;
  onChangeColumn(columnIndex: number): void;
}

export function PreviewScreen(props: PreviewScreenProps): ReactElement {
  const { preview, isChoosingFile, onChooseFile, onChangeColumn } = props;
  const navigation = useNavigation();
  const { adapters, toasts, wordFiles } = useServices();
  const [isOverLimit, setIsOverLimit] = useState(preview.newWords.length > MAX_IMPORT_WORD_COUNT);
  const words = useMemo(() => preview.newWords.slice(0, MAX_IMPORT_WORD_COUNT), [preview]);
  const items = useMemo(() => buildPreviewItems(preview, words), [preview, words]);
  const [selection, setSelection] = useState(() => new Set(words));
  const isAllSelected = selection.size === words.length;

  const importWords = useMutation({
    mutationFn: () =>
      wordFiles.importWords(
        preview,
        words.filter((word) => selection.has(word)),
      ),
    onSuccess(result) {
      adapters.haptics.playSuccess();
      toasts.show(describeAddResult(result));
      navigation.goBack();
    },
  });

  function toggleWord(word: ImportedWord): void {
    const newSelection = new Set(selection);
    if (!newSelection.delete(word)) newSelection.add(word);
    setSelection(newSelection);
  }

  function renderFooter(): ReactElement {
    if (isOverLimit) {
      const label = `Show the first ${MAX_IMPORT_WORD_COUNT} new words`;
      return <Button label={label} onPress={() => setIsOverLimit(false)} />;
    }
    if (words.length === 0) {
      return <Button label="Choose another file" isBusy={isChoosingFile} onPress={onChooseFile} />;
    }
    return (
      <Button
        label="Add selected"
        disabled={selection.size === 0}
        isBusy={importWords.isPending}
        onPress={() => importWords.mutate()}
      />
    );
  }

  const hasChecklist = !isOverLimit && words.length > 0;
  const chooseButton = words.length > 0 && (
    <IconButton
      icon="folder-open-outline"
      label="Choose another file"
      disabled={isChoosingFile}
      onPress={onChooseFile}
    />
  );
  const selectAllButton = (
    <Button
      label={isAllSelected ? "Select none" : "Select all"}
      variant="link"
      isCompact
      onPress={() => setSelection(new Set(isAllSelected ? [] : words))}
    />
  );
  return (
    <Screen
      hasList
      header={<StackHeader title="Import" isModal action={chooseButton} />}
      footer={renderFooter()}
    >
      <FlashList
        data={isOverLimit ? [] : items}
        getItemType={(item) => item.type}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <PreviewSummary preview={preview} onChangeColumn={onChangeColumn} />
            {hasChecklist ? (
              <SectionHeader
                title={`${formatNumber(selection.size)} of ${formatNumber(words.length)} selected`}
                action={selectAllButton}
              />
            ) : (
              <PreviewNotice preview={preview} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <PreviewRow
            item={item}
            isSelected={(word) => selection.has(word)}
            onToggle={toggleWord}
          />
        )}
      />
    </Screen>
  );
}

/** Explains why the preview has no checklist. */
function PreviewNotice({ preview }: { preview: ImportPreview }): ReactElement {
  if (preview.words.length === 0) {
    const { title, advice } = FILE_ERROR_MESSAGES.no_words;
    return <EmptyState icon="file-search-outline" title={title} message={advice} />;
  }
  if (preview.newWords.length === 0) {
    const message = "Every word in this file is already in your words.";
    return <EmptyState icon="check-all" title="Nothing new to add" message={message} />;
  }
  return (
    <EmptyState
      icon="file-multiple-outline"
      title={`Too many words (max ${MAX_IMPORT_WORD_COUNT})`}
      message={`This file has ${formatCount(preview.newWords.length, "new word")}. Add the first ${MAX_IMPORT_WORD_COUNT} now. Later, import it again for the next ones.`}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
