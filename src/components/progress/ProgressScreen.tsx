import { type ReactElement, useState } from "react";

import { AddWordsSheet } from "@/components/add-words/AddWordsSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { TabHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { useProgress } from "@/hooks/useProgress";
import { sumStageCounts, useStageCounts } from "@/hooks/useWords";

import { LearnedWeeksCard } from "./LearnedWeeksCard";
import { StagesCard } from "./StagesCard";
import { StreakCard } from "./StreakCard";

export function ProgressScreen(): ReactElement {
  const [isAddingWords, setIsAddingWords] = useState(false);
  return (
    <Screen isTab header={<TabHeader title="Progress" />}>
      <ProgressContent onAddWords={() => setIsAddingWords(true)} />
      <AddWordsSheet isOpen={isAddingWords} onClose={() => setIsAddingWords(false)} />
    </Screen>
  );
}

function ProgressContent({ onAddWords }: { onAddWords(): void }): ReactElement {
  const counts = useStageCounts();
  const progress = useProgress();
  if (!counts || !progress) return <LoadingState />;
  if (sumStageCounts(counts) === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="Watch your words grow"
        message="Save and review words. Your streak and the words that you learn will appear here."
      >
        <Button label="Save a word" onPress={onAddWords} />
      </EmptyState>
    );
  }
  return (
    <>
      <StreakCard streak={progress.streak} />
      <StagesCard counts={counts} />
      <LearnedWeeksCard weeks={progress.weeks} />
    </>
  );
}
