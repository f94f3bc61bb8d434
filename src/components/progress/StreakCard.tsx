import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/domain/formatting";
import type { Streak } from "@/domain/progress";
import { radii, sizes } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";
import { useColors } from "@/theme/useTheme";

export function StreakCard({ streak }: { streak: Streak }): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const hasStreak = streak.dayCount > 0;
  const backgroundColor = hasStreak ? colors.learningFill : colors.background;
  return (
    <Card accessible>
      <Row>
        {!isLargeText && (
          <View style={[styles.badge, { backgroundColor }]}>
            <Icon name="fire" size={30} color={hasStreak ? "learningText" : "textMuted"} />
          </View>
        )}
        <Fill>
          <Text variant="heading">
            {hasStreak ? `${formatNumber(streak.dayCount)}-day streak` : "No streak yet"}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeNextStep(streak)}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

function describeNextStep({ dayCount, includesToday }: Streak): string {
  if (includesToday) return "Today counts. See you tomorrow!";
  return dayCount > 0 ? "One review today keeps it going." : "One review starts it.";
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.cover,
    height: sizes.cover,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
