from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from earword.accounts.models import OwnerId, Revision
from earword.database import Base, PydanticJson
from earword.dictionary.schemas import Entry, Sense
from earword.words.schemas import EnrichStatus, ReviewEventType, WordSource


class WordRow(Base):
    __tablename__ = "words"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[Revision]
    text: Mapped[str]
    source: Mapped[WordSource] = mapped_column(Text)
    gloss: Mapped[str | None]
    note: Mapped[str | None]
    sense_index: Mapped[int]
    edited_definition: Mapped[str | None]
    edited_examples: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    entry: Mapped[Entry | None] = mapped_column(PydanticJson(Entry))
    enrich_status: Mapped[EnrichStatus] = mapped_column(Text)
    spelling_suggestions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    created_local_date: Mapped[date]
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]

    @property
    def headword(self) -> str:
        return self.entry.headword if self.entry else self.text

    def get_sense(self, sense_index: int) -> Sense | None:
        """An out-of-range sense_index means the first sense."""
        if self.entry is None:
            return None
        return self.entry.senses[sense_index if sense_index < len(self.entry.senses) else 0]


class ReviewEventRow(Base):
    """Append-only. The app derives a word's schedule from its events."""

    __tablename__ = "review_events"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[Revision]
    word_id: Mapped[UUID]
    type: Mapped[ReviewEventType] = mapped_column(Text)
    at: Mapped[datetime]
    local_date: Mapped[date]
    target_event_id: Mapped[UUID | None]
