import type { WordFields, WordRecord } from "@/api/types";

import { getWordContent, type Word, WORD_FIELD_LIMITS } from "./word";

export interface WordForm {
  spelling: string;
  definition: string;
  examples: string[];
  note: string;
}

export function buildWordForm(word: Word): WordForm {
  return {
    spelling: word.text,
    definition: word.definition ?? "",
    examples: word.examples,
    note: word.note ?? "",
  };
}

/**
 * Returns only the fields that the learner changed, so that edits from other devices survive.
 * A value equal to the dictionary's clears the edit, and so does an empty definition or note.
 */
export function getChangedFields(word: Word, form: WordForm): WordFields {
  const initialForm = buildWordForm(word);
  const original = getWordContent({ ...word, editedDefinition: null, editedExamples: null });
  const definition = collapseWhitespace(form.definition);
  const examples = form.examples.map(collapseWhitespace).filter((example) => example !== "");
  const note = form.note.trim();

  const fields: WordFields = {};
  if (definition !== initialForm.definition) {
    fields.editedDefinition = definition === original.definition ? null : definition || null;
  }
  if (!areListsEqual(examples, initialForm.examples)) {
    fields.editedExamples = areListsEqual(examples, original.examples) ? null : examples;
  }
  if (note !== initialForm.note) fields.note = note || null;
  return fields;
}

/**
 * Returns the fields that add the note and edits of `source` to `target`, or null if one word
 * cannot hold the text of both.
 */
export function mergeLearnerText(target: WordRecord, source: WordRecord): WordFields | null {
  const fields: WordFields = {};
  if (source.note && source.note !== target.note) {
    fields.note = target.note ? `${target.note}\n${source.note}` : source.note;
    if (fields.note.length > WORD_FIELD_LIMITS.noteLength) return null;
  }
  if (source.editedDefinition && source.editedDefinition !== target.editedDefinition) {
    if (target.editedDefinition) return null;
    fields.editedDefinition = source.editedDefinition;
  }
  const sourceExamples = source.editedExamples ?? [];
  const targetExamples = target.editedExamples ?? [];
  if (sourceExamples.length > 0 && !areListsEqual(sourceExamples, targetExamples)) {
    if (targetExamples.length > 0) return null;
    fields.editedExamples = sourceExamples;
  }
  return fields;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

function areListsEqual(left: string[], right: string[]): boolean {
  return left.length === right.length && left.every((text, index) => text === right[index]);
}
