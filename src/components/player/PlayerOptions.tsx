import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PlayerDownloadButton } from "@/components/lessons/PlayerDownloadButton";
import { Row } from "@/components/ui/Row";
import type { CoverPalette } from "@/theme/coverPalettes";
import { spacing } from "@/theme/tokens";

import { SleepTimerButton } from "./SleepTimerButton";
import { SpeedButton } from "./SpeedButton";

interface PlayerOptionsProps {
  lessonId: string;
  palette: CoverPalette;
}

export function PlayerOptions({ lessonId, palette }: PlayerOptionsProps): ReactElement {
  return (
    <Row isSpaced gap="xs" style={styles.row}>
      <SpeedButton palette={palette} />
      <SleepTimerButton palette={palette} />
      <PlayerDownloadButton lessonId={lessonId} palette={palette} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
