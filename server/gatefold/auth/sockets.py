"""The Socket.IO connections of tokens and signed-out devices."""

from typing import Annotated

from flask import request
from flask_socketio import join_room
from pydantic import Field, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm import Session

from gatefold.auth.models import AccessToken, SocketConnection
from gatefold.auth.tokens import TOKEN_PATTERN, find_access_token, find_socket_ids, hash_token
from gatefold.database import db
from gatefold.live_updates import ChangeEvent, emit_to_account, get_account_room, get_device_room
from gatefold.schemas import ApiModel

Token = Annotated[str, Field(pattern=TOKEN_PATTERN)]


class SocketCredentials(ApiModel):
    token: Token | None = None
    device_token: Token | None = None


def notify_other_devices(session: Session, token: AccessToken, event: ChangeEvent) -> None:
    """Emit `event` to the account's sockets, except those of `token`."""
    emit_to_account(token.account_id, event, find_socket_ids(session, AccessToken.id == token.id))


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def join_account_room(token: str) -> None:
    try:
        access_token = find_access_token(db.session, token)
        if access_token is None:
            raise SocketRefusedError("unauthorized")
        db.session.add(SocketConnection(socket_id=get_socket_id(), token_id=access_token.id))
        db.session.commit()
    except IntegrityError as error:  # The token was revoked after it was read.
        raise SocketRefusedError("unauthorized") from error
    except OperationalError as error:
        raise SocketRefusedError("service_unavailable") from error
    join_room(get_account_room(access_token.account_id))


def handle_connect(auth: object = None) -> None:
    """Accept a socket whose `auth` is {token} or, when signed out, {deviceToken}."""
    try:
        credentials = SocketCredentials.model_validate(auth)
    except ValidationError as error:
        raise SocketRefusedError("unauthorized") from error
    if credentials.token:
        join_account_room(credentials.token)
    elif credentials.device_token:
        join_room(get_device_room(hash_token(credentials.device_token)))
    else:
        raise SocketRefusedError("unauthorized")


def handle_disconnect(_reason: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))
    db.session.commit()
