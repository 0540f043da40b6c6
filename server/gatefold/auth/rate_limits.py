"""Decorators that limit password guesses and reset mails."""

from functools import partial

from flask import request

from gatefold.auth.login import get_current_account
from gatefold.auth.schemas import MAX_EMAIL_LENGTH
from gatefold.auth.service import normalize_email
from gatefold.auth.tokens import hash_token
from gatefold.rate_limits import limiter

FAILED_PASSWORD_LIMIT = "10 per 15 minutes"
MAX_SIGN_INS_PER_MINUTE = 20


def hash_email(value: object) -> str:
    """Return the rate limit key of an email that is not validated yet."""
    email = normalize_email(value.strip()[:MAX_EMAIL_LENGTH]) if isinstance(value, str) else ""
    return hash_token(ascii(email))


def get_email_key() -> str:
    body = request.get_json(force=True, silent=True)
    return hash_email(body.get("email") if isinstance(body, dict) else None)


limit_requests_per_address = limiter.limit(
    f"{MAX_SIGN_INS_PER_MINUTE} per minute", methods=["POST"]
)

# The API and the web forms count against one limit.
_limit_failed_logins = partial(
    limiter.shared_limit, FAILED_PASSWORD_LIMIT, scope="login", methods=["POST"]
)

limit_failed_logins_per_email = _limit_failed_logins(
    key_func=get_email_key, deduct_when=lambda response: response.status_code == 401
)

# An accepted form redirects, and a refused one is shown again with status 200.
limit_failed_form_logins_per_email = _limit_failed_logins(
    key_func=lambda: hash_email(request.form.get("email")),
    deduct_when=lambda response: response.status_code == 200,
)

limit_wrong_passwords_per_account = limiter.shared_limit(
    FAILED_PASSWORD_LIMIT,
    scope="account-password",
    key_func=lambda: str(get_current_account().id),
    deduct_when=lambda response: response.status_code == 403,
)

limit_reset_mails_per_email = limiter.limit("5 per hour; 10 per day", key_func=get_email_key)
