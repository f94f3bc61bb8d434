import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/domain/formatting";
import { getColumnOptions } from "@/domain/import/extractWords";
import type { ImportPreview } from "@/services/wordFileService";
import { spacing } from "@/theme/tokens";

interface PreviewSummaryProps {
  preview: ImportPreview;
  onChangeColumn(columnIndex: number): void;
}

export function PreviewSummary({ preview, onChangeColumn }: PreviewSummaryProps): ReactElement {
  const columnOptions = getColumnOptions(preview.file);
  const { undecodableRowCount } = preview;
  return (
    <>
      <Card>
        <Row>
          <Icon name="file-document-outline" size={30} color="accent" />
          <Fill>
            <Text variant="label" numberOfLines={2}>
              {preview.fileName}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeCounts(preview)}
            </Text>
          </Fill>
        </Row>
        {columnOptions.length > 1 && (
          <>
            <Text variant="overline" color="textMuted" style={styles.columnLabel}>
              Column with the words
            </Text>
            <Row role="radiogroup" aria-label="Column with the English words" gap="sm" isWrapping>
              {columnOptions.map(({ columnIndex, label, isDefault }) => (
                <ChoiceChip
                  key={columnIndex}
                  label={label}
                  isSelected={
                    preview.columnIndex === null ? isDefault : preview.columnIndex === columnIndex
                  }
                  onPress={() => onChangeColumn(columnIndex)}
                />
              ))}
            </Row>
          </>
        )}
      </Card>
      {undecodableRowCount > 0 && (
        <Banner
          icon="alert-outline"
          tone="warning"
          message={`We can't read some letters in ${formatCount(undecodableRowCount, "row")}, so those words or notes are left out. To keep them, save the file as “CSV UTF-8” and choose it again.`}
        />
      )}
    </>
  );
}

function describeCounts(preview: ImportPreview): string {
  const duplicateCount = preview.savedWords.length + preview.repeatedWords.length;
  const skippedCount = preview.skippedRows.length;
  return [
    formatCount(preview.newWords.length, "new word"),
    duplicateCount > 0 && formatCount(duplicateCount, "duplicate"),
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
  ]
    .filter((count) => count !== false)
    .map((count) => count.replaceAll(" ", "\u00a0"))
    .join(" · ");
}

const styles = StyleSheet.create({
  columnLabel: { marginTop: spacing.sm },
});
