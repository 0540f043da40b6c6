"""The stages of an album search: as typed, with typos corrected, without trailing words."""

from dataclasses import replace

from gatefold.catalog.models import POPULARITY_TIERS
from gatefold.catalog.search.query import SearchQuery, parse_search_query
from gatefold.catalog.search.ranking import AlbumMatch, AlbumRanker
from gatefold.catalog.search.rules import build_trailing_words_rule
from gatefold.catalog.search.spelling import generate_corrected_queries
from gatefold.catalog.search.terms import compute_album_id

# A query that matches fewer releases may be a misspelling that an obscure album happens to share.
MIN_CONCLUSIVE_RELEASE_COUNT = 3


def search_albums(ranker: AlbumRanker, artist: str, title: str) -> list[AlbumMatch]:
    """Return the albums that match `artist` and `title`, best first. Either may be empty."""
    query = parse_search_query(artist, title)
    if not query:
        return []
    matches = ranker.find_matches(query)
    if not matches:
        return _find_approximate_matches(ranker, query)
    if len(query) == 1 and not _is_conclusive(matches):
        album_ids = {match.album_id for match in matches}
        corrected_query = next(generate_corrected_queries(ranker.session, query))
        popular_matches = ranker.find_matches(corrected_query, POPULARITY_TIERS[:1])
        return matches + [match for match in popular_matches if match.album_id not in album_ids]
    # Name keys ignore spaces and stop words, so the literal spelling decides between equal keys.
    literal_album_id = compute_album_id(artist, title)
    return sorted(matches, key=lambda match: match.album_id != literal_album_id)


def _is_conclusive(matches: list[AlbumMatch]) -> bool:
    release_count = sum(match.pressing_count for match in matches)
    return matches[0].identifies_album or release_count >= MIN_CONCLUSIVE_RELEASE_COUNT


def _find_approximate_matches(ranker: AlbumRanker, query: SearchQuery) -> list[AlbumMatch]:
    # A query that matches albums in the other format is spelled correctly.
    if ranker.release_format and replace(ranker, release_format=None, limit=1).find_matches(query):
        return []
    for corrected_query in generate_corrected_queries(ranker.session, query):
        if matches := ranker.find_matches(corrected_query):
            return matches
    return ranker.apply_rules([build_trailing_words_rule(query)]) if len(query) > 1 else []
