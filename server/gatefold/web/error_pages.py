"""HTML counterparts of the API's error responses."""

from typing import NamedTuple

from flask import Blueprint, Response, current_app, make_response, render_template, request
from flask_wtf.csrf import CSRFError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from gatefold.errors import handle_http_exception
from gatefold.web.headers import add_security_headers


class ErrorPage(NamedTuple):
    icon_name: str
    title: str
    description: str

    def render_response(self, status_code: int) -> Response:
        html = render_template("web/error.html", **self._asdict())
        return add_security_headers(make_response(html, status_code))


DEFAULT_ERROR_PAGE = ErrorPage("alert", "Something went wrong", "Please try again in a moment.")
EXPIRED_FORM_PAGE = ErrorPage("lock", "This form has expired", "Go back, reload and try again.")
ERROR_PAGES = {
    404: ErrorPage("search", "Page not found", "Check the address, or start from the front page."),
    429: ErrorPage("lock", "Too many attempts", "Wait a few minutes, then try again."),
}


def render_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    if isinstance(error, CSRFError):
        return EXPIRED_FORM_PAGE.render_response(status_code)
    return ERROR_PAGES.get(status_code, DEFAULT_ERROR_PAGE).render_response(status_code)


def render_database_outage(error: Exception) -> Response:
    current_app.logger.error("The database is unavailable: %s", error)
    return DEFAULT_ERROR_PAGE.render_response(503)


def handle_unknown_path(error: HTTPException) -> Response:
    """Respond with a page to a browser, and with the API's error shape to any other client."""
    media_type = request.accept_mimetypes.best_match(["application/json", "text/html"])
    return render_http_error(error) if media_type == "text/html" else handle_http_exception(error)


def register_error_pages(blueprint: Blueprint) -> None:
    # 404 is listed because the app's handler for that code would precede one for HTTPException.
    blueprint.register_error_handler(404, render_http_error)
    blueprint.register_error_handler(HTTPException, render_http_error)
    blueprint.register_error_handler(OperationalError, render_database_outage)
    blueprint.register_error_handler(PoolTimeoutError, render_database_outage)
