import secrets
from contextlib import closing
from functools import partial

import pytest
from sqlalchemy import create_engine
from sqlalchemy.orm import Session
from werkzeug.security import generate_password_hash

from dev.server.databases import (
    DatabaseUnreachableError,
    connect_to_cluster,
    create_temporary_database,
    get_database_url,
)
from dev.server.mailers import RecordingMailer
from dev.server.processes import ProcessGroup
from gatefold import create_app
from gatefold.auth.models import Account
from gatefold.auth.service import find_account
from gatefold.auth.tokens import issue_token
from gatefold.config import Settings, get_settings
from gatefold.database import Base, db, parse_database_url
from gatefold.rate_limits import limiter
from gatefold.sync.models import SyncEpoch
from tests.api_client import PASSWORD, ApiClient

# One iteration, because the default cost would dominate the run time of the suite.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


class IsolatedSettings(Settings):
    """Settings that ignore the environment of the test run."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


class AppFactory:
    """Creates the apps of the tests. Flask-Limiter and Celery follow the latest one."""

    def __init__(self, database_url):
        self._settings = {"database_url": database_url, "secret_key": "test-secret-key"}
        self._latest_app = None
        self._default_app = None

    def create_app(self, receipt_verifier=None, mailer=None, **overrides):
        self.close()
        app = create_app(IsolatedSettings(**self._settings | overrides), receipt_verifier, mailer)
        app.testing = True
        self._latest_app, self._default_app = app, None
        return app

    def get_default_app(self):
        """Reuse one app, because a new one compiles every route, template and statement again."""
        self._default_app = self._default_app or self.create_app()
        return self._default_app

    def close(self):
        if self._latest_app:
            with self._latest_app.app_context():
                db.engine.dispose()


@pytest.fixture(scope="session")
def database_url():
    try:
        connect_to_cluster(get_database_url()).close()
    except DatabaseUnreachableError as error:
        pytest.exit(str(error), returncode=1)
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(parse_database_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A session outside any request. The tables are emptied after the test."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not SyncEpoch.__table__:
                connection.execute(table.delete())


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def app_factory(database_url):
    with closing(AppFactory(database_url)) as factory:
        yield factory


@pytest.fixture
def create_test_app(app_factory, session, mailer, tmp_path):
    """Return a factory of new apps. Its keyword arguments override settings."""
    return partial(app_factory.create_app, mailer=mailer, media_directory=tmp_path / "media")


@pytest.fixture
def app(app_factory, session, mailer, tmp_path):
    """The shared app, with fresh state. A test that modifies an app uses `create_test_app`."""
    app = app_factory.get_default_app()
    app.extensions["mailer"] = mailer
    get_settings(app).media_directory = tmp_path / "media"
    limiter.reset()
    return app


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app, session):
    """Return a factory of signed-in clients. Clients with one `email` share an account."""

    def create_signed_in_client(email=None):
        email = email or f"{secrets.token_hex(6)}@example.com"
        account = find_account(session, email) or Account(email=email, password_hash=PASSWORD_HASH)
        session.add(account)
        session.flush()
        token = issue_token(session, account)
        session.commit()
        return ApiClient(app, account, token)

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def second_device(client, create_client):
    """A client with its own token for the account of `client`."""
    return create_client(client.email)


@pytest.fixture(scope="module")
def process_group(database_url, tmp_path_factory):
    """Starts production processes on the test database, and stops them after the module."""
    with ProcessGroup(database_url, tmp_path_factory.mktemp("media")) as group:
        yield group
