import { WORD_VIOLATION_MESSAGES } from "../formatting";
import type { FileErrorCode, SkipReason } from "./types";

const UNREADABLE_TITLE = "Unreadable file";

export const FILE_ERROR_MESSAGES: Record<FileErrorCode, { title: string; advice: string }> = {
  too_large: {
    title: "File too large (max 1 MB)",
    advice: "Split it into smaller files, or keep only the words and their meanings.",
  },
  workbook: {
    title: UNREADABLE_TITLE,
    advice: "This is a spreadsheet. Open it, save it as “CSV UTF-8”, and choose the new file.",
  },
  pdf: {
    title: UNREADABLE_TITLE,
    advice: "This is a PDF. Copy its words into a text file, or paste them into “Add words”.",
  },
  document: {
    title: UNREADABLE_TITLE,
    advice: "This is a document. Open it, save it as plain text, and choose the new file.",
  },
  unreadable: {
    title: UNREADABLE_TITLE,
    advice: "Choose a CSV or text file. If it is one, save it again as “CSV UTF-8”.",
  },
  invalid_json: {
    title: UNREADABLE_TITLE,
    advice: "This JSON file is broken or not complete. Create it again, or use a CSV file.",
  },
  no_words: {
    title: "No words found",
    advice: "Put one English word or phrase on each line, or in a column named “word”.",
  },
};

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  ...WORD_VIOLATION_MESSAGES,
  empty: "No word in this column",
  detail: "More about the word above it",
  heading: "A title or heading",
  not_english: "Not an English word",
  prose: "A sentence or comment",
  undecodable: "Some letters can't be read. Save the file as “CSV UTF-8”",
};
