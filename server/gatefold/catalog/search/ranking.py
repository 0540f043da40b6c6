"""Retrieval of the albums that score highest under a list of match rules."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

from sqlalchemy import ColumnElement, Float, Select, bindparam, case, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from gatefold.catalog.models import POPULARITY_TIERS, CatalogAlbum, PopularityTier
from gatefold.catalog.release import ReleaseFormat
from gatefold.catalog.search.prefilter import build_prefilter
from gatefold.catalog.search.query import SearchQuery, match_any
from gatefold.catalog.search.rules import MatchRule, build_rules

_ROUNDING_TOLERANCE = 1e-9
_PRESSING_COUNT_COLUMNS = {
    None: CatalogAlbum.release_count,
    "cd": CatalogAlbum.cd_count,
    "vinyl": CatalogAlbum.vinyl_count,
}


class AlbumMatch(NamedTuple):
    album_id: int
    score: float
    lexeme_count: int
    # The number of releases in the requested format.
    pressing_count: int
    identifies_album: bool


@dataclass(frozen=True)
class AlbumRanker:
    session: Session
    release_format: ReleaseFormat | None
    limit: int

    def find_matches(
        self, query: SearchQuery, tiers: Sequence[PopularityTier] = POPULARITY_TIERS
    ) -> list[AlbumMatch]:
        rules, prefilter = build_rules(query), build_prefilter(self.session, query)
        if prefilter.is_selective:
            # Few albums match, so a statement per tier would cost more than a skipped tier saves.
            return self._query_tiers(tiers, rules, prefilter.tsquery)
        return self.apply_rules(rules, tiers, prefilter.tsquery)

    def apply_rules(
        self,
        rules: list[MatchRule],
        tiers: Sequence[PopularityTier] = POPULARITY_TIERS,
        prefilter: str | None = None,
    ) -> list[AlbumMatch]:
        """Return the best `limit` albums of `tiers`, in a total order that `limit` never changes.

        Tiers are read by descending popularity. A rule is skipped once its best possible score in
        a tier is below the matches so far, so a common word does not read the large lower tiers.
        """
        matches: list[AlbumMatch] = []
        for tier in tiers:
            min_score = matches[-1].score if len(matches) == self.limit else -math.inf
            min_bonus = min_score - math.log2(tier.max_release_count) - _ROUNDING_TOLERANCE
            tier_rules = [rule for rule in rules if rule.bonus >= min_bonus]
            if not tier_rules:
                break
            matches += self._query_tiers(
                [tier], tier_rules, prefilter if tier_rules == rules else None
            )
            matches.sort(key=lambda match: (-match.score, match.lexeme_count, match.album_id))
            del matches[self.limit :]
        return matches

    def _query_tiers(
        self, tiers: Sequence[PopularityTier], rules: list[MatchRule], prefilter: str | None
    ) -> list[AlbumMatch]:
        rows = self.session.connection().execute(
            _build_statement(tuple(tiers), len(rules), self.release_format),
            {
                **{f"rule_{index}": rule.tsquery for index, rule in enumerate(rules)},
                **{f"bonus_{index}": rule.bonus for index, rule in enumerate(rules)},
                "index_condition": prefilter or match_any(rule.tsquery for rule in rules),
                "limit": self.limit,
            },
        )
        return [
            AlbumMatch(album_id, score, lexeme_count, pressing_count, rules[index].identifies_album)
            for album_id, score, lexeme_count, pressing_count, index in rows
        ]


def match_lexemes(tsquery: str | ColumnElement[str]) -> ColumnElement[bool]:
    return CatalogAlbum.lexemes.bool_op("@@")(cast(tsquery, TSQUERY))


@cache
def _build_statement(
    tiers: tuple[PopularityTier, ...], rule_count: int, release_format: ReleaseFormat | None
) -> Select[int, float, int, int, int]:
    conditions = [match_lexemes(bindparam(f"rule_{index}")) for index in range(rule_count)]
    rule_index = case(*[(condition, index) for index, condition in enumerate(conditions)])
    pressing_count = _PRESSING_COUNT_COLUMNS[release_format]
    candidates = (
        select(
            CatalogAlbum.id,
            CatalogAlbum.release_count,
            func.length(CatalogAlbum.lexemes).label("lexeme_count"),
            pressing_count.label("pressing_count"),
            rule_index.label("rule_index"),
        )
        .where(or_(*(tier.condition for tier in tiers)))
        .where(match_lexemes(bindparam("index_condition")), pressing_count > 0)
        # OFFSET prevents inlining, which would evaluate the rules at each use of rule_index.
        .offset(0)
        .subquery()
        .columns
    )
    bonuses = {index: bindparam(f"bonus_{index}", type_=Float) for index in range(rule_count)}
    bonus = case(bonuses, value=candidates.rule_index)
    score = (bonus + func.ln(candidates.release_count, type_=Float) / math.log(2)).label("score")
    return (
        select(candidates.id, score, *candidates["lexeme_count", "pressing_count", "rule_index"])
        .where(candidates.rule_index.is_not(None))
        .order_by(score.desc(), candidates.lexeme_count, candidates.id)
        .limit(bindparam("limit"))
    )
