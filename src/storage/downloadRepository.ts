import type { SqlExecutor } from "@/platform/adapters";

import type { StoredValue } from "./valueRepository";

export interface DownloadPreferences {
  isAutomatic: boolean;
  isWifiOnly: boolean;
}

export const DOWNLOAD_PREFERENCES: StoredValue<DownloadPreferences> = {
  key: "downloadPreferences",
  defaultValue: { isAutomatic: false, isWifiOnly: false },
};

/** The ids of the lessons that await a download, in request order. */
export const DOWNLOAD_REQUESTS: StoredValue<string[]> = {
  key: "downloadRequests",
  defaultValue: [],
};

/** The ready lessons that automatic download has seen. Null while it is off. */
export const KNOWN_LESSON_IDS: StoredValue<string[] | null> = {
  key: "knownLessonIds",
  defaultValue: null,
};

/** Maps each lesson that is not deleted, newest first, to its audio size (null until ready). */
export async function getAudioSizes(sql: SqlExecutor): Promise<Map<string, number | null>> {
  const rows = await sql.query<{ id: string; size_bytes: number | null }>(
    `SELECT id, record ->> 'audioSizeBytes' AS size_bytes FROM lessons
     WHERE NOT is_deleted ORDER BY created_at_ms DESC`,
  );
  return new Map(rows.map((row) => [row.id, row.size_bytes]));
}

/** Newest first. */
export async function getReadyLessonIds(sql: SqlExecutor): Promise<string[]> {
  const audioSizes = await getAudioSizes(sql);
  return [...audioSizes.keys()].filter((lessonId) => audioSizes.get(lessonId) !== null);
}
