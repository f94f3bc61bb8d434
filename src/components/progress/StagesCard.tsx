import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StageCountRow } from "@/components/ui/StageCountRow";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/domain/formatting";
import { STAGES } from "@/domain/schedule";
import { type StageCounts, sumStageCounts } from "@/hooks/useWords";
import { radii, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

export function StagesCard({ counts }: { counts: StageCounts }): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <Text role="heading" variant="section">
        {formatCount(sumStageCounts(counts), "word")}
      </Text>
      <Row aria-hidden gap="xs" style={styles.bar}>
        {STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
          <View
            key={stage}
            style={[
              styles.segment,
              { flexGrow: counts[stage], backgroundColor: colors[`${stage}Bar`] },
            ]}
          />
        ))}
      </Row>
      <StageCountRow counts={counts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: spacing.xs },
  segment: { height: spacing.md, minWidth: spacing.md, borderRadius: radii.pill },
});
