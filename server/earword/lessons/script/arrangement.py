"""Orders the selected exercises in time, with each word's recalls at growing intervals."""

from collections.abc import Mapping
from dataclasses import dataclass
from itertools import cycle

from earword.lessons.script.lesson_plan import LessonPlan
from earword.lessons.script.lines import Exercise, ScriptLine, Slot
from earword.lessons.script.timing import GetLineSec
from earword.lessons.script.word_plan import WordPlan

FIRST_RECALL_DELAY_SEC = 25
SECOND_RECALL_DELAY_SEC = 120
# A question that comes sooner after its word was heard tests nothing.
MIN_RECALL_DELAY_SEC = 12
# A chapter is interrupted between these two groups only, and not for a brief second group.
EARLY_CHAPTER_SLOTS = (Slot.INTRODUCTION, Slot.PRONUNCIATION, Slot.MEANING, Slot.FIRST_EXAMPLE)
LATE_CHAPTER_SLOTS = (
    Slot.MORE_EXAMPLES,
    Slot.COLLOCATIONS,
    Slot.USAGE_NOTE,
    Slot.DIALOGUE,
    Slot.SAY_ALOUD,
)
MIN_RESUMED_SEC = 14
MIN_PRACTICE_SECTION_EXERCISE_COUNT = 3

WordLines = tuple[WordPlan, list[ScriptLine]]


@dataclass(frozen=True)
class PendingRecall:
    due_sec: float
    word_plan: WordPlan
    lines: list[ScriptLine]


class Arranger:
    def __init__(
        self,
        plan: LessonPlan,
        sec_by_exercise: Mapping[Exercise, float],
        get_line_sec: GetLineSec,
    ) -> None:
        """`sec_by_exercise` holds the selected exercises and their durations."""
        self._plan = plan
        self._get_line_sec = get_line_sec
        self._exercises = {
            word_plan: [exercise for exercise in word_plan.exercises if exercise in sec_by_exercise]
            for word_plan in plan.word_plans
        }
        self._quiz_end_sec = sum(
            sec for exercise, sec in sec_by_exercise.items() if exercise.slot is not Slot.RECAP
        )
        self._interruption_lines = cycle(plan.interruption_lines)
        self._lines: list[ScriptLine] = []
        self._elapsed_sec = 0.0
        self._last_heard_sec: dict[WordPlan, float] = {}
        self._pending_recalls: list[PendingRecall] = []

    def arrange_lines(self) -> list[ScriptLine]:
        plan = self._plan
        self._append_lines(plan.opening_lines)
        for word_plan in plan.word_plans:
            self._append_chapter(word_plan)
        self._append_mixed_sections()
        self._append_lines([plan.recap_heading])
        for word_plan in plan.word_plans:
            self._append_lines(self._get_lines(word_plan, Slot.RECAP))
        self._append_lines([plan.farewell_line])
        return self._lines

    def _append_chapter(self, word_plan: WordPlan) -> None:
        early_lines = self._get_lines(word_plan, *EARLY_CHAPTER_SLOTS)
        late_lines = self._get_lines(word_plan, *LATE_CHAPTER_SLOTS)
        if self._measure_lines(late_lines) < MIN_RESUMED_SEC:
            early_lines, late_lines = early_lines + late_lines, []
        self._interrupt_with_recalls(early_lines)
        self._append_lines(early_lines, word_plan)
        if late_lines:
            if self._interrupt_with_recalls(late_lines):
                self._append_lines([word_plan.resumption_line])
            self._append_lines(late_lines, word_plan)
        self._schedule_recalls(word_plan)

    def _schedule_recalls(self, word_plan: WordPlan) -> None:
        # Near the end the second recall moves forward, so that the final one is later still.
        half_remaining_sec = (self._quiz_end_sec - self._elapsed_sec) / 2
        second_delay_sec = min(SECOND_RECALL_DELAY_SEC, half_remaining_sec)
        for slot, delay_sec in (
            (Slot.FIRST_RECALL, FIRST_RECALL_DELAY_SEC),
            (Slot.SECOND_RECALL, max(second_delay_sec, 2 * FIRST_RECALL_DELAY_SEC)),
        ):
            if lines := self._get_lines(word_plan, slot):
                recall = PendingRecall(self._elapsed_sec + delay_sec, word_plan, lines)
                self._pending_recalls.append(recall)
        self._pending_recalls.sort(key=lambda recall: recall.due_sec)

    def _interrupt_with_recalls(self, next_lines: list[ScriptLine]) -> bool:
        """Ask the questions that are due before `next_lines`, and return whether there were any."""
        if self._find_due_recall(next_lines) is None:
            return False
        self._append_lines([next(self._interruption_lines)])
        while recall := self._find_due_recall(next_lines):
            self._append_recall(recall)
        return True

    def _find_due_recall(self, next_lines: list[ScriptLine]) -> PendingRecall | None:
        """Return a recall whose due time is nearer to now than to the end of `next_lines`."""
        threshold_sec = self._elapsed_sec + self._measure_lines(next_lines) / 2
        for recall in self._pending_recalls:
            if recall.due_sec <= threshold_sec and not self._is_recently_heard(recall.word_plan):
                return recall
        return None

    def _append_mixed_sections(self) -> None:
        practice = self._interleave_practice()
        has_practice_section = len(practice) >= MIN_PRACTICE_SECTION_EXERCISE_COUNT
        quiz = [
            (word_plan, lines)
            for word_plan in self._plan.quiz_order
            if (lines := self._get_lines(word_plan, Slot.FINAL_RECALL))
        ]
        if has_practice_section:
            self._append_lines([self._plan.practice_heading])
            self._append_practice(practice)
        if not has_practice_section or quiz:
            self._append_lines([self._plan.quiz_heading])
        if not has_practice_section:
            self._append_practice(practice)
        self._append_quiz(quiz)

    def _interleave_practice(self) -> list[WordLines]:
        """Spread each word's exercises evenly over the section."""
        positioned_exercises = []
        for word_index, (word_plan, exercises) in enumerate(self._exercises.items()):
            practice = [exercise for exercise in exercises if exercise.slot is Slot.PRACTICE]
            phase = (word_index + 0.5) / len(self._exercises)
            positioned_exercises += [
                ((index + phase) / len(practice), word_plan, exercise.lines)
                for index, exercise in enumerate(practice)
            ]
        positioned_exercises.sort(key=lambda item: item[0])
        return [(word_plan, lines) for _, word_plan, lines in positioned_exercises]

    def _append_practice(self, practice: list[WordLines]) -> None:
        while practice:
            word_plan, lines = min(practice, key=lambda item: self._rank_practice(*item))
            if recall := self._find_due_recall(lines):
                self._append_recall(recall)
            else:
                practice.remove((word_plan, lines))
                self._append_lines(lines, word_plan)

    def _rank_practice(self, word_plan: WordPlan, lines: list[ScriptLine]) -> tuple[bool, bool]:
        """Defer a word that was just heard or is about to be asked, and a repeated pattern."""
        previous_types = [line.line_type for line in self._lines[-len(lines) :]]
        is_same_pattern = previous_types == [line.line_type for line in lines]
        return self._is_recently_heard(word_plan) or self._is_due_soon(word_plan), is_same_pattern

    def _append_quiz(self, quiz: list[WordLines]) -> None:
        while quiz or self._pending_recalls:
            blocked_plans = {recall.word_plan for recall in self._pending_recalls}
            unblocked_items = [item for item in quiz if item[0] not in blocked_plans]
            eligible_items = [
                item for item in unblocked_items if not self._is_recently_heard(item[0])
            ]
            recall = self._find_due_recall(eligible_items[0][1] if eligible_items else [])
            if recall is None and not eligible_items and self._pending_recalls:
                recall = min(
                    self._pending_recalls, key=lambda item: self._last_heard_sec[item.word_plan]
                )
            if recall:
                self._append_recall(recall)
            else:
                word_plan, lines = (eligible_items or unblocked_items)[0]
                quiz.remove((word_plan, lines))
                self._append_lines(lines, word_plan)

    def _is_recently_heard(self, word_plan: WordPlan) -> bool:
        return self._elapsed_sec - self._last_heard_sec[word_plan] < MIN_RECALL_DELAY_SEC

    def _is_due_soon(self, word_plan: WordPlan) -> bool:
        return any(
            recall.word_plan is word_plan
            and recall.due_sec < self._elapsed_sec + 2 * FIRST_RECALL_DELAY_SEC
            for recall in self._pending_recalls
        )

    def _append_recall(self, recall: PendingRecall) -> None:
        self._pending_recalls.remove(recall)
        self._append_lines(recall.lines, recall.word_plan)

    def _append_lines(self, lines: list[ScriptLine], word_plan: WordPlan | None = None) -> None:
        self._lines += lines
        self._elapsed_sec += self._measure_lines(lines)
        if word_plan:
            self._last_heard_sec[word_plan] = self._elapsed_sec

    def _get_lines(self, word_plan: WordPlan, *slots: Slot) -> list[ScriptLine]:
        return [
            line
            for slot in slots
            for exercise in self._exercises[word_plan]
            if exercise.slot is slot
            for line in exercise.lines
        ]

    def _measure_lines(self, lines: list[ScriptLine]) -> float:
        return sum(map(self._get_line_sec, lines))
