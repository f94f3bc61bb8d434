from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from earword.errors import ErrorResponse
from earword.field_types import Timestamp
from earword.lessons.lesson_word import MAX_LESSON_WORD_COUNT, MIN_LESSON_WORD_COUNT, WordStage
from earword.lessons.transcript import LessonLine
from earword.schemas import CamelModel

LessonStatus = Literal["generating", "ready", "failed"]
GenerationStep = Literal["queued", "script", "audio"]
TargetMinutes = Literal[5, 10, 15]


def reject_duplicate_ids(word_ids: list[UUID]) -> list[UUID]:
    if len(set(word_ids)) < len(word_ids):
        raise ValueError("wordIds must not contain duplicates")
    return word_ids


UniqueWordIds = Annotated[
    list[UUID],
    Field(max_length=MAX_LESSON_WORD_COUNT, json_schema_extra={"uniqueItems": True}),
    AfterValidator(reject_duplicate_ids),
]


class WordProgress(CamelModel):
    word_id: UUID
    stage: WordStage
    lapses: int = Field(ge=0, le=1_000_000)


class CreateLessonRequest(CamelModel):
    id: UUID
    word_ids: UniqueWordIds = Field(min_length=MIN_LESSON_WORD_COUNT)
    target_minutes: TargetMinutes
    word_progress: list[WordProgress] = Field(max_length=MAX_LESSON_WORD_COUNT)


class LessonEstimateRequest(CamelModel):
    word_ids: UniqueWordIds = Field(min_length=1)
    target_minutes: TargetMinutes


class LessonWordSummary(CamelModel):
    word_id: UUID
    headword: str
    part_of_speech: str | None
    ipa: str | None


class LessonRecord(CamelModel):
    id: UUID
    title: str
    word_ids: list[UUID]
    words: list[LessonWordSummary]
    target_minutes: int
    status: LessonStatus
    generation_step: GenerationStep | None
    progress_percent: int
    generation_started_at: Timestamp
    error_code: str | None
    duration_sec: float | None
    audio_size_bytes: int | None
    audio_sha256: str | None
    position_sec: float
    listened_at: Timestamp | None
    completed_at: Timestamp | None
    created_at: Timestamp
    is_deleted: bool


class LessonDetail(LessonRecord):
    transcript: list[LessonLine]
    audio_url: str | None


class LessonQuota(CamelModel):
    """Every field is null for a premium account."""

    weekly_limit: int | None
    remaining_count: int | None
    next_available_at: Timestamp | None


class QuotaErrorResponse(ErrorResponse):
    next_available_at: Timestamp
