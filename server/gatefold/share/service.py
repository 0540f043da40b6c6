"""The share slug of an account."""

import re
import secrets

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from gatefold.auth.models import Account

SLUG_BYTE_COUNT = 16
# Hexadecimal, because messaging apps drop a trailing "-" or "_" from a link.
SLUG_PATTERN = re.compile(r"[0-9a-f]+")

_SELECT_BY_SLUG = select(Account).where(Account.share_slug == bindparam("slug"))


def enable_sharing(session: Session, account: Account) -> str:
    """Return the account's slug, created if absent. Concurrent calls return the same slug."""
    session.refresh(account, with_for_update={"key_share": True})
    return account.share_slug or replace_slug(account)


def replace_slug(account: Account) -> str:
    account.share_slug = secrets.token_hex(SLUG_BYTE_COUNT)
    return account.share_slug


def find_sharing_account(session: Session, slug: str) -> Account | None:
    if not SLUG_PATTERN.fullmatch(slug):
        return None
    return session.scalar(_SELECT_BY_SLUG, {"slug": slug})
