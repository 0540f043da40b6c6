"""Typo correction from the catalog's own vocabulary."""

from collections.abc import Iterator

from rapidfuzz.distance import OSA
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from gatefold.catalog.models import CatalogTerm
from gatefold.catalog.search.query import MAX_QUERY_TERM_COUNT, NameQuery, SearchQuery
from gatefold.catalog.search.terms import (
    CORRECTABLE_TERM_LENGTHS,
    STOP_WORDS,
    build_spelling_keys,
    is_correctable,
)

# Shared by the terms of one query, because its cost grows with the total.
MAX_CORRECTION_COUNT = 48

_SELECT_SIMILAR_TERMS = (
    select(CatalogTerm.term)
    .where(CatalogTerm.spelling_keys.overlap(bindparam("keys")))
    .order_by(CatalogTerm.frequency.desc(), CatalogTerm.term)
)


def generate_corrected_queries(session: Session, query: SearchQuery) -> Iterator[SearchQuery]:
    """Yield up to two tolerant versions of `query`, the more probable one first.

    The first corrects only the terms that no album has. The second allows for a typo that forms
    another word, or that is in a word too short to correct.
    """
    terms = {
        term
        for name in query.values()
        for term in [*name.terms, *name.words[:MAX_QUERY_TERM_COUNT]]
        if is_correctable(term)
    }
    vocabulary = _load_similar_terms(session, terms)
    unknown_term_corrections = _select_corrections(terms.difference(vocabulary), vocabulary)
    if any(unknown_term_corrections.values()):
        yield {
            field: NameQuery(name.words, unknown_term_corrections) for field, name in query.items()
        }
    corrections = _select_corrections(terms, vocabulary)
    yield {
        field: NameQuery(_remove_minor_words(name.words), corrections)
        for field, name in query.items()
    }


def _load_similar_terms(session: Session, terms: set[str]) -> list[str]:
    """Return a superset of the catalog terms within one edit of `terms`, most frequent first."""
    spelling_keys = [key for term in terms for key in build_spelling_keys(term)]
    return list(session.connection().scalars(_SELECT_SIMILAR_TERMS, {"keys": spelling_keys}))


def _select_corrections(terms: set[str], vocabulary: list[str]) -> dict[str, list[str]]:
    return {
        term: _list_corrections(term, vocabulary)[: MAX_CORRECTION_COUNT // len(terms)]
        for term in terms
    }


def _list_corrections(term: str, vocabulary: list[str]) -> list[str]:
    corrections = [candidate for candidate in vocabulary if _is_one_edit_apart(term, candidate)]
    if not corrections and term not in vocabulary:
        # If a letter was typed for a space, as in "pinkbfloyd", a deletion matches the name key.
        return build_spelling_keys(term)
    return corrections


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
