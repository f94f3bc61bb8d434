from typing import Literal
from uuid import UUID

from pydantic import Field

from earword.accounts.user_settings import SettingsRecord
from earword.lessons.schemas import LessonRecord
from earword.schemas import CamelModel
from earword.sync.operations import PushedOperation
from earword.words.schemas import ReviewEventRecord, WordRecord

MAX_PUSH_OPERATION_COUNT = 500


class PushRequest(CamelModel):
    operations: list[PushedOperation] = Field(max_length=MAX_PUSH_OPERATION_COUNT)


class OperationResult(CamelModel):
    """A rejection carries the server's row, if the operation names one that exists."""

    operation_id: UUID
    status: Literal["applied", "rejected"]
    error_code: str | None = None
    word: WordRecord | None = None
    lesson: LessonRecord | None = None
    settings: SettingsRecord | None = None


class PushResponse(CamelModel):
    results: list[OperationResult]


class PullResponse(CamelModel):
    epoch: str
    words: list[WordRecord]
    review_events: list[ReviewEventRecord]
    lessons: list[LessonRecord]
    settings: SettingsRecord | None
    revision: int = Field(description="The sinceRevision of the next request.")
    latest_revision: int
    has_more: bool


class LiveAuthentication(CamelModel):
    """The client's first WebSocket message."""

    token: str
