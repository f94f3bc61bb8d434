import math
from collections.abc import Sequence

from earword.lessons.lesson_word import LessonWord
from earword.schemas import CamelModel

MAX_SEC_PER_WORD = 180


class LessonEstimate(CamelModel):
    expected_duration_sec: int
    additional_word_count: int


def estimate_lesson(words: Sequence[LessonWord], target_minutes: int) -> LessonEstimate:
    duration_sec = min(target_minutes * 60, len(words) * MAX_SEC_PER_WORD)
    return LessonEstimate(
        expected_duration_sec=duration_sec,
        additional_word_count=math.ceil((target_minutes * 60 - duration_sec) / MAX_SEC_PER_WORD),
    )
