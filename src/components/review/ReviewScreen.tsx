import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { StackHeader } from "@/components/ui/Headers";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import type { Word } from "@/domain/word";
import { useReviewRound, useRoundWords } from "@/hooks/useReviewRound";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme/tokens";

import { AnswerButtons } from "./AnswerButtons";
import { ReviewCard } from "./ReviewCard";
import { ReviewSummary } from "./ReviewSummary";

export function ReviewScreen({ route }: ScreenProps<"Review">): ReactElement {
  const wordIds = route.params?.wordIds;
  // A reminder can change the parameters of the open screen, which starts a new round.
  const roundKey = `${route.key} ${wordIds}`;
  return <RoundLoader key={roundKey} roundKey={roundKey} wordIds={wordIds} />;
}

function RoundLoader(props: { roundKey: string; wordIds?: string[] }): ReactElement {
  const words = useRoundWords(props.roundKey, props.wordIds);
  if (words?.length) return <Round words={words} />;
  return (
    <Screen header={<StackHeader title="Review" isModal />}>
      {words ? (
        <EmptyState
          icon="cards-outline"
          title="Nothing to review"
          message="Save a word, and it will wait for you here when its meaning is ready."
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function Round({ words }: { words: Word[] }): ReactElement {
  const { currentWord, answeredWords, recordAnswer, undoAnswer } = useReviewRound(words);
  const [revealedWordId, setRevealedWordId] = useState<string | null>(null);
  const answeredCount = answeredWords.length;

  const header = (
    <>
      <StackHeader
        title={currentWord ? `${answeredCount + 1} of ${words.length}` : "Round finished"}
        isModal
        action={answeredCount > 0 && <Button label="Undo" variant="link" onPress={undoAnswer} />}
      />
      <View style={styles.progress}>
        <ProgressBar label="Round progress" fraction={answeredCount / words.length} />
      </View>
    </>
  );
  if (!currentWord) return <ReviewSummary header={header} answeredWords={answeredWords} />;

  const isRevealed = revealedWordId === currentWord.id;
  const revealMeaning = (): void => setRevealedWordId(currentWord.id);
  const footer = isRevealed ? (
    <AnswerButtons schedule={currentWord.schedule} onAnswer={recordAnswer} />
  ) : (
    <Button label="Show meaning" onPress={revealMeaning} />
  );
  return (
    <Screen header={header} footer={footer}>
      <ReviewCard
        key={currentWord.id}
        word={currentWord}
        isRevealed={isRevealed}
        onReveal={revealMeaning}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
