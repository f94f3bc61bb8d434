"""Applies operations to rows that were loaded once for the whole push."""

from dataclasses import dataclass, field
from functools import cached_property
from typing import assert_never
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.accounts.user_settings import SettingsRecord
from earword.lessons.models import LessonRow
from earword.lessons.service import mark_lesson_deleted
from earword.sync.operations import (
    AddReviewEventOperation,
    AddWordOperation,
    DeleteLessonOperation,
    DeleteWordOperation,
    Operation,
    RestoreWordOperation,
    UpdateLessonProgressOperation,
    UpdateSettingsOperation,
    UpdateWordOperation,
)
from earword.words.models import WordRow
from earword.words.schemas import ReviewEventRecord, WordFields
from earword.words.word_text import clean_word_text, derive_word_id, find_word_violation

MAX_WORDS_PER_ACCOUNT = 50_000


class OperationRejectedError(Exception):
    def __init__(self, error_code: str) -> None:
        super().__init__(error_code)
        self.error_code = error_code


@dataclass
class OperationBatch:
    session: Session
    user: UserRow
    words: dict[UUID, WordRow]
    lessons: dict[UUID, LessonRow]
    review_events: list[ReviewEventRecord] = field(default_factory=list)
    word_count_change: int = 0

    def apply_operation(self, operation: Operation) -> None:
        """Raise OperationRejectedError, with nothing changed, if the operation cannot apply."""
        match operation:
            case AddWordOperation():
                self._add_word(operation)
            case UpdateWordOperation():
                self._update_word(self._get_word(operation.word_id), operation.fields)
            case DeleteWordOperation():
                self._delete_word(self._get_word(operation.word_id))
            case RestoreWordOperation():
                self._restore_word(self._get_word(operation.word_id))
            case AddReviewEventOperation():
                self._add_review_event(operation.event)
            case UpdateLessonProgressOperation():
                self._update_lesson_progress(operation)
            case DeleteLessonOperation():
                mark_lesson_deleted(self.session, self.user, self._get_lesson(operation.lesson_id))
            case UpdateSettingsOperation():
                changes = operation.fields.model_dump(exclude_none=True, by_alias=False)
                settings = self.user.settings or SettingsRecord()
                self.user.settings = settings.model_copy(update=changes)
            case _:
                assert_never(operation)

    def _get_word(self, word_id: UUID) -> WordRow:
        if word_id not in self.words:
            raise OperationRejectedError("not_found")
        return self.words[word_id]

    def _get_lesson(self, lesson_id: UUID) -> LessonRow:
        if lesson_id not in self.lessons:
            raise OperationRejectedError("not_found")
        return self.lessons[lesson_id]

    @cached_property
    def _stored_word_count(self) -> int:
        """The count before this batch, which the session flushes only at its end."""
        return self.session.execute(
            select(func.count()).where(WordRow.user_id == self.user.id, ~WordRow.is_deleted)
        ).scalar_one()

    def _reserve_word_capacity(self) -> None:
        if self._stored_word_count + self.word_count_change >= MAX_WORDS_PER_ACCOUNT:
            raise OperationRejectedError("word_limit_reached")
        self.word_count_change += 1

    def _add_word(self, operation: AddWordOperation) -> None:
        if find_word_violation(operation.text):
            raise OperationRejectedError("invalid_word")
        if operation.word_id != derive_word_id(self.user.id, operation.text):
            raise OperationRejectedError("invalid_word_id")
        word = self.words.get(operation.word_id)
        if word and not word.is_deleted:
            word.note = word.note or operation.note
            return
        self._reserve_word_capacity()
        if word is None:
            word = self.words[operation.word_id] = WordRow(
                user_id=self.user.id,
                id=operation.word_id,
                enrich_status="pending",
                spelling_suggestions=[],
            )
            self.session.add(word)
            self.user.word_row_count += 1
        word.text = clean_word_text(operation.text)
        word.source = operation.source
        word.gloss = operation.gloss
        word.note = operation.note
        word.sense_index = operation.sense_index
        word.edited_definition = None
        word.edited_examples = None
        word.created_at = operation.created_at
        word.created_local_date = operation.created_local_date
        word.is_deleted = False

    def _update_word(self, word: WordRow, fields: WordFields) -> None:
        if "edited_definition" in fields.model_fields_set:
            word.edited_definition = fields.edited_definition
        if "edited_examples" in fields.model_fields_set:
            word.edited_examples = fields.edited_examples
        if "note" in fields.model_fields_set:
            word.note = fields.note
        if "sense_index" in fields.model_fields_set:
            word.sense_index = fields.sense_index or 0

    def _delete_word(self, word: WordRow) -> None:
        if not word.is_deleted:
            self.word_count_change -= 1
            word.is_deleted = True

    def _restore_word(self, word: WordRow) -> None:
        if word.is_deleted:
            self._reserve_word_capacity()
            word.is_deleted = False

    def _add_review_event(self, event: ReviewEventRecord) -> None:
        if event.word_id not in self.words:
            raise OperationRejectedError("not_found")
        self.review_events.append(event)

    def _update_lesson_progress(self, operation: UpdateLessonProgressOperation) -> None:
        lesson = self._get_lesson(operation.lesson_id)
        if lesson.listened_at is None or operation.listened_at >= lesson.listened_at:
            lesson.position_sec = operation.position_sec
            lesson.listened_at = operation.listened_at
            lesson.completed_at = operation.completed_at
