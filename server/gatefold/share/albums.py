"""The viewer's queries. A shared page cannot render a personal field, as none is selected."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    Text,
    and_,
    any_,
    false,
    func,
    literal,
    not_,
    null,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from gatefold.auth.models import Account
from gatefold.share.list_query import ListQuery
from gatefold.sync.models import IS_LISTED, Album
from gatefold.text import normalize_text
from gatefold.web.pagination import Pagination

AlbumRow = Row[*tuple[Any, ...]]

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

SORT_ORDERS: dict[str, ColumnElement[Any]] = {
    "artist": Album.artist_sort_key.asc(),
    "title": Album.title_sort_key.asc(),
    "newest": Album.release_year.desc().nulls_last(),
    "oldest": Album.release_year.asc().nulls_last(),
}
TIE_BREAKERS = (Album.artist_sort_key, Album.release_year, Album.title_sort_key, Album.id)


@dataclass(frozen=True)
class AlbumPage:
    albums: Sequence[AlbumRow]
    # The albums that match the search only through their tracks. They follow the other matches.
    track_match_ids: set[str]
    pagination: Pagination
    # By list, regardless of the search and the format filter.
    album_counts: dict[str, int]


def get_album_page(session: Session, owner: Account, query: ListQuery) -> AlbumPage:
    album_counts = _count_albums(session, owner)
    page_size = PRINT_PAGE_SIZE if query.view == "print" else PAGE_SIZE
    pagination = Pagination(album_counts[query.list], page_size, query.page)
    statement = _select_match_ids(owner.id, query)
    matches = session.execute(statement.offset(pagination.offset).limit(page_size)).all()
    if not matches and pagination.number > 1:
        return get_album_page(session, owner, query.model_copy(update={"page": 1}))
    if query.is_filtered:
        pagination = replace(pagination, item_count=matches[0].match_count if matches else 0)
    return AlbumPage(
        albums=_load_albums(session, owner.id, [match.id for match in matches]),
        track_match_ids={match.id for match in matches if match.is_track_match},
        pagination=pagination,
        album_counts=album_counts,
    )


def find_album(
    session: Session, owner_id: UUID, album_id: str, include_personal_fields: bool
) -> AlbumRow | None:
    if "\x00" in album_id:
        return None
    statement = select(Album.__table__) if include_personal_fields else select(*PUBLIC_COLUMNS)
    result = session.execute(statement.where(_match_owner(owner_id), Album.id == album_id))
    return result.one_or_none()


def is_cover_listed(session: Session, owner_id: UUID, cover_key: str) -> bool:
    """Return whether `cover_key` is the current cover of an album in one of the owner's lists."""
    if "\x00" in cover_key:
        return False
    statement = select(Album.id).where(_match_owner(owner_id), Album.custom_cover_key == cover_key)
    return session.scalar(statement.limit(1)) is not None


def _count_albums(session: Session, owner: Account) -> dict[str, int]:
    """Count only the wish list, which is usually short. The account holds the total."""
    statement = select(func.count()).where(_match_owner(owner.id), Album.list == "wishlist")
    wishlist_count = session.scalars(statement).one()
    return {"collection": max(0, owner.album_count - wishlist_count), "wishlist": wishlist_count}


def _select_match_ids(owner_id: UUID, query: ListQuery) -> Select[*tuple[Any, ...]]:
    """Select ids without content, so that the sort of a large list fits in memory."""
    statement = select(Album.id).where(_match_owner(owner_id), Album.list == query.list)
    if query.format != "all":
        statement = statement.where(Album.format == query.format)
    is_track_match: ColumnElement[bool] = false()
    if words := sorted(set(normalize_text(query.q).split()), key=len, reverse=True):
        is_match = _match_words(words, Album.search_text, Album.track_search_text)
        is_track_match = not_(_match_words(words, Album.search_text))
        statement = statement.where(is_match).order_by(is_track_match)
    match_count = func.count().over() if query.is_filtered else null()
    return statement.order_by(SORT_ORDERS[query.sort], *TIE_BREAKERS).add_columns(
        is_track_match.label("is_track_match"), match_count.label("match_count")
    )


def _load_albums(session: Session, owner_id: UUID, album_ids: list[str]) -> list[AlbumRow]:
    positions = {album_id: position for position, album_id in enumerate(album_ids)}
    has_id = Album.id == any_(literal(album_ids, ARRAY(Text)))
    albums = session.execute(select(*LIST_COLUMNS).where(Album.owner_id == owner_id, has_id))
    return sorted(albums, key=lambda album: positions[album.id])


def _match_owner(owner_id: UUID) -> ColumnElement[bool]:
    return and_(Album.owner_id == owner_id, IS_LISTED)


def _match_words(words: list[str], *columns: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    """Return the condition that each of `words` occurs in one of `columns`."""
    # strpos skips ahead by the length of the word, which LIKE does not.
    conditions = [or_(*(func.strpos(column, word) > 0 for column in columns)) for word in words]
    return and_(*conditions)
