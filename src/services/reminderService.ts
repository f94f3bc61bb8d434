import { createStore } from "zustand/vanilla";

import { toLocalDate } from "@/domain/localDate";
import {
  planLiveActivity,
  planNotifications,
  type Reminder,
  type ReminderChannel,
  type ReminderPlanInput,
} from "@/domain/reminderPlan";
import { MAX_REMINDERS_PER_DAY } from "@/domain/reminderWindow";
import { isDue } from "@/domain/schedule";
import type { Unsubscribe } from "@/platform/adapters";
import type { NotificationPermission, ReminderScheduler } from "@/platform/reminderScheduler";
import {
  getDeliveredNotifications,
  markDeliveredReminders,
  REMINDER_OFFER_ANSWER,
  replacePendingReminders,
} from "@/storage/reminderRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue, setValue } from "@/storage/valueRepository";
import { getSoonestDueWords, getWords } from "@/storage/wordQueries";

import { BackgroundTask, logUnexpectedError } from "./backgroundTask";
import type { BackgroundService, ServiceContext } from "./context";

/** Keeps rescheduling out of the tap that caused it, and merges a series of taps. */
export const RESCHEDULE_DELAY_MS = 500;

interface ReminderState {
  /** Null until the first check. */
  permission: NotificationPermission | null;
  /** The word of a tapped reminder, until its Review card opens. */
  tappedWordId: string | null;
}

export class ReminderService implements BackgroundService {
  readonly store = createStore<ReminderState>(() => ({ permission: null, tappedWordId: null }));
  private readonly task = new BackgroundTask(() => this.reschedule());
  private readonly scheduler: ReminderScheduler;
  /** Identifies the plan that the system holds for each channel. Unknown after a launch. */
  private readonly planKeys = new Map<ReminderChannel, string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {
    this.scheduler = context.adapters.reminderScheduler;
  }

  /** The first run also removes whatever an earlier learner left scheduled or presented. */
  start(): void {
    const { connectivity, database } = this.context;
    this.subscriptions = [
      connectivity.store.subscribe((state, previousState) => {
        if (state.isForeground === previousState.isForeground) return;
        // In the background, the system may have dropped the alarms or ended the Live Activity.
        if (state.isForeground) this.planKeys.clear();
        this.task.request();
      }),
      database.subscribe((scopes) => {
        if (!scopes.includes("words") && !scopes.includes("values")) return;
        // Android runs no timers in the background.
        if (this.isForeground) this.task.requestAfter(RESCHEDULE_DELAY_MS);
        else this.task.request();
      }),
      this.scheduler.subscribeToTaps((wordId) => {
        this.handleTap(wordId).catch(logUnexpectedError);
      }),
    ];
    this.task.request();
  }

  /** Leaves the reminders scheduled: this also runs when Android destroys the app's activity. */
  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  eraseData(): Promise<void> {
    return this.scheduler.cancelAll();
  }

  async requestPermission(): Promise<void> {
    await this.scheduler.requestPermission();
    await this.refreshPermission();
    await this.saveOfferAnswer("accepted");
  }

  declineOffer(): Promise<void> {
    return this.saveOfferAnswer("declined");
  }

  clearTap(): void {
    this.store.setState({ tappedWordId: null });
  }

  private get isForeground(): boolean {
    return this.context.connectivity.store.getState().isForeground;
  }

  private saveOfferAnswer(answer: "accepted" | "declined"): Promise<void> {
    return this.context.database.write(["values"], (sql) =>
      setValue(sql, REMINDER_OFFER_ANSWER, answer),
    );
  }

  /** Word ids derive from the user id, so another learner's word is never found. */
  private async handleTap(wordId: string): Promise<void> {
    const [word] = await this.context.database.read((sql) => getWords(sql, [wordId]));
    if (word) this.store.setState({ tappedWordId: wordId });
  }

  private async refreshPermission(): Promise<NotificationPermission> {
    const permission = await this.scheduler.getPermission();
    this.store.setState({ permission });
    return permission;
  }

  private async reschedule(): Promise<void> {
    const isGranted = (await this.refreshPermission()) === "granted";
    const input = await this.readPlanInput();
    await this.dismissObsoleteNotifications(input.now);
    await this.applyPlan("notification", isGranted ? planNotifications(input) : []);
    if (!this.scheduler.supportsLiveActivity) return;

    const liveActivity = isGranted ? planLiveActivity(input) : null;
    await this.applyPlan("live_activity", liveActivity ? [liveActivity] : []);
  }

  private readPlanInput(): Promise<ReminderPlanInput> {
    return this.context.database.write([], async (sql) => {
      const now = this.context.adapters.getNow();
      await markDeliveredReminders(sql, now);
      return {
        now,
        settings: await getValue(sql, SETTINGS),
        words: await getSoonestDueWords(sql, MAX_REMINDERS_PER_DAY),
        deliveredReminders: await getDeliveredNotifications(sql),
      };
    });
  }

  /** A notification is obsolete when its word is reviewed, deleted or another learner's. */
  private async dismissObsoleteNotifications(now: Date): Promise<void> {
    const presentedWordIds = await this.scheduler.getPresentedWordIds();
    const words = await this.context.database.read((sql) => getWords(sql, presentedWordIds));
    const dueWords = words.filter((word) => isDue(word.schedule, toLocalDate(now)));
    const dueWordIds = new Set(dueWords.map((word) => word.id));
    const obsoleteWordIds = presentedWordIds.filter((wordId) => !dueWordIds.has(wordId));
    if (obsoleteWordIds.length > 0) await this.scheduler.dismissNotifications(obsoleteWordIds);
  }

  private async applyPlan(channel: ReminderChannel, reminders: Reminder[]): Promise<void> {
    const planKey = JSON.stringify(
      reminders.map(({ wordId, expiresAt, fireAt }) => [wordId, expiresAt ?? fireAt]),
    );
    if (this.planKeys.get(channel) === planKey) return;
    this.planKeys.delete(channel);
    await this.scheduler.cancelChannel(channel);
    // iOS starts a Live Activity only in the foreground.
    if (channel === "live_activity" && !this.isForeground) return;

    // The rows come first, so that an interrupted run never leaves a reminder uncounted.
    const { adapters, database } = this.context;
    const rows = reminders.map((reminder) => ({ ...reminder, id: adapters.createId() }));
    await database.write([], (sql) => replacePendingReminders(sql, channel, rows));
    for (const { wordId, fireAt, wordText, expiresAt } of reminders) {
      await this.scheduler.schedule(wordId, fireAt, channel, { wordText, expiresAt });
    }
    this.planKeys.set(channel, planKey);
  }
}
