import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import type { Entry, LessonLine, WordRecord } from "@/api/types";

/** Words that the canned dictionary does not know, with their spelling suggestions. */
const MISSPELLINGS = new Map([["resiliant", ["resilient"]]]);
const HEADWORDS_BY_INFLECTION = new Map([["thriving", "thrive"]]);

export const SAMPLE_AUDIO = new Uint8Array(readFileSync(path.join(__dirname, "sample.m4a")));

export const SAMPLE_AUDIO_FIELDS = {
  durationSec: 12,
  audioSizeBytes: SAMPLE_AUDIO.byteLength,
  audioSha256: createHash("sha256").update(SAMPLE_AUDIO).digest("hex"),
};

export function buildSampleTranscript(firstWordId: string | null): LessonLine[] {
  return [
    { startSec: 0, text: "Welcome to your sample lesson.", wordId: null, lineType: "chapter" },
    { startSec: 3, text: "Here is your first word.", wordId: firstWordId, lineType: "chapter" },
    { startSec: 6, text: "Say it aloud after me.", wordId: firstWordId, lineType: "prompt" },
    { startSec: 9, text: "That is all for today.", wordId: null, lineType: "chapter" },
  ];
}

export function buildCannedEnrichment(text: string): Partial<WordRecord> {
  const spellingSuggestions = MISSPELLINGS.get(text);
  if (spellingSuggestions) return { enrichStatus: "failed", spellingSuggestions };
  const senses = (["adjective", "noun"] as const).map((partOfSpeech): Entry["senses"][number] => ({
    partOfSpeech,
    definition: `a sample ${partOfSpeech} meaning of ${text}`,
    examples: [`This sample sentence contains ${text}.`, `Here is ${text} in another sentence.`],
    collocations: [`really ${text}`],
    usageNote: null,
    dialogue: [],
    phonemes: null,
    ipa: "ˈsæmpəl",
  }));
  const headword = HEADWORDS_BY_INFLECTION.get(text) ?? text;
  return {
    enrichStatus: "ready",
    entry: { headword, source: "dictionary", senses, forms: [text] },
  };
}
