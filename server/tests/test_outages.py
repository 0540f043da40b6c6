"""Behavior while PostgreSQL or Redis is unreachable."""

import socket
from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import event, make_url
from sqlalchemy.exc import OperationalError

from dev.server.databases import connect_to_cluster
from gatefold.database import db
from gatefold.sync.batch import insert_rows
from tests.api_client import PASSWORD
from tests.factories import build_album


class TestDatabaseOutage:
    @pytest.fixture
    def cluster(self, database_url):
        with connect_to_cluster(database_url) as connection:
            yield connection

    @pytest.fixture
    def terminate_connections(self, cluster, database_url):
        """Return a function that closes the app's connections to the test database."""
        return lambda *_: cluster.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = %s AND application_name = 'gatefold'",
            [make_url(database_url).database],
        )

    @pytest.fixture
    def suspend_database(self, cluster, database_url, terminate_connections):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        name = sql.Identifier(make_url(database_url).database)

        @contextmanager
        def suspend():
            cluster.execute(statement.format(name, False))
            try:
                terminate_connections()
                yield
            finally:
                cluster.execute(statement.format(name, True))

        return suspend

    @pytest.mark.parametrize("path", ["/health", "/account", "/sync/pull"])
    def test_request_gets_a_retryable_503(self, client, suspend_database, path):
        with suspend_database():
            response = client.get(path)

        assert response.status_code == 503
        assert response.json["error"]["code"] == "service_unavailable"
        assert response.headers["Retry-After"] == "5"

    def test_first_request_after_the_outage_succeeds(self, client, suspend_database):
        album = build_album()
        client.push_albums([album])
        with suspend_database():
            client.get("/account")

        assert client.pull_albums() == [album]

    def test_push_that_fails_at_the_commit_stores_nothing(self, app, client, terminate_connections):
        with app.app_context():
            event.listen(db.engine, "commit", terminate_connections, once=True)

        response = client.post_albums([build_album()])

        assert (response.status_code, client.pull_albums()) == (503, [])

    def test_disconnect_during_a_copy_is_an_outage(self, app, terminate_connections):
        with app.app_context():
            db.session.connection()
            terminate_connections()

            with pytest.raises(OperationalError):
                insert_rows(db.session, [])


class TestRedisOutage:
    @pytest.fixture
    def app(self, create_test_app):
        # A port that is bound but not listening refuses connections.
        with socket.socket() as reserved:
            reserved.bind(("127.0.0.1", 0))
            yield create_test_app(redis_url=f"redis://127.0.0.1:{reserved.getsockname()[1]}")

    def test_push_succeeds(self, client):
        album = build_album()

        client.push_albums([album])

        assert client.pull_albums() == [album]

    def test_logins_work_and_stay_limited(self, client):
        body = {"email": client.email, "password": PASSWORD}

        responses = [client.post("/auth/login", json=body) for _ in range(21)]

        assert [response.status_code for response in responses] == [200] * 20 + [429]

    def test_password_reset_reports_the_outage(self, client):
        response = client.post("/auth/password-reset", json={"email": client.email})

        assert response.json["error"]["code"] == "service_unavailable"
