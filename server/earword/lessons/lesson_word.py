from collections import defaultdict
from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import Field

from earword.dictionary.schemas import PartOfSpeech
from earword.schemas import CamelModel

WordStage = Literal["new", "learning", "learned"]

MIN_LESSON_WORD_COUNT = 3
MAX_LESSON_WORD_COUNT = 10


class LessonWord(CamelModel):
    """Snapshot of what a lesson teaches about one word, with the learner's edits applied."""

    word_id: UUID
    headword: str
    part_of_speech: PartOfSpeech | None = None
    definition: str
    examples: list[str] = Field(default=[])
    has_edited_examples: bool = False
    collocations: list[str] = Field(default=[])
    usage_note: str | None = None
    dialogue: list[str] = Field(default=[])
    phonemes: str | None = None
    ipa: str | None = None
    stage: WordStage = "new"
    lapses: int = 0

    @property
    def is_lapsed(self) -> bool:
        """The learner has forgotten the word and has not learned it since."""
        return self.lapses > 0 and self.stage != "learned"

    @property
    def is_known(self) -> bool:
        return self.stage != "new" and not self.is_lapsed


def merge_duplicate_words(words: Sequence[LessonWord]) -> list[LessonWord]:
    """Merge the words that share a headword and a definition: "thrive", "thrives"."""
    words_by_meaning: dict[tuple[str, str], list[LessonWord]] = defaultdict(list)
    for word in words:
        words_by_meaning[word.headword, word.definition].append(word)
    return [_merge_words(duplicates) for duplicates in words_by_meaning.values()]


def _merge_words(duplicates: list[LessonWord]) -> LessonWord:
    """Return the first word, with the edited examples of all `duplicates` if any has them."""
    edited_words = [word for word in duplicates if word.has_edited_examples]
    if not edited_words:
        return duplicates[0]
    examples = dict.fromkeys(example for word in edited_words for example in word.examples)
    return duplicates[0].model_copy(
        update={"examples": list(examples), "has_edited_examples": True}
    )
