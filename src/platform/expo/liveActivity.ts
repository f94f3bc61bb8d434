import type { ReminderContent } from "../reminderScheduler";

// Android's variant, which keeps the SwiftUI layout out of its bundle. See liveActivity.ios.ts.

export const supportsLiveActivity = false;

export function startLiveActivity(wordId: string, _content: ReminderContent): void {
  throw new Error(`Cannot start a Live Activity for wordId ${wordId} on Android`);
}

export async function endLiveActivities(): Promise<void> {}
