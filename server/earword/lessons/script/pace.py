from enum import IntEnum

MAX_SEC_PER_WORD = 180
MIN_FULL_FORMAT_SEC_PER_WORD = 75
MIN_RELAXED_SEC_PER_WORD = 115


class Pace(IntEnum):
    """How much a lesson can say about each word."""

    # Word, meaning, one example and one recall; the rest as time allows.
    SHORT = 1
    # The full format, with the shortest wording and pauses.
    CONCISE = 2
    # The full format, with fuller wording, longer pauses and each gap sentence read out complete.
    RELAXED = 3


def get_target_sec(word_count: int, target_minutes: int) -> int:
    return min(target_minutes * 60, word_count * MAX_SEC_PER_WORD)


def choose_pace(word_count: int, target_minutes: int) -> Pace:
    sec_per_word = target_minutes * 60 / word_count
    if sec_per_word < MIN_FULL_FORMAT_SEC_PER_WORD:
        return Pace.SHORT
    return Pace.CONCISE if sec_per_word < MIN_RELAXED_SEC_PER_WORD else Pace.RELAXED
