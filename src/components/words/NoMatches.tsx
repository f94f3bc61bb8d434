import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { STAGE_LABELS } from "@/domain/formatting";
import { findWordViolation } from "@/domain/wordText";
import { useServices } from "@/hooks/useServices";
import { describeAddResult } from "@/hooks/useWordEntry";
import type { WordFilter } from "@/storage/wordQueries";

interface NoMatchesProps extends WordFilter {
  onClearStage(): void;
}

export function NoMatches({ searchText, stage, onClearStage }: NoMatchesProps): ReactElement {
  const { toasts, words } = useServices();
  const text = searchText.trim();
  const addWord = useMutation({
    mutationFn: () => words.addWords([{ text, source: "manual" }]),
    onSuccess: (result) => toasts.show(describeAddResult(result)),
  });

  if (stage && text === "") {
    return (
      <EmptyState
        icon="stairs-up"
        title={`No words in ${STAGE_LABELS[stage]}`}
        message="Words start in New. Lessons and reviews move them to Learning, then to Learned."
      />
    );
  }
  if (stage) {
    return (
      <EmptyState
        icon="magnify"
        title={`No matches in ${STAGE_LABELS[stage]}`}
        message="The word may be in another stage."
      >
        <Button label="Search all words" variant="soft" onPress={onClearStage} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="magnify" title="No matches" message="Check the spelling, or add a new word.">
      {findWordViolation(text) === null && (
        <Button
          label={`Add “${text}”`}
          isBusy={addWord.isPending}
          onPress={() => addWord.mutate()}
        />
      )}
    </EmptyState>
  );
}
