import type { ReactElement } from "react";

import { RemindersSection } from "@/components/reminders/RemindersSection";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";

import { AboutSection } from "./AboutSection";
import { AccountSection } from "./AccountSection";
import { DownloadsSection } from "./DownloadsSection";
import { ExportSection } from "./ExportSection";
import { PlanSection } from "./PlanSection";
import { PlaybackSection } from "./PlaybackSection";

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <PlanSection />
      <RemindersSection />
      <PlaybackSection />
      <DownloadsSection />
      <ExportSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
