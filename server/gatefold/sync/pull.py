"""Reads the albums that changed after a cursor."""

from bisect import bisect_left
from dataclasses import dataclass
from datetime import datetime
from itertools import accumulate
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Integer, Text, bindparam, cast, func, select
from sqlalchemy.orm import Session
from sqlalchemy.sql import Executable

from gatefold.auth.models import Account
from gatefold.config import MEGABYTE
from gatefold.database import bind_opaque_parameter
from gatefold.sync.models import Album
from gatefold.sync.schemas import PulledAlbum

# A page ends with the album that reaches this size.
PAGE_BYTE_THRESHOLD = 2 * MEGABYTE
MAX_COUNTED_ALBUMS = 5000
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

IS_AFTER_CURSOR = (Album.owner_id == bindparam("owner_id")) & (
    Album.server_updated_at > bindparam("since")
)
# An opaque limit makes the planner read the index in order instead of sorting the account's rows.
SELECT_CANDIDATES = (
    select(Album.server_updated_at, Album.byte_count)
    .where(IS_AFTER_CURSOR)
    .order_by(Album.server_updated_at)
    .limit(bind_opaque_parameter("limit", Integer()))
)


@dataclass(frozen=True)
class PulledPage:
    # The JSON text of each album.
    documents: list[str]
    cursor: datetime
    has_more: bool


def select_api_field(name: str) -> ColumnElement[Any]:
    column: ColumnElement[Any] = Album.__table__.columns[name]
    if isinstance(column.type, DateTime):
        column = func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column.label(to_camel(name))


def build_page_statement() -> Executable:
    """PostgreSQL renders each PulledAlbum, so that Python never parses the tracks."""
    fields = select(*map(select_api_field, PulledAlbum.model_fields)).correlate(Album).subquery()
    document = select(cast(func.row_to_json(fields.table_valued()), Text)).scalar_subquery()
    return (
        select(document)
        .where(IS_AFTER_CURSOR, Album.server_updated_at <= bindparam("cursor"))
        .order_by(Album.server_updated_at)
    )


SELECT_PAGE = build_page_statement()


def pull_page(session: Session, owner_id: UUID, since: datetime, limit: int) -> PulledPage:
    parameters = {"owner_id": owner_id, "since": since}
    candidates = session.execute(SELECT_CANDIDATES, {**parameters, "limit": limit + 1}).all()
    if not candidates:
        return PulledPage([], since, has_more=False)
    running_sizes = list(accumulate(row.byte_count for row in candidates))
    row_count = min(bisect_left(running_sizes, PAGE_BYTE_THRESHOLD) + 1, len(candidates), limit)
    cursor = candidates[row_count - 1].server_updated_at
    documents = list(session.scalars(SELECT_PAGE, {**parameters, "cursor": cursor}))
    # A row that a push rewrote between the two statements has moved to a later page.
    return PulledPage(documents, cursor, has_more=len(documents) < len(candidates))


def count_remaining_rows(session: Session, account: Account, page: PulledPage) -> int:
    """For a large account, return an estimate that omits deletions and conflict copies."""
    if account.album_count > MAX_COUNTED_ALBUMS:
        return account.album_count - len(page.documents)
    statement = select(func.count()).where(IS_AFTER_CURSOR)
    return session.execute(statement, {"owner_id": account.id, "since": page.cursor}).scalar_one()
