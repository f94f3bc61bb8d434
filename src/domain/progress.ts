import { addLocalDays, type LocalDate } from "./localDate";

const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 8;

export interface Streak {
  dayCount: number;
  includesToday: boolean;
}

export interface LearnedWeek {
  /** A Monday. */
  startDate: LocalDate;
  wordCount: number;
}

/** Returns the Mondays of the chart's weeks, oldest first. The last week contains `today`. */
export function getChartWeekStartDates(today: LocalDate): LocalDate[] {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % DAYS_PER_WEEK;
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    addLocalDays(today, -daysSinceMonday - (CHART_WEEK_COUNT - 1 - index) * DAYS_PER_WEEK),
  );
}
