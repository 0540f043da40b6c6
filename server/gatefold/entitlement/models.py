from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from gatefold.auth.models import Account
from gatefold.database import Base


class Purchase(Base):
    """Binds a store transaction to the first account that presented it."""

    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    verified_at: Mapped[datetime] = mapped_column(server_default=func.now())
