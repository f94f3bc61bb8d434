import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/Headers";
import { Text } from "@/components/ui/Text";
import { describeSuggestionReason } from "@/domain/formatting";
import { useToday } from "@/hooks/useToday";
import { useSuggestedWords } from "@/hooks/useWords";

import { SavedWordOptions } from "./SavedWordOptions";
import type { WordSelection } from "./useWordSelection";

const SUGGESTION_COUNT = 5;

export function Suggestions({ selection }: { selection: WordSelection }): ReactElement | null {
  const today = useToday();
  const words = useSuggestedWords(SUGGESTION_COUNT);
  if (!words) return null;
  const unselectedIds = words.map((word) => word.id).filter((id) => !selection.includes(id));
  const addAllButton = words.length > 1 && (
    <Button
      label="Add all"
      variant="link"
      isCompact
      disabled={unselectedIds.length === 0 || selection.isFull}
      onPress={() => selection.add(unselectedIds)}
    />
  );
  return (
    <Card>
      <SectionHeader title="Suggested for you" action={addAllButton} />
      <SavedWordOptions
        words={words}
        selection={selection}
        getCaption={(word) => describeSuggestionReason(word.schedule, today)}
      />
      {words.length === 0 && (
        <Text variant="caption" color="textMuted">
          No word is new, due or forgotten right now. Try some words from a topic.
        </Text>
      )}
    </Card>
  );
}
