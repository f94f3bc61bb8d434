import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { RemindersSection } from "@/components/reminders/RemindersSection";
import { StackHeader } from "@/components/ui/Headers";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { Screen } from "@/components/ui/Screen";

import { AccountSection } from "./AccountSection";
import { DownloadsSection } from "./DownloadsSection";
import { ExportSection } from "./ExportSection";
import { PlanSection } from "./PlanSection";
import { PlaybackSection } from "./PlaybackSection";
import { SettingsSection } from "./SettingsSection";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <PlanSection />
      <RemindersSection />
      <PlaybackSection />
      <DownloadsSection />
      <ExportSection />
      <AccountSection />
      <SettingsSection title="About">
        <ListItem
          title="Licences"
          accessory={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => navigation.navigate("Licences")}
        />
        <ListItem title="Version" subtitle={Constants.expoConfig?.version} />
      </SettingsSection>
    </Screen>
  );
}
