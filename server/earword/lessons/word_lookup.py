"""Builds lesson words straight from the dictionary, for tools that have no learner."""

from collections.abc import Sequence
from uuid import NAMESPACE_OID, uuid5

from earword.dictionary.lookup import Dictionary
from earword.lessons.lesson_word import LessonWord


class UnknownWordsError(LookupError):
    pass


def look_up_lesson_words(dictionary: Dictionary, texts: Sequence[str]) -> list[LessonWord]:
    """Return the first sense of each distinct headword in `texts`, as a new word."""
    entries = {text: dictionary.look_up(text) for text in texts}
    messages = [_describe_unknown(dictionary, text) for text, entry in entries.items() if not entry]
    if messages:
        raise UnknownWordsError("\n".join(messages))
    words = {
        entry.headword: LessonWord(
            word_id=uuid5(NAMESPACE_OID, entry.headword),
            headword=entry.headword,
            **entry.senses[0].model_dump(),
        )
        for entry in entries.values()
        if entry
    }
    return list(words.values())


def _describe_unknown(dictionary: Dictionary, text: str) -> str:
    suggestions = dictionary.suggest_spellings(text)
    hint = f" Did you mean: {', '.join(suggestions)}?" if suggestions else ""
    return f"No entry for {text!r}.{hint}"
