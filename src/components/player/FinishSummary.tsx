import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CoverArt } from "@/components/ui/CoverArt";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatCount, formatSeconds } from "@/domain/formatting";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import type { CoverPalette } from "@/theme/coverPalettes";
import { radii, spacing } from "@/theme/tokens";

import { PlayerPill } from "./PlayerPill";

export function FinishSummary({ palette }: { palette: CoverPalette }): ReactElement | null {
  const navigation = useNavigation();
  const { playback } = useServices();
  const summary = usePlayback((state) => state.summary);
  if (!summary) return null;
  const { lesson, nextLesson } = summary;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.result}>
        <Icon name="check-circle" size={48} color="onCover" />
        <Text role="heading" variant="title" color="onCover">
          Lesson finished
        </Text>
        <Text color="onCoverMuted">
          You listened to {formatCount(lesson.words.length, "word")}. Well done.
        </Text>
        <Row isWrapping gap="sm" style={styles.words}>
          {lesson.words.map(({ wordId, headword }) => (
            <View key={wordId} style={[styles.word, { backgroundColor: palette.shade }]}>
              <Text variant="word" color="onCover">
                {headword}
              </Text>
            </View>
          ))}
        </Row>
      </View>
      <Card style={styles.actions}>
        {lesson.wordIds.length > 0 && (
          <Button
            label="Practise these words"
            icon="cards-outline"
            onPress={() => navigation.navigate("Review", { wordIds: lesson.wordIds })}
          />
        )}
        {nextLesson ? (
          <Touchable
            aria-label={`Play next lesson: ${nextLesson.title}`}
            onPress={() => playback.playLesson(nextLesson.id)}
          >
            <Row>
              <CoverArt id={nextLesson.id} wordCount={nextLesson.words.length} />
              <Fill>
                <Text variant="caption" color="textMuted">
                  Next lesson · {formatSeconds(nextLesson.durationSec ?? 0)}
                </Text>
                <Text variant="label">{nextLesson.title}</Text>
              </Fill>
              <Icon name="play-circle" size={36} color="accent" />
            </Row>
          </Touchable>
        ) : (
          <Button
            label="Create lesson"
            icon="waveform"
            variant="soft"
            onPress={() => navigation.navigate("CreateLesson")}
          />
        )}
      </Card>
      <View style={styles.replay}>
        <PlayerPill
          label="Listen again"
          icon="replay"
          palette={palette}
          onPress={() => playback.playLesson(lesson.id)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  result: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, padding: spacing.sm },
  words: { marginTop: spacing.md },
  word: {
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  actions: { gap: spacing.md },
  replay: { alignItems: "center" },
});
