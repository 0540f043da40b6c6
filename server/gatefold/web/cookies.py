"""The session cookie of the web pages. The JSON API never reads it."""

from datetime import timedelta

from flask import Flask, request
from flask.sessions import SecureCookieSessionInterface
from flask_wtf import CSRFProtect

from gatefold.config import get_settings

SESSION_LIFETIME = timedelta(days=14)

csrf = CSRFProtect()


class PageSessionInterface(SecureCookieSessionInterface):
    def get_cookie_secure(self, app: Flask) -> bool:
        """Restrict the cookie to HTTPS whenever the pages are served over it."""
        return (get_settings(app).public_url or request.scheme).startswith("https")


def init_cookies(app: Flask) -> None:
    app.session_interface = PageSessionInterface()
    app.config.update(
        SESSION_COOKIE_NAME="gatefold_session",
        SESSION_COOKIE_SAMESITE="Lax",
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # Page blueprints call csrf.protect; the JSON API needs no token.
        WTF_CSRF_CHECK_DEFAULT=False,
        # The strict mode requires a Referer header, which the pages' referrer policy removes.
        WTF_CSRF_SSL_STRICT=False,
        # A token lasts as long as its session, so that a reply drafted for an hour is accepted.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
