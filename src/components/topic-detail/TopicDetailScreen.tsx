import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/Card";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { StackHeader } from "@/components/ui/Headers";
import { listContentStyle, Screen } from "@/components/ui/Screen";
import { type Topic, TOPICS } from "@/data/topics";
import { useCopyText } from "@/hooks/useCopyText";
import type { ScreenProps } from "@/navigation/routes";

import { TopicBanner } from "./TopicBanner";
import { TopicWordRow } from "./TopicWordRow";
import { useTopicWords } from "./useTopicWords";

export function TopicDetailScreen({ route }: ScreenProps<"TopicDetail">): ReactElement {
  const topic = TOPICS.find(({ id }) => id === route.params.topicId);
  if (topic) return <TopicWordList topic={topic} />;
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="shape-outline"
        title="Topic not found"
        message="Go back and open the Topics tab to see them all."
      />
    </Screen>
  );
}

function TopicWordList({ topic }: { topic: Topic }): ReactElement {
  const topicWords = useTopicWords(topic);
  const copyText = useCopyText();
  if (!topicWords) {
    return (
      <Screen header={<StackHeader />}>
        <LoadingState />
      </Screen>
    );
  }

  const { addWords, findSavedWord, isMakingLesson, makeLesson, savedCount } = topicWords;
  const addAllButton = savedCount < topic.words.length && (
    <Button label="Add all" variant="link" onPress={() => addWords(topic.words)} />
  );
  return (
    <Screen
      hasList
      header={<StackHeader action={addAllButton} />}
      footer={
        <Button
          label="Create lesson"
          icon="waveform"
          isBusy={isMakingLesson}
          onPress={makeLesson}
        />
      }
    >
      <FlashList
        data={topic.words}
        keyExtractor={(word) => word.text}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={<TopicBanner topic={topic} savedCount={savedCount} />}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={topic.words.length}>
            <TopicWordRow
              word={item}
              savedWordId={findSavedWord(item)?.id}
              onAdd={addWords}
              onCopy={copyText}
            />
          </CardRow>
        )}
      />
    </Screen>
  );
}
