import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useLayoutEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Arcs } from "@/components/ui/CoverArt";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/routes";
import { getCoverPalette } from "@/theme/coverPalettes";
import { spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

import { FinishSummary } from "./FinishSummary";
import { PlayerHeader } from "./PlayerHeader";
import { PlayerNotice } from "./PlayerNotice";
import { PlayerOptions } from "./PlayerOptions";
import { Scrubber } from "./Scrubber";
import { TranscriptPane } from "./TranscriptPane";
import { TransportControls } from "./TransportControls";
import { WordHeading } from "./WordHeading";

/** Shows the service's current lesson, which moves on from the route's after automatic play. */
export function PlayerScreen({ navigation, route }: ScreenProps<"Player">): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { playback } = useServices();
  const { lessonId: routeLessonId, keepsPlaybackState } = route.params;
  const { lessonId, lesson, isMissing, isFinished } = usePlayback((state) => ({
    lessonId: state.lessonId ?? routeLessonId,
    lesson: state.lesson,
    isMissing: state.phase === "missing",
    isFinished: state.phase === "finished",
  }));

  useLayoutEffect(() => {
    if (keepsPlaybackState) playback.showLesson(routeLessonId);
    else playback.playLesson(routeLessonId);
  }, [playback, routeLessonId, keepsPlaybackState]);

  if (isMissing) {
    return (
      <Screen header={<StackHeader isModal />}>
        <EmptyState
          icon="headphones-off"
          title="This lesson isn't here"
          message="It was deleted, or it is not ready yet. Your words are still saved."
        >
          <Button
            label="See my lessons"
            onPress={() => navigation.popTo("Tabs", { screen: "Lessons" })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const palette = getCoverPalette(lessonId);
  const screenStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom + spacing.md,
    backgroundColor: palette.primary,
  };
  return (
    <View style={[styles.screen, screenStyle]}>
      {isFocused && <StatusBar style="light" />}
      <PlayerHeader />
      {isFinished ? (
        <FinishSummary palette={palette} />
      ) : (
        <>
          <WordHeading />
          <TranscriptPane key={lessonId} palette={palette} />
          <PlayerNotice />
          <Scrubber palette={palette} />
          <TransportControls lessonId={lessonId} />
          <PlayerOptions lessonId={lessonId} palette={palette} />
        </>
      )}
      <Arcs
        size={width * 0.7}
        color={colors.onCover}
        dotCount={lesson?.words.length ?? 0}
        opacity={0.25}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
