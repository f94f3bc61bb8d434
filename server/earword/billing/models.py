from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from earword.billing.schemas import Store
from earword.database import Base


class PurchaseRow(Base):
    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    product_id: Mapped[str]
    premium_expires_at: Mapped[datetime]
    replaced_purchase_id: Mapped[str | None] = mapped_column(index=True)
    # None once the subscription can no longer recover.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
