from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gatefold.auth.models import Account
from gatefold.database import Base


class Cover(Base):
    __tablename__ = "covers"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    # The size of the stored file.
    byte_count: Mapped[int]
    # When the cover was last uploaded, or an album that used it was overwritten or purged.
    last_referenced_at: Mapped[datetime]
