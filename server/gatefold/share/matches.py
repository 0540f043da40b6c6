"""Finds the ids of one page of a list. Sorting ids without content keeps the sort in memory."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnCollection,
    ColumnElement,
    LargeBinary,
    Row,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    false,
    func,
    not_,
    null,
    or_,
    select,
    text,
    union_all,
)
from sqlalchemy.orm import Session

from gatefold.share.list_query import ListQuery
from gatefold.sync.models import FITS_SEARCH_INDEX_SQL, IS_LISTED, Album
from gatefold.text import normalize_text
from gatefold.web.pagination import Pagination

AlbumColumns = ColumnCollection[str, ColumnElement[Any]]

# YEAR_KEY_BASE plus or minus a year has five digits, so its text order equals its numeric order.
YEAR_KEY_BASE = 20_000

_SELECT_LIST = select(
    Album.id,
    Album.format,
    Album.release_year,
    Album.artist_sort_key,
    Album.title_sort_key,
    Album.search_text,
    Album.track_search_text,
).where(Album.owner_id == bindparam("owner_id"), IS_LISTED, Album.list == bindparam("list"))
# The same rows, in two parts that each have the condition of one search index.
_SELECT_LIST_FOR_SEARCH = union_all(
    _SELECT_LIST.where(text(FITS_SEARCH_INDEX_SQL)),
    _SELECT_LIST.where(text(f"NOT {FITS_SEARCH_INDEX_SQL}")),
)


def find_matches(
    session: Session, owner_id: UUID, query: ListQuery, pagination: Pagination
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return rows of `id`, `is_track_match` and, for a filtered `query`, `match_count`."""
    words = sorted(set(normalize_text(query.q).split()), key=len, reverse=True)
    statement = _select_matches(query.format, query.sort, len(words), query.is_filtered)
    parameters = {
        "owner_id": owner_id,
        "list": query.list,
        "offset": pagination.offset,
        "limit": pagination.page_size,
        **{f"word_{index}": word.encode() for index, word in enumerate(words)},
    }
    return session.connection().execute(statement, parameters).all()


@lru_cache
def _select_matches(
    album_format: str, sort: str, word_count: int, is_filtered: bool
) -> Select[*tuple[Any, ...]]:
    album = (_SELECT_LIST_FOR_SEARCH if word_count else _SELECT_LIST).subquery().columns
    statement = select(album.id)
    if album_format != "all":
        statement = statement.where(album.format == album_format)
    is_track_match: ColumnElement[bool] = false()
    if word_count:
        is_match = _match_words(word_count, album.search_text, album.track_search_text)
        is_track_match = not_(_match_words(word_count, album.search_text))
        statement = statement.where(is_match).order_by(is_track_match)
    match_count = func.count().over() if is_filtered else null()
    return (
        statement.order_by(*_build_sort_keys(album, sort))
        .add_columns(is_track_match.label("is_track_match"), match_count.label("match_count"))
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
    )


def _build_sort_keys(album: AlbumColumns, sort: str) -> list[ColumnElement[Any]]:
    # PostgreSQL sorts faster when the first key has few ties, so a year's key includes the artist.
    # The key of an album without a year is null, which sorts last.
    first_keys: dict[str, ColumnElement[str]] = {
        "artist": album.artist_sort_key,
        "title": album.title_sort_key,
        "newest": cast(YEAR_KEY_BASE - album.release_year, Text).concat(album.artist_sort_key),
        "oldest": cast(YEAR_KEY_BASE + album.release_year, Text).concat(album.artist_sort_key),
    }
    tie_breakers = [album.artist_sort_key, album.release_year, album.title_sort_key, album.id]
    return [first_keys[sort], *tie_breakers]


def _match_words(word_count: int, *columns: ColumnElement[str]) -> ColumnElement[bool]:
    """Return the condition that each parameter `word_<index>` occurs in one of `columns`."""
    words = [bindparam(f"word_{index}", type_=LargeBinary) for index in range(word_count)]
    conditions = [or_(*(_contains_bytes(column, word) for column in columns)) for word in words]
    return and_(*conditions)


def _contains_bytes(column: ColumnElement[str], word: ColumnElement[bytes]) -> ColumnElement[bool]:
    """Search the UTF-8 bytes, which is faster than strpos because it counts no characters."""
    return func.pg_catalog.position(func.textsend(column), word) > 0
