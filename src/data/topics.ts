import topicsJson from "./topics.json";

export interface TopicWord {
  text: string;
  gloss: string;
  /** The index of the topic's sense in the word's dictionary entry. */
  senseIndex: number;
}

export interface Topic {
  id: string;
  title: string;
  /** A MaterialCommunityIcons name. */
  icon: string;
  words: TopicWord[];
}

export const TOPICS: Topic[] = topicsJson;
