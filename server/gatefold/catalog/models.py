"""Tables of the release catalog. Albums and terms are search indexes derived from releases."""

from typing import Any, NamedTuple

from sqlalchemy import JSON, BigInteger, Index, SmallInteger, Text, TextClause, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from gatefold.database import Base


class PopularityTier(NamedTuple):
    """A range of `CatalogAlbum.release_count` that has its own search index."""

    name: str
    min_release_count: int
    max_release_count: int

    @property
    def condition(self) -> TextClause:
        # The planner matches a partial index only against literal bounds.
        return text(f"release_count BETWEEN {self.min_release_count} AND {self.max_release_count}")


POPULARITY_TIERS = (
    PopularityTier("high", 6, 2**31 - 1),
    PopularityTier("medium", 2, 5),
    PopularityTier("low", 1, 1),
)


class CatalogRelease(Base):
    """One pressing."""

    __tablename__ = "catalog_releases"
    __table_args__ = (
        Index("ix_catalog_releases_album_id", "album_id", "sort_order"),
        Index(
            "ix_catalog_releases_catalog_number_keys", "catalog_number_keys", postgresql_using="gin"
        ),
    )

    source_id: Mapped[str] = mapped_column(primary_key=True)
    album_id: Mapped[int] = mapped_column(BigInteger)
    sort_order: Mapped[int] = mapped_column(SmallInteger)
    artist: Mapped[str]
    title: Mapped[str]
    format: Mapped[str | None]
    label: Mapped[str | None]
    release_year: Mapped[int | None] = mapped_column(SmallInteger)
    genre: Mapped[str | None]
    cover_url: Mapped[str | None]
    barcode: Mapped[str | None] = mapped_column(index=True)
    catalog_number: Mapped[str | None]
    catalog_number_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    country: Mapped[str | None]
    edition: Mapped[str | None]
    # Each track is an array in the field order of `Track`, which is a third of an object's size.
    tracks: Mapped[list[list[Any]]] = mapped_column(JSON)


class CatalogAlbum(Base):
    """All releases that have one normalized artist and title. `id` is the hash of these."""

    __tablename__ = "catalog_albums"
    __table_args__ = tuple(
        Index(
            f"ix_catalog_albums_lexemes_{tier.name}",
            "lexemes",
            postgresql_using="gin",
            postgresql_where=tier.condition,
        )
        for tier in POPULARITY_TIERS
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    release_count: Mapped[int]
    cd_count: Mapped[int]
    vinyl_count: Mapped[int]
    lexemes: Mapped[str] = mapped_column(TSVECTOR)


class CatalogTerm(Base):
    """A word of some album's artist or title: the dictionary for typo correction."""

    __tablename__ = "catalog_terms"
    __table_args__ = (
        Index("ix_catalog_terms_spelling_keys", "spelling_keys", postgresql_using="gin"),
    )

    term: Mapped[str] = mapped_column(primary_key=True)
    # The number of albums that were created with this term. It only orders corrections.
    frequency: Mapped[int]
    spelling_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
