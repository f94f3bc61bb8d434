import { addLocalDays, toLocalDate } from "@/domain/localDate";
import type { DeliveredReminder, Reminder, ReminderChannel } from "@/domain/reminderPlan";
import { toLocalTime } from "@/domain/reminderWindow";
import type { SqlExecutor } from "@/platform/adapters";

import { insertRows } from "./sqlHelpers";
import type { StoredValue } from "./valueRepository";

/** Travel can move the local date back by up to two days. */
const RETENTION_DAYS = 2;

/** The learner's answer when the app offered reminders on this device. */
export const REMINDER_OFFER_ANSWER: StoredValue<"accepted" | "declined" | null> = {
  key: "reminderOfferAnswer",
  defaultValue: null,
};

/**
 * No system reports a delivery to a closed app, so a reminder counts once its time has passed.
 * After travel, Android follows the instant and iOS the wall clock: the earlier one counts.
 */
export async function markDeliveredReminders(sql: SqlExecutor, now: Date): Promise<void> {
  const today = toLocalDate(now);
  await sql.run("DELETE FROM reminders WHERE local_date < ?", [
    addLocalDays(today, -RETENTION_DAYS),
  ]);
  await sql.run(
    `UPDATE reminders SET delivered = 1
     WHERE NOT delivered AND (fire_at_ms <= ? OR (local_date, local_time) <= (?, ?))`,
    [now.getTime(), today, toLocalTime(now)],
  );
}

export function getDeliveredNotifications(sql: SqlExecutor): Promise<DeliveredReminder[]> {
  return sql.query(
    `SELECT word_id AS wordId, local_date AS localDate FROM reminders
     WHERE delivered AND channel = 'notification'`,
  );
}

export async function replacePendingReminders(
  sql: SqlExecutor,
  channel: ReminderChannel,
  reminders: (Reminder & { id: string })[],
): Promise<void> {
  await sql.run("DELETE FROM reminders WHERE NOT delivered AND channel = ?", [channel]);
  const rows = reminders.map((reminder) => ({
    id: reminder.id,
    word_id: reminder.wordId,
    channel,
    fire_at_ms: reminder.fireAt.getTime(),
    local_date: reminder.localDate,
    local_time: reminder.localTime,
    delivered: false,
  }));
  await insertRows(sql, "reminders", rows);
}
