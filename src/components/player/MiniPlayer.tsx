import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SKIP_INTERVAL_SEC } from "@/domain/listening";
import { usePlayback, usePlaybackPositionSec } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { type PlaybackState, selectNowPlaying } from "@/services/playback/playbackState";
import { getCoverPalette } from "@/theme/coverPalettes";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { CONTROL_FONT_SCALE_LIMIT } from "./playerLayout";
import { PROBLEM_TITLES } from "./PlayerNotice";
import { PlayPauseButton } from "./PlayPauseButton";

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_FONT_SCALE_LIMIT };

export function MiniPlayer(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { playback } = useServices();
  const { lesson, isPlaying, title, subtitle } = usePlayback((state) => ({
    lesson: state.lesson,
    isPlaying: state.isPlaying,
    title: selectNowPlaying(state)?.title,
    subtitle: selectSubtitle(state),
  }));
  if (!lesson) return null;
  const lessonId = lesson.id;
  return (
    <View style={[styles.bar, { backgroundColor: getCoverPalette(lessonId).primary }]}>
      <Touchable
        aria-label={`Open player: ${title}. ${subtitle}`}
        style={styles.text}
        onPress={() => navigation.navigate("Player", { lessonId, keepsPlaybackState: true })}
      >
        <Text variant="captionStrong" color="onCover" {...TEXT_PROPS}>
          {title}
        </Text>
        <Text variant="small" color="onCoverMuted" {...TEXT_PROPS}>
          {subtitle}
        </Text>
      </Touchable>
      {isPlaying ? (
        <IconButton
          icon="rewind-15"
          iconSize={28}
          label={`Back ${SKIP_INTERVAL_SEC} seconds`}
          color="onCover"
          onPress={() => playback.controls.skipBackward()}
        />
      ) : (
        <IconButton
          icon="close"
          label="Stop listening"
          color="onCover"
          onPress={() => playback.close()}
        />
      )}
      <PlayPauseButton lessonId={lessonId} size={sizes.touchTarget} isBare />
      <ProgressLine durationSec={lesson.durationSec ?? 0} />
    </View>
  );
}

function ProgressLine({ durationSec }: { durationSec: number }): ReactElement {
  const styles = useStyles();
  const percent = (usePlaybackPositionSec() / Math.max(1, durationSec)) * 100;
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function selectSubtitle(state: PlaybackState): string | undefined {
  if (state.problem) return PROBLEM_TITLES[state.problem];
  if (state.phase === "finished") return "Finished. Tap to practise.";
  return selectNowPlaying(state)?.subtitle;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.small,
  },
  text: { flex: 1, minHeight: sizes.cover, justifyContent: "center", paddingLeft: spacing.lg },
  progress: {
    position: "absolute",
    bottom: 0,
    left: 0,
    height: 3,
    backgroundColor: colors.onCover,
  },
}));
