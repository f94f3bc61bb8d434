import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/domain/formatting";
import type { LearnedWeek } from "@/domain/progress";

import { WeeklyChart } from "./WeeklyChart";

export function LearnedWeeksCard({ weeks }: { weeks: LearnedWeek[] }): ReactElement {
  return (
    <Card>
      <View>
        <Text role="heading" variant="section">
          Learned each week
        </Text>
        <Text variant="caption" color="textMuted">
          {summarizeWeeks(weeks)}
        </Text>
      </View>
      <WeeklyChart weeks={weeks} />
    </Card>
  );
}

function summarizeWeeks(weeks: LearnedWeek[]): string {
  const [currentCount = 0, ...earlierCounts] = weeks.map((week) => week.wordCount).reverse();
  const earlierMaxCount = Math.max(...earlierCounts);
  if (currentCount === 0) {
    return earlierMaxCount > 0
      ? "None yet this week"
      : "A word is Learned when you remember it for a few weeks. Keep reviewing!";
  }
  const summary = `${formatNumber(currentCount)} this week`;
  return currentCount > earlierMaxCount
    ? `${summary}, your best in ${weeks.length} weeks`
    : summary;
}
