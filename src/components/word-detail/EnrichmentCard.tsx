import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { usePendingMeaningText } from "@/components/words/usePendingMeaningText";
import { formatSentence } from "@/domain/formatting";
import type { Word } from "@/domain/word";
import { useServices } from "@/hooks/useServices";
import { useColors } from "@/theme/useTheme";

import { useReplaceSpelling } from "./useReplaceSpelling";

/** Replaces the meaning while enrichment is pending or after it has failed. */
export function EnrichmentCard({ word }: { word: Word }): ReactElement {
  return (
    <Card overline="Meaning">
      {word.gloss && <Text variant="lead">{formatSentence(word.gloss)}</Text>}
      {word.enrichStatus === "failed" ? <FailedEnrichment word={word} /> : <PendingEnrichment />}
    </Card>
  );
}

function PendingEnrichment(): ReactElement {
  const colors = useColors();
  const pendingText = usePendingMeaningText();
  return (
    <Row>
      <ActivityIndicator aria-label="Finding the meaning" color={colors.accent} />
      <Fill>
        <Text color="textMuted">{pendingText}</Text>
      </Fill>
    </Row>
  );
}

function FailedEnrichment({ word }: { word: Word }): ReactElement {
  const navigation = useNavigation();
  const { enrichment } = useServices();
  const replaceSpelling = useReplaceSpelling(word.id);
  const retry = useMutation({ mutationFn: () => enrichment.retry(word.id) });
  const hasSuggestions = word.spellingSuggestions.length > 0;
  const unknownWordText = hasSuggestions
    ? "We don't know this word. Did you mean one of these?"
    : "We don't know this word. Check the spelling, or write your own meaning.";
  return (
    <>
      <Row gap="sm">
        <Icon name="alert-circle-outline" color="danger" />
        <Fill>
          <Text variant="section" color="danger">
            Couldn&apos;t generate
          </Text>
        </Fill>
      </Row>
      <Text color="textMuted">
        {word.isUnknown ? unknownWordText : "We couldn't reach the dictionary. Please try again."}
      </Text>
      {hasSuggestions && (
        <Row gap="sm" isWrapping>
          {word.spellingSuggestions.map((suggestion) => (
            <Button
              key={suggestion}
              label={suggestion}
              isCompact
              onPress={() => replaceSpelling(suggestion)}
            />
          ))}
        </Row>
      )}
      <Row gap="sm" isWrapping>
        <Button label="Retry" variant="soft" isCompact onPress={() => retry.mutate()} />
        <Button
          label="Write a meaning"
          variant="neutral"
          isCompact
          onPress={() => navigation.navigate("EditWord", { wordId: word.id })}
        />
      </Row>
    </>
  );
}
