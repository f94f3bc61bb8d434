import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { LessonRecord } from "@/api/types";
import { CoverArt } from "@/components/ui/CoverArt";
import { Fill, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { type ColorName, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

interface LessonSummaryProps {
  lesson: LessonRecord;
  statusText: string;
  statusColor: ColorName;
  /** Shown below the status. */
  children?: ReactNode;
}

export function LessonSummary({
  lesson,
  statusText,
  statusColor,
  children,
}: LessonSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.summary}>
      {!isLargeText && <CoverArt id={lesson.id} wordCount={lesson.words.length} />}
      <Fill>
        <Text variant="label" numberOfLines={3}>
          {lesson.title}
        </Text>
        <Text variant="caption" color={statusColor}>
          {statusText}
        </Text>
        {children}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.md, paddingVertical: spacing.md },
});
