"""Index the text that the web viewer searches."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

IS_LISTED = "NOT deleted AND original_album_id IS NULL"
FITS_INDEX = (
    "octet_length(id) + octet_length(search_text) + octet_length(track_search_text) <= 2000"
)


def upgrade() -> None:
    op.create_index(
        "ix_albums_search",
        "albums",
        ["owner_id", "list"],
        postgresql_include=[
            "format",
            "release_year",
            "search_text",
            "track_search_text",
            "artist_sort_key",
            "title_sort_key",
            "id",
        ],
        postgresql_where=sa.text(f"{IS_LISTED} AND {FITS_INDEX}"),
    )
    op.create_index(
        "ix_albums_search_overflow",
        "albums",
        ["owner_id", "list"],
        postgresql_where=sa.text(f"{IS_LISTED} AND NOT {FITS_INDEX}"),
    )


def downgrade() -> None:
    op.drop_index("ix_albums_search_overflow", table_name="albums")
    op.drop_index("ix_albums_search", table_name="albums")
