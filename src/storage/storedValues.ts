import type { Account, SettingsRecord, WordRecord } from "@/api/types";

import type { StoredValue } from "./valueRepository";

/** Synced between devices: change them with `SettingsService.update`. */
export const SETTINGS: StoredValue<SettingsRecord> = {
  key: "settings",
  defaultValue: {
    reminderStart: "09:00",
    reminderEnd: "20:00",
    maxRemindersPerDay: 3,
    defaultSpeed: 1,
    autoplayNextLesson: false,
  },
};

/** The latest response of `GET /account`. */
export const ACCOUNT: StoredValue<Account | null> = { key: "account", defaultValue: null };

/**
 * The words that the server refused with `word_limit_reached`, latest refusal first. They are
 * copies, because a pull can replace a word's row with the server's older tombstone.
 */
export const REFUSED_WORDS: StoredValue<WordRecord[]> = {
  key: "refusedWords",
  defaultValue: [],
};

export const SYNC_CURSOR: StoredValue<{ epoch: string | null; revision: number }> = {
  key: "syncCursor",
  defaultValue: { epoch: null, revision: 0 },
};
