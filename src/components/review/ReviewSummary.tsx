import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { WordSummary } from "@/components/words/WordSummary";
import { formatCount } from "@/domain/formatting";
import { MAX_LESSON_WORD_COUNT } from "@/domain/lesson";
import type { AnsweredWord } from "@/hooks/useReviewRound";
import { useDueWords } from "@/hooks/useWords";
import type { ScreenProps } from "@/navigation/routes";

interface ReviewSummaryProps {
  header: ReactNode;
  answeredWords: AnsweredWord[];
}

export function ReviewSummary({ header, answeredWords }: ReviewSummaryProps): ReactElement {
  const navigation = useNavigation<ScreenProps<"Review">["navigation"]>();
  const dueCount = useDueWords(0)?.dueCount ?? 0;
  const forgottenWords = answeredWords.flatMap(({ word, answer }) =>
    answer === "forgot" ? word : [],
  );
  const knownCount = answeredWords.length - forgottenWords.length;
  const remainingText =
    dueCount > 0
      ? `${formatCount(dueCount, "word")} still to review.`
      : "Nothing more is due today.";

  function openCreateLesson(): void {
    const wordIds = forgottenWords.slice(0, MAX_LESSON_WORD_COUNT).map((word) => word.id);
    navigation.replace("CreateLesson", { wordIds });
  }

  const footer = (
    <>
      {dueCount > 0 && <Button label="Keep going" onPress={() => navigation.replace("Review")} />}
      <Button
        label="Done"
        variant={dueCount > 0 ? "surface" : "primary"}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon="check-bold"
        title={`You knew ${knownCount} of ${answeredWords.length}`}
        message={remainingText}
      />
      {forgottenWords.length > 0 && (
        <Card overline="Back tomorrow">
          {forgottenWords.map((word) => (
            <Row key={word.id}>
              <WordSummary word={word} />
            </Row>
          ))}
          <Button label="Create lesson" icon="waveform" variant="soft" onPress={openCreateLesson} />
        </Card>
      )}
    </Screen>
  );
}
