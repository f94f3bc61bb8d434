import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import type { WordFields } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { formatSentence } from "@/domain/formatting";
import type { Word } from "@/domain/word";
import { useServices } from "@/hooks/useServices";

export function OtherSensesCard({ word }: { word: Word }): ReactElement | null {
  const { toasts, words } = useServices();
  const updateWord = useMutation({
    mutationFn: (fields: WordFields) => words.updateWord(word.id, fields),
  });

  // The learner's edits describe the previous sense, so switching clears them; Undo restores them.
  function switchSense(newSenseIndex: number): void {
    const { senseIndex, editedDefinition, editedExamples } = word;
    const restoreSense = (): void =>
      updateWord.mutate({ senseIndex, editedDefinition, editedExamples });
    updateWord.mutate(
      { senseIndex: newSenseIndex, editedDefinition: null, editedExamples: null },
      { onSuccess: () => toasts.show("Meaning changed", { label: "Undo", onPress: restoreSense }) },
    );
  }

  const senses = word.entry?.senses ?? [];
  if (senses.length < 2) return null;
  return (
    <Card overline="Other meanings">
      {senses.map(
        (sense, senseIndex) =>
          senseIndex !== word.senseIndex && (
            <Row key={senseIndex}>
              <Fill>
                <Text variant="caption" color="textMuted">
                  {sense.partOfSpeech}
                </Text>
                <Text>{formatSentence(sense.definition)}</Text>
              </Fill>
              <Button
                label="Use"
                aria-label={`Use this meaning: ${sense.definition}`}
                variant="soft"
                isCompact
                onPress={() => switchSense(senseIndex)}
              />
            </Row>
          ),
      )}
    </Card>
  );
}
