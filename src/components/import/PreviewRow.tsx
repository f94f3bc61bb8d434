import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardRow } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Fill } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ImportedWord } from "@/domain/import/types";
import { sizes, spacing } from "@/theme/tokens";

import type { PreviewItem } from "./previewItems";

/** Keeps text layout fast for a line that fills most of the file. */
const MAX_EXCERPT_LENGTH = 200;

interface PreviewRowProps {
  item: PreviewItem;
  isSelected(word: ImportedWord): boolean;
  onToggle(word: ImportedWord): void;
}

export function PreviewRow({ item, isSelected, onToggle }: PreviewRowProps): ReactElement {
  if (item.type === "section") {
    return (
      <Text role="heading" variant="section" style={styles.section}>
        {item.title}
      </Text>
    );
  }
  return (
    <CardRow index={item.index} rowCount={item.rowCount}>
      {item.type === "word" ? (
        <WordCheckbox word={item.word} isChecked={isSelected(item.word)} onToggle={onToggle} />
      ) : (
        <View accessible style={styles.row}>
          <Fill>
            <Text numberOfLines={2}>{item.text.slice(0, MAX_EXCERPT_LENGTH)}</Text>
            <Text variant="caption" color="textMuted">
              {item.reason}
            </Text>
          </Fill>
        </View>
      )}
    </CardRow>
  );
}

interface WordCheckboxProps extends Pick<PreviewRowProps, "onToggle"> {
  word: ImportedWord;
  isChecked: boolean;
}

function WordCheckbox({ word, isChecked, onToggle }: WordCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onToggle(word)}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={26}
        color={isChecked ? "accent" : "textMuted"}
      />
      <Fill>
        <Text variant="word">{word.text}</Text>
        {word.note !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {word.note}
          </Text>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
