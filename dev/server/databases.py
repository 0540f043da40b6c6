"""Creates, migrates and drops the databases of the dev server, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from gatefold.config import SERVER_DIRECTORY
from gatefold.database import CONNECTION_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql://localhost/gatefold_dev"


class DatabaseUnreachableError(Exception):
    """PostgreSQL refused the connection. The message is one line for the developer."""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str | None) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECTION_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        url = make_url(database_url)
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {url.host or 'localhost'}:{url.port or 5432} "
            f"({cause}). Start it, or set DATABASE_URL."
        ) from None


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and apply all migrations."""
    name = str(make_url(database_url).database)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database in the cluster of DATABASE_URL, then drop it."""
    name = f"gatefold_temporary_{secrets.token_hex(8)}"
    database_url = replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
