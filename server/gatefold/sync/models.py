from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, SmallInteger, Text, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from gatefold.auth.models import AccessToken, Account
from gatefold.database import Base

BytewiseText = Text(collation="C")

# Aliases, because the `list` column hides the built-in inside the class body.
RevisionIds = list[str]
TrackDocuments = list[dict[str, Any]]

_IS_LISTED_SQL = "NOT deleted AND original_album_id IS NULL"
# An index entry holds 2,704 bytes, of which two keys of MAX_SORT_KEY_LENGTH take up to 600.
FITS_SEARCH_INDEX_SQL = (
    "octet_length(id) + octet_length(search_text) + octet_length(track_search_text) <= 2000"
)


class Album(Base):
    """An album, a conflict copy of one, or the record of a deletion."""

    __tablename__ = "albums"
    __table_args__ = (
        Index(None, "owner_id", "server_updated_at"),
        Index("ix_albums_purge", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(
            None,
            "owner_id",
            "custom_cover_key",
            postgresql_where=text("custom_cover_key IS NOT NULL"),
        ),
        # The web viewer counts, filters and sorts a list from this index alone.
        Index(
            "ix_albums_viewer",
            "owner_id",
            "list",
            "artist_sort_key",
            "release_year",
            "title_sort_key",
            "id",
            postgresql_include=["format"],
            postgresql_where=text(_IS_LISTED_SQL),
        ),
        # The viewer searches this index, which is a quarter of the table's size and keeps an
        # owner's albums together. Only the albums that do not fit are read from the table.
        Index(
            "ix_albums_search",
            "owner_id",
            "list",
            postgresql_include=[
                "format",
                "release_year",
                "search_text",
                "track_search_text",
                "artist_sort_key",
                "title_sort_key",
                "id",
            ],
            postgresql_where=text(f"{_IS_LISTED_SQL} AND {FITS_SEARCH_INDEX_SQL}"),
        ),
        Index(
            "ix_albums_search_overflow",
            "owner_id",
            "list",
            postgresql_where=text(f"{_IS_LISTED_SQL} AND NOT {FITS_SEARCH_INDEX_SQL}"),
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(BytewiseText, primary_key=True)

    list: Mapped[str]
    format: Mapped[str]
    artist: Mapped[str]
    title: Mapped[str]
    barcode: Mapped[str | None]
    label: Mapped[str | None]
    release_year: Mapped[int | None] = mapped_column(SmallInteger)
    genre: Mapped[str | None]
    catalog_number: Mapped[str | None]
    country: Mapped[str | None]
    edition: Mapped[str | None]
    cover_url: Mapped[str | None]
    custom_cover_key: Mapped[str | None]
    source_id: Mapped[str | None]
    # In the API's form, with camelCase keys.
    tracks: Mapped[TrackDocuments] = mapped_column(JSON)

    notes: Mapped[str]
    rating: Mapped[int | None] = mapped_column(SmallInteger)
    media_grade: Mapped[str | None]
    sleeve_grade: Mapped[str | None]
    storage_location: Mapped[str | None]
    purchase_date: Mapped[date | None]
    purchase_store: Mapped[str | None]
    # Prices are decimal strings, so that they return exactly as sent.
    purchase_price: Mapped[str | None]
    max_price: Mapped[str | None]
    currency: Mapped[str]

    added_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    # The ids of this version and its ancestors, newest first.
    revision_ids: Mapped[RevisionIds] = mapped_column(JSON)
    # Set on conflict copies only.
    original_album_id: Mapped[str | None]

    # The pull cursor. It increases with each row written to the account.
    server_updated_at: Mapped[datetime]
    # The first cursor of this version. Unlike server_updated_at, a redelivery keeps it.
    version_stored_at: Mapped[datetime]
    writer_token_id: Mapped[int | None] = mapped_column(BigInteger)
    # The approximate size in JSON, which bounds the size of a pulled page.
    byte_count: Mapped[int]
    # When the server stored the deletion; null again once the content is purged.
    deleted_at: Mapped[datetime | None]

    # Derived from public fields only, for the web viewer.
    artist_sort_key: Mapped[str] = mapped_column(BytewiseText)
    title_sort_key: Mapped[str] = mapped_column(BytewiseText)
    search_text: Mapped[str] = mapped_column(BytewiseText)
    track_search_text: Mapped[str] = mapped_column(BytewiseText)


# Selects the albums that appear in lists and counts.
IS_LISTED = and_(~Album.deleted, Album.original_album_id.is_(None))


class PulledRange(Base):
    """The contiguous cursor range (start_cursor, end_cursor] that one token has pulled."""

    __tablename__ = "pulled_ranges"

    token_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey(AccessToken.id, ondelete="CASCADE"), primary_key=True
    )
    start_cursor: Mapped[datetime]
    end_cursor: Mapped[datetime]
    # The end of the latest page that had no further page.
    last_page_cursor: Mapped[datetime]


class SyncEpoch(Base):
    """A single row, whose value changes after a database restore."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)
