"""Translation of a search into match rules: PostgreSQL text queries with a score bonus."""

from dataclasses import dataclass

from gatefold.catalog.search.query import (
    MAX_QUERY_TERM_COUNT,
    NameQuery,
    SearchQuery,
    match_all,
    match_any,
)
from gatefold.catalog.search.terms import Field

# An album's score is the bonus of its best rule plus log2 of its number of releases, so one point
# outweighs twice the pressings.
EXACT_ALBUM_BONUS = 40
EXACT_NAME_BONUS = 4
WHOLE_TERMS_BONUS = 0
COMPLETION_BONUS = -2
ANY_FIELD_BONUS = -4


@dataclass(frozen=True)
class MatchRule:
    tsquery: str
    bonus: int
    # True if the query gives both the album's artist and its whole title.
    identifies_album: bool = False


def build_rules(query: SearchQuery) -> list[MatchRule]:
    """Return the rules for `query`, which has one or both fields, by descending bonus."""
    if len(query) == 1:
        [(typed_field, name)] = query.items()
        return _build_single_field_rules(typed_field, name)
    return _build_two_field_rules(query[Field.ARTIST], query[Field.TITLE])


def build_trailing_words_rule(query: SearchQuery) -> MatchRule:
    """Return a rule that ignores the end of each field, as in "Abbey Road (2019 Remaster)"."""
    clauses = [
        match_any(
            NameQuery(name.words[:word_count]).match_name(target)
            for word_count in range(1, min(len(name.words), MAX_QUERY_TERM_COUNT) + 1)
        )
        for target, name in query.items()
    ]
    return MatchRule(match_all(clauses), WHOLE_TERMS_BONUS)


def _build_two_field_rules(artist: NameQuery, title: NameQuery) -> list[MatchRule]:
    exact_artist, exact_title = artist.match_name(Field.ARTIST), title.match_name(Field.TITLE)
    partial_artist = artist.match_completions(Field.ARTIST)
    partial_title = title.match_completions(Field.TITLE)
    whole_terms = [artist.match_whole_terms(Field.ARTIST), title.match_whole_terms(Field.TITLE)]
    any_field = [artist.match_completions(*Field), title.match_completions(*Field)]
    return [
        MatchRule(match_all([exact_artist, exact_title]), EXACT_ALBUM_BONUS, identifies_album=True),
        MatchRule(
            match_all([partial_artist, exact_title]), EXACT_NAME_BONUS, identifies_album=True
        ),
        MatchRule(match_all([exact_artist, partial_title]), EXACT_NAME_BONUS),
        MatchRule(match_all(whole_terms), WHOLE_TERMS_BONUS),
        MatchRule(match_all([partial_artist, partial_title]), COMPLETION_BONUS),
        MatchRule(match_all(any_field), ANY_FIELD_BONUS),
    ]


def _build_single_field_rules(typed_field: Field, name: NameQuery) -> list[MatchRule]:
    other_field = Field.TITLE if typed_field is Field.ARTIST else Field.ARTIST
    rules = [MatchRule(name.match_name(typed_field), EXACT_NAME_BONUS)]
    if len(name.words) > 1:
        artist_and_title = match_artist_and_title(name.words)
        rules.append(MatchRule(artist_and_title, EXACT_NAME_BONUS, identifies_album=True))
    return [
        *rules,
        MatchRule(name.match_whole_terms(typed_field), WHOLE_TERMS_BONUS),
        MatchRule(name.match_name(other_field), WHOLE_TERMS_BONUS),
        MatchRule(name.match_completions(typed_field), COMPLETION_BONUS),
        MatchRule(name.match_completions(*Field), ANY_FIELD_BONUS),
    ]


def match_artist_and_title(words: list[str]) -> str:
    """Return a tsquery for `words` as a whole artist and a whole title, in either order."""
    clauses = []
    for index in range(1, min(len(words), MAX_QUERY_TERM_COUNT)):
        head, tail = NameQuery(words[:index]), NameQuery(words[index:])
        for artist, title in [(head, tail), (tail, head)]:
            clauses += [match_all([artist.match_name(Field.ARTIST), title.match_name(Field.TITLE)])]
    return match_any(clauses)
