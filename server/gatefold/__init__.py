"""The Gatefold server."""

import gc

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from gatefold import health
from gatefold.auth import init_auth
from gatefold.catalog import init_catalog
from gatefold.config import MEGABYTE, Settings
from gatefold.database import init_database
from gatefold.entitlement import init_entitlement
from gatefold.entitlement.verifier import ReceiptVerifier
from gatefold.errors import init_errors
from gatefold.json_provider import ApiJsonProvider, ApiRequest
from gatefold.live_updates import init_live_updates
from gatefold.mail import Mailer, create_smtp_mailer
from gatefold.media import init_media
from gatefold.openapi import init_openapi
from gatefold.rate_limits import init_rate_limits
from gatefold.request_queue import RequestQueueMiddleware
from gatefold.share import init_share
from gatefold.support import init_support
from gatefold.sync import init_sync
from gatefold.task_queue import init_task_queue
from gatefold.web import init_web

# Routes that accept larger bodies raise `request.max_content_length` themselves.
DEFAULT_MAX_REQUEST_BYTES = MEGABYTE
# Above the number of containers that a full push allocates. At Python's default, the garbage
# collector scans them many times per request and finds no cycle.
GC_ALLOCATION_THRESHOLD = 25_000


def create_app(
    settings: Settings | None = None,
    receipt_verifier: ReceiptVerifier | None = None,
    mailer: Mailer | None = None,
) -> APIFlask:
    """Create the app. Each omitted argument is built from the environment."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    settings = settings or Settings()
    app = APIFlask(__name__, title="Gatefold", version="1.0.0", docs_path=None)
    app.request_class = ApiRequest
    app.json = ApiJsonProvider(app)
    app.config.update(SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=DEFAULT_MAX_REQUEST_BYTES)
    app.extensions.update(settings=settings, mailer=mailer or create_smtp_mailer(settings))

    init_database(app)
    init_errors(app)
    init_openapi(app)
    init_rate_limits(app)
    # Socket.IO wraps this middleware next, so open sockets hold no slot in the queue.
    app.wsgi_app = RequestQueueMiddleware(app.wsgi_app, settings.database_pool_size)  # type: ignore[method-assign]
    init_live_updates(app)
    init_task_queue(app)

    app.register_blueprint(health.blueprint)
    init_auth(app)
    init_catalog(app)
    init_media(app)
    init_sync(app)
    init_entitlement(app, receipt_verifier)
    init_web(app)
    init_share(app)
    init_support(app)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
