from collections.abc import Sequence

from earword.lessons.lesson_word import LessonWord

MAX_NAMED_WORD_COUNT = 4


def build_lesson_title(words: Sequence[LessonWord]) -> str:
    """Return "Candid, thrive and leverage", or "Candid, thrive, leverage and 4 more"."""
    names = [word.headword for word in words]
    if len(names) > MAX_NAMED_WORD_COUNT:
        named_count = MAX_NAMED_WORD_COUNT - 1
        names = [*names[:named_count], f"{len(names) - named_count} more"]
    title = " and ".join(filter(None, [", ".join(names[:-1]), names[-1]]))
    return title[0].upper() + title[1:]
