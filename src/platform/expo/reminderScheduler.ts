import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { NotificationPermission, ReminderScheduler } from "../reminderScheduler";
import { endLiveActivities, startLiveActivity, supportsLiveActivity } from "./liveActivity";

const ANDROID_CHANNEL_ID = "reminders";

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    supportsLiveActivity,
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSystemSettings: () => Linking.openSettings(),
    async schedule(wordId, fireAt, channel, content) {
      if (channel === "live_activity") return startLiveActivity(wordId, content);
      await Notifications.scheduleNotificationAsync({
        content: {
          title: content.wordText,
          body: "Do you remember what it means? Tap to check.",
          sound: true,
          data: { wordId },
        },
        trigger: buildTrigger(fireAt),
      });
    },
    cancelChannel: (channel) =>
      channel === "live_activity"
        ? endLiveActivities()
        : Notifications.cancelAllScheduledNotificationsAsync(),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await endLiveActivities();
    },
    async getPresentedWordIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => getWordId(notification) ?? []);
    },
    async dismissNotifications(wordIds) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        const wordId = getWordId(notification);
        if (wordId === null || !wordIds.includes(wordId)) continue;
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    },
    subscribeToTaps,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const isChannelEnabled = Platform.OS !== "android" || (await registerAndroidChannel());
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return isChannelEnabled ? "granted" : "denied";
  // Android 13 reports the status "denied" before the first request too.
  return canAskAgain ? "requestable" : "denied";
}

/** Idempotent. Resolves to false when the learner has turned the channel off. */
async function registerAndroidChannel(): Promise<boolean> {
  const channel = await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Word reminders",
    description: "Words that are due for a review",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

function buildTrigger(fireAt: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android") return { type: DATE, date: fireAt, channelId: ANDROID_CHANNEL_ID };
  // Without a time zone, the trigger follows the wall clock and stays in the window after travel.
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

function subscribeToTaps(listener: (wordId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The module retains the response, and the next subscription would report it again.
    Notifications.clearLastNotificationResponse();
    const wordId = getWordId(response.notification);
    const isTap = response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    if (isTap && wordId !== null) listener(wordId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}

/** Returns null for the app's other notifications, such as Android's media controls. */
function getWordId(notification: Notifications.Notification): string | null {
  const wordId = notification.request.content.data?.wordId;
  return typeof wordId === "string" ? wordId : null;
}
