"""The API's one error shape: {"error": {"code", "message", "fields"?}}."""

from collections.abc import Mapping
from typing import NotRequired

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from typing_extensions import TypedDict
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, TooManyRequests

from gatefold.config import MEGABYTE
from gatefold.schemas import STORABLE_TEXT_PATTERN, ApiModel

OUTAGE_RETRY_SECONDS = 5
MAX_REPORTED_FIELDS = 20


class ErrorDetail(TypedDict):
    code: str
    message: str
    fields: NotRequired[dict[str, list[str]]]


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """Ends the request with `status_code` and the error shape."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.detail = ErrorDetail(code=code, message=message)
        if fields:
            self.detail["fields"] = fields


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "The bearer token is missing, invalid or revoked.")


def clarify_validation_message(message: str) -> str:
    if STORABLE_TEXT_PATTERN in message:
        return "String should not contain a NUL character"
    return message.removeprefix("Value error, ")


def build_validation_error(messages_by_field: Mapping[str, list[str]]) -> ApiError:
    fields = {
        field: [clarify_validation_message(message) for message in messages]
        for field, messages in list(messages_by_field.items())[:MAX_REPORTED_FIELDS]
    }
    summary = "; ".join(f"{field}: {messages[0].rstrip('.')}" for field, messages in fields.items())
    return ApiError(422, "validation_failed", summary, fields)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(error=error.detail)
    response.status_code = error.status_code
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """Handle the error of APIFlask's `input`, whose detail is {location: {field: messages}}."""
    (messages_by_field,) = error.detail.values()
    return handle_api_error(build_validation_error(messages_by_field))


def handle_http_exception(error: HTTPException) -> Response:
    code, message = error.name.lower().replace(" ", "_"), error.description or error.name
    if isinstance(error, RequestEntityTooLarge):
        megabytes = (request.max_content_length or 0) // MEGABYTE
        code, message = "request_too_large", f"The request exceeds the limit of {megabytes} MB."
    elif isinstance(error, TooManyRequests):
        code, message = "rate_limited", f"Too many requests. The limit is {error.description}."
    response = handle_api_error(ApiError(error.code or 500, code, message))
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def handle_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL or Redis is unavailable: %s", error)
    message = "The server is temporarily unavailable. Try again shortly."
    response = handle_api_error(ApiError(503, "service_unavailable", message))
    response.headers["Retry-After"] = str(OUTAGE_RETRY_SECONDS)
    return response


def init_errors(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in (OperationalError, PoolTimeoutError, BrokerError):
        app.register_error_handler(error_class, handle_outage)
