"""Password reset by a mailed six-digit code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.orm import Session

from gatefold.auth.locking import lock_account
from gatefold.auth.models import Account, PasswordResetCode
from gatefold.auth.service import find_account, replace_password
from gatefold.clock import get_current_time
from gatefold.config import get_settings
from gatefold.mail import Mailer

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

MAIL_SUBJECT = "Reset your Gatefold password"
MAIL_BODY = """Your Gatefold code is {code}.

Enter it in the app within {minutes} minutes to choose a new password.

If you didn't ask for this code, ignore this message. Your password stays the same.
"""


def hash_code(account: Account, code: str) -> str:
    """Key the hash with SECRET_KEY, because a plain hash of six digits is easy to reverse."""
    message = f"password-reset:{account.id}:{code}"
    return hmac.digest(get_settings().secret_key.encode(), message.encode(), "sha256").hex()


def send_reset_code(session: Session, mailer: Mailer, email: str) -> None:
    """Replace the account's code, commit, and mail the code. An unknown email has no effect."""
    account = find_account(session, email)
    if account is None:
        return
    lock_account(session, account.id)
    code = f"{secrets.randbelow(1_000_000):06}"
    session.merge(
        PasswordResetCode(
            account_id=account.id,
            code_hash=hash_code(account, code),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            failed_attempt_count=0,
        )
    )
    session.commit()
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    mailer.send_mail(account.email, MAIL_SUBJECT, body)


def reset_password(session: Session, email: str, code: str, password: str) -> Account | None:
    """Replace the password, or count a failed attempt and return None. Both outcomes commit."""
    account = find_account(session, email)
    if account is None:
        return None
    lock_account(session, account.id)
    stored_code = session.get(PasswordResetCode, account.id)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_CODE_ATTEMPTS
    ):
        return None
    if not hmac.compare_digest(stored_code.code_hash, hash_code(account, code)):
        stored_code.failed_attempt_count += 1
        session.commit()
        return None
    replace_password(session, account, password)
    return account
