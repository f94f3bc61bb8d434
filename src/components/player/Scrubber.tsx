import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatSeconds } from "@/domain/formatting";
import { usePlayback, usePlaybackPositionSec } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import type { CoverPalette } from "@/theme/coverPalettes";
import { sizes, spacing } from "@/theme/tokens";

import { CONTROL_FONT_SCALE_LIMIT } from "./playerLayout";
import { ScrubberTrack } from "./ScrubberTrack";

export function Scrubber({ palette }: { palette: CoverPalette }): ReactElement {
  const { controls } = useServices().playback;
  const positionSec = usePlaybackPositionSec();
  const durationSec = usePlayback((state) => state.lesson?.durationSec ?? 0);
  const chapters = usePlayback((state) => state.transcript.chapters);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const shownSec = dragSec ?? positionSec;
  return (
    <View style={styles.scrubber}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={positionSec}
        aria-valuetext={`${formatSeconds(positionSec)} of ${formatSeconds(durationSec)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "increment" ? controls.skipForward() : controls.skipBackward()
        }
      >
        <ScrubberTrack
          positionSec={positionSec}
          durationSec={durationSec}
          chapters={chapters}
          gapColor={palette.primary}
          onDrag={setDragSec}
          onSeek={(targetSec) => controls.seek(targetSec)}
        />
      </View>
      <Row isSpaced style={styles.labels}>
        <TimeLabel text={formatSeconds(shownSec)} textAlign="left" />
        <Touchable style={styles.repeatButton} onPress={() => controls.repeatLine()}>
          <Icon name="repeat-once" size={18} color="onCover" />
          <Text
            variant="captionStrong"
            color="onCover"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          >
            Repeat line
          </Text>
        </Touchable>
        <TimeLabel text={`−${formatSeconds(durationSec - shownSec)}`} textAlign="right" />
      </Row>
    </View>
  );
}

function TimeLabel(props: { text: string; textAlign: "left" | "right" }): ReactElement {
  return (
    <Text
      variant="caption"
      color="onCoverMuted"
      maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      style={[styles.time, { textAlign: props.textAlign }]}
    >
      {props.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.xl },
  labels: { marginTop: -spacing.sm, pointerEvents: "box-none" },
  time: { flex: 1, fontVariant: ["tabular-nums"] },
  repeatButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
