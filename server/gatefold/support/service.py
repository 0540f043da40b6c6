"""Conversations and their messages. Each write holds the conversation's row lock."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatefold.clock import get_current_time
from gatefold.errors import ApiError
from gatefold.support.models import Agent, Conversation, Message
from gatefold.support.schemas import NewSupportMessage

PREVIEW_LENGTH = 160


@dataclass(frozen=True)
class Author:
    """An account or a signed-out device. Exactly one field is set."""

    account_id: UUID | None = None
    device_token_hash: str | None = None


def list_author_messages(session: Session, author: Author) -> Sequence[Message]:
    conversation = session.scalar(select(Conversation).filter_by(**asdict(author)))
    if conversation is None:
        return []
    _reject_retired_token(conversation)
    return list_messages(session, conversation)


def list_messages(session: Session, conversation: Conversation) -> Sequence[Message]:
    statement = select(Message).filter_by(conversation_id=conversation.id)
    return session.scalars(statement.order_by(Message.sequence_number)).all()


def add_author_message(session: Session, author: Author, draft: NewSupportMessage) -> Message:
    conversation = _lock_conversation(session, author)
    _reject_retired_token(conversation)
    return add_message(session, conversation, draft)


def add_message(
    session: Session,
    conversation: Conversation,
    draft: NewSupportMessage,
    agent: Agent | None = None,
) -> Message:
    """Append `draft` to the locked `conversation`, or return the stored message with its id."""
    message = session.scalar(
        select(Message).filter_by(conversation_id=conversation.id, id=draft.id)
    )
    if message:
        return message

    message = Message(
        conversation_id=conversation.id,
        id=draft.id,
        body=draft.body,
        diagnostics=draft.diagnostics,
        from_support=agent is not None,
        agent=agent,
        sent_at=get_current_time(),
    )
    session.add(message)
    conversation.last_message_at = message.sent_at
    conversation.last_message_preview = message.body[:PREVIEW_LENGTH]
    if agent:
        conversation.unanswered_since = None
    else:
        conversation.unanswered_since = conversation.unanswered_since or message.sent_at
        conversation.is_closed = False
    return message


def claim_conversation(session: Session, account_id: UUID, device_token_hash: str) -> None:
    """Merge a device's thread into the account's. A token that is already retired is ignored."""
    source = _lock_conversation(session, Author(device_token_hash=device_token_hash))
    if source.merged_into_id is not None:
        return
    target = _lock_conversation(session, Author(account_id=account_id))
    _move_messages(session, source, target)
    _merge_inbox_state(source, target)
    source.merged_into_id = target.id


def _move_messages(session: Session, source: Conversation, target: Conversation) -> None:
    # A message whose response was lost before sign-in can have been sent again after it.
    target_ids = select(Message.id).filter_by(conversation_id=target.id)
    is_in_source = Message.conversation_id == source.id
    session.execute(delete(Message).where(is_in_source, Message.id.in_(target_ids)))
    session.execute(update(Message).where(is_in_source).values(conversation_id=target.id))


def _merge_inbox_state(source: Conversation, target: Conversation) -> None:
    if source.last_message_at is None:
        return
    target.is_closed = source.is_closed and (target.is_closed or target.last_message_at is None)
    target.unanswered_since = min(
        filter(None, (source.unanswered_since, target.unanswered_since)), default=None
    )
    if target.last_message_at is None or target.last_message_at < source.last_message_at:
        target.last_message_at = source.last_message_at
        target.last_message_preview = source.last_message_preview
    source.unanswered_since = source.last_message_at = None


def _lock_conversation(session: Session, author: Author) -> Conversation:
    """Return the author's conversation, created if absent."""
    session.execute(insert(Conversation).values(asdict(author)).on_conflict_do_nothing())
    return session.scalars(select(Conversation).filter_by(**asdict(author)).with_for_update()).one()


def _reject_retired_token(conversation: Conversation) -> None:
    if conversation.merged_into_id is not None:
        message = "X-Device-Token was retired when its thread joined an account."
        raise ApiError(410, "device_token_retired", message)
