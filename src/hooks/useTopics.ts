import { type Topic, TOPICS } from "@/data/topics";
import { normalizeWordText } from "@/domain/wordText";
import { getSavedTexts } from "@/storage/savedTextQueries";

import { useLocalQuery } from "./useLocalQuery";

/** The number of saved words in each topic, in the order of TOPICS. */
export function useTopicSavedCounts(): number[] | undefined {
  return useLocalQuery(["words"], ["topicSavedCounts"], async (sql) => {
    const textsByTopic = TOPICS.map(getNormalizedTexts);
    const savedTexts = await getSavedTexts(sql, textsByTopic.flat());
    return textsByTopic.map((texts) => texts.filter((text) => savedTexts.has(text)).length);
  });
}

function getNormalizedTexts(topic: Topic): string[] {
  return topic.words.map((word) => normalizeWordText(word.text));
}
