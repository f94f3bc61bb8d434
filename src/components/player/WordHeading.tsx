import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Headword } from "@/components/ui/Headword";
import { Text } from "@/components/ui/Text";
import { usePlayback } from "@/hooks/usePlayback";
import { selectNowPlaying } from "@/services/playback/playbackState";
import { spacing, textVariants } from "@/theme/tokens";

import { CONTROL_FONT_SCALE_LIMIT, useIsCompact } from "./playerLayout";

export function WordHeading(): ReactElement | null {
  const nowPlaying = usePlayback(selectNowPlaying);
  const isCompact = useIsCompact();
  if (!nowPlaying) return null;
  const maxVariant = isCompact ? "headword" : "display";
  return (
    <View style={[styles.heading, !isCompact && styles.spacious]}>
      <Text
        variant="overline"
        color="onCoverMuted"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      >
        {nowPlaying.overline}
      </Text>
      {/* A constant height keeps the transcript still when a longer word takes a smaller size. */}
      <View style={[styles.headword, { minHeight: textVariants[maxVariant].lineHeight }]}>
        <Headword color="onCover" maxVariant={maxVariant} reservedWidth={spacing.xl * 2}>
          {nowPlaying.headline}
        </Headword>
      </View>
      <Text
        color="onCoverMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={styles.detail}
      >
        {nowPlaying.detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  spacious: { paddingTop: spacing.xl, paddingBottom: spacing.lg },
  headword: { justifyContent: "center" },
  detail: { minHeight: textVariants.body.lineHeight },
});
