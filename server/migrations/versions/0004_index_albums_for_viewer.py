"""Index albums for the web viewer."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_albums_viewer",
        "albums",
        ["owner_id", "list", "artist_sort_key", "release_year", "title_sort_key", "id"],
        postgresql_include=["format"],
        postgresql_where=sa.text("NOT deleted AND original_album_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_albums_viewer", table_name="albums")
