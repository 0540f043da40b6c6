"""The order in which the pressings of ranked albums are listed."""

from collections.abc import Iterator
from typing import NamedTuple

from gatefold.catalog.search.ranking import AlbumMatch


class PressingRange(NamedTuple):
    """Consecutive pressings of one album, by their index in the album's sort order."""

    album_id: int
    indexes: range


def select_pressing_ranges(
    matches: list[AlbumMatch], offset: int, limit: int
) -> list[PressingRange]:
    """Return the `limit` pressings that follow the first `offset` results."""
    page = []
    for album_id, indexes in _order_pressings(matches):
        page_indexes = indexes[offset : offset + limit]
        if page_indexes:
            page.append(PressingRange(album_id, page_indexes))
        offset = max(offset - len(indexes), 0)
        limit -= len(page_indexes)
    return page


def _order_pressings(matches: list[AlbumMatch]) -> Iterator[PressingRange]:
    """Yield one pressing of every album before any second one.

    An album that the query identifies lists all its pressings at once, since the user is choosing
    among them.
    """
    for match in matches:
        leading_count = match.pressing_count if match.identifies_album else 1
        yield PressingRange(match.album_id, range(leading_count))
    for match in matches:
        if not match.identifies_album:
            yield PressingRange(match.album_id, range(1, match.pressing_count))
