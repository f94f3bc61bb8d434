import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Arcs } from "@/components/ui/CoverArt";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Topic } from "@/data/topics";
import { radii, spacing } from "@/theme/tokens";

import { describeTopicProgress } from "./describeTopicProgress";
import { useTopicColors } from "./useTopicColors";

const CARD_HEIGHT = 188;
const ARCS_SIZE = 104;

interface TopicCardProps {
  topic: Topic;
  index: number;
  savedCount: number;
  isFullWidth: boolean;
}

export const TopicCard = memo(function TopicCard(props: TopicCardProps) {
  const { topic, index, savedCount, isFullWidth } = props;
  const navigation = useNavigation();
  const { fill, content } = useTopicColors(index);
  return (
    <Touchable
      style={[
        styles.card,
        isFullWidth ? styles.fullWidth : styles.halfWidth,
        { backgroundColor: fill },
      ]}
      onPress={() => navigation.navigate("TopicDetail", { topicId: topic.id })}
    >
      <Arcs size={ARCS_SIZE} color={content} dotCount={4 + (index % 4)} opacity={0.7} />
      <Icon name={topic.icon as IconName} size={30} paletteColor={content} />
      <View>
        <Text variant="word" style={{ color: content }}>
          {topic.title}
        </Text>
        <Text variant="caption" style={{ color: content }}>
          {describeTopicProgress(topic, savedCount)}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,

    justifyContent: "flex-end",
    gap: spacing.sm,
    margin: spacing.md / 2,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,

    borderRadius: radii.card,
    overflow: "hidden",
  },
  fullWidth: { paddingTop: spacing.xxl },
  halfWidth: { minHeight: CARD_HEIGHT, paddingTop: spacing.xxl * 2 },
});
