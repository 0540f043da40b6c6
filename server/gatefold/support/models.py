from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    JSON,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatefold.auth.models import Account
from gatefold.database import Base


class Agent(Base):
    """A member of the support team. Agents and collectors' accounts are unrelated."""

    __tablename__ = "support_agents"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class AgentToken(Base):
    """An agent's sign-in in one browser. Deleting the row revokes it."""

    __tablename__ = "support_agent_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    agent_id: Mapped[int] = mapped_column(ForeignKey(Agent.id, ondelete="CASCADE"))


class Conversation(Base):
    """The thread of one account or of one signed-out device."""

    __tablename__ = "support_conversations"
    __table_args__ = (
        CheckConstraint("(account_id IS NULL) <> (device_token_hash IS NULL)", name="one_author"),
        Index(
            "ix_support_conversations_inbox",
            "is_closed",
            "unanswered_since",
            text("last_message_at DESC"),
            postgresql_where=text("last_message_at IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), unique=True
    )
    device_token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Set when an account claims this device's thread, which retires the device token.
    merged_into_id: Mapped[int | None] = mapped_column(
        ForeignKey("support_conversations.id", ondelete="CASCADE"), index=True
    )
    is_closed: Mapped[bool] = mapped_column(default=False)
    # The time of the oldest message that awaits a reply. Null in a closed conversation.
    unanswered_since: Mapped[datetime | None]
    # Null without messages, which keeps the conversation out of the inbox.
    last_message_at: Mapped[datetime | None]
    last_message_preview: Mapped[str] = mapped_column(default="")

    account: Mapped[Account | None] = relationship()


class Message(Base):
    __tablename__ = "support_messages"
    __table_args__ = (UniqueConstraint("conversation_id", "id"),)

    # Orders messages across conversations, so that a merged thread stays chronological.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    conversation_id: Mapped[int] = mapped_column(ForeignKey(Conversation.id, ondelete="CASCADE"))
    # Chosen by the sender, which makes a retry idempotent.
    id: Mapped[str]
    body: Mapped[str]
    diagnostics: Mapped[dict[str, str] | None] = mapped_column(JSON(none_as_null=True))
    from_support: Mapped[bool]
    agent_id: Mapped[int | None] = mapped_column(ForeignKey(Agent.id, ondelete="SET NULL"))
    sent_at: Mapped[datetime]

    agent: Mapped[Agent | None] = relationship()
