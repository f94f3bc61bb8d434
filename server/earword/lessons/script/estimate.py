import math
from collections.abc import Sequence

from earword.lessons.lesson_word import MAX_LESSON_WORD_COUNT, LessonWord
from earword.lessons.script.lesson_plan import build_lesson_plan
from earword.lessons.script.pace import MAX_SEC_PER_WORD
from earword.lessons.script.selection import build_script
from earword.lessons.script.timing import estimate_speech_sec, measure_lines
from earword.schemas import CamelModel

DURATION_TOLERANCE_RATIO = 0.05


class LessonEstimate(CamelModel):
    expected_duration_sec: int
    additional_word_count: int


def estimate_lesson(words: Sequence[LessonWord], target_minutes: int) -> LessonEstimate:
    """Plan the lesson with speech durations estimated from the text, without synthesising it."""
    plan = build_lesson_plan(words, target_minutes, seed=0)
    duration_sec = measure_lines(build_script(plan, estimate_speech_sec), estimate_speech_sec)
    if math.isclose(duration_sec, plan.target_sec, rel_tol=DURATION_TOLERANCE_RATIO):
        duration_sec = plan.target_sec
    missing_word_count = math.ceil((target_minutes * 60 - duration_sec) / MAX_SEC_PER_WORD)
    return LessonEstimate(
        expected_duration_sec=round(duration_sec),
        additional_word_count=max(0, min(missing_word_count, MAX_LESSON_WORD_COUNT - len(words))),
    )
