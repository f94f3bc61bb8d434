import { parseISO } from "date-fns/parseISO";

import { addLocalDays, type LocalDate, toLocalDate } from "./localDate";
import {
  getReminderTimes,
  getWindowEnd,
  type LocalTime,
  type ReminderSettings,
  toLocalTime,
} from "./reminderWindow";
import { isDue, type Schedule } from "./schedule";

/** iOS discards an app's pending notifications beyond this count. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;
const PLANNED_DAY_COUNT = 14;
/** iOS rejects a trigger whose time passes while the plan is being scheduled. */
const MIN_LEAD_TIME_MS = 10_000;

export type ReminderChannel = "notification" | "live_activity";

export interface Reminder {
  wordId: string;
  wordText: string;
  channel: ReminderChannel;
  fireAt: Date;
  localDate: LocalDate;
  localTime: LocalTime;
  /** Only for a Live Activity: the end of the reminder window. */
  expiresAt?: Date;
}

export type DeliveredReminder = Pick<Reminder, "wordId" | "localDate">;

interface ReminderWord {
  id: string;
  text: string;
  definition: string | null;
  schedule: Schedule;
}

export interface ReminderPlanInput {
  now: Date;
  settings: ReminderSettings;
  /** In the order of their due dates. */
  words: ReminderWord[];
  deliveredReminders: DeliveredReminder[];
}

/**
 * Plans the notifications, in chronological order, on the assumption that the learner reviews
 * nothing: every review leads to a new plan. The plan starts on the first day with a due word.
 */
export function planNotifications(input: ReminderPlanInput): Reminder[] {
  const words = input.words.filter(hasDefinition);
  if (!words[0]) return [];
  const today = toLocalDate(input.now);
  const firstDate = isDue(words[0].schedule, today) ? today : words[0].schedule.dueDate;
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, index) => addLocalDays(firstDate, index))
    .flatMap((localDate) => planDay({ ...input, words }, localDate))
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}

/** A Live Activity cannot be scheduled, so it starts at `now` and expires with the window. */
export function planLiveActivity(input: ReminderPlanInput): Reminder | null {
  const { now, settings, words } = input;
  const word = words.find(hasDefinition);
  const expiresAt = getWindowEnd(settings, now);
  if (!word || !expiresAt || settings.maxRemindersPerDay === 0) return null;
  if (!isDue(word.schedule, toLocalDate(now))) return null;
  return { ...buildReminder(word, "live_activity", now), expiresAt };
}

function planDay(input: ReminderPlanInput, localDate: LocalDate): Reminder[] {
  const { now, settings, words, deliveredReminders } = input;
  const deliveredWordIds = deliveredReminders
    .filter((reminder) => reminder.localDate === localDate)
    .map((reminder) => reminder.wordId);
  const dueWords = words
    .filter((word) => isDue(word.schedule, localDate) && !deliveredWordIds.includes(word.id))
    .slice(0, Math.max(0, settings.maxRemindersPerDay - deliveredWordIds.length));
  return getReminderTimes(settings)
    .flatMap((localTime) => toInstant(localDate, localTime) ?? [])
    .filter((fireAt) => fireAt.getTime() - now.getTime() >= MIN_LEAD_TIME_MS)
    .flatMap((fireAt, index) => {
      const word = dueWords[index];
      return word ? buildReminder(word, "notification", fireAt) : [];
    });
}

/** Returns null for a time that the start of daylight saving skips. */
function toInstant(localDate: LocalDate, localTime: LocalTime): Date | null {
  const instant = parseISO(`${localDate}T${localTime}`);
  return toLocalTime(instant) === localTime ? instant : null;
}

function hasDefinition(word: ReminderWord): boolean {
  return word.definition !== null;
}

function buildReminder(word: ReminderWord, channel: ReminderChannel, fireAt: Date): Reminder {
  return {
    wordId: word.id,
    wordText: word.text,
    channel,
    fireAt,
    localDate: toLocalDate(fireAt),
    localTime: toLocalTime(fireAt),
  };
}
