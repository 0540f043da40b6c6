"""Typo correction from the catalog's own vocabulary."""

from collections.abc import Iterator

from rapidfuzz.distance import OSA
from sqlalchemy import select
from sqlalchemy.orm import Session

from gatefold.catalog.models import CatalogTerm
from gatefold.catalog.search.rules import NameQuery, SearchQuery
from gatefold.catalog.search.terms import (
    CORRECTABLE_TERM_LENGTHS,
    STOP_WORDS,
    build_spelling_keys,
    is_correctable,
)

MAX_CORRECTIONS_PER_TERM = 24


def generate_corrected_queries(session: Session, query: SearchQuery) -> Iterator[SearchQuery]:
    """Yield up to two tolerant versions of `query`, the more probable one first.

    The first corrects only the terms that no album has. The second allows for a typo that forms
    another word, or that is in a word too short to correct.
    """
    terms = {term for name in query.values() for term in name.terms if is_correctable(term)}
    vocabulary = _load_similar_terms(session, terms)
    corrections = {term: _select_corrections(term, vocabulary) for term in terms}
    unknown_term_corrections = {term: corrections[term] for term in terms.difference(vocabulary)}
    if any(unknown_term_corrections.values()):
        yield {
            field: NameQuery(name.words, unknown_term_corrections) for field, name in query.items()
        }
    yield {
        field: NameQuery(_remove_minor_words(name.words), corrections)
        for field, name in query.items()
    }


def _load_similar_terms(session: Session, terms: set[str]) -> list[str]:
    """Return a superset of the catalog terms within one edit of `terms`, most frequent first."""
    spelling_keys = [key for term in terms for key in build_spelling_keys(term)]
    statement = (
        select(CatalogTerm.term)
        .where(CatalogTerm.spelling_keys.overlap(spelling_keys))
        .order_by(CatalogTerm.frequency.desc(), CatalogTerm.term)
    )
    return list(session.scalars(statement))


def _select_corrections(term: str, vocabulary: list[str]) -> list[str]:
    corrections = [candidate for candidate in vocabulary if _is_one_edit_apart(term, candidate)]
    return corrections[:MAX_CORRECTIONS_PER_TERM]


def _remove_minor_words(words: list[str]) -> list[str]:
    return [word for word in words if not _is_minor_word(word)] or words


def _is_minor_word(word: str) -> bool:
    """Return whether `word` is too short to correct ("if") or resembles a stop word ("teh")."""
    if len(word) < CORRECTABLE_TERM_LENGTHS.start:
        return word.isascii() and word.isalpha()
    return word in STOP_WORDS or any(_is_one_edit_apart(word, other) for other in STOP_WORDS)


def _is_one_edit_apart(first: str, second: str) -> bool:
    """An edit is an insertion, a deletion, a substitution or a swap of adjacent characters."""
    return OSA.distance(first, second, score_cutoff=1) == 1
