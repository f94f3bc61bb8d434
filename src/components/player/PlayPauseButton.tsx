import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { selectIsWaiting } from "@/services/playback/playbackState";
import { getCoverPalette } from "@/theme/coverPalettes";
import { radii } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

interface PlayPauseButtonProps {
  lessonId: string;
  size: number;
  /** A white icon instead of a white circle. */
  isBare?: boolean;
}

export function PlayPauseButton({ lessonId, size, isBare }: PlayPauseButtonProps): ReactElement {
  const { onCover } = useColors();
  const { playback } = useServices();
  const isPlaying = usePlayback((state) => state.lessonId === lessonId && state.isPlaying);
  const isWaiting = usePlayback(selectIsWaiting) && isPlaying;
  const color = isBare ? onCover : getCoverPalette(lessonId).primary;
  return (
    <Touchable
      aria-label={isPlaying ? "Pause" : "Play"}
      aria-busy={isWaiting}
      style={[
        styles.button,
        { width: size, height: size },
        !isBare && { backgroundColor: onCover },
      ]}
      onPress={() => (isPlaying ? playback.controls.pause() : playback.playLesson(lessonId))}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon
          name={isPlaying ? "pause" : "play"}
          size={size * (isBare ? 0.7 : 0.56)}
          paletteColor={color}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
