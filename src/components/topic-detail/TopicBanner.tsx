import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeTopicProgress } from "@/components/topics/describeTopicProgress";
import { useTopicColors } from "@/components/topics/useTopicColors";
import { Arcs } from "@/components/ui/CoverArt";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type Topic, TOPICS } from "@/data/topics";
import { radii, spacing } from "@/theme/tokens";

const ARCS_SIZE = 104;

export function TopicBanner(props: { topic: Topic; savedCount: number }): ReactElement {
  const { topic, savedCount } = props;
  const { fill, content } = useTopicColors(TOPICS.indexOf(topic));
  return (
    <>
      <View style={[styles.banner, { backgroundColor: fill }]}>
        <Arcs size={ARCS_SIZE} color={content} dotCount={7} opacity={0.6} />
        <Icon name={topic.icon as IconName} size={36} paletteColor={content} />
        <Text role="heading" variant="title" style={[styles.title, { color: content }]}>
          {topic.title}
        </Text>
        <Text style={{ color: content }}>{describeTopicProgress(topic, savedCount)}</Text>
      </View>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        Tap + to save a word. Hold it to copy.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.lg,
    paddingTop: spacing.xxl + spacing.lg,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  title: { marginTop: spacing.sm },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
