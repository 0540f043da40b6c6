"""The columns by which the web viewer sorts and searches. They hold public fields only."""

from collections.abc import Mapping
from typing import Any

from gatefold.text import normalize_text

DETAIL_FIELDS = ("label", "release_year", "genre", "country", "edition")
# At 4 bytes a character, two keys and the longest album id fit in an index entry of 2,704 bytes.
# The limit in FITS_SEARCH_INDEX_SQL also depends on this length.
MAX_SORT_KEY_LENGTH = 75


def compute_search_columns(row: Mapping[str, Any]) -> dict[str, str]:
    artist, title = normalize_text(row["artist"]), normalize_text(row["title"])
    details = normalize_text(" ".join([str(row[name]) for name in DETAIL_FIELDS if row[name]]))
    terms = [artist, title, details]
    if row["catalog_number"]:
        catalog_number = normalize_text(row["catalog_number"])
        terms += [catalog_number, catalog_number.replace(" ", "")]
    track_terms = [f"{track['title']} {track['artist'] or ''}" for track in row["tracks"]]
    return {
        "artist_sort_key": artist.removeprefix("the ")[:MAX_SORT_KEY_LENGTH],
        "title_sort_key": title.removeprefix("the ")[:MAX_SORT_KEY_LENGTH],
        "search_text": " ".join(filter(None, terms)),
        "track_search_text": normalize_text(" ".join(track_terms)),
    }
