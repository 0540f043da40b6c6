"""Create the catalog."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "catalog_albums",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("release_count", sa.Integer(), nullable=False),
        sa.Column("cd_count", sa.Integer(), nullable=False),
        sa.Column("vinyl_count", sa.Integer(), nullable=False),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_albums")),
    )
    for tier, min_count, max_count in [("high", 6, 2**31 - 1), ("medium", 2, 5), ("low", 1, 1)]:
        op.create_index(
            f"ix_catalog_albums_lexemes_{tier}",
            "catalog_albums",
            ["lexemes"],
            postgresql_using="gin",
            postgresql_where=sa.text(f"release_count BETWEEN {min_count} AND {max_count}"),
        )
    op.create_table(
        "catalog_releases",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("album_id", sa.BigInteger(), nullable=False),
        sa.Column("sort_order", sa.SmallInteger(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("release_year", sa.SmallInteger(), nullable=True),
        sa.Column("genre", sa.Text(), nullable=True),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("catalog_number", sa.Text(), nullable=True),
        sa.Column("catalog_number_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("edition", sa.Text(), nullable=True),
        sa.Column("tracks", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_catalog_releases")),
    )
    op.create_index("ix_catalog_releases_album_id", "catalog_releases", ["album_id", "sort_order"])
    op.create_index(op.f("ix_catalog_releases_barcode"), "catalog_releases", ["barcode"])
    op.create_index(
        "ix_catalog_releases_catalog_number_keys",
        "catalog_releases",
        ["catalog_number_keys"],
        postgresql_using="gin",
    )
    op.create_table(
        "catalog_terms",
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Integer(), nullable=False),
        sa.Column("spelling_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_catalog_terms")),
    )
    op.create_index(
        "ix_catalog_terms_spelling_keys",
        "catalog_terms",
        ["spelling_keys"],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_table("catalog_terms")
    op.drop_table("catalog_releases")
    op.drop_table("catalog_albums")
