"""A typed interface to Flask-Login, which authenticates API requests by bearer token."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from flask import Flask, Request, request
from flask_login import LoginManager, UserMixin, current_user, login_required

from gatefold.auth.models import AccessToken, Account
from gatefold.auth.tokens import find_access_token
from gatefold.database import db
from gatefold.errors import UnauthorizedError

View = TypeVar("View", bound=Callable[..., Any])

# Values for `blueprint.doc(security=...)`.
BEARER_SECURITY = "BearerAuth"
OPTIONAL_BEARER_SECURITY: list[Any] = [{BEARER_SECURITY: []}, {}]
BEARER_OR_DEVICE_SECURITY: list[Any] = [BEARER_SECURITY, "DeviceToken"]


class TokenUser(UserMixin):  # type: ignore[misc]
    def __init__(self, access_token: AccessToken) -> None:
        self.id = access_token.account_id
        self.access_token = access_token


def load_user_from_request(incoming_request: Request) -> TokenUser | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    access_token = find_access_token(db.session, authorization.token)
    return TokenUser(access_token) if access_token else None


def reject_request() -> None:
    raise UnauthorizedError


def require_bearer_token(view: View) -> View:
    """Respond with 401 unless the request has a valid token. Apply it above `input`."""
    return cast(View, login_required(view))


def get_current_token() -> AccessToken:
    if not current_user.is_authenticated:
        raise UnauthorizedError
    return cast(AccessToken, current_user.access_token)


def get_current_account() -> Account:
    return get_current_token().account


def get_optional_account() -> Account | None:
    """Return None without an Authorization header. An invalid token is still a 401."""
    return get_current_account() if "Authorization" in request.headers else None


def init_login(app: Flask) -> None:
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.session_protection = None
    login_manager.request_loader(load_user_from_request)
    login_manager.unauthorized_handler(reject_request)
