from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.server.databases import create_alembic_config, create_temporary_database
from gatefold.database import Base, parse_database_url


def test_migrations_match_the_models_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.connect() as connection:
            assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
