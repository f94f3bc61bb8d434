import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { SKIP_INTERVAL_SEC } from "@/domain/listening";
import { getNextChapterStartSec } from "@/domain/transcript";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { sizes, spacing } from "@/theme/tokens";

import { useIsCompact } from "./playerLayout";
import { PlayPauseButton } from "./PlayPauseButton";

const SKIP_BUTTON_PROPS = { color: "onCover", size: sizes.button, iconSize: 40 } as const;
const CHAPTER_BUTTON_PROPS = { color: "onCover", iconSize: 30 } as const;

export function TransportControls({ lessonId }: { lessonId: string }): ReactElement {
  const { controls } = useServices().playback;
  const isCompact = useIsCompact();
  const hasNextChapter = usePlayback(
    (state) => getNextChapterStartSec(state.transcript.chapters, state.positionSec) !== null,
  );
  return (
    <Row isSpaced gap="xs" style={[styles.row, !isCompact && styles.spacious]}>
      <IconButton
        icon="skip-previous"
        label="Previous word"
        {...CHAPTER_BUTTON_PROPS}
        onPress={() => controls.seekToPreviousChapter()}
      />
      <IconButton
        icon="rewind-15"
        label={`Back ${SKIP_INTERVAL_SEC} seconds`}
        {...SKIP_BUTTON_PROPS}
        onPress={() => controls.skipBackward()}
      />
      <PlayPauseButton lessonId={lessonId} size={isCompact ? 64 : 80} />
      <IconButton
        icon="fast-forward-15"
        label={`Forward ${SKIP_INTERVAL_SEC} seconds`}
        {...SKIP_BUTTON_PROPS}
        onPress={() => controls.skipForward()}
      />
      <IconButton
        icon="skip-next"
        label="Next word"
        disabled={!hasNextChapter}
        {...CHAPTER_BUTTON_PROPS}
        onPress={() => controls.seekToNextChapter()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  spacious: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
