"""Chooses the exercises that fill a lesson's target duration."""

from collections import Counter
from collections.abc import Mapping

from earword.lessons.script.arrangement import Arranger
from earword.lessons.script.lesson_plan import LessonPlan
from earword.lessons.script.lines import Exercise, ScriptLine
from earword.lessons.script.pace import MAX_SEC_PER_WORD
from earword.lessons.script.timing import GetSpeechSec, measure_lines
from earword.lessons.script.word_plan import WordPlan

MAX_ENTRY_TEXT_USE_COUNT = 4
# Aiming slightly high centres the result, because the last exercise rarely fits exactly.
TARGET_OVERSHOOT_RATIO = 1.005
STAGE_WEIGHTS = {"new": 1.0, "learning": 0.8, "learned": 0.6}
LAPSED_WORD_WEIGHT = 1.1
WEIGHT_PER_LAPSE = 0.1
MAX_WEIGHTED_LAPSE_COUNT = 3


def build_script(plan: LessonPlan, get_speech_sec: GetSpeechSec) -> list[ScriptLine]:
    """Return the lines of the fullest lesson that fits `plan.target_sec`."""
    selection = Selection(plan, get_speech_sec)
    selection.add_fairly({item: item.coverage_exercises for item in plan.word_plans})
    selection.add_fairly({item: item.practice_exercises for item in plan.word_plans})
    return selection.lines


class Selection:
    def __init__(self, plan: LessonPlan, get_speech_sec: GetSpeechSec) -> None:
        self._plan = plan
        self._get_speech_sec = get_speech_sec
        self._exercises = [
            exercise for word_plan in plan.word_plans for exercise in word_plan.required_exercises
        ]
        self.lines = self._arrange(self._exercises)

    def add_fairly(self, candidates: Mapping[WordPlan, list[Exercise]]) -> None:
        """Offer each next exercise to the word that has the least time for its weight."""
        queues = {word_plan: list(queue) for word_plan, queue in candidates.items() if queue}
        while queues:
            word_plan = min(queues, key=lambda item: self._measure_word(item) / _get_weight(item))
            self._add_if_allowed(word_plan, queues[word_plan].pop(0))
            if not queues[word_plan]:
                del queues[word_plan]

    def _add_if_allowed(self, word_plan: WordPlan, exercise: Exercise) -> None:
        if exercise.prerequisite and exercise.prerequisite not in self._exercises:
            return
        if self._exceeds_repetition_limit(exercise):
            return
        exercise_sec = self._measure(exercise.lines)
        if self._measure_word(word_plan) + exercise_sec > MAX_SEC_PER_WORD:
            return
        max_duration_sec = self._plan.target_sec * TARGET_OVERSHOOT_RATIO
        if self._measure(self.lines) + exercise_sec > max_duration_sec:
            return
        self._exercises.append(exercise)
        self.lines = self._arrange(self._exercises)

    def _exceeds_repetition_limit(self, exercise: Exercise) -> bool:
        use_counts = Counter(line.entry_text for line in [*self.lines, *exercise.lines])
        return any(
            line.entry_text and use_counts[line.entry_text] > MAX_ENTRY_TEXT_USE_COUNT
            for line in exercise.lines
        )

    def _arrange(self, exercises: list[Exercise]) -> list[ScriptLine]:
        return Arranger(self._plan, exercises, self._get_speech_sec).arrange_lines()

    def _measure_word(self, word_plan: WordPlan) -> float:
        word_id = word_plan.word.word_id
        return self._measure([line for line in self.lines if line.word_id == word_id])

    def _measure(self, lines: list[ScriptLine]) -> float:
        return measure_lines(lines, self._get_speech_sec)


def _get_weight(word_plan: WordPlan) -> float:
    word = word_plan.word
    if word.is_lapsed:
        return LAPSED_WORD_WEIGHT + WEIGHT_PER_LAPSE * min(word.lapses, MAX_WEIGHTED_LAPSE_COUNT)
    return STAGE_WEIGHTS[word.stage]
