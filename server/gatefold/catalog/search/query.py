"""The typed artist and title, and the PostgreSQL text queries (tsquery) that match them."""

from collections.abc import Container, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cached_property

from gatefold.catalog.search.terms import (
    Field,
    build_name_key,
    extract_terms,
    remove_stop_words,
    split_words,
)

MAX_QUERY_TERM_COUNT = 12
MIN_COMPLETED_KEY_LENGTH = 3


@dataclass(frozen=True)
class NameQuery:
    """The words typed in one field, with the other spellings that each may stand for."""

    words: list[str]
    corrections: Mapping[str, list[str]] = field(default_factory=dict)

    @cached_property
    def terms(self) -> list[str]:
        """The terms to match. A final stop word stays: it may be the start of a longer word."""
        terms = extract_terms(self.words)[:MAX_QUERY_TERM_COUNT]
        required_terms = remove_stop_words(terms)
        return required_terms if required_terms[-1] == terms[-1] else [*required_terms, terms[-1]]

    @cached_property
    def keys(self) -> list[str]:
        """The name key as typed, then the keys that have one corrected word."""
        corrected_names = [
            [*self.words[:index], correction, *self.words[index + 1 :]]
            for index, word in enumerate(self.words[:MAX_QUERY_TERM_COUNT])
            for correction in self.corrections.get(word, [])
        ]
        return list(dict.fromkeys(map(build_name_key, [self.words, *corrected_names])))

    def list_spellings(self, term: str) -> list[str]:
        return [term, *self.corrections.get(term, [])]

    def match_name(self, target: Field) -> str:
        """Return a tsquery for the albums whose whole `target` is this name."""
        return match_any(_quote_lexeme(target.format_key_lexeme(key)) for key in self.keys)

    def match_whole_terms(self, target: Field) -> str:
        """Return a tsquery for the albums that have every term in `target`."""
        return match_all(self._match_term(term, [target]) for term in self.terms)

    def match_completions(self, *targets: Field) -> str:
        """Return a tsquery for every term in any of `targets`, with the last term as a prefix."""
        return self.match_subset(self.terms, targets)

    def match_subset(self, terms: Container[str], targets: Sequence[Field]) -> str:
        """Like `match_completions`, but require only `terms`. The name key always suffices."""
        *leading_terms, last_term = self.terms
        clauses = [self._match_term(term, targets) for term in leading_terms if term in terms]
        if last_term in terms:
            prefixes = [
                f"{_quote_lexeme(target.format_term_lexeme(last_term))}:*" for target in targets
            ]
            clauses.append(match_any([*prefixes, self._match_term(last_term, targets)]))
        alternatives = [match_all(clauses), *map(self.match_name, targets)]
        if len(key := self.keys[0]) >= MIN_COMPLETED_KEY_LENGTH:
            alternatives += [
                f"{_quote_lexeme(target.format_key_lexeme(key))}:*" for target in targets
            ]
        return match_any(alternatives)

    def _match_term(self, term: str, targets: Iterable[Field]) -> str:
        lexemes = []
        for target in targets:
            # One typed word can be a whole name, as in "acdc back in black".
            lexemes.append(target.format_key_lexeme(term))
            lexemes += map(target.format_term_lexeme, self.list_spellings(term))
        return match_any(map(_quote_lexeme, lexemes))


SearchQuery = Mapping[Field, NameQuery]


def parse_search_query(artist: str, title: str) -> SearchQuery:
    words_by_field = {Field.ARTIST: split_words(artist), Field.TITLE: split_words(title)}
    return {target: NameQuery(words) for target, words in words_by_field.items() if words}


def match_all(clauses: Iterable[str]) -> str:
    return f"({' & '.join(clauses)})"


def match_any(clauses: Iterable[str]) -> str:
    return f"({' | '.join(clauses)})"


def _quote_lexeme(lexeme: str) -> str:
    escaped = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped}'"
