"""Copies what a lesson teaches out of the learner's words, so later edits cannot affect a job."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from earword.lessons.errors import WordsNotReadyError
from earword.lessons.lesson_word import LessonWord
from earword.lessons.schemas import WordProgress
from earword.words.models import WordRow
from earword.words.service import load_words


def build_word_snapshot(word: WordRow, progress: WordProgress | None) -> LessonWord | None:
    """Return None if the word is deleted or has no definition."""
    sense = word.get_sense(word.sense_index)
    fields = sense.model_dump(by_alias=False) if sense else {}
    if word.edited_definition:
        fields["definition"] = word.edited_definition
    if word.edited_examples is not None:
        fields.update(examples=word.edited_examples, has_edited_examples=True)
    if word.is_deleted or "definition" not in fields:
        return None
    if progress:
        fields.update(stage=progress.stage, lapses=progress.lapses)
    return LessonWord(word_id=word.id, headword=word.headword, **fields)


def load_usable_snapshots(
    session: Session, user_id: UUID, word_ids: Sequence[UUID], progress: Sequence[WordProgress]
) -> list[LessonWord]:
    progress_by_word_id = {item.word_id: item for item in progress}
    snapshots = (
        build_word_snapshot(word, progress_by_word_id.get(word.id))
        for word in load_words(session, user_id, word_ids).values()
    )
    return [snapshot for snapshot in snapshots if snapshot]


def load_required_snapshots(
    session: Session, user_id: UUID, word_ids: Sequence[UUID], progress: Sequence[WordProgress]
) -> list[LessonWord]:
    snapshots = load_usable_snapshots(session, user_id, word_ids, progress)
    if missing_ids := set(word_ids) - {snapshot.word_id for snapshot in snapshots}:
        raise WordsNotReadyError(
            f"These words are missing or have no definition: {', '.join(map(str, missing_ids))}"
        )
    return snapshots
