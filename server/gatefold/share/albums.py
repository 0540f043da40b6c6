"""The viewer's queries. A shared page cannot render a personal field, as none is selected."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Text, any_, bindparam, func, select
from sqlalchemy.orm import Session

from gatefold.auth.models import Account
from gatefold.share.list_query import ListQuery
from gatefold.share.matches import find_matches
from gatefold.sync.models import IS_LISTED, Album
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

# Statements are built once, because building one costs as much as executing a short query.
_HAS_OWNER = Album.owner_id == bindparam("owner_id")
_COUNT_WISHLIST = select(func.count()).where(_HAS_OWNER, IS_LISTED, Album.list == "wishlist")
_SELECT_BY_IDS = select(*LIST_COLUMNS).where(
    _HAS_OWNER, Album.id == any_(bindparam("album_ids", type_=ARRAY(Text)))
)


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
    matches = find_matches(session, owner.id, query, pagination)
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
    statement = statement.where(_HAS_OWNER, IS_LISTED, Album.id == album_id)
    return session.execute(statement, {"owner_id": owner_id}).one_or_none()


def is_cover_listed(session: Session, owner_id: UUID, cover_key: str) -> bool:
    """Return whether `cover_key` is the current cover of an album in one of the owner's lists."""
    if "\x00" in cover_key:
        return False
    statement = select(Album.id).where(_HAS_OWNER, IS_LISTED, Album.custom_cover_key == cover_key)
    return session.scalar(statement.limit(1), {"owner_id": owner_id}) is not None


def _count_albums(session: Session, owner: Account) -> dict[str, int]:
    """Count only the wish list, which is usually short. The account holds the total."""
    wishlist_count = session.connection().scalars(_COUNT_WISHLIST, {"owner_id": owner.id}).one()
    return {"collection": max(0, owner.album_count - wishlist_count), "wishlist": wishlist_count}


def _load_albums(session: Session, owner_id: UUID, album_ids: list[str]) -> list[AlbumRow]:
    positions = {album_id: position for position, album_id in enumerate(album_ids)}
    parameters = {"owner_id": owner_id, "album_ids": album_ids}
    albums = session.connection().execute(_SELECT_BY_IDS, parameters).all()
    return sorted(albums, key=lambda album: positions[album.id])
