import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";

import { hasStatus } from "@/api/errors";
import type { TargetMinutes } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { describeQuota } from "@/components/upgrade/describeQuota";
import { UpgradeSheet } from "@/components/upgrade/UpgradeSheet";
import { formatCount } from "@/domain/formatting";
import { MIN_LESSON_WORD_COUNT } from "@/domain/lesson";
import type { Word } from "@/domain/word";
import { describeError } from "@/hooks/queryClient";
import { useAccount } from "@/hooks/useAccount";
import { useIsOnline, useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/routes";
import type { LessonPlan } from "@/services/lessonService";

import { LengthPicker } from "./LengthPicker";
import { SelectedWordsCard } from "./SelectedWordsCard";
import { Suggestions } from "./Suggestions";
import { useWordSelection } from "./useWordSelection";
import { WordSourceSheet, type WordSourceView } from "./WordSourceSheet";

export function CreateLessonScreen({
  navigation,
  route,
}: ScreenProps<"CreateLesson">): ReactElement {
  const { adapters, lessons, toasts } = useServices();
  const isOnline = useIsOnline();
  const account = useAccount();
  const selection = useWordSelection(route.params?.wordIds ?? []);
  const [targetMinutes, setTargetMinutes] = useState<TargetMinutes>(10);
  const [openSheet, setOpenSheet] = useState<"wordSource" | "upgrade" | null>(null);
  const [sourceView, setSourceView] = useState<WordSourceView>("Add words");
  // A plan keeps its id, so tapping again after a lost response creates no second lesson.
  const lessonIdsByPlan = useRef(new Map<string, string>());

  const generate = useMutation({
    mutationFn(plan: LessonPlan) {
      const planKey = JSON.stringify(plan);
      const lessonId = lessonIdsByPlan.current.get(planKey) ?? adapters.createId();
      lessonIdsByPlan.current.set(planKey, lessonId);
      return lessons.createLesson(lessonId, plan);
    },
    onSuccess: () => navigation.popTo("Tabs", { screen: "Lessons" }),
    onError(error) {
      if (hasStatus(error, 402)) setOpenSheet("upgrade");
      else toasts.show(describeError(error));
    },
  });

  const readyWords = selection.words.filter((word) => word.enrichStatus === "ready");
  const plan = { wordIds: readyWords.map((word) => word.id), targetMinutes };
  const blockerText = describeBlocker(isOnline, selection.words);
  const footer = (
    <>
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
        {blockerText ?? describeQuota(account)}
      </Text>
      <Button
        label="Generate"
        disabled={blockerText !== null}
        isBusy={generate.isPending}
        onPress={() => generate.mutate(plan)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title="Create lesson" isModal />} footer={footer}>
      <SelectedWordsCard
        selection={selection}
        onOpenMenu={() => {
          setSourceView("Add words");
          setOpenSheet("wordSource");
        }}
      />
      <LengthPicker plan={plan} onChange={setTargetMinutes} />
      <Suggestions selection={selection} />
      <WordSourceSheet
        selection={selection}
        view={sourceView}
        isOpen={openSheet === "wordSource"}
        onChangeView={setSourceView}
        onClose={() => setOpenSheet(null)}
      />
      <UpgradeSheet isOpen={openSheet === "upgrade"} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}

function describeBlocker(isOnline: boolean, words: Word[]): string | null {
  if (!isOnline) return "You need a connection to create a lesson";
  const usableWords = words.filter((word) => word.enrichStatus !== "failed");
  const readyCount = usableWords.filter((word) => word.enrichStatus === "ready").length;
  if (readyCount >= MIN_LESSON_WORD_COUNT) return null;
  const missingCount = MIN_LESSON_WORD_COUNT - usableWords.length;
  if (missingCount <= 0) return "Waiting for the meanings of your words";
  return `Choose at least ${formatCount(missingCount, usableWords.length > 0 ? "more word" : "word")}`;
}
