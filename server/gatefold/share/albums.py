"""The viewer's queries. A shared page cannot render a personal field, as none is selected."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, and_, func, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from gatefold.share.list_query import ListQuery
from gatefold.sync.models import IS_LISTED, Album
from gatefold.text import normalize_text
from gatefold.web.pagination import Pagination

# Fills the last row of a grid of 2 to 6 columns.
PAGE_SIZE = 60
PRINT_PAGE_SIZE = 1_000

LIST_COLUMNS = (
    Album.id,
    Album.format,
    Album.artist,
    Album.title,
    Album.label,
    Album.release_year,
    Album.catalog_number,
    Album.country,
    Album.edition,
    Album.cover_url,
    Album.custom_cover_key,
)
PUBLIC_COLUMNS = (*LIST_COLUMNS, Album.list, Album.genre, Album.tracks)

# Ties are broken by DEFAULT_ORDER.
DEFAULT_ORDER = (Album.artist_sort_key, Album.release_year, Album.title_sort_key, Album.id)
SORT_ORDERS: dict[str, ColumnElement[Any]] = {
    "artist": Album.artist_sort_key.asc(),
    "title": Album.title_sort_key.asc(),
    "newest": Album.release_year.desc().nulls_last(),
    "oldest": Album.release_year.asc().nulls_last(),
}


@dataclass(frozen=True)
class AlbumPage:
    albums: Sequence[RowMapping]
    pagination: Pagination
    # By list, regardless of the search and the format filter.
    album_counts: dict[str, int]


def get_album_page(session: Session, owner_id: UUID, query: ListQuery) -> AlbumPage:
    """Return a page of matches. Albums that match only through a track follow the others."""
    words = sorted(set(normalize_text(query.q).split()), key=len, reverse=True)
    is_match = and_(
        Album.list == query.list,
        true() if query.format == "all" else Album.format == query.format,
        _match_words(words, Album.search_text, Album.track_search_text),
    )
    collection_count, wishlist_count, match_count = session.execute(
        select(
            func.count().filter(Album.list == "collection"),
            func.count().filter(Album.list == "wishlist"),
            func.count().filter(is_match),
        ).where(_match_owner(owner_id))
    ).one()
    page_size = PRINT_PAGE_SIZE if query.view == "print" else PAGE_SIZE
    pagination = Pagination(match_count, page_size, query.page)

    is_track_match = _match_words(words, Album.search_text).is_(False).label("is_track_match")
    albums = session.execute(
        select(*LIST_COLUMNS, is_track_match)
        .where(_match_owner(owner_id), is_match)
        .order_by(is_track_match, SORT_ORDERS[query.sort], *DEFAULT_ORDER)
        .offset(pagination.offset)
        .limit(min(page_size, match_count))
    )
    album_counts = {"collection": collection_count, "wishlist": wishlist_count}
    return AlbumPage(albums.mappings().all(), pagination, album_counts)


def find_album(
    session: Session, owner_id: UUID, album_id: str, include_personal_fields: bool
) -> RowMapping | None:
    if "\x00" in album_id:
        return None
    statement = select(Album.__table__) if include_personal_fields else select(*PUBLIC_COLUMNS)
    result = session.execute(statement.where(_match_owner(owner_id), Album.id == album_id))
    return result.mappings().one_or_none()


def is_cover_listed(session: Session, owner_id: UUID, cover_key: str) -> bool:
    """Return whether `cover_key` is the current cover of an album in one of the owner's lists."""
    if "\x00" in cover_key:
        return False
    statement = select(Album.id).where(_match_owner(owner_id), Album.custom_cover_key == cover_key)
    return session.scalar(statement.limit(1)) is not None


def _match_owner(owner_id: UUID) -> ColumnElement[bool]:
    return and_(Album.owner_id == owner_id, IS_LISTED)


def _match_words(words: list[str], *columns: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    """Return the condition that each of `words` occurs in one of `columns`."""
    conditions = [
        or_(*(column.contains(word, autoescape=True) for column in columns)) for word in words
    ]
    return and_(true(), *conditions)
