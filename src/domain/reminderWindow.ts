import type { SettingsRecord } from "@/api/types";

export const MAX_REMINDERS_PER_DAY = 10;
const MINUTES_PER_DAY = 1440;
/** Without the exact-alarm permission, Android may deliver a notification up to an hour late. */
const DELIVERY_MARGIN_MINUTES = 60;

/** A wall-clock time, as `HH:MM`. String order is chronological order. */
export type LocalTime = string;

export type ReminderSettings = Pick<
  SettingsRecord,
  "reminderStart" | "reminderEnd" | "maxRemindersPerDay"
>;

export function toLocalTime(instant: Date): LocalTime {
  return formatMinuteOfDay(instant.getHours() * 60 + instant.getMinutes());
}

/** Wraps around midnight in both directions. */
export function addLocalMinutes(time: LocalTime, minuteCount: number): LocalTime {
  return formatMinuteOfDay(wrapMinutes(parseMinuteOfDay(time) + minuteCount));
}

/** Returns the times of one calendar day's reminders, spread evenly across the window. */
export function getReminderTimes(settings: ReminderSettings): LocalTime[] {
  const { reminderStart, maxRemindersPerDay } = settings;
  const windowMinutes = getWindowMinutes(settings);
  const usableMinutes = windowMinutes - Math.min(DELIVERY_MARGIN_MINUTES, windowMinutes / 2);
  const times = Array.from({ length: maxRemindersPerDay }, (_, index) =>
    addLocalMinutes(
      reminderStart,
      Math.floor(((index + 0.5) * usableMinutes) / maxRemindersPerDay),
    ),
  );
  return [...new Set(times)].sort();
}

/** Returns the end of the window that contains `now`, or null when `now` is outside the window. */
export function getWindowEnd(settings: ReminderSettings, now: Date): Date | null {
  const elapsedMinutes = countMinutesBetween(settings.reminderStart, toLocalTime(now));
  const remainingMinutes = getWindowMinutes(settings) - elapsedMinutes;
  if (remainingMinutes <= 0) return null;
  const windowEnd = new Date(now);
  // setMinutes works on the wall clock, so a daylight saving change does not shift the result.
  windowEnd.setMinutes(now.getMinutes() + remainingMinutes, 0, 0);
  return windowEnd > now ? windowEnd : null;
}

/** An end before the start is on the next day. An end equal to the start means the whole day. */
function getWindowMinutes({ reminderStart, reminderEnd }: ReminderSettings): number {
  return countMinutesBetween(reminderStart, reminderEnd) || MINUTES_PER_DAY;
}

function countMinutesBetween(startTime: LocalTime, endTime: LocalTime): number {
  return wrapMinutes(parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime));
}

function wrapMinutes(minuteCount: number): number {
  return ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function parseMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function formatMinuteOfDay(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}
