"""Decorators that limit password guesses and reset mails."""

from flask import request

from gatefold.auth.login import get_current_account
from gatefold.auth.schemas import MAX_EMAIL_LENGTH
from gatefold.auth.service import normalize_email
from gatefold.auth.tokens import hash_token
from gatefold.rate_limits import limiter

FAILED_PASSWORD_LIMIT = "10 per 15 minutes"


def get_email_key() -> str:
    """Return a hash of the email in the request's JSON body, which is not validated yet."""
    body = request.get_json(force=True, silent=True)
    value = body.get("email") if isinstance(body, dict) else None
    email = normalize_email(value[:MAX_EMAIL_LENGTH]) if isinstance(value, str) else ""
    return hash_token(ascii(email))


limit_requests_per_address = limiter.limit("20 per minute")

limit_failed_logins_per_email = limiter.limit(
    FAILED_PASSWORD_LIMIT,
    key_func=get_email_key,
    deduct_when=lambda response: response.status_code == 401,
)

limit_wrong_passwords_per_account = limiter.shared_limit(
    FAILED_PASSWORD_LIMIT,
    scope="account-password",
    key_func=lambda: str(get_current_account().id),
    deduct_when=lambda response: response.status_code == 403,
)

limit_reset_mails_per_email = limiter.limit("5 per hour; 10 per day", key_func=get_email_key)
