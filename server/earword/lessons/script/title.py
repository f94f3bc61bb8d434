from collections.abc import Sequence

from earword.lessons.lesson_word import LessonWord, merge_duplicate_words
from earword.lessons.script.wording import capitalize_first

# About what one line of the player's header and of a lesson's row can show.
MAX_TITLE_LENGTH = 30
MAX_NAMED_WORD_COUNT = 2


def build_lesson_title(words: Sequence[LessonWord]) -> str:
    """Return "Candid, blunt and thrive", "Resilient, candid and 3 more" or "Put off and 4 more"."""
    headwords = [word.headword for word in merge_duplicate_words(words)]
    candidates = [
        _join_names([*headwords[:named_count], f"{len(headwords) - named_count} more"])
        for named_count in range(MAX_NAMED_WORD_COUNT, 0, -1)
        if named_count < len(headwords)
    ]
    if len(headwords) <= MAX_NAMED_WORD_COUNT + 1:
        candidates.insert(0, _join_names(headwords))
    title = next((text for text in candidates if len(text) <= MAX_TITLE_LENGTH), candidates[-1])
    return capitalize_first(title)


def _join_names(names: Sequence[str]) -> str:
    return f"{', '.join(names[:-1])} and {names[-1]}" if len(names) > 1 else names[0]
