import type { Reminder, ReminderChannel } from "@/domain/reminderPlan";

/** "requestable" means that the system would still show its permission dialog. */
export type NotificationPermission = "granted" | "requestable" | "denied";

export type ReminderContent = Pick<Reminder, "wordText" | "expiresAt">;

export interface ReminderScheduler {
  readonly supportsLiveActivity: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** A Live Activity starts at once, whatever `fireAt` is, and only in the foreground. */
  schedule(
    wordId: string,
    fireAt: Date,
    channel: ReminderChannel,
    content: ReminderContent,
  ): Promise<void>;
  /** Cancels the pending notifications, or ends the Live Activity. */
  cancelChannel(channel: ReminderChannel): Promise<void>;
  /** Cancels both channels and dismisses the presented notifications. */
  cancelAll(): Promise<void>;
  /** Returns the words of the notifications that the system is showing. */
  getPresentedWordIds(): Promise<string[]>;
  dismissNotifications(wordIds: string[]): Promise<void>;
  /** Also reports a tap from before the subscription, such as the one that launched the app. */
  subscribeToTaps(listener: (wordId: string) => void): () => void;
}
