"""A cheaper index condition for a query that is selective without its common prefixes.

GIN reads every entry of a prefix, however rare the other terms are. For "dark side of the" that is
every album with "the". So the index condition omits it, and the rules test the returned rows.
"""

from collections import Counter
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from gatefold.catalog.models import CatalogTerm
from gatefold.catalog.search.query import NameQuery, SearchQuery, match_all, match_any
from gatefold.catalog.search.rules import match_artist_and_title
from gatefold.catalog.search.terms import Field, is_bigram, is_correctable

MAX_RARE_TERM_FREQUENCY = 1_000
MIN_RARE_PREFIX_LENGTH = 4
# A shorter prefix has thousands of index entries.
MIN_CHEAP_PREFIX_LENGTH = 4
# Few albums share this many terms, even common ones.
MIN_SELECTIVE_TERM_COUNT = 2

_SELECT_FREQUENCIES = select(CatalogTerm.term, CatalogTerm.frequency).where(
    CatalogTerm.term == any_(bindparam("terms"))
)


class Prefilter(NamedTuple):
    # Matches a superset of the albums that the query's rules match.
    tsquery: str
    # True if `tsquery` matches few albums in the whole catalog.
    is_selective: bool


def build_prefilter(session: Session, query: SearchQuery) -> Prefilter:
    names = list(query.values())
    rare_terms = _find_rare_terms(session, names)
    leading_terms = {term for name in names for term in name.terms[:-1]}
    indexed_terms = _select_indexed_terms(names, leading_terms, rare_terms)
    clauses = [
        name.match_subset(required_terms, list(Field))
        for name in names
        if (required_terms := indexed_terms.intersection(name.terms))
    ]
    tsquery = match_all(clauses)
    if len(names) == 1 and len(names[0].words) > 1:
        tsquery = match_any([tsquery, match_artist_and_title(names[0].words)])
    # One rare last term is not selective: it can be the start of a common word.
    return Prefilter(tsquery, is_selective=bool(rare_terms & leading_terms) or len(rare_terms) > 1)


def _select_indexed_terms(
    names: list[NameQuery], leading_terms: set[str], rare_terms: set[str]
) -> set[str]:
    """Return the terms that the index condition requires. The last term of a name is a prefix."""
    if rare_terms & leading_terms:
        return rare_terms
    # A rare last term can still have common completions, so it needs the leading terms too.
    if rare_terms or len(leading_terms) >= MIN_SELECTIVE_TERM_COUNT:
        return rare_terms | leading_terms
    terms = {term for name in names for term in name.terms}
    cheap_terms = leading_terms | {term for term in terms if len(term) >= MIN_CHEAP_PREFIX_LENGTH}
    return cheap_terms if len(cheap_terms) >= MIN_SELECTIVE_TERM_COUNT else terms


def _find_rare_terms(session: Session, names: list[NameQuery]) -> set[str]:
    # The index condition cannot omit the only term, so its frequency is not loaded.
    if sum(len(name.terms) for name in names) == 1:
        return set()
    terms = [item for name in names for term in name.terms for item in name.list_spellings(term)]
    rows = session.connection().execute(_SELECT_FREQUENCIES, {"terms": terms})
    frequencies = Counter({row.term: row.frequency for row in rows})
    return {term for name in names for term in name.terms if _is_rare(name, term, frequencies)}


def _is_rare(name: NameQuery, term: str, frequencies: Counter[str]) -> bool:
    # Only correctable terms have a stored frequency.
    if not is_correctable(term):
        return is_bigram(term)
    frequency = sum(frequencies[spelling] for spelling in name.list_spellings(term))
    if frequency == 0 and term == name.terms[-1]:
        return len(term) >= MIN_RARE_PREFIX_LENGTH
    return frequency <= MAX_RARE_TERM_FREQUENCY
