import type { SqlExecutor } from "@/platform/adapters";
import {
  DOWNLOAD_PREFERENCES,
  getReadyLessonIds,
  KNOWN_LESSON_IDS,
} from "@/storage/downloadRepository";
import { getValue, setValue } from "@/storage/valueRepository";

/**
 * Returns the lessons that became ready while automatic download was on. Each is returned once,
 * so a download that the learner removed does not come back.
 */
export async function claimNewLessonIds(sql: SqlExecutor): Promise<string[]> {
  const { isAutomatic } = await getValue(sql, DOWNLOAD_PREFERENCES);
  const storedIds = await getValue(sql, KNOWN_LESSON_IDS);
  if (!isAutomatic) {
    if (storedIds) await setValue(sql, KNOWN_LESSON_IDS, null);
    return [];
  }
  const readyIds = await getReadyLessonIds(sql);
  const knownIds = new Set(storedIds ?? readyIds);
  const newIds = readyIds.filter((lessonId) => !knownIds.has(lessonId));
  if (!storedIds || newIds.length > 0) await setValue(sql, KNOWN_LESSON_IDS, readyIds);
  return newIds;
}
