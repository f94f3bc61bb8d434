import { addLocalDays, countDaysBetween, type LocalDate } from "./localDate";

export const CHART_WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

export interface Streak {
  dayCount: number;
  includesToday: boolean;
}

export interface LearnedWord {
  wordId: string;
  learnedDate: LocalDate;
}

export interface LearnedWeek {
  /** A Monday. */
  startDate: LocalDate;
  wordCount: number;
}

export function getChartStartDate(today: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addLocalDays(today, -daysSinceMonday - (CHART_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

/** Returns the chart's weeks, oldest first. A word counts once in each week. */
export function countLearnedByWeek(learnedWords: LearnedWord[], today: LocalDate): LearnedWeek[] {
  const chartStartDate = getChartStartDate(today);
  const wordIdSets = Array.from({ length: CHART_WEEK_COUNT }, () => new Set<string>());
  for (const { wordId, learnedDate } of learnedWords) {
    const weekIndex = Math.floor(countDaysBetween(chartStartDate, learnedDate) / DAYS_PER_WEEK);
    wordIdSets[weekIndex]?.add(wordId);
  }
  return wordIdSets.map((wordIds, weekIndex) => ({
    startDate: addLocalDays(chartStartDate, weekIndex * DAYS_PER_WEEK),
    wordCount: wordIds.size,
  }));
}
