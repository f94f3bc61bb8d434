import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import type { LessonLine } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Fill } from "@/components/ui/Row";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { selectLineIndex } from "@/services/playback/playbackState";
import type { CoverPalette } from "@/theme/coverPalettes";
import { spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { TranscriptLine } from "./TranscriptLine";
import { useTranscriptFollowing } from "./useTranscriptFollowing";

/** The list moves a line at a time, so it needs few rows outside the viewport. */
const DRAW_DISTANCE = 100;
const FIXED_CONTENT_POSITION = { disabled: true };

export function TranscriptList({ palette }: { palette: CoverPalette }): ReactElement {
  const { controls, store } = useServices().playback;
  const lines = usePlayback((state) => state.transcript.lines);
  const [initialIndex] = useState(() => selectLineIndex(store.getState()) - 1);
  const listRef = useRef<FlashListRef<LessonLine>>(null);
  const { isFollowing, startFollowing, stopFollowing, handleLoad, handleScroll } =
    useTranscriptFollowing(listRef);

  const playLine = useCallback(
    (line: LessonLine) => {
      controls.playFrom(line.startSec);
      startFollowing();
    },
    [controls, startFollowing],
  );

  return (
    <Fill>
      <FlashList
        ref={listRef}
        testID="transcript"
        data={lines}
        renderItem={({ item, index }) => (
          <TranscriptLine
            line={item}
            index={index}
            highlightColor={palette.shade}
            onPress={playLine}
          />
        )}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onScrollBeginDrag={stopFollowing}
      />
      <EdgeFade edge="top" color={palette.primary} />
      <EdgeFade edge="bottom" color={palette.primary} />
      {!isFollowing && <FollowButton onPress={startFollowing} />}
    </Fill>
  );
}

function FollowButton({ onPress }: { onPress(): void }): ReactElement {
  const props = { label: "Back to current line", icon: "target", onPress } as const;
  return useIsLargeText() ? (
    <IconButton {...props} fill="surface" style={[styles.followButton, styles.corner]} />
  ) : (
    <Button {...props} variant="surface" isCompact style={styles.followButton} />
  );
}

function EdgeFade({ edge, color }: { edge: "top" | "bottom"; color: string }): ReactElement {
  const gradientId = `${edge}-${color.slice(1)}`;
  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={edge === "top" ? 1 : 0} />
            <Stop offset={1} stopColor={color} stopOpacity={edge === "top" ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  fade: { position: "absolute", left: 0, right: 0, height: spacing.lg, pointerEvents: "none" },
  followButton: { position: "absolute", bottom: spacing.sm, alignSelf: "center" },
  corner: { right: spacing.lg },
});
