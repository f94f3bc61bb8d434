import type { NotificationPermission, ReminderScheduler } from "@/platform/reminderScheduler";

const PERMISSION_KEY = "earword.notificationPermission";

/**
 * Writes the plan to the console's verbose level and delivers nothing. The permission is in
 * localStorage: set PERMISSION_KEY to "denied" to see the banner.
 */
export const browserReminderScheduler: ReminderScheduler = {
  supportsLiveActivity: false,
  async getPermission() {
    return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? "requestable";
  },
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, "granted"),
  async openSystemSettings() {
    // As if the learner granted the permission and then reopened the app.
    localStorage.setItem(PERMISSION_KEY, "granted");
    location.reload();
  },
  async schedule(wordId, fireAt, _channel, { wordText }) {
    const url = `${location.origin}/review?wordIds=${wordId}`;
    console.debug(`Reminder for "${wordText}" at ${fireAt.toLocaleString()}: ${url}`);
  },
  async cancelChannel() {},
  async cancelAll() {},
  getPresentedWordIds: async () => [],
  async dismissNotifications() {},
  subscribeToTaps: () => () => {},
};
