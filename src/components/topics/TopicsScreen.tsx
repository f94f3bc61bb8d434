import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { TabHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { TOPICS } from "@/data/topics";
import { useTopicSavedCounts } from "@/hooks/useTopics";
import { spacing } from "@/theme/tokens";

import { TopicCard } from "./TopicCard";

/** Below this width at the default text size, "Relationships" would break across lines. */
const MIN_TWO_COLUMN_WIDTH = 350;

export function TopicsScreen(): ReactElement {
  const savedCounts = useTopicSavedCounts();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  return (
    <Screen isTab hasList header={<TabHeader title="Topics" />}>
      <FlashList
        key={columnCount}
        data={TOPICS}
        extraData={savedCounts}
        numColumns={columnCount}
        keyExtractor={(topic) => topic.id}
        contentContainerStyle={styles.grid}
        renderItem={({ item, index }) => (
          <TopicCard
            topic={item}
            index={index}
            savedCount={savedCounts?.[index] ?? 0}
            isFullWidth={columnCount === 1}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.md },
});
