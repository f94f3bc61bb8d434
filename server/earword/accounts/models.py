from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from earword.accounts.schemas import Entitlement
from earword.accounts.user_settings import SettingsRecord
from earword.database import Base, PydanticJson

# The first primary key column of a table that belongs to a user.
OwnerId = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]
Revision = Annotated[int, mapped_column(BigInteger)]


class UserRow(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_issuer", "auth_subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_issuer: Mapped[str]
    auth_subject: Mapped[str]
    email: Mapped[str | None]
    has_premium_grant: Mapped[bool] = mapped_column(default=False)
    premium_expires_at: Mapped[datetime | None]
    settings: Mapped[SettingsRecord | None] = mapped_column(PydanticJson(SettingsRecord))
    settings_revision: Mapped[Revision] = mapped_column(default=0)
    revision: Mapped[Revision] = mapped_column(default=0)
    # Totals since the account was created, which spare each push from counting rows.
    word_row_count: Mapped[int] = mapped_column(default=0)
    review_event_count: Mapped[int] = mapped_column(default=0)
    processed_operation_count: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def entitlement(self) -> Entitlement:
        expires_at = self.premium_expires_at
        has_subscription = expires_at is not None and expires_at > datetime.now(UTC)
        return "premium" if self.has_premium_grant or has_subscription else "free"

    def allocate_revision(self) -> int:
        """Return the revision for a row being written. The caller must hold lock_user()."""
        self.revision += 1
        return self.revision


class AuthSessionRow(Base):
    __tablename__ = "auth_sessions"

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class DeletedUserRow(Base):
    """All that remains of a deleted account, so that its other devices receive HTTP 410."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
