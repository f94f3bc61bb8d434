import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/Card";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { TabHeader } from "@/components/ui/Headers";
import { IconButton } from "@/components/ui/IconButton";
import { listContentStyle, Screen } from "@/components/ui/Screen";
import { useLatestLessons } from "@/hooks/useLessons";

import { DownloadSummary } from "./DownloadSummary";
import { LessonRow } from "./LessonRow";

// Playback saves its position every few seconds, and each save reads the loaded pages again.
const PAGE_SIZE = 40;

export function LessonsScreen(): ReactElement {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const lessons = useLatestLessons(limit);
  const openCreateLesson = (): void => navigation.navigate("CreateLesson");

  const createButton = (
    <IconButton icon="plus" label="New lesson" fill="surface" onPress={openCreateLesson} />
  );
  return (
    <Screen isTab hasList header={<TabHeader title="Lessons" action={createButton} />}>
      {!lessons && <LoadingState />}
      {lessons?.length === 0 && (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="headphones"
            title="No lessons yet"
            message="Choose 3 to 10 of your words. Earword turns them into a lesson that you can listen to anywhere."
          >
            <Button label="Create your first lesson" onPress={openCreateLesson} />
          </EmptyState>
        </ScrollView>
      )}
      {lessons && lessons.length > 0 && (
        <FlashList
          data={lessons}
          keyExtractor={(lesson) => lesson.id}
          getItemType={(lesson) => lesson.status}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReachedThreshold={1}
          onEndReached={() => {
            if (lessons.length === limit) setLimit(limit + PAGE_SIZE);
          }}
          ListHeaderComponent={DownloadSummary}
          renderItem={({ item, index }) => (
            <CardRow index={index} rowCount={lessons.length}>
              <LessonRow lesson={item} />
            </CardRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
