import re
from collections.abc import Callable
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import request

from gatefold.auth.login import (
    BEARER_OR_DEVICE_SECURITY,
    get_current_account,
    get_optional_account,
    require_bearer_token,
)
from gatefold.auth.tokens import TOKEN_PATTERN, hash_token
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.live_updates import emit_to_account
from gatefold.rate_limits import limiter
from gatefold.support import service
from gatefold.support.models import Message
from gatefold.support.schemas import NewSupportMessage, SupportMessage, SupportThread
from gatefold.support.service import Author

MAX_WRITES_PER_MINUTE = 60
DEVICE_TOKEN_RULE = "X-Device-Token must be 32 to 128 letters, digits, hyphens or underscores."

blueprint = APIBlueprint("support", __name__, url_prefix="/support")


def get_device_token_hash() -> str | None:
    token = request.headers.get("X-Device-Token", "")
    return hash_token(token) if re.fullmatch(TOKEN_PATTERN, token) else None


def get_author() -> Author:
    if account := get_optional_account():
        return Author(account_id=account.id)
    if device_token_hash := get_device_token_hash():
        return Author(device_token_hash=device_token_hash)
    raise ApiError(401, "unauthorized", f"Without a bearer token, {DEVICE_TOKEN_RULE}")


def pass_author(view: Callable[..., Any]) -> Callable[..., Any]:
    """Authenticate before `input` validates the body, and pass `author` to the view."""

    @wraps(view)
    def call_view() -> Any:
        return view(author=get_author())

    return call_view


def serialize_message(message: Message, author: Author) -> SupportMessage:
    return SupportMessage(
        id=message.id,
        user_id=author.account_id,
        body=message.body,
        from_support=message.from_support,
        sent_at=message.sent_at,
    )


@blueprint.get("/messages")
@pass_author
@blueprint.output(SupportThread)
@blueprint.doc(security=BEARER_OR_DEVICE_SECURITY)
def list_messages(author: Author) -> SupportThread:
    """List the messages of the account or device, oldest first."""
    messages = service.list_author_messages(db.session, author)
    return SupportThread(messages=[serialize_message(message, author) for message in messages])


@blueprint.post("/messages")
@limiter.limit(f"{MAX_WRITES_PER_MINUTE}/minute")
@pass_author
@blueprint.input(NewSupportMessage, arg_name="draft")
@blueprint.output(SupportMessage)
@blueprint.doc(security=BEARER_OR_DEVICE_SECURITY)
def send_message(author: Author, draft: NewSupportMessage) -> SupportMessage:
    """Send a message to support. Repeating an `id` returns the stored message."""
    message = service.add_author_message(db.session, author, draft)
    db.session.commit()
    if author.account_id:
        emit_to_account(author.account_id, "support_changed")
    return serialize_message(message, author)


@blueprint.post("/claim")
@limiter.limit(f"{MAX_WRITES_PER_MINUTE}/minute")
@require_bearer_token
@blueprint.output({}, status_code=204)
@blueprint.doc(security=[{scheme: [] for scheme in BEARER_OR_DEVICE_SECURITY}])
def claim_conversation() -> None:
    """Move the thread of `X-Device-Token` into the account's thread, and retire that token."""
    device_token_hash = get_device_token_hash()
    if device_token_hash is None:
        raise ApiError(422, "invalid_device_token", DEVICE_TOKEN_RULE)
    account = get_current_account()
    service.claim_conversation(db.session, account.id, device_token_hash)
    db.session.commit()
    emit_to_account(account.id, "support_changed")
