import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatNumber, STAGE_LABELS } from "@/domain/formatting";
import { type Stage, STAGES } from "@/domain/schedule";
import { spacing } from "@/theme/tokens";

import { Row } from "./Row";
import { StageChip } from "./StageChip";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The word count of each stage. Each one opens the Words list for its stage. */
export function StageCountRow({ counts }: { counts: Record<Stage, number> }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      {STAGES.map((stage) => (
        <Touchable
          key={stage}
          aria-label={`${formatNumber(counts[stage])} ${STAGE_LABELS[stage]}`}
          onPress={() => navigation.navigate("Tabs", { screen: "Words", params: { stage } })}
          style={styles.column}
        >
          <Text variant="title" maxFontSizeMultiplier={1}>
            {formatNumber(counts[stage])}
          </Text>
          <StageChip stage={stage} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", gap: spacing.xs / 2 },
});
