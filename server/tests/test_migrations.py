from pathlib import Path

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from dev.server.databases import create_alembic_config, create_temporary_database
from gatefold.database import Base, parse_database_url

RELEASE_1_0_REVISION = "0004"
RELEASE_1_0_ROWS_PATH = Path(__file__).with_name("release_1_0_rows.sql")


def test_migrations_match_the_models_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.connect() as connection:
            assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_upgrade_keeps_the_albums_of_release_1_0():
    select_albums = text("SELECT * FROM albums ORDER BY id")
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, RELEASE_1_0_REVISION)
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.begin() as connection:
            connection.exec_driver_sql(RELEASE_1_0_ROWS_PATH.read_text())
            expected_rows = connection.execute(select_albums).all()

        command.upgrade(config, "head")

        with engine.connect() as connection:
            assert connection.execute(select_albums).all() == expected_rows
