"""The production app with stand-ins, sample data and access for the browser preview."""

import os
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS

from dev.server import covers
from dev.server.catalog_seed import seed_catalog
from dev.server.collector_seed import seed_collector
from dev.server.fake_receipt_verifier import FakeReceiptVerifier
from dev.server.mailers import PrintingMailer
from dev.server.routes import create_dev_blueprint
from dev.server.support_seed import seed_support
from gatefold import create_app
from gatefold.config import Settings
from gatefold.database import db

PREFLIGHT_CACHE_SECONDS = 600


def create_dev_app(database_url: str, media_directory: Path | None = None) -> APIFlask:
    settings = Settings(
        database_url=database_url,
        secret_key=os.environ.get("SECRET_KEY") or "development-only",
        cover_url_template=os.environ.get("COVER_URL_TEMPLATE") or covers.COVER_URL_TEMPLATE,
        redis_url=None,  # No worker runs in development, so tasks must run inline.
    )
    settings.media_directory = media_directory or settings.media_directory
    mailer = PrintingMailer()
    app = create_app(settings, FakeReceiptVerifier(), mailer)
    app.register_blueprint(covers.blueprint)
    app.register_blueprint(create_dev_blueprint(mailer))
    CORS(app, expose_headers=["Retry-After"], max_age=PREFLIGHT_CACHE_SECONDS)
    return app


def seed_database(app: APIFlask, server_url: str) -> None:
    with app.app_context():
        seed_catalog(db.session)
        seed_collector(db.session, server_url)
        seed_support(db.session)
