"""Accounts and their passwords."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash, generate_password_hash

from gatefold.auth.models import Account
from gatefold.errors import ApiError


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_account(session: Session, email: str) -> Account | None:
    if not email.strip().isprintable():
        return None
    return session.scalar(select(Account).where(Account.email == normalize_email(email)))


def create_account(session: Session, email: str, password: str) -> Account:
    account = session.scalar(
        insert(Account)
        .values(email=normalize_email(email), password_hash=generate_password_hash(password))
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account)
    )
    if account is None:
        message = "An account with this email already exists."
        raise ApiError(409, "email_taken", message, {"email": [message]})
    return account


def authenticate_account(session: Session, email: str, password: str) -> Account | None:
    account = find_account(session, email)
    if account is None:
        # Hash anyway, so that the response time does not reveal which emails have an account.
        generate_password_hash(password)
        return None
    return account if check_password_hash(account.password_hash, password) else None


def delete_account(session: Session, account: Account) -> None:
    """Erase the account with all its rows, and commit."""
    session.execute(delete(Account).where(Account.id == account.id))
    session.commit()
