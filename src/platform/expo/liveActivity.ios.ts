import { Platform } from "react-native";

import { darkColors, lightColors } from "@/theme/tokens";

import type { ReminderContent } from "../reminderScheduler";
import { dueWordActivity } from "./dueWordActivity";

/** The learner has turned Live Activities off in the system settings. */
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

export const supportsLiveActivity = Platform.OS === "ios" && !Platform.isPad;

export function startLiveActivity(wordId: string, { wordText, expiresAt }: ReminderContent): void {
  const props = { wordText, lightAccent: lightColors.accent, darkAccent: darkColors.accent };
  try {
    dueWordActivity.start(props, `earword://review?wordIds=${wordId}`, expiresAt);
  } catch (error) {
    if ((error as { code?: string }).code !== DISABLED_ERROR_CODE) throw error;
  }
}

/** Includes the activities that an earlier launch started. */
export async function endLiveActivities(): Promise<void> {
  await Promise.all(dueWordActivity.getInstances().map((activity) => activity.end("immediate")));
}
