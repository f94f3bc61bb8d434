import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { usePlayback } from "@/hooks/usePlayback";
import { selectNowPlaying } from "@/services/playback/playbackState";
import { spacing } from "@/theme/tokens";

import { ChapterList } from "./ChapterList";
import { CONTROL_FONT_SCALE_LIMIT } from "./playerLayout";

export function PlayerHeader(): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = usePlayback((state) => selectNowPlaying(state)?.title);
  const hasChapters = usePlayback(
    (state) => state.phase !== "finished" && state.transcript.chapters.length > 0,
  );
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-down"
        iconSize={30}
        label="Close player"
        color="onCover"
        onPress={() => navigation.goBack()}
      />
      <Text
        variant="label"
        color="onCover"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="format-list-bulleted"
        label="Lesson parts"
        color="onCover"
        disabled={!hasChapters}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Lesson parts" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ChapterList onSelect={() => setIsSheetOpen(false)} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
});
