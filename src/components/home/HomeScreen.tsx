import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AddWordsSheet } from "@/components/add-words/AddWordsSheet";
import { ReminderPermissionBanner } from "@/components/reminders/ReminderPermissionBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { TabHeader } from "@/components/ui/Headers";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StageCountRow } from "@/components/ui/StageCountRow";
import { useClockValue } from "@/hooks/useToday";
import { sumStageCounts, useStageCounts } from "@/hooks/useWords";

import { ContinueListeningCard } from "./ContinueListeningCard";
import { DueWordsCard } from "./DueWordsCard";
import { LatestLessons } from "./LatestLessons";
import { QuickAddField } from "./QuickAddField";
import { SyncBanner } from "./SyncBanner";

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const greeting = useClockValue(getGreeting);
  const counts = useStageCounts();
  const [isAddingWords, setIsAddingWords] = useState(false);
  const hasWords = counts !== undefined && sumStageCounts(counts) > 0;

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label="Settings"
      fill="surface"
      onPress={() => navigation.navigate("Settings")}
    />
  );
  return (
    <Screen isTab header={<TabHeader title={greeting} action={settingsButton} />}>
      <QuickAddField />
      <SyncBanner />
      <ReminderPermissionBanner hasWords={hasWords} />
      <ContinueListeningCard />
      {counts && !hasWords && (
        <Card>
          <EmptyState
            icon="bookmark-plus-outline"
            title="Save your first word"
            message="Add a word that you met today. With three words, you can create your first lesson."
          >
            <Button label="Add words" onPress={() => setIsAddingWords(true)} />
            <Button
              label="Browse topics"
              variant="link"
              onPress={() => navigation.navigate("Tabs", { screen: "Topics" })}
            />
          </EmptyState>
        </Card>
      )}
      {hasWords && <DueWordsCard />}
      {counts && (
        <Card>
          <StageCountRow counts={counts} />
        </Card>
      )}
      <LatestLessons />
      {hasWords && (
        <Button
          label="Create lesson"
          icon="waveform"
          onPress={() => navigation.navigate("CreateLesson")}
        />
      )}
      <AddWordsSheet isOpen={isAddingWords} onClose={() => setIsAddingWords(false)} />
    </Screen>
  );
}

function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}
