from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from earword.database import Base


class AudioDeletionRow(Base):
    """A file that no lesson references. It may not exist."""

    __tablename__ = "audio_deletions"

    audio_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
