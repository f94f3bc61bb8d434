from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from earword.dictionary.schemas import Entry
from earword.field_types import StorableText, Timestamp
from earword.schemas import CamelModel

MAX_ENRICH_WORD_COUNT = 500

WordSource = Literal["manual", "topic", "import", "suggestion"]
EnrichStatus = Literal["pending", "ready", "failed"]
ReviewEventType = Literal["knew", "forgot", "listened", "reset", "undo"]

Definition = Annotated[StorableText, Field(max_length=500)]
Examples = Annotated[list[Annotated[StorableText, Field(max_length=300)]], Field(max_length=5)]
Note = Annotated[StorableText, Field(max_length=500)]
Gloss = Annotated[StorableText, Field(max_length=200)]
SenseIndex = Annotated[int, Field(ge=0, le=99)]


class WordRecord(CamelModel):
    id: UUID
    text: str
    source: WordSource
    gloss: str | None
    note: str | None
    sense_index: int
    edited_definition: str | None
    edited_examples: list[str] | None
    entry: Entry | None
    enrich_status: EnrichStatus
    spelling_suggestions: list[str]
    created_at: Timestamp
    created_local_date: date
    updated_at: Timestamp
    is_deleted: bool


class WordFields(CamelModel):
    """An absent field is unchanged; null clears it."""

    edited_definition: Definition | None = None
    edited_examples: Examples | None = None
    note: Note | None = None
    sense_index: SenseIndex | SkipJsonSchema[None] = None


class ReviewEventRecord(CamelModel):
    id: UUID
    word_id: UUID
    type: ReviewEventType
    at: Timestamp
    local_date: date
    target_event_id: UUID | None


class EnrichRequest(CamelModel):
    word_ids: list[UUID] = Field(max_length=MAX_ENRICH_WORD_COUNT)


class EnrichResponse(CamelModel):
    words: list[WordRecord]
