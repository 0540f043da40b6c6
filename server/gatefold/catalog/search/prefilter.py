"""A cheap index condition for a query that has a rare word.

GIN reads every entry of a prefix, however rare the other words are. For "dark side of the" that is
every album with "the". So the index gets the rare words only, and the rules test the returned rows.
"""

from collections import Counter

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from gatefold.catalog.models import CatalogTerm
from gatefold.catalog.search.query import NameQuery, SearchQuery, match_all, match_any
from gatefold.catalog.search.rules import match_artist_and_title
from gatefold.catalog.search.terms import Field, is_bigram, is_correctable

MAX_RARE_TERM_FREQUENCY = 1_000

_SELECT_FREQUENCIES = select(CatalogTerm.term, CatalogTerm.frequency).where(
    CatalogTerm.term == any_(bindparam("terms"))
)


def build_prefilter(session: Session, query: SearchQuery) -> str | None:
    """Return a tsquery for a superset of the matches of `query`, or None if none is cheaper."""
    names = list(query.values())
    if sum(len(name.terms) for name in names) == 1:
        return None
    terms = [item for name in names for term in name.terms for item in name.list_spellings(term)]
    rows = session.execute(_SELECT_FREQUENCIES, {"terms": terms})
    frequencies = Counter({row.term: row.frequency for row in rows})
    clauses = [
        name.match_subset(rare_terms, list(Field))
        for name in names
        if (rare_terms := {term for term in name.terms if _is_rare(name, term, frequencies)})
    ]
    if not clauses:
        return None
    if len(names) == 1 and len(names[0].words) > 1:
        return match_any([*clauses, match_artist_and_title(names[0].words)])
    return match_all(clauses)


def _is_rare(name: NameQuery, term: str, frequencies: Counter[str]) -> bool:
    # Only correctable terms have a stored frequency.
    if not is_correctable(term):
        return is_bigram(term)
    frequency = sum(frequencies[spelling] for spelling in name.list_spellings(term))
    # An unknown last term may be the start of a common word.
    min_frequency = 1 if term == name.terms[-1] else 0
    return min_frequency <= frequency <= MAX_RARE_TERM_FREQUENCY
