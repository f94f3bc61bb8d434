import type { LearnedWeek, Streak } from "@/domain/progress";
import { getLearnedWeeks, getStreak } from "@/storage/progressQueries";

import { useLocalQuery } from "./useLocalQuery";
import { useToday } from "./useToday";

export function useProgress(): { streak: Streak; weeks: LearnedWeek[] } | undefined {
  const today = useToday();
  return useLocalQuery(["words"], ["progress", today], async (sql) => ({
    streak: await getStreak(sql, today),
    weeks: await getLearnedWeeks(sql, today),
  }));
}
