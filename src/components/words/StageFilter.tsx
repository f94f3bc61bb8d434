import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { Row } from "@/components/ui/Row";
import { formatNumber, STAGE_LABELS } from "@/domain/formatting";
import { type Stage, STAGES } from "@/domain/schedule";
import type { StageCounts } from "@/hooks/useWords";
import { spacing } from "@/theme/tokens";

interface StageFilterProps {
  counts: StageCounts;
  selectedStage: Stage | null;
  onSelect(stage: Stage | null): void;
}

export function StageFilter({ counts, selectedStage, onSelect }: StageFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label="Stage" gap="sm" style={styles.chips}>
        <ChoiceChip label="All" isSelected={!selectedStage} onPress={() => onSelect(null)} />
        {STAGES.map((stage) => (
          <ChoiceChip
            key={stage}
            label={`${STAGE_LABELS[stage]} ${formatNumber(counts[stage])}`}
            isSelected={stage === selectedStage}
            onPress={() => onSelect(stage)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
