"""Limits on password guesses through the web forms."""

from flask import request

from gatefold.auth.rate_limits import FAILED_PASSWORD_LIMIT
from gatefold.auth.service import normalize_email
from gatefold.auth.tokens import hash_token
from gatefold.rate_limits import limiter

MAX_SIGN_INS_PER_MINUTE = 20

limit_sign_ins_per_address = limiter.limit(f"{MAX_SIGN_INS_PER_MINUTE}/minute", methods=["POST"])

# An accepted form redirects, and a refused one is shown again with status 200.
limit_failed_sign_ins_per_email = limiter.limit(
    FAILED_PASSWORD_LIMIT,
    methods=["POST"],
    key_func=lambda: hash_token(normalize_email(request.form.get("email", ""))),
    deduct_when=lambda response: response.status_code == 200,
)
