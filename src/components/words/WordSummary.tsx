import type { ReactElement } from "react";

import { Fill } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Word } from "@/domain/word";
import type { ColorName } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { usePendingMeaningText } from "./usePendingMeaningText";

/** A word above the start of its meaning, or of the reason why it has none yet. */
export function WordSummary({ word }: { word: Word }): ReactElement {
  const { text, color } = describeMeaning(word, usePendingMeaningText());
  const isLargeText = useIsLargeText();
  return (
    <Fill>
      <Text variant="word">{word.text}</Text>
      <Text variant="caption" color={color} numberOfLines={isLargeText ? 2 : 1}>
        {text}
      </Text>
    </Fill>
  );
}

function describeMeaning(word: Word, pendingText: string): { text: string; color: ColorName } {
  if (word.enrichStatus === "failed") {
    return { text: word.isUnknown ? "Check the spelling" : "Couldn't generate", color: "danger" };
  }
  const meaning = word.definition ?? word.gloss;
  if (meaning !== null) return { text: meaning, color: "textMuted" };
  return { text: pendingText, color: "accent" };
}
