"""Index albums for the web viewer."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_albums_viewer",
        "albums",
        ["owner_id", "list", sa.text("left(artist_sort_key, 16)")],
        postgresql_where=sa.text("NOT deleted AND original_album_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_albums_viewer", table_name="albums")
