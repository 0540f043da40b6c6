"""The agents' view of conversations."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from gatefold.support.models import Conversation
from gatefold.support.service import list_messages
from gatefold.web.pagination import Pagination

PAGE_SIZE = 50


@dataclass(frozen=True)
class InboxPage:
    conversations: Sequence[Conversation]
    pagination: Pagination
    is_closed: bool
    unanswered_count: int


def get_inbox_page(session: Session, is_closed: bool, page_number: int) -> InboxPage:
    """Return unanswered conversations, longest wait first, and then the others, latest first."""
    has_messages = Conversation.last_message_at.is_not(None)
    has_status = Conversation.is_closed == is_closed
    count_statement = select(func.count()).where(has_messages)
    conversation_count = session.scalars(count_statement.where(has_status)).one()
    unanswered_count = session.scalars(
        count_statement.where(~Conversation.is_closed, Conversation.unanswered_since.is_not(None))
    ).one()
    pagination = Pagination(conversation_count, PAGE_SIZE, page_number)
    conversations = session.scalars(
        select(Conversation)
        .options(selectinload(Conversation.account))
        .where(has_messages, has_status)
        .order_by(Conversation.unanswered_since.nulls_last(), Conversation.last_message_at.desc())
        .offset(pagination.offset)
        .limit(PAGE_SIZE)
    ).all()
    return InboxPage(conversations, pagination, is_closed, unanswered_count)


def find_conversation(
    session: Session, conversation_id: int, for_update: bool = False
) -> Conversation | None:
    """Return the conversation, or the account's conversation that it was merged into."""
    conversation = session.get(Conversation, conversation_id, with_for_update=for_update)
    if conversation and conversation.merged_into_id:
        return find_conversation(session, conversation.merged_into_id, for_update)
    return conversation


def close_conversation(conversation: Conversation) -> None:
    conversation.is_closed = True
    conversation.unanswered_since = None


def reopen_conversation(session: Session, conversation: Conversation) -> None:
    conversation.is_closed = False
    for message in reversed(list_messages(session, conversation)):
        if message.from_support:
            break
        conversation.unanswered_since = message.sent_at
