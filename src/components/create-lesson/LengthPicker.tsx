import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import type { LessonEstimate, TargetMinutes } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { SectionHeader } from "@/components/ui/Headers";
import { Row } from "@/components/ui/Row";
import { formatCount } from "@/domain/formatting";
import { MIN_LESSON_WORD_COUNT } from "@/domain/lesson";
import { useIsOnline, useServices } from "@/hooks/useServices";
import type { LessonPlan } from "@/services/lessonService";

const LENGTHS = [
  { minutes: 5, caption: "Quick" },
  { minutes: 10, caption: "Standard" },
  { minutes: 15, caption: "In depth" },
] as const;

interface LengthPickerProps {
  plan: LessonPlan;
  onChange(targetMinutes: TargetMinutes): void;
}

export function LengthPicker({ plan, onChange }: LengthPickerProps): ReactElement {
  const { lessons } = useServices();
  const canEstimate = useIsOnline() && plan.wordIds.length >= MIN_LESSON_WORD_COUNT;
  const estimate = useQuery({
    queryKey: ["lessonEstimate", plan],
    queryFn: () => lessons.estimateLesson(plan),
    enabled: canEstimate,
    placeholderData: keepPreviousData,
    staleTime: 0,
  }).data;
  const shortfallText = canEstimate && estimate && describeShortfall(estimate, plan.targetMinutes);
  return (
    <>
      <SectionHeader title="Length" />
      <Row role="radiogroup" aria-label="Length" gap="sm">
        {LENGTHS.map(({ minutes, caption }) => (
          <ChoiceCard
            key={minutes}
            title={String(minutes)}
            unit="min"
            caption={caption}
            isSelected={minutes === plan.targetMinutes}
            onPress={() => onChange(minutes)}
          />
        ))}
      </Row>
      {shortfallText && <Banner icon="timer-sand" message={shortfallText} />}
    </>
  );
}

function describeShortfall(estimate: LessonEstimate, targetMinutes: number): string | null {
  const expectedMinutes = Math.max(1, Math.round(estimate.expectedDurationSec / 60));
  if (expectedMinutes >= targetMinutes) return null;
  const lengthText = `These words make about ${formatCount(expectedMinutes, "minute")}.`;
  if (estimate.additionalWordCount === 0) return lengthText;
  return `${lengthText} Add ${formatCount(estimate.additionalWordCount, "more word")} for a longer lesson.`;
}
