import { addLocalDays, type LocalDate } from "@/domain/localDate";
import { getChartWeekStartDates, type LearnedWeek, type Streak } from "@/domain/progress";
import type { SqlExecutor } from "@/platform/adapters";

import { queryCount } from "./sqlHelpers";

/** A day without a review breaks the streak only once that day is over. */
export async function getStreak(sql: SqlExecutor, today: LocalDate): Promise<Streak> {
  const dayCount = await countConsecutiveReviewDays(sql, today);
  if (dayCount > 0) return { dayCount, includesToday: true };
  const yesterday = addLocalDays(today, -1);
  return { dayCount: await countConsecutiveReviewDays(sql, yesterday), includesToday: false };
}

/** Oldest week first. A word counts once in each week in which it moved to the learned stage. */
export async function getLearnedWeeks(sql: SqlExecutor, today: LocalDate): Promise<LearnedWeek[]> {
  const startDates = getChartWeekStartDates(today);
  // The first condition must match the expression of the index schedules_by_learned_date.
  const weeks = await sql.query<LearnedWeek>(
    `SELECT date(value, '-6 days', 'weekday 1') AS startDate, count(DISTINCT word_id) AS wordCount
     FROM schedules, json_each(schedule, '$.learnedDates')
     WHERE schedule ->> '$.learnedDates[#-1]' >= ?1 AND value >= ?1
       AND word_id NOT IN (SELECT id FROM words WHERE is_deleted = 1)
     GROUP BY startDate`,
    startDates.slice(0, 1),
  );
  return startDates.map(
    (startDate) =>
      weeks.find((week) => week.startDate === startDate) ?? { startDate, wordCount: 0 },
  );
}

/** Steps back from `lastDate` with one index lookup per day, to the first day without a review. */
function countConsecutiveReviewDays(sql: SqlExecutor, lastDate: LocalDate): Promise<number> {
  return queryCount(
    sql,
    `WITH RECURSIVE days (day) AS (
       VALUES (?)
       UNION ALL
       SELECT date(day, '-1 day') FROM days WHERE EXISTS (
         SELECT 1 FROM review_events AS event
         WHERE local_date = day AND type IN ('knew', 'forgot', 'listened') AND NOT EXISTS (
           SELECT 1 FROM review_events WHERE word_id = event.word_id AND target_event_id = event.id
         )
       )
     )
     SELECT count(*) - 1 FROM days`,
    [lastDate],
  );
}
