import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SettingsSection } from "@/components/settings/SettingsSection";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/domain/formatting";
import {
  addLocalMinutes,
  type LocalTime,
  MAX_REMINDERS_PER_DAY,
  type ReminderSettings,
} from "@/domain/reminderWindow";
import { useReminderPermission } from "@/hooks/useReminders";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { spacing } from "@/theme/tokens";

import { StepperItem } from "./StepperItem";

const TIME_STEP_MINUTES = 30;

const WINDOW_FIELDS = [
  { field: "reminderStart", title: "From", verb: "Start" },
  { field: "reminderEnd", title: "Until", verb: "End" },
] as const;

export function RemindersSection(): ReactElement | null {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, requestPermission, openSystemSettings } = useReminderPermission();
  if (!settings || status === "loading") return null;

  const limit = settings.maxRemindersPerDay;
  const isDenied = status === "denied";
  return (
    <SettingsSection title="Reminders">
      {status !== "granted" && (
        <ListItem
          icon="bell-off-outline"
          title="Turn on notifications"
          subtitle={isDenied ? "Opens your phone's settings" : "So that Earword can remind you"}
          accessory={<Icon name="chevron-right" color="textMuted" />}
          onPress={isDenied ? openSystemSettings : requestPermission}
        />
      )}
      <StepperItem
        title="Daily limit"
        value={limit}
        decrement={{ label: "Fewer reminders", value: limit > 0 ? limit - 1 : null }}
        increment={{
          label: "More reminders",
          value: limit < MAX_REMINDERS_PER_DAY ? limit + 1 : null,
        }}
        formatValue={(count) => (count === 0 ? "Off" : String(count))}
        onChange={(maxRemindersPerDay) => updateSettings({ maxRemindersPerDay })}
      />
      {WINDOW_FIELDS.map(({ field, title, verb }) => (
        <StepperItem
          key={field}
          title={title}
          value={settings[field]}
          decrement={{
            label: `${verb} reminders earlier`,
            value: addLocalMinutes(settings[field], -TIME_STEP_MINUTES),
          }}
          increment={{
            label: `${verb} reminders later`,
            value: addLocalMinutes(settings[field], TIME_STEP_MINUTES),
          }}
          formatValue={formatTime}
          onChange={(time) => updateSettings({ [field]: time })}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.summary}>
        {describeSettings(settings)}
      </Text>
    </SettingsSection>
  );
}

function formatTime(time: LocalTime): string {
  return time.replace(/^0/, "");
}

function describeSettings(settings: ReminderSettings): string {
  const { reminderStart, reminderEnd, maxRemindersPerDay } = settings;
  if (maxRemindersPerDay === 0) return "Reminders are off. Due words still appear on Home.";
  const limitText = `Up to ${formatCount(maxRemindersPerDay, "reminder")} a day`;
  if (reminderStart === reminderEnd) return `${limitText}, at any time of the day or night.`;
  const suffix = reminderEnd < reminderStart ? " the next day" : "";
  return `${limitText}, from ${formatTime(reminderStart)} until ${formatTime(reminderEnd)}${suffix}.`;
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
});
