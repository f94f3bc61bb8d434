import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AddWordsSheet } from "@/components/add-words/AddWordsSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { TabHeader } from "@/components/ui/Headers";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { formatCount } from "@/domain/formatting";
import { STAGES } from "@/domain/schedule";
import { sumStageCounts, useStageCounts } from "@/hooks/useWords";
import type { TabParamList } from "@/navigation/routes";
import { spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { StageFilter } from "./StageFilter";
import { WordList } from "./WordList";

type WordsScreenProps = BottomTabScreenProps<TabParamList, "Words">;

export function WordsScreen({ navigation, route }: WordsScreenProps): ReactElement {
  const counts = useStageCounts();
  const isLargeText = useIsLargeText();
  const [searchText, setSearchText] = useState("");
  const [isAddingWords, setIsAddingWords] = useState(false);
  const stage = STAGES.find((candidate) => candidate === route.params?.stage) ?? null;
  const wordCount = counts ? sumStageCounts(counts) : 0;
  const openAddWords = (): void => setIsAddingWords(true);

  const addButton = (
    <IconButton icon="plus" label="Add words" fill="surface" onPress={openAddWords} />
  );
  return (
    <Screen isTab hasList header={<TabHeader title="Words" action={addButton} />}>
      {!counts && <LoadingState />}
      {counts && wordCount === 0 && (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="book-open-variant-outline"
            title="No words yet"
            message="Every word that you save appears here, with its meaning."
          >
            <Button label="Add your first word" onPress={openAddWords} />
          </EmptyState>
        </ScrollView>
      )}
      {counts && wordCount > 0 && (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder={isLargeText ? "Search" : `Search ${formatCount(wordCount, "word")}`}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <StageFilter
            counts={counts}
            selectedStage={stage}
            onSelect={(newStage) => navigation.setParams({ stage: newStage ?? undefined })}
          />
          <WordList
            searchText={searchText}
            stage={stage}
            onClearStage={() => navigation.setParams({ stage: undefined })}
          />
        </>
      )}
      <AddWordsSheet isOpen={isAddingWords} onClose={() => setIsAddingWords(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  search: { paddingHorizontal: spacing.lg },
});
