from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from earword.accounts.models import OwnerId, Revision
from earword.database import Base, PydanticJson
from earword.lessons.lesson_word import LessonWord, merge_duplicate_words
from earword.lessons.schemas import GenerationStep, LessonStatus, LessonWordSummary
from earword.lessons.transcript import LessonLine


class LessonRow(Base):
    """A lesson, and the source of truth for its generation job."""

    __tablename__ = "lessons"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index("ix_lessons_generating", "user_id", postgresql_where=text("status = 'generating'")),
    )

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[Revision]
    title: Mapped[str]
    word_snapshots: Mapped[list[LessonWord]] = mapped_column(PydanticJson(list[LessonWord]))
    target_minutes: Mapped[int]
    status: Mapped[LessonStatus] = mapped_column(Text)
    generation_step: Mapped[GenerationStep | None] = mapped_column(Text)
    progress_percent: Mapped[int]
    generation_started_at: Mapped[datetime]
    error_code: Mapped[str | None]
    # The attempt that holds the lease, and the only one that may publish; None while queued.
    attempt_id: Mapped[UUID | None]
    attempt_count: Mapped[int]
    lease_expires_at: Mapped[datetime | None]
    transcript: Mapped[list[LessonLine]] = mapped_column(
        PydanticJson(list[LessonLine]), deferred=True
    )
    duration_sec: Mapped[float | None]
    audio_key: Mapped[str | None]
    audio_size_bytes: Mapped[int | None]
    audio_sha256: Mapped[str | None]
    position_sec: Mapped[float]
    listened_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    is_deleted: Mapped[bool]

    @property
    def word_ids(self) -> list[UUID]:
        return [word.word_id for word in self.word_snapshots]

    @property
    def words(self) -> list[LessonWordSummary]:
        """The words that are taught; `word_ids` also has their duplicates."""
        return LessonWordSummary.from_rows(merge_duplicate_words(self.word_snapshots))

    def end_generation(self, status: LessonStatus, error_code: str | None = None) -> None:
        self.status = status
        self.error_code = error_code
        self.generation_step = None
        self.progress_percent = 100 if status == "ready" else 0
        self.attempt_id = None
        self.lease_expires_at = None
