"""Translation of a search into match rules: PostgreSQL text queries with a score bonus."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field

from gatefold.catalog.search.terms import Field, build_name_key, extract_terms, remove_stop_words

# An album's score is the bonus of its best rule plus log2 of its number of releases, so one point
# outweighs twice the pressings.
EXACT_ALBUM_BONUS = 40
EXACT_NAME_BONUS = 4
WHOLE_TERMS_BONUS = 0
COMPLETION_BONUS = -2
ANY_FIELD_BONUS = -4

MAX_QUERY_TERM_COUNT = 12
MIN_COMPLETED_KEY_LENGTH = 3


@dataclass(frozen=True)
class MatchRule:
    tsquery: str
    bonus: int
    # True if the query gives both the album's artist and its whole title.
    identifies_album: bool = False


@dataclass(frozen=True)
class NameQuery:
    """The words typed in one field, with the other spellings that each may stand for."""

    words: list[str]
    corrections: Mapping[str, list[str]] = field(default_factory=dict)

    @property
    def terms(self) -> list[str]:
        """The terms to match. A final stop word stays: it may be the start of a longer word."""
        terms = extract_terms(self.words)[:MAX_QUERY_TERM_COUNT]
        required_terms = remove_stop_words(terms)
        return required_terms if required_terms[-1] == terms[-1] else [*required_terms, terms[-1]]

    def match_name(self, target: Field) -> str:
        """Return a tsquery for the albums whose whole `target` is this name."""
        spellings = [self.words] + [
            [*self.words[:index], correction, *self.words[index + 1 :]]
            for index, word in enumerate(self.words)
            for correction in self.corrections.get(word, [])
        ]
        return _any_of(_quote(target.format_key_lexeme(build_name_key(item))) for item in spellings)

    def match_whole_terms(self, target: Field) -> str:
        """Return a tsquery for the albums that have every term in `target`."""
        return _all_of(self._match_term(term, [target]) for term in self.terms)

    def match_completions(self, *targets: Field) -> str:
        """Return a tsquery for every term in any of `targets`, with the last term as a prefix."""
        *leading_terms, last_term = self.terms
        prefixes = [f"{_quote(target.format_term_lexeme(last_term))}:*" for target in targets]
        clauses = [self._match_term(term, targets) for term in leading_terms]
        by_terms = _all_of([*clauses, _any_of([*prefixes, self._match_term(last_term, targets)])])
        key = build_name_key(self.words)
        if len(key) < MIN_COMPLETED_KEY_LENGTH:
            return by_terms
        by_key = [f"{_quote(target.format_key_lexeme(key))}:*" for target in targets]
        return _any_of([by_terms, *by_key])

    def _match_term(self, term: str, targets: Iterable[Field]) -> str:
        lexemes = []
        for target in targets:
            # One typed word can be a whole name, as in "acdc back in black".
            lexemes.append(target.format_key_lexeme(term))
            lexemes += map(target.format_term_lexeme, [term, *self.corrections.get(term, [])])
        return _any_of(map(_quote, lexemes))


SearchQuery = Mapping[Field, NameQuery]


def build_rules(query: SearchQuery) -> list[MatchRule]:
    """Return the rules for `query`, which has one or both fields, by descending bonus."""
    if len(query) == 1:
        [(typed_field, name)] = query.items()
        return _build_single_field_rules(typed_field, name)
    return _build_two_field_rules(query[Field.ARTIST], query[Field.TITLE])


def build_trailing_words_rule(query: SearchQuery) -> MatchRule:
    """Return a rule that ignores the end of each field, as in "Abbey Road (2019 Remaster)"."""
    clauses = [
        _any_of(
            NameQuery(name.words[:word_count]).match_name(target)
            for word_count in range(1, len(name.words) + 1)
        )
        for target, name in query.items()
    ]
    return MatchRule(_all_of(clauses), WHOLE_TERMS_BONUS)


def _build_two_field_rules(artist: NameQuery, title: NameQuery) -> list[MatchRule]:
    exact_artist, exact_title = artist.match_name(Field.ARTIST), title.match_name(Field.TITLE)
    partial_artist = artist.match_completions(Field.ARTIST)
    partial_title = title.match_completions(Field.TITLE)
    whole_terms = [artist.match_whole_terms(Field.ARTIST), title.match_whole_terms(Field.TITLE)]
    any_field = [artist.match_completions(*Field), title.match_completions(*Field)]
    return [
        MatchRule(_all_of([exact_artist, exact_title]), EXACT_ALBUM_BONUS, identifies_album=True),
        MatchRule(_all_of([partial_artist, exact_title]), EXACT_NAME_BONUS, identifies_album=True),
        MatchRule(_all_of([exact_artist, partial_title]), EXACT_NAME_BONUS),
        MatchRule(_all_of(whole_terms), WHOLE_TERMS_BONUS),
        MatchRule(_all_of([partial_artist, partial_title]), COMPLETION_BONUS),
        MatchRule(_all_of(any_field), ANY_FIELD_BONUS),
    ]


def _build_single_field_rules(typed_field: Field, name: NameQuery) -> list[MatchRule]:
    other_field = Field.TITLE if typed_field is Field.ARTIST else Field.ARTIST
    rules = [MatchRule(name.match_name(typed_field), EXACT_NAME_BONUS)]
    if len(name.words) > 1:
        artist_and_title = _match_artist_and_title(name.words)
        rules.append(MatchRule(artist_and_title, EXACT_NAME_BONUS, identifies_album=True))
    return [
        *rules,
        MatchRule(name.match_whole_terms(typed_field), WHOLE_TERMS_BONUS),
        MatchRule(name.match_name(other_field), WHOLE_TERMS_BONUS),
        MatchRule(name.match_completions(typed_field), COMPLETION_BONUS),
        MatchRule(name.match_completions(*Field), ANY_FIELD_BONUS),
    ]


def _match_artist_and_title(words: list[str]) -> str:
    """Return a tsquery for `words` as a whole artist and a whole title, in either order."""
    clauses = []
    for index in range(1, min(len(words), MAX_QUERY_TERM_COUNT)):
        head, tail = NameQuery(words[:index]), NameQuery(words[index:])
        for artist, title in [(head, tail), (tail, head)]:
            clauses += [_all_of([artist.match_name(Field.ARTIST), title.match_name(Field.TITLE)])]
    return _any_of(clauses)


def _quote(lexeme: str) -> str:
    escaped = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped}'"


def _all_of(clauses: Iterable[str]) -> str:
    return f"({' & '.join(clauses)})"


def _any_of(clauses: Iterable[str]) -> str:
    return f"({' | '.join(clauses)})"
