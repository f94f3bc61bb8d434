import type { ReminderChannel } from "@/domain/reminderPlan";
import type {
  NotificationPermission,
  ReminderContent,
  ReminderScheduler,
} from "@/platform/reminderScheduler";

interface ScheduledReminder extends ReminderContent {
  wordId: string;
  fireAt: Date;
}

/** Presents each notification when the fake clock reaches it, also while the app is closed. */
export class FakeReminderScheduler implements ReminderScheduler {
  supportsLiveActivity = false;
  permission: NotificationPermission = "granted";
  /** The permission after the system dialog. */
  dialogResult: NotificationPermission = "granted";
  liveActivity: ScheduledReminder | null = null;
  readonly calls: string[] = [];
  private notifications: (ScheduledReminder & { isDismissed?: boolean })[] = [];
  private tapListener: ((wordId: string) => void) | null = null;
  private unreportedWordId: string | null = null;

  get pendingNotifications() {
    return this.notifications.filter(({ fireAt }) => fireAt.getTime() > Date.now());
  }

  get deliveredNotifications() {
    return this.notifications.filter(({ fireAt }) => fireAt.getTime() <= Date.now());
  }

  get presentedNotifications() {
    return this.deliveredNotifications.filter(({ isDismissed }) => !isDismissed);
  }

  tapNotification(wordId: string) {
    if (this.tapListener) this.tapListener(wordId);
    else this.unreportedWordId = wordId;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push("requestPermission");
    this.permission = this.dialogResult;
  }

  async openSystemSettings() {
    this.calls.push("openSystemSettings");
  }

  async schedule(wordId: string, fireAt: Date, channel: ReminderChannel, content: ReminderContent) {
    this.calls.push("schedule");
    const reminder = { wordId, fireAt, ...content };
    if (channel === "live_activity") this.liveActivity = reminder;
    else this.notifications.push(reminder);
  }

  async cancelChannel(channel: ReminderChannel) {
    this.calls.push("cancelChannel");
    if (channel === "live_activity") this.liveActivity = null;
    else this.notifications = this.deliveredNotifications;
  }

  async cancelAll() {
    this.calls.push("cancelAll");
    this.liveActivity = null;
    this.notifications = [];
  }

  async getPresentedWordIds() {
    return this.presentedNotifications.map(({ wordId }) => wordId);
  }

  async dismissNotifications(wordIds: string[]) {
    for (const notification of this.presentedNotifications) {
      notification.isDismissed = wordIds.includes(notification.wordId);
    }
  }

  subscribeToTaps(listener: (wordId: string) => void) {
    this.tapListener = listener;
    if (this.unreportedWordId !== null) listener(this.unreportedWordId);
    this.unreportedWordId = null;
    return () => void (this.tapListener = null);
  }
}
