import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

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
    <Row isSpaced isWrapping gap="xs" style={styles.row}>
      <SpeedButton palette={palette} />
      <SleepTimerButton palette={palette} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
