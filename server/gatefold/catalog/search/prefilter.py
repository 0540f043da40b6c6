"""A cheaper index condition for a query that is selective without its common prefixes.

GIN reads every entry of a prefix, however rare the other terms are. For "dark side of the" that is
every album with "the". So the index condition omits it, and the rules test the returned rows.
"""

from collections import Counter

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from gatefold.catalog.models import CatalogTerm
from gatefold.catalog.search.query import NameQuery, SearchQuery, match_all, match_any
from gatefold.catalog.search.rules import match_artist_and_title
from gatefold.catalog.search.terms import Field, is_bigram, is_correctable

MAX_RARE_TERM_FREQUENCY = 1_000
MIN_RARE_PREFIX_LENGTH = 4
# Few albums share this many terms, even common ones.
MIN_SELECTIVE_TERM_COUNT = 2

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
    rare_terms = {
        term for name in names for term in name.terms if _is_rare(name, term, frequencies)
    }
    leading_terms = {term for name in names for term in name.terms[:-1]}
    if not rare_terms and len(leading_terms) < MIN_SELECTIVE_TERM_COUNT:
        return None
    # A rare last term can still have common completions, so it needs the leading terms too.
    indexed_terms = rare_terms if rare_terms & leading_terms else rare_terms | leading_terms
    clauses = [
        name.match_subset(required_terms, list(Field))
        for name in names
        if (required_terms := indexed_terms.intersection(name.terms))
    ]
    if len(names) == 1 and len(names[0].words) > 1:
        return match_any([*clauses, match_artist_and_title(names[0].words)])
    return match_all(clauses)


def _is_rare(name: NameQuery, term: str, frequencies: Counter[str]) -> bool:
    # Only correctable terms have a stored frequency.
    if not is_correctable(term):
        return is_bigram(term)
    frequency = sum(frequencies[spelling] for spelling in name.list_spellings(term))
    if frequency == 0 and term == name.terms[-1]:
        return len(term) >= MIN_RARE_PREFIX_LENGTH
    return frequency <= MAX_RARE_TERM_FREQUENCY
