import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { StackHeader } from "@/components/ui/Headers";
import { Headword } from "@/components/ui/Headword";
import { Fill, Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { formatGrammar, formatSentence } from "@/domain/formatting";
import type { Word } from "@/domain/word";
import { normalizeWordText } from "@/domain/wordText";
import { useDeleteWord, useWord } from "@/hooks/useWords";
import type { ScreenProps } from "@/navigation/routes";

import { EnrichmentCard } from "./EnrichmentCard";
import { MissingWordScreen } from "./MissingWordScreen";
import { OtherSensesCard } from "./OtherSensesCard";
import { PronunciationButton } from "./PronunciationButton";
import { ScheduleCard } from "./ScheduleCard";
import { UsageCards } from "./UsageCards";
import { useReplaceSpelling } from "./useReplaceSpelling";

/** The screen margins and the pronunciation button. */
const HEADWORD_RESERVED_WIDTH = 100;

export function WordDetailScreen({ route }: ScreenProps<"WordDetail">): ReactElement {
  const word = useWord(route.params.wordId);
  return word ? <WordDetail word={word} /> : <MissingWordScreen isLoading={word === undefined} />;
}

function WordDetail({ word }: { word: Word }): ReactElement {
  const navigation = useNavigation();
  const deleteWord = useDeleteWord();
  const replaceSpelling = useReplaceSpelling(word.id);
  const grammar = formatGrammar(word);

  const editButton = (
    <Button
      label="Edit"
      variant="link"
      onPress={() => navigation.navigate("EditWord", { wordId: word.id })}
    />
  );
  return (
    <Screen header={<StackHeader action={editButton} />}>
      <Row>
        <Fill>
          <Headword reservedWidth={HEADWORD_RESERVED_WIDTH}>{word.headword}</Headword>
          {grammar !== "" && <Text color="textMuted">{grammar}</Text>}
        </Fill>
        <PronunciationButton word={word} isProminent />
      </Row>
      {normalizeWordText(word.headword) !== word.normalized && (
        <Banner
          icon="swap-horizontal"
          message={`You saved “${word.text}”. The dictionary form is “${word.headword}”.`}
        >
          <Button
            label={`Save “${word.headword}” instead`}
            variant="link"
            isCompact
            onPress={() => replaceSpelling(word.headword)}
          />
        </Banner>
      )}
      {word.definition === null ? (
        <EnrichmentCard word={word} />
      ) : (
        <Card overline="Meaning">
          <Text variant="lead">{formatSentence(word.definition)}</Text>
        </Card>
      )}
      {word.note && (
        <Card overline="Your note">
          <Text>{word.note}</Text>
        </Card>
      )}
      {word.definition !== null && <UsageCards word={word} />}
      <OtherSensesCard word={word} />
      <ScheduleCard word={word} />
      <Button
        label="Delete word"
        variant="dangerLink"
        onPress={() => {
          deleteWord(word);
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
