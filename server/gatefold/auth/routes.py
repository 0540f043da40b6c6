from apiflask import APIBlueprint, EmptySchema

from gatefold.auth import service
from gatefold.auth.login import (
    BEARER_SECURITY,
    get_current_account,
    get_current_token,
    require_bearer_token,
)
from gatefold.auth.models import Account
from gatefold.auth.password_reset import reset_password
from gatefold.auth.passwords import verify_password
from gatefold.auth.rate_limits import (
    limit_failed_logins_per_email,
    limit_requests_per_address,
    limit_reset_mails_per_email,
    limit_wrong_passwords_per_account,
)
from gatefold.auth.schemas import (
    AccountDeletionRequest,
    AccountResponse,
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SessionResponse,
    SignupRequest,
)
from gatefold.auth.tasks import send_reset_code_task
from gatefold.auth.tokens import issue_token
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.mail import require_mailer
from gatefold.urls import build_share_url

blueprint = APIBlueprint("auth", __name__)


def build_account_response(account: Account) -> AccountResponse:
    return AccountResponse(
        user_id=str(account.id),
        email=account.email,
        share_enabled=account.share_slug is not None,
        share_slug=account.share_slug,
        share_url=build_share_url(account.share_slug) if account.share_slug else None,
        unlocked=account.unlocked,
    )


def start_session(account: Account) -> SessionResponse:
    token = issue_token(db.session, account)
    db.session.commit()
    return SessionResponse(token=token, account=build_account_response(account))


def require_current_password(password: str, field_name: str) -> None:
    """Raise a 403, because clients treat a 401 as a revoked token."""
    if not verify_password(get_current_account().password_hash, password):
        message = "The password is incorrect."
        raise ApiError(403, "wrong_password", message, {field_name: [message]})


@blueprint.post("/auth/signup")
@limit_requests_per_address
@blueprint.input(SignupRequest)
@blueprint.output(SessionResponse)
def sign_up(json_data: SignupRequest) -> SessionResponse:
    """Create an account and sign in."""
    return start_session(service.create_account(db.session, json_data.email, json_data.password))


@blueprint.post("/auth/login")
@limit_requests_per_address
@limit_failed_logins_per_email
@blueprint.input(LoginRequest)
@blueprint.output(SessionResponse)
def log_in(json_data: LoginRequest) -> SessionResponse:
    """Exchange an email and password for a bearer token."""
    account = service.authenticate_account(db.session, json_data.email, json_data.password)
    if account is None:
        raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
    return start_session(account)


@blueprint.post("/auth/logout")
@require_bearer_token
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(security=BEARER_SECURITY)
def log_out() -> str:
    """Revoke the request's token."""
    service.sign_out_token(db.session, get_current_token())
    return ""


@blueprint.post("/auth/password-reset")
@limit_requests_per_address
@limit_reset_mails_per_email
@blueprint.input(PasswordResetRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_password_reset(json_data: PasswordResetRequest) -> str:
    """Mail a six-digit code. The response is the same for an unknown email."""
    require_mailer()
    send_reset_code_task.delay(json_data.email)
    return ""


@blueprint.post("/auth/password-reset/confirm")
@limit_requests_per_address
@blueprint.input(PasswordResetConfirmation)
@blueprint.output(SessionResponse)
def confirm_password_reset(json_data: PasswordResetConfirmation) -> SessionResponse:
    """Set a new password with a mailed code, revoke all tokens, and sign in."""
    account = reset_password(db.session, json_data.email, json_data.code, json_data.password)
    if account is None:
        message = "The code is incorrect or has expired."
        raise ApiError(400, "invalid_code", message, {"code": [message]})
    return start_session(account)


@blueprint.get("/account")
@require_bearer_token
@blueprint.output(AccountResponse)
@blueprint.doc(security=BEARER_SECURITY)
def get_account() -> AccountResponse:
    """Return the signed-in account."""
    return build_account_response(get_current_account())


@blueprint.post("/account/password")
@require_bearer_token
@limit_wrong_passwords_per_account
@blueprint.input(PasswordChangeRequest)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(security=BEARER_SECURITY)
def change_password(json_data: PasswordChangeRequest) -> str:
    """Change the password and revoke the account's other tokens."""
    require_current_password(json_data.current_password, "currentPassword")
    token = get_current_token()
    service.replace_password(db.session, token.account, json_data.new_password, token.id)
    return ""


@blueprint.delete("/account")
@require_bearer_token
@limit_wrong_passwords_per_account
@blueprint.input(AccountDeletionRequest)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(security=BEARER_SECURITY)
def delete_account(json_data: AccountDeletionRequest) -> str:
    """Erase the account and all of its data on the server."""
    require_current_password(json_data.password, "password")
    service.delete_account(db.session, get_current_account())
    return ""
