"""The Flask-Limiter extension. Limits apply per client address unless a route sets a key."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from gatefold.config import REDIS_TIMEOUT_OPTIONS, get_settings

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask) -> None:
    settings = get_settings(app)
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_HEADERS_ENABLED=True,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
