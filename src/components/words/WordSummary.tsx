import type { ReactElement } from "react";

import { Fill } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Word } from "@/domain/word";
import { useIsOnline } from "@/hooks/useServices";
import type { ColorName } from "@/theme/tokens";

/** A word above one line of its meaning, or of the reason why it has none yet. */
export function WordSummary({ word }: { word: Word }): ReactElement {
  const { text, color } = describeMeaning(word, useIsOnline());
  return (
    <Fill>
      <Text variant="word">{word.text}</Text>
      <Text variant="caption" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Fill>
  );
}

function describeMeaning(word: Word, isOnline: boolean): { text: string; color: ColorName } {
  if (word.enrichStatus === "failed") {
    return { text: word.isUnknown ? "Check the spelling" : "Couldn't generate", color: "danger" };
  }
  const meaning = word.definition ?? word.gloss;
  if (meaning !== null) return { text: meaning, color: "textMuted" };
  return { text: isOnline ? "Finding the meaning…" : "Waiting for a connection", color: "accent" };
}
