"""Socket.IO events that tell devices to fetch changes. Emit them after the commit."""

from typing import Any, Literal
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from gatefold.config import REDIS_TIMEOUT_OPTIONS, get_settings

MAX_SOCKET_MESSAGE_BYTES = 4096

ChangeEvent = Literal["albums_changed", "account_changed", "support_changed"]


def get_socketio(app: Flask = current_app) -> SocketIO:
    socketio: SocketIO = app.extensions["socketio"]
    return socketio


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def get_device_room(device_token_hash: str) -> str:
    return f"device:{device_token_hash}"


def emit_to_account(
    account_id: UUID, event: ChangeEvent, excluded_socket_ids: list[str] | None = None
) -> None:
    get_socketio().emit(event, to=get_account_room(account_id), skip_sid=excluded_socket_ids)


def emit_to_device(device_token_hash: str, event: ChangeEvent) -> None:
    get_socketio().emit(event, to=get_device_room(device_token_hash))


def disconnect_sockets(socket_ids: list[str]) -> None:
    """Disconnect sockets, in whichever process holds them."""
    for socket_id in socket_ids:
        get_socketio().server.disconnect(socket_id)  # type: ignore[attr-defined]


def init_live_updates(app: Flask) -> None:
    settings = get_settings(app)
    options: dict[str, Any] = {
        "async_mode": "threading",
        "max_http_buffer_size": MAX_SOCKET_MESSAGE_BYTES,
        "transports": ["websocket"],
        # Phones send an Origin, which a proxy can make differ from the request's own. Any origin is
        # safe, because a socket authenticates with a token and never with a cookie.
        "cors_allowed_origins": "*",
    }
    if settings.redis_url:
        # The manager logs a failed publish and does not raise, so requests outlive an outage.
        options["client_manager"] = RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socketio",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        )
    SocketIO(app, **options)
