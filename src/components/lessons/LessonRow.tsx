import { useMutation } from "@tanstack/react-query";
import { memo, useState } from "react";

import type { LessonRecord } from "@/api/types";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { useServices } from "@/hooks/useServices";

import { FailedLesson } from "./FailedLesson";
import { GeneratingLesson } from "./GeneratingLesson";
import { ReadyLesson } from "./ReadyLesson";

export const LessonRow = memo(function LessonRow({ lesson }: { lesson: LessonRecord }) {
  const { lessons, toasts } = useServices();
  // A copy, not a flag: the list may reuse this row for another lesson while the dialog is open.
  const [lessonToDelete, setLessonToDelete] = useState<LessonRecord | null>(null);
  const { mutate: deleteLesson } = useMutation({
    mutationFn: (lessonId: string) => lessons.deleteLesson(lessonId),
    onMutate: () => setLessonToDelete(null),
    onSuccess: () => toasts.show("Lesson deleted. Your words are still saved."),
  });
  const askToDelete = (): void => setLessonToDelete(lesson);
  return (
    <>
      <SwipeToDelete itemId={lesson.id} onDelete={askToDelete}>
        {lesson.status === "generating" && (
          <GeneratingLesson lesson={lesson} onDelete={askToDelete} />
        )}
        {lesson.status === "ready" && <ReadyLesson lesson={lesson} onDelete={askToDelete} />}
        {lesson.status === "failed" && (
          <FailedLesson key={lesson.id} lesson={lesson} onRemove={() => deleteLesson(lesson.id)} />
        )}
      </SwipeToDelete>
      {lessonToDelete && (
        <ConfirmDialog
          title="Delete this lesson?"
          message={`“${lessonToDelete.title}” and its audio will be deleted on all your devices. Your words stay saved.`}
          confirmLabel="Delete"
          onConfirm={() => deleteLesson(lessonToDelete.id)}
          onCancel={() => setLessonToDelete(null)}
        />
      )}
    </>
  );
});
