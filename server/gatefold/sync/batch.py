"""The reads and writes of one push, made in bulk."""

from collections.abc import Iterable
from operator import itemgetter
from uuid import UUID

import orjson
from psycopg import sql
from sqlalchemy import ARRAY, Text, Uuid, and_, any_, bindparam, delete, select
from sqlalchemy.orm import Session

from gatefold.auth.locking import lock_account
from gatefold.clock import MILLISECOND, UNIX_EPOCH, get_current_time
from gatefold.database import bind_opaque_parameter, open_copy
from gatefold.media.service import mark_covers_referenced
from gatefold.sync.models import Album
from gatefold.sync.search_columns import compute_search_columns
from gatefold.sync.versions import AlbumRow, is_listed

COLUMN_NAMES = [str(column.name) for column in Album.__table__.columns]
COPY_STATEMENT = sql.SQL("COPY {} ({}) FROM STDIN").format(
    sql.Identifier(Album.__tablename__), sql.SQL(", ").join(map(sql.Identifier, COLUMN_NAMES))
)

# Opaque parameters make the planner look up each id in the primary key.
IS_IN_BATCH = and_(
    Album.owner_id == bind_opaque_parameter("owner_id", Uuid()),
    Album.id == any_(bind_opaque_parameter("album_ids", ARRAY(Text)).cast(ARRAY(Text))),
)
SELECT_ROWS = select(Album.__table__).where(IS_IN_BATCH)
DELETE_ROWS = delete(Album).where(IS_IN_BATCH)
# For max(), the planner reads every row of an account that its statistics take to be empty.
SELECT_LATEST_CURSOR = (
    select(Album.server_updated_at)
    .where(Album.owner_id == bindparam("owner_id"))
    .order_by(Album.server_updated_at.desc())
    .limit(1)
)


def encode_row(row: AlbumRow) -> AlbumRow:
    """Return `row` with its derived columns, and with its JSON columns as text."""
    return {
        **row,
        **compute_search_columns(row),
        "byte_count": len(orjson.dumps(row)),
        "tracks": orjson.dumps(row["tracks"]).decode(),
        "revision_ids": orjson.dumps(row["revision_ids"]).decode(),
    }


def insert_rows(session: Session, rows: Iterable[AlbumRow]) -> None:
    """Insert with COPY, so that PostgreSQL stores each row while the next ones are encoded."""
    get_values = itemgetter(*COLUMN_NAMES)
    with open_copy(session, COPY_STATEMENT) as copy:
        for row in rows:
            copy.write_row(get_values(encode_row(row)))


class AlbumBatch:
    """Locks an account, and buffers writes to its albums until `flush_rows`."""

    def __init__(self, session: Session, owner_id: UUID, album_ids: list[str]) -> None:
        self._session = session
        self._owner_id = owner_id
        self._account = lock_account(session, owner_id)
        self._now = get_current_time()
        latest_cursor = session.scalar(SELECT_LATEST_CURSOR, {"owner_id": owner_id})
        self.initial_cursor = self.cursor = latest_cursor or UNIX_EPOCH
        self._stored_rows = self._load_rows(album_ids)
        self._written_rows: dict[str, AlbumRow] = {}
        self.album_count = self._account.album_count
        # Whether the pushing device lacks one of the written rows.
        self.requires_pull = False

    def get_row(self, album_id: str) -> AlbumRow | None:
        if album_id in self._written_rows:
            return self._written_rows[album_id]
        if album_id not in self._stored_rows:
            self._stored_rows |= self._load_rows([album_id])
        return self._stored_rows[album_id]

    def write_version(self, version: AlbumRow, writer_token_id: int | None) -> None:
        self.album_count += is_listed(version) - is_listed(self.get_row(version["id"]))
        self._advance_cursor()
        self._written_rows[version["id"]] = {
            **version,
            "owner_id": self._owner_id,
            "server_updated_at": self.cursor,
            "version_stored_at": self.cursor,
            "writer_token_id": writer_token_id,
            "deleted_at": self._now if version["deleted"] else None,
        }

    def insert_conflict_copy(self, conflict_copy: AlbumRow) -> None:
        """Write the copy unless it exists, so that a retry cannot revive a resolved conflict."""
        if self.get_row(conflict_copy["id"]) is None:
            self.requires_pull = True
            self.write_version(conflict_copy, writer_token_id=None)

    def redeliver_row(self, row: AlbumRow) -> None:
        """Give an unchanged row a new cursor, so that every device pulls it again."""
        self.requires_pull = True
        self._advance_cursor()
        self._written_rows[row["id"]] = row | {"server_updated_at": self.cursor}

    def flush_rows(self) -> None:
        if not self._written_rows:
            return
        replaced_rows = list(filter(None, map(self._stored_rows.get, self._written_rows)))
        if replaced_rows:
            album_ids = [row["id"] for row in replaced_rows]
            parameters = {"owner_id": self._owner_id, "album_ids": album_ids}
            self._session.connection().execute(DELETE_ROWS, parameters)
        insert_rows(self._session, self._written_rows.values())
        self._account.album_count = self.album_count
        cover_keys = {row["custom_cover_key"] for row in replaced_rows} - {None}
        covers = [(self._owner_id, key) for key in cover_keys]
        mark_covers_referenced(self._session, covers, self._now)

    def _advance_cursor(self) -> None:
        self.cursor = max(self._now, self.cursor + MILLISECOND)

    def _load_rows(self, album_ids: list[str]) -> dict[str, AlbumRow | None]:
        parameters = {"owner_id": self._owner_id, "album_ids": album_ids}
        result = self._session.connection().execute(SELECT_ROWS, parameters)
        rows = {row.id: dict(zip(COLUMN_NAMES, row, strict=True)) for row in result}
        return {album_id: rows.get(album_id) for album_id in album_ids}
