import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { findRecallQuestion } from "@/domain/transcript";
import { usePlayback } from "@/hooks/usePlayback";
import { type PlaybackState, selectLineIndex } from "@/services/playback/playbackState";
import type { CoverPalette } from "@/theme/coverPalettes";
import { useColors } from "@/theme/useTheme";

import { QuestionCard } from "./QuestionCard";
import { TranscriptList } from "./TranscriptList";

/** The lines around a recall question name its answer, so a card replaces all of them. */
export function TranscriptPane({ palette }: { palette: CoverPalette }): ReactElement {
  const colors = useColors();
  const content = usePlayback(selectContent);
  return (
    <View style={styles.pane}>
      {content === "loading" && <ActivityIndicator aria-label="Loading" color={colors.onCover} />}
      {content === "question" && <QuestionCard palette={palette} />}
      {content === "lines" && <TranscriptList palette={palette} />}
    </View>
  );
}

function selectContent(state: PlaybackState): "loading" | "question" | "lines" | null {
  const { lines } = state.transcript;
  if (lines.length === 0) return state.phase === "loading" ? "loading" : null;
  return findRecallQuestion(lines, selectLineIndex(state)) ? "question" : "lines";
}

const styles = StyleSheet.create({ pane: { flex: 1, justifyContent: "center" } });
