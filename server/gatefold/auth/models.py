from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatefold.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    unlocked: Mapped[bool] = mapped_column(default=False)
    # Sharing is enabled exactly when the slug is not null.
    share_slug: Mapped[str | None] = mapped_column(unique=True)
    # Excludes deleted albums and conflict copies. Each push maintains it.
    album_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccessToken(Base):
    """The sign-in of one device. Deleting the row revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class SocketConnection(Base):
    """An open socket of a token, recorded so that any process can disconnect it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    token_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey(AccessToken.id, ondelete="CASCADE"), index=True
    )


class PasswordResetCode(Base):
    """The latest code that was mailed to an account."""

    __tablename__ = "password_reset_codes"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
