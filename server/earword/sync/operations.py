"""The operations that the app records in its outbox and pushes."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from earword.accounts.user_settings import SettingsFields
from earword.field_types import StorableText, Timestamp
from earword.schemas import CamelModel
from earword.words.schemas import Gloss, Note, ReviewEventRecord, SenseIndex, WordFields, WordSource

NIL_UUID = UUID(int=0)


class BaseOperation(CamelModel):
    operation_id: UUID


class AddWordOperation(BaseOperation):
    type: Literal["addWord"]
    word_id: UUID
    text: StorableText = Field(max_length=200)
    source: WordSource
    gloss: Gloss | None
    note: Note | None
    sense_index: SenseIndex
    created_at: Timestamp
    created_local_date: date


class UpdateWordOperation(BaseOperation):
    type: Literal["updateWord"]
    word_id: UUID
    fields: WordFields


class DeleteWordOperation(BaseOperation):
    type: Literal["deleteWord"]
    word_id: UUID


class RestoreWordOperation(BaseOperation):
    type: Literal["restoreWord"]
    word_id: UUID


class AddReviewEventOperation(BaseOperation):
    type: Literal["addReviewEvent"]
    event: ReviewEventRecord


class UpdateLessonProgressOperation(BaseOperation):
    type: Literal["updateLessonProgress"]
    lesson_id: UUID
    position_sec: float = Field(ge=0, le=86_400)
    listened_at: Timestamp
    completed_at: Timestamp | None


class DeleteLessonOperation(BaseOperation):
    type: Literal["deleteLesson"]
    lesson_id: UUID


class UpdateSettingsOperation(BaseOperation):
    type: Literal["updateSettings"]
    fields: SettingsFields


def parse_uuid_or_nil(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return NIL_UUID


LenientUuid = Annotated[UUID, WrapValidator(parse_uuid_or_nil)]


class MalformedOperation(CamelModel):
    """The readable identifiers of an operation that failed validation; others are nil."""

    operation_id: LenientUuid = NIL_UUID
    type: object = None
    word_id: LenientUuid = NIL_UUID
    lesson_id: LenientUuid = NIL_UUID


def parse_operation(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Keep an invalid operation in the batch, so that only that operation is rejected."""
    try:
        return handler(value)
    except ValidationError:
        return MalformedOperation.model_validate(value if isinstance(value, dict) else {})


WordOperation = AddWordOperation | UpdateWordOperation | DeleteWordOperation | RestoreWordOperation
LessonOperation = UpdateLessonProgressOperation | DeleteLessonOperation
Operation = WordOperation | AddReviewEventOperation | LessonOperation | UpdateSettingsOperation
PushedOperation = Annotated[Operation, Field(discriminator="type"), WrapValidator(parse_operation)]
