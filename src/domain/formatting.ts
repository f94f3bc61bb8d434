import formatDuration from "format-duration";

import { countDaysBetween, type LocalDate } from "./localDate";
import { isDue, type Schedule, type Stage } from "./schedule";
import { MAX_WORD_LENGTH, MAX_WORD_TOKEN_COUNT, type WordViolation } from "./wordText";

export const STAGE_LABELS: Record<Stage, string> = {
  new: "New",
  learning: "Learning",
  learned: "Learned",
};

export const WORD_VIOLATION_MESSAGES: Record<WordViolation, string> = {
  empty: "Type a word first",
  invalid_characters: "Use only letters, spaces, hyphens and apostrophes",
  too_long: `Longer than ${MAX_WORD_LENGTH} letters`,
  too_many_tokens: `More than ${MAX_WORD_TOKEN_COUNT} words in one phrase`,
};

const NUMBER_FORMAT = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** For nouns with a regular plural: "1 word", "3 words". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatSeconds(seconds: number): string {
  return formatDuration(Math.max(0, seconds) * 1000);
}

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return "Due today";
  return dayCount === 1 ? "Tomorrow" : `In ${formatCount(dayCount, "day")}`;
}

export function describeSuggestionReason(schedule: Schedule, today: LocalDate): string {
  if (schedule.lapses > 0 && schedule.stage === "learning") {
    return `Forgotten ${["once", "twice"][schedule.lapses - 1] ?? `${schedule.lapses} times`}`;
  }
  return isDue(schedule, today) ? "Due today" : "New";
}

/** "candid, blunt and 5 more", where `totalCount` includes the words in `texts`. */
export function formatWordList(texts: string[], totalCount: number): string {
  const remainingCount = totalCount - texts.length;
  const parts = remainingCount > 0 ? [...texts, `${formatNumber(remainingCount)} more`] : texts;
  if (parts.length < 2) return parts.join("");
  return `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

/** "adjective · /ˈkændɪd/", or whichever part is known. */
export function formatGrammar(word: { partOfSpeech: string | null; ipa: string | null }): string {
  // U+2060 prevents a line break after the opening slash.
  return [word.partOfSpeech, word.ipa && `/\u2060${word.ipa}/`].filter(Boolean).join(" · ");
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSentence(text: string): string {
  return /[.!?。]["”]?$/.test(text) ? capitalize(text) : `${capitalize(text)}.`;
}
