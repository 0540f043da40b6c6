import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from gatefold.auth.service import normalize_email
from gatefold.schemas import ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200
MAX_EMAIL_LENGTH = 254
EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+")


def validate_email(text: str) -> str:
    email = normalize_email(text)
    if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
        raise ValueError("Enter a valid email address.")
    return email


Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(validate_email),
]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(ApiModel):
    password: Password


class AccountResponse(ApiModel):
    user_id: str
    email: str
    share_enabled: bool
    share_slug: str | None
    share_url: str | None
    unlocked: bool


class SessionResponse(ApiModel):
    token: str
    account: AccountResponse
