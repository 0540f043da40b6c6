"""The API's one error shape: {"error": {"code", "message", "fields"?}}."""

from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, TooManyRequests

from gatefold.schemas import STORABLE_TEXT_PATTERN, ApiModel

DATABASE_RETRY_SECONDS = 5
MAX_REPORTED_FIELDS = 20


class ErrorDetail(ApiModel):
    code: str
    message: str
    fields: dict[str, list[str]] | None = None


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """Ends the request with `status_code` and the error shape."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.detail = ErrorDetail(code=code, message=message, fields=fields)


def clarify_validation_message(message: str) -> str:
    if STORABLE_TEXT_PATTERN in message:
        return "String should not contain a NUL character"
    return message.removeprefix("Value error, ")


def build_validation_error(messages_by_field: Mapping[str, list[str]]) -> ApiError:
    fields = {
        field: [clarify_validation_message(message) for message in messages]
        for field, messages in list(messages_by_field.items())[:MAX_REPORTED_FIELDS]
    }
    summary = "; ".join(f"{field}: {messages[0]}" for field, messages in fields.items())
    return ApiError(422, "validation_failed", summary, fields)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(ErrorResponse(error=error.detail).model_dump(exclude_none=True))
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
        code = "request_too_large"
        message = f"The request body exceeds the limit of {request.max_content_length:,} bytes."
    elif isinstance(error, TooManyRequests):
        code, message = "rate_limited", f"Too many requests. The limit is {error.description}."
    response = handle_api_error(ApiError(error.code or 500, code, message))
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("The database is unavailable: %s", error)
    response = handle_api_error(
        ApiError(503, "database_unavailable", "The server cannot reach its database.")
    )
    response.headers["Retry-After"] = str(DATABASE_RETRY_SECONDS)
    return response


def init_errors(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
