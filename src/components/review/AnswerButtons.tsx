import type { ReactElement } from "react";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatDueDate } from "@/domain/formatting";
import { applyReviewEvent, type ReviewAnswer, type Schedule } from "@/domain/schedule";
import { useToday } from "@/hooks/useToday";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

const ANSWERS = [
  { answer: "forgot", label: "Forgot", color: "text" },
  { answer: "knew", label: "Knew it", color: "onAccent" },
] as const;

interface AnswerButtonsProps {
  schedule: Schedule;
  onAnswer(answer: ReviewAnswer): void;
}

export function AnswerButtons({ schedule, onAnswer }: AnswerButtonsProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <Row>
      {ANSWERS.map(({ answer, label, color }) => {
        const { dueDate } = applyReviewEvent(schedule, { type: answer, atMs: 0, localDate: today });
        return (
          <Touchable
            key={answer}
            style={[styles.button, styles[answer]]}
            onPress={() => onAnswer(answer)}
          >
            <Text variant="label" color={color} isCentered>
              {label}
            </Text>
            <Text variant="small" color={color} isCentered>
              {formatDueDate(dueDate, today)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignSelf: "stretch",
    minHeight: sizes.button,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  forgot: { backgroundColor: colors.surface },
  knew: { backgroundColor: colors.accent },
}));
