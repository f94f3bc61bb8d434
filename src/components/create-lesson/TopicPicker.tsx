import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/Headers";
import type { IconName } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { type Topic, TOPICS, type TopicWord } from "@/data/topics";
import { useServices } from "@/hooks/useServices";

import type { WordSelection } from "./useWordSelection";
import { WordOption } from "./WordOption";

export function TopicPicker({ selection }: { selection: WordSelection }): ReactElement {
  const { words } = useServices();
  const [topic, setTopic] = useState<Topic | null>(null);
  const addWord = useMutation({
    mutationFn: (topicWord: TopicWord) => words.addWords([{ ...topicWord, source: "topic" }]),
    onSuccess: (_result, topicWord) => selection.add([words.getWordId(topicWord.text)]),
  });

  if (!topic) {
    return (
      <Card>
        {TOPICS.map((option) => (
          <ListItem
            key={option.id}
            icon={option.icon as IconName}
            title={option.title}
            onPress={() => setTopic(option)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader
        title={topic.title}
        action={
          <Button label="All topics" variant="link" isCompact onPress={() => setTopic(null)} />
        }
      />
      {topic.words.map((topicWord) => {
        const wordId = words.getWordId(topicWord.text);
        return (
          <WordOption
            key={wordId}
            text={topicWord.text}
            caption={topicWord.gloss}
            isSelected={selection.includes(wordId)}
            isDisabled={selection.isFull}
            onSelect={() => addWord.mutate(topicWord)}
            onDeselect={() => selection.remove(wordId)}
          />
        );
      })}
    </Card>
  );
}
