"""Writes to the catalog, which keep the album and term indexes consistent with the releases."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import Any

import orjson
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from gatefold.catalog.release import Release
from gatefold.catalog.search.terms import (
    Field,
    build_name_key,
    build_spelling_keys,
    compute_album_id,
    extract_terms,
    is_correctable,
    normalize_catalog_number,
    split_words,
)

MAX_INDEXED_ALIAS_COUNT = 20
_UNKNOWN_YEAR_SORT_ORDER = 9_999
_SECONDARY_SORT_OFFSET = 10_000

# Writers are serialized, so that the counts of an album are exact. Readers are not blocked.
_LOCK_CATALOG = text("SELECT pg_advisory_xact_lock(hashtext('catalog'))")

# Every search scans the pending entries of a GIN index. With the default of 4 MB, searches are many
# times slower while an import runs.
_LIMIT_PENDING_ENTRIES = text("SET LOCAL gin_pending_list_limit = '128kB'")

# All parts of one statement read the same snapshot, so `previous` holds the replaced rows.
# Scalar subqueries probe the primary key; a join may be planned as a scan of the whole table.
_UPSERT_RELEASES = text("""
    WITH written AS (
        INSERT INTO catalog_releases AS stored
        SELECT * FROM json_populate_recordset(NULL::catalog_releases, :rows)
        ON CONFLICT (source_id) DO UPDATE SET
            album_id = excluded.album_id, sort_order = excluded.sort_order,
            artist = excluded.artist, title = excluded.title, format = excluded.format,
            label = excluded.label, release_year = excluded.release_year, genre = excluded.genre,
            cover_url = excluded.cover_url, barcode = excluded.barcode,
            catalog_number = excluded.catalog_number,
            catalog_number_keys = excluded.catalog_number_keys,
            country = excluded.country, edition = excluded.edition, tracks = excluded.tracks
        WHERE stored::text <> excluded::text
        RETURNING source_id, album_id
    )
    SELECT source_id, album_id, (
        SELECT album_id FROM catalog_releases AS previous WHERE source_id = written.source_id
    ) FROM written
""")

# Recounts the releases of each album and adds lexemes to it. Returns the ids of new albums.
_UPSERT_ALBUMS = text("""
    WITH written AS (
        INSERT INTO catalog_albums AS stored (id, lexemes, release_count, cd_count, vinyl_count)
        SELECT id, array_to_tsvector(lexemes), counts.*
        FROM json_to_recordset(:rows) AS album (id bigint, lexemes text[]), LATERAL (
            SELECT count(*),
                count(*) FILTER (WHERE format = 'cd'), count(*) FILTER (WHERE format = 'vinyl')
            FROM catalog_releases WHERE album_id = album.id
        ) AS counts
        ON CONFLICT (id) DO UPDATE SET
            lexemes = stored.lexemes || excluded.lexemes, release_count = excluded.release_count,
            cd_count = excluded.cd_count, vinyl_count = excluded.vinyl_count
        RETURNING id
    )
    SELECT id FROM written WHERE (SELECT id FROM catalog_albums WHERE id = written.id) IS NULL
""")

_UPSERT_TERMS = text("""
    INSERT INTO catalog_terms AS stored
    SELECT * FROM json_populate_recordset(NULL::catalog_terms, :rows)
    ON CONFLICT (term) DO UPDATE SET frequency = stored.frequency + excluded.frequency
""")


def save_releases(session: Session, releases: Iterable[Release]) -> None:
    """Insert or update `releases` by source id, without committing. Unchanged rows are not written.

    An album whose last release was renamed keeps a row with a count of 0, which no search reads.
    """
    releases_by_id = {release.source_id: release for release in releases}
    session.execute(_LOCK_CATALOG)
    session.execute(_LIMIT_PENDING_ENTRIES)
    release_rows = map(_build_release_row, releases_by_id.values())
    written_rows = session.execute(_UPSERT_RELEASES, _encode_rows(release_rows))

    albums: defaultdict[int, _AlbumEntry] = defaultdict(_AlbumEntry)
    for source_id, album_id, previous_album_id in written_rows:
        albums[album_id].add_release(releases_by_id[source_id])
        if previous_album_id is not None:
            albums.setdefault(previous_album_id, _AlbumEntry())
    album_rows = ({"id": key, "lexemes": list(album.lexemes)} for key, album in albums.items())
    new_album_ids = session.scalars(_UPSERT_ALBUMS, _encode_rows(album_rows))

    frequencies = Counter(term for album_id in new_album_ids for term in albums[album_id].terms)
    term_rows = (
        {"term": term, "frequency": frequency, "spelling_keys": build_spelling_keys(term)}
        for term, frequency in frequencies.items()
        if is_correctable(term)
    )
    session.execute(_UPSERT_TERMS, _encode_rows(term_rows))


def vacuum_catalog(engine: Engine) -> None:
    """Merge the pending entries of the GIN indexes and update the planner's statistics."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE catalog_releases, catalog_albums, catalog_terms"))


class _AlbumEntry:
    """The lexemes and terms that the written releases of one album contribute."""

    def __init__(self) -> None:
        self.lexemes: set[str] = set()
        self.terms: set[str] = set()

    def add_release(self, release: Release) -> None:
        self._add_name(Field.TITLE, release.title)
        for name in {release.artist, *release.artist_aliases[:MAX_INDEXED_ALIAS_COUNT]}:
            self._add_name(Field.ARTIST, name, is_alias=name != release.artist)

    def _add_name(self, field: Field, name: str, *, is_alias: bool = False) -> None:
        words = split_words(name)
        terms = extract_terms(words)
        self.terms.update(terms, words)
        self.lexemes.update(map(field.format_term_lexeme, terms))
        if not is_alias:
            self.lexemes.add(field.format_key_lexeme(build_name_key(words)))


def _build_release_row(release: Release) -> dict[str, Any]:
    return {
        "source_id": release.source_id,
        "album_id": compute_album_id(release.artist, release.title),
        "sort_order": _compute_sort_order(release),
        "artist": release.artist,
        "title": release.title,
        "format": release.format,
        "label": release.label,
        "release_year": release.release_year,
        "genre": release.genre,
        "cover_url": release.cover_url,
        "barcode": release.barcode,
        "catalog_number": release.catalog_number,
        "catalog_number_keys": sorted(set(map(normalize_catalog_number, release.catalog_numbers))),
        "country": release.country,
        "edition": release.edition,
        "tracks": [tuple(track) for track in release.tracks],
    }


def _compute_sort_order(release: Release) -> int:
    """Order an album's pressings by year, with official releases that have tracks first."""
    is_primary = release.is_official and len(release.tracks) > 0
    year_order = release.release_year or _UNKNOWN_YEAR_SORT_ORDER
    return year_order if is_primary else year_order + _SECONDARY_SORT_OFFSET


def _encode_rows(rows: Iterable[dict[str, Any]]) -> dict[str, str]:
    return {"rows": orjson.dumps(list(rows)).decode()}
