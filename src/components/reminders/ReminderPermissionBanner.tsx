import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useReminderPermission } from "@/hooks/useReminders";
import { useSettings } from "@/hooks/useSettings";

/** Offers reminders once the learner has words, and reports a denied permission. */
export function ReminderPermissionBanner({ hasWords }: { hasWords: boolean }): ReactElement | null {
  const { status, requestPermission, declineOffer, openSystemSettings } = useReminderPermission();
  const settings = useSettings();
  if (!settings || settings.maxRemindersPerDay === 0) return null;

  if (status === "denied") {
    return (
      <Banner
        icon="bell-off-outline"
        tone="warning"
        message="Notifications are off, so Earword can't remind you about your words."
      >
        <Button label="Open phone settings" isCompact onPress={openSystemSettings} />
      </Banner>
    );
  }
  if (status !== "unasked" || !hasWords) return null;
  return (
    <Banner
      icon="bell-outline"
      message="You remember words longer when you see them again at the right time. Can Earword remind you?"
    >
      <Button label="No, thanks" variant="soft" isCompact onPress={declineOffer} />
      <Button label="Remind me" isCompact onPress={requestPermission} />
    </Banner>
  );
}
