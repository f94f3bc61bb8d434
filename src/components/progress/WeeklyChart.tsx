import { Canvas, RoundedRect } from "@shopify/react-native-skia";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/domain/formatting";
import type { LocalDate } from "@/domain/localDate";
import type { LearnedWeek } from "@/domain/progress";
import { spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

const PLOT_HEIGHT = 168;
const EMPTY_PLOT_HEIGHT = 40;
const COUNT_LABEL_HEIGHT = 24;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const MAX_FONT_SCALE = 1.2;

export function WeeklyChart({ weeks }: { weeks: LearnedWeek[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / weeks.length;
  const maxCount = Math.max(...weeks.map((week) => week.wordCount));
  const plotHeight = maxCount > 0 ? PLOT_HEIGHT : EMPTY_PLOT_HEIGHT;
  const heightPerWord = (plotHeight - COUNT_LABEL_HEIGHT) / Math.max(1, maxCount);
  const bars = weeks.map((week, index) => {
    const color = index === weeks.length - 1 ? colors.learnedBar : colors.learnedBarMuted;
    return {
      ...week,
      color: week.wordCount > 0 ? color : colors.border,
      height: Math.max(MIN_BAR_HEIGHT, week.wordCount * heightPerWord),
      startsMonth: week.startDate.slice(0, 7) !== weeks[index - 1]?.startDate.slice(0, 7),
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeWeeks(weeks)}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Canvas style={{ position: "absolute", width, height: plotHeight }}>
          {bars.map((bar, index) => (
            <RoundedRect
              key={bar.startDate}
              x={index * columnWidth + spacing.xs}
              y={plotHeight - bar.height}
              width={columnWidth - spacing.sm}
              height={bar.height}
              r={Math.min(BAR_RADIUS, bar.height / 2)}
              color={bar.color}
            />
          ))}
        </Canvas>
      )}
      {bars.map((bar) => (
        <View key={bar.startDate} style={styles.column}>
          <View
            style={[styles.plot, { height: plotHeight, paddingBottom: bar.height + spacing.xs }]}
          >
            <Text variant="smallStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
              {formatNumber(bar.wordCount)}
            </Text>
          </View>
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
            {formatDate(bar.startDate, { day: "numeric" })}
            {bar.startsMonth && `\n${formatDate(bar.startDate, { month: "short" })}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString("en-US", { ...options, timeZone: "UTC" });
}

/** The text alternative, newest week first. */
function describeWeeks(weeks: LearnedWeek[]): string {
  const sentences = [...weeks].reverse().map(({ startDate, wordCount }, index) => {
    const dateText = formatDate(startDate, { month: "long", day: "numeric" });
    return `${index === 0 ? "This week" : `Week of ${dateText}`}: ${formatCount(wordCount, "word")}.`;
  });
  return `Chart of words learned. ${sentences.join(" ")}`;
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.sm },
  plot: { justifyContent: "flex-end" },
});
