"""Bearer tokens. Only their hashes are stored."""

import hashlib
import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatefold.auth.models import AccessToken, Account

TOKEN_BYTE_COUNT = 32
# The form of bearer tokens, and of the device tokens that the app generates.
TOKEN_PATTERN = r"^[A-Za-z0-9_-]{32,128}$"


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: Session, account: Account) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(AccessToken(token_hash=hash_token(token), account_id=account.id))
    return token


def find_access_token(session: Session, token: str) -> AccessToken | None:
    return session.scalar(select(AccessToken).where(AccessToken.token_hash == hash_token(token)))
