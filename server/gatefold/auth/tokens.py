"""Bearer tokens. Only their hashes are stored."""

import hashlib
import secrets

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import Session

from gatefold.auth.models import AccessToken, Account, SocketConnection

TOKEN_BYTE_COUNT = 32
# The form of bearer tokens, and of the device tokens that the app generates.
TOKEN_PATTERN = r"^[A-Za-z0-9_-]{32,128}$"

SELECT_ACCESS_TOKEN = select(AccessToken).where(AccessToken.token_hash == bindparam("token_hash"))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: Session, account: Account) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(AccessToken(token_hash=hash_token(token), account_id=account.id))
    return token


def find_access_token(session: Session, token: str) -> AccessToken | None:
    return session.scalar(SELECT_ACCESS_TOKEN, {"token_hash": hash_token(token)})


def find_socket_ids(session: Session, *token_conditions: ColumnElement[bool]) -> list[str]:
    statement = select(SocketConnection.socket_id).join(AccessToken).where(*token_conditions)
    return list(session.scalars(statement))


def revoke_tokens(session: Session, *token_conditions: ColumnElement[bool]) -> list[str]:
    """Delete the matching tokens. Return their socket ids, to disconnect after the commit."""
    # The lock keeps a connecting socket from being recorded after the ids are read.
    session.execute(select(AccessToken.id).where(*token_conditions).with_for_update())
    socket_ids = find_socket_ids(session, *token_conditions)
    session.execute(delete(AccessToken).where(*token_conditions))
    return socket_ids
