from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from earword.accounts.models import OwnerId
from earword.database import Base


class ProcessedOperationRow(Base):
    """The outcome of a pushed operation, so that a repeated push does not apply it again."""

    __tablename__ = "processed_operations"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The user's processed_operation_count, including this operation.
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    error_code: Mapped[str | None]
    processed_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


class SyncEpochRow(Base):
    """The table's only row. Revisions are comparable within one epoch."""

    __tablename__ = "sync_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
