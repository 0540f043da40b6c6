"""Accounts and their sign-ins. The functions that revoke tokens also commit."""

import unicodedata

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatefold.auth.locking import lock_account
from gatefold.auth.models import AccessToken, Account, PasswordResetCode
from gatefold.auth.passwords import hash_password, verify_password
from gatefold.auth.tokens import revoke_tokens
from gatefold.errors import ApiError
from gatefold.live_updates import disconnect_sockets
from gatefold.media.storage import delete_owner_directory


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFKC", email).strip().lower()


def find_account(session: Session, email: str) -> Account | None:
    email = normalize_email(email)
    if not email.isprintable():
        return None
    return session.scalar(select(Account).where(Account.email == email))


def create_account(session: Session, email: str, password: str) -> Account:
    account = session.scalar(
        insert(Account)
        .values(email=normalize_email(email), password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account)
    )
    if account is None:
        message = "An account with this email already exists."
        raise ApiError(409, "email_taken", message, {"email": [message]})
    return account


def authenticate_account(session: Session, email: str, password: str) -> Account | None:
    """Return the account, locked, if the credentials are correct."""
    account = find_account(session, email)
    password_hash = account.password_hash if account else None
    if not verify_password(password_hash, password) or account is None:
        return None
    # A password change that committed during the hashing must not leave a new token behind.
    return account if lock_account(session, account.id).password_hash == password_hash else None


def sign_out_token(session: Session, access_token: AccessToken) -> None:
    socket_ids = revoke_tokens(session, AccessToken.id == access_token.id)
    session.commit()
    disconnect_sockets(socket_ids)


def replace_password(
    session: Session, account: Account, password: str, retained_token_id: int | None = None
) -> None:
    """Set the password, and revoke the reset code and all tokens but `retained_token_id`."""
    password_hash = hash_password(password)
    lock_account(session, account.id).password_hash = password_hash
    session.execute(delete(PasswordResetCode).where(PasswordResetCode.account_id == account.id))
    socket_ids = revoke_tokens(
        session,
        AccessToken.account_id == account.id,
        AccessToken.id.is_distinct_from(retained_token_id),
    )
    session.commit()
    disconnect_sockets(socket_ids)


def delete_account(session: Session, account: Account) -> None:
    """Erase the account, its cover files and, by cascade, every row that references it."""
    account_id = lock_account(session, account.id).id
    socket_ids = revoke_tokens(session, AccessToken.account_id == account_id)
    session.execute(delete(Account).where(Account.id == account_id))
    session.commit()
    delete_owner_directory(account_id)
    disconnect_sockets(socket_ids)
