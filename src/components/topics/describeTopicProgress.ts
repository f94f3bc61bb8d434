import type { Topic } from "@/data/topics";
import { formatCount } from "@/domain/formatting";

export function describeTopicProgress(topic: Topic, savedCount: number): string {
  const wordCountText = formatCount(topic.words.length, "word");
  if (savedCount === 0) return wordCountText;
  return `${wordCountText} · ${savedCount === topic.words.length ? "all" : savedCount}\u00a0saved`;
}
