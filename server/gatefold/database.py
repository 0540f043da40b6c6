"""The SQLAlchemy extension and the base class of all models."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from inspect import iscoroutinefunction
from typing import Any, ClassVar, cast

import orjson
import psycopg
from flask import Flask
from flask_sqlalchemy_lite import SQLAlchemy
from psycopg.sql import Composed
from sqlalchemy import URL, DateTime, MetaData, ScalarSelect, Text, bindparam, make_url, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session
from sqlalchemy.types import TypeEngine

from gatefold.config import get_settings

CONNECTION_TIMEOUT_SECONDS = 5
UNACKNOWLEDGED_DATA_TIMEOUT_MILLISECONDS = 30_000
# Database connections for socket handlers, because requests can occupy the whole pool.
POOL_OVERFLOW_SIZE = 2

db = SQLAlchemy(session_options={"expire_on_commit": False})


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver, so that a plain postgresql:// or postgres:// URL works."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def bind_opaque_parameter(name: str, value_type: TypeEngine[Any]) -> ScalarSelect[Any]:
    """Return the parameter `name` as a subquery, which hides its value from the planner.

    Statistics underestimate an account that has just grown, and a plan made for the actual values
    can then read all of its rows.
    """
    return select(bindparam(name, type_=value_type)).scalar_subquery()


@contextmanager
def open_copy(session: Session, statement: Composed) -> Iterator[psycopg.Copy]:
    """Run a COPY statement in the session's transaction."""
    connection = session.connection()
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    try:
        with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
            yield copy
    except psycopg.OperationalError as error:
        # SQLAlchemy cannot see a disconnect that happens outside its own calls.
        connection.invalidate()
        raise OperationalError(None, None, error) from error


def init_database(app: Flask) -> None:
    settings = get_settings(app)
    app.config["SQLALCHEMY_ENGINES"] = {
        "default": {
            "url": parse_database_url(settings.database_url),
            "pool_size": settings.database_pool_size,
            "max_overflow": POOL_OVERFLOW_SIZE,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_serializer": orjson.dumps,
            "json_deserializer": orjson.loads,
            "connect_args": {
                "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
                "tcp_user_timeout": UNACKNOWLEDGED_DATA_TIMEOUT_MILLISECONDS,
                "options": "-c timezone=UTC",
                "application_name": "gatefold",
            },
        }
    }
    db.init_app(app)
    # The extension's teardown of async sessions, which this app never opens, would make Flask
    # start a thread and an event loop after every request.
    app.teardown_appcontext_funcs = [
        function for function in app.teardown_appcontext_funcs if not iscoroutinefunction(function)
    ]
