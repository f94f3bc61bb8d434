import type { WordRecord } from "@/api/types";

import type { Schedule } from "./schedule";
import { normalizeWordText } from "./wordText";

const ENRICH_FAILURE_LIMIT = 3;

export const WORD_FIELD_LIMITS = {
  definitionLength: 500,
  exampleLength: 300,
  exampleCount: 5,
  noteLength: 500,
};

/** What the learner sees: the chosen sense with their edits applied. */
export interface WordContent {
  headword: string;
  partOfSpeech: string | null;
  ipa: string | null;
  definition: string | null;
  examples: string[];
  collocations: string[];
  usageNote: string | null;
}

export interface Word extends WordRecord, WordContent {
  normalized: string;
  /** True when the server knows no such word, as opposed to a failed request. */
  isUnknown: boolean;
  schedule: Schedule;
}

export function getWordContent(record: WordRecord): WordContent {
  const sense = record.entry?.senses[record.senseIndex] ?? record.entry?.senses[0];
  return {
    headword: record.entry?.headword ?? record.text,
    partOfSpeech: sense?.partOfSpeech ?? null,
    ipa: sense?.ipa ?? null,
    definition: record.editedDefinition ?? sense?.definition ?? null,
    examples: record.editedExamples ?? sense?.examples ?? [],
    collocations: sense?.collocations ?? [],
    usageNote: sense?.usageNote ?? null,
  };
}

export function buildWord(
  record: WordRecord,
  schedule: Schedule,
  enrichFailureCount: number,
): Word {
  const content = getWordContent(record);
  const isUnknown = record.enrichStatus === "failed";
  const hasFailed = isUnknown || enrichFailureCount >= ENRICH_FAILURE_LIMIT;
  const statusWithoutDefinition = hasFailed ? "failed" : "pending";
  return {
    ...record,
    ...content,
    normalized: normalizeWordText(record.text),
    enrichStatus: content.definition === null ? statusWithoutDefinition : "ready",
    isUnknown,
    schedule,
  };
}
