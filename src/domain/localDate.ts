import { formatISO } from "date-fns/formatISO";

const MS_PER_DAY = 86_400_000;

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
