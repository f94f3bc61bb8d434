import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LessonRecord } from "@/api/types";
import { PlayPauseButton } from "@/components/player/PlayPauseButton";
import { Arcs } from "@/components/ui/CoverArt";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatSeconds } from "@/domain/formatting";
import { useLessonInProgress } from "@/hooks/useLessons";
import { usePlayback } from "@/hooks/usePlayback";
import { selectNowPlaying } from "@/services/playback/playbackState";
import { getCoverPalette } from "@/theme/coverPalettes";
import { radii, sizes, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

export function ContinueListeningCard(): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const lesson = useLessonInProgress();
  const playingTitle = usePlayback((state) =>
    state.lessonId === lesson?.id ? selectNowPlaying(state)?.title : undefined,
  );
  if (!lesson) return null;
  const title = playingTitle ?? lesson.title;
  return (
    <View style={[styles.card, { backgroundColor: getCoverPalette(lesson.id).primary }]}>
      <Arcs size={170} color={colors.onCover} dotCount={lesson.words.length} opacity={0.4} />
      <Row>
        <Touchable
          aria-label={`Continue listening: ${title}`}
          style={styles.text}
          onPress={() => navigation.navigate("Player", { lessonId: lesson.id })}
        >
          <Text variant="overline" color="onCoverMuted">
            Continue listening
          </Text>
          <Text variant="heading" color="onCover" numberOfLines={2}>
            {title}
          </Text>
        </Touchable>
        <PlayPauseButton lessonId={lesson.id} size={sizes.cover} />
      </Row>
      <LessonProgress lesson={lesson} />
    </View>
  );
}

function LessonProgress({ lesson }: { lesson: LessonRecord }): ReactElement {
  const durationSec = lesson.durationSec ?? 0;
  const positionSec = usePlayback((state) =>
    state.lesson?.id === lesson.id ? Math.floor(state.positionSec) : lesson.positionSec,
  );
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Lesson progress"
        fraction={positionSec / Math.max(1, durationSec)}
        color="onCover"
        trackColor="onCoverTrack"
      />
      <Row isSpaced>
        <Text variant="caption" color="onCoverMuted" style={styles.time}>
          {formatSeconds(positionSec)}
        </Text>
        <Text variant="caption" color="onCoverMuted" style={styles.time}>
          {formatSeconds(durationSec - positionSec)} left
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, overflow: "hidden", borderRadius: radii.card },
  text: { flex: 1, gap: spacing.sm },
  progress: { gap: spacing.sm },
  time: { fontVariant: ["tabular-nums"] },
});
