"""Migrates the database of the `database_url` config attribute, or else of DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from gatefold.config import DatabaseSettings
from gatefold.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
