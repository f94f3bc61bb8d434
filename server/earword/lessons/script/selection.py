"""Chooses the exercises that fill a lesson's target duration."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from functools import cache, partial
from uuid import UUID

from earword.lessons.script.arrangement import Arranger
from earword.lessons.script.lesson_plan import LessonPlan
from earword.lessons.script.lines import Exercise, ScriptLine
from earword.lessons.script.pace import MAX_SEC_PER_WORD
from earword.lessons.script.timing import GetSpeechSec, measure_line
from earword.lessons.script.word_plan import WordPlan

MAX_ENTRY_TEXT_USE_COUNT = 4
# Aiming slightly high centres the result, because the last exercise rarely fits exactly.
TARGET_OVERSHOOT_RATIO = 1.005
STAGE_WEIGHTS = {"new": 1.0, "learning": 0.8, "learned": 0.6}
LAPSED_WORD_WEIGHT = 1.1
WEIGHT_PER_LAPSE = 0.1
MAX_WEIGHTED_LAPSE_COUNT = 3


def build_script(plan: LessonPlan, get_speech_sec: GetSpeechSec) -> list[ScriptLine]:
    """Return the lines of the longest lesson that fits `plan.target_sec`."""
    selection = Selection(plan, get_speech_sec)
    selection.add_exercises_by_weight({item: item.coverage_exercises for item in plan.word_plans})
    selection.add_exercises_by_weight({item: item.practice_exercises for item in plan.word_plans})
    return selection.lines


class Selection:
    def __init__(self, plan: LessonPlan, get_speech_sec: GetSpeechSec) -> None:
        self._plan = plan
        # Each added exercise measures the whole script again.
        self._get_line_sec = cache(partial(measure_line, get_speech_sec=get_speech_sec))
        self._sec_by_exercise = {
            exercise: self._measure_exercise(exercise)
            for word_plan in plan.word_plans
            for exercise in word_plan.required_exercises
        }
        self._arrange_lines()

    def add_exercises_by_weight(self, candidates: Mapping[WordPlan, list[Exercise]]) -> None:
        """Take each next exercise from the word with the lowest ratio of duration to weight."""
        queues = {word_plan: list(queue) for word_plan, queue in candidates.items() if queue}
        while queues:
            word_plan = min(
                queues, key=lambda item: self._sec_by_word_id[item.word.word_id] / _get_weight(item)
            )
            self._add_exercise_if_allowed(word_plan, queues[word_plan].pop(0))
            if not queues[word_plan]:
                del queues[word_plan]

    def _add_exercise_if_allowed(self, word_plan: WordPlan, exercise: Exercise) -> None:
        exercise_sec = self._measure_exercise(exercise)
        word_sec = self._sec_by_word_id[word_plan.word.word_id]
        lesson_sec = sum(self._sec_by_word_id.values())
        if (
            (exercise.prerequisite is None or exercise.prerequisite in self._sec_by_exercise)
            and word_sec + exercise_sec <= MAX_SEC_PER_WORD
            and lesson_sec + exercise_sec <= self._plan.target_sec * TARGET_OVERSHOOT_RATIO
            and not self._exceeds_repetition_limit(exercise)
        ):
            self._sec_by_exercise[exercise] = exercise_sec
            self._arrange_lines()

    def _measure_exercise(self, exercise: Exercise) -> float:
        return sum(map(self._get_line_sec, exercise.lines))

    def _exceeds_repetition_limit(self, exercise: Exercise) -> bool:
        use_counts = Counter(line.entry_text for line in [*self.lines, *exercise.lines])
        return any(
            line.entry_text and use_counts[line.entry_text] > MAX_ENTRY_TEXT_USE_COUNT
            for line in exercise.lines
        )

    def _arrange_lines(self) -> None:
        """Rebuild the lines, because the transitions between exercises take time as well."""
        self.lines = Arranger(self._plan, self._sec_by_exercise, self._get_line_sec).arrange_lines()
        self._sec_by_word_id: dict[UUID | None, float] = defaultdict(float)
        for line in self.lines:
            self._sec_by_word_id[line.word_id] += self._get_line_sec(line)


def _get_weight(word_plan: WordPlan) -> float:
    word = word_plan.word
    if word.is_lapsed:
        return LAPSED_WORD_WEIGHT + WEIGHT_PER_LAPSE * min(word.lapses, MAX_WEIGHTED_LAPSE_COUNT)
    return STAGE_WEIGHTS[word.stage]
