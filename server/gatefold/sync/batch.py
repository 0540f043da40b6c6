"""The reads and writes of one push, with one statement for each."""

from uuid import UUID

import orjson
from sqlalchemy import ARRAY, JSON, Text, any_, bindparam, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from sqlalchemy.sql import Executable

from gatefold.auth.locking import lock_account
from gatefold.clock import MILLISECOND, UNIX_EPOCH, get_current_time
from gatefold.media.service import mark_covers_referenced
from gatefold.sync.models import Album
from gatefold.sync.search_columns import compute_search_columns
from gatefold.sync.versions import AlbumRow, is_listed


def build_upsert_statement() -> Executable:
    """The rows travel as one JSON parameter, which is far faster than a parameter per value."""
    table = Album.metadata.tables[Album.__tablename__]
    column_names = table.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), bindparam("rows", type_=JSON)
    ).table_valued(*column_names)
    statement = insert(table).from_select(column_names, select(rows))
    new_values = {name: statement.excluded[name] for name in column_names}
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)


UPSERT_STATEMENT = build_upsert_statement()


class AlbumBatch:
    """Locks an account, and buffers writes to its albums until `flush_rows`."""

    def __init__(self, session: Session, owner_id: UUID, album_ids: list[str]) -> None:
        self._session = session
        self._owner_id = owner_id
        self._account = lock_account(session, owner_id)
        self._now = get_current_time()
        latest_cursor = select(func.max(Album.server_updated_at)).filter_by(owner_id=owner_id)
        self._cursor = session.scalar(latest_cursor) or UNIX_EPOCH
        self._stored_rows = self._load_rows(album_ids)
        self._written_rows: dict[str, AlbumRow] = {}
        self.album_count = self._account.album_count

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
            **compute_search_columns(version),
            "owner_id": self._owner_id,
            "server_updated_at": self._cursor,
            "version_stored_at": self._cursor,
            "writer_token_id": writer_token_id,
            "byte_count": len(orjson.dumps(version)),
            "deleted_at": self._now if version["deleted"] else None,
        }

    def redeliver_row(self, row: AlbumRow) -> None:
        """Give an unchanged row a new cursor, so that every device pulls it again."""
        self._advance_cursor()
        self._written_rows[row["id"]] = row | {"server_updated_at": self._cursor}

    def flush_rows(self) -> int:
        """Execute the buffered writes and return their number."""
        if not self._written_rows:
            return 0
        self._session.execute(UPSERT_STATEMENT, {"rows": list(self._written_rows.values())})
        self._account.album_count = self.album_count
        replaced_rows = filter(None, map(self._stored_rows.get, self._written_rows))
        cover_keys = {row["custom_cover_key"] for row in replaced_rows} - {None}
        covers = [(self._owner_id, key) for key in cover_keys]
        mark_covers_referenced(self._session, covers, self._now)
        return len(self._written_rows)

    def _advance_cursor(self) -> None:
        self._cursor = max(self._now, self._cursor + MILLISECOND)

    def _load_rows(self, album_ids: list[str]) -> dict[str, AlbumRow | None]:
        statement = select(Album.__table__).where(
            Album.owner_id == self._owner_id, Album.id == any_(literal(album_ids, ARRAY(Text)))
        )
        result = self._session.execute(statement)
        column_names = [str(name) for name in result.keys()]  # noqa: SIM118
        rows = {row.id: dict(zip(column_names, row, strict=True)) for row in result}
        return {album_id: rows.get(album_id) for album_id in album_ids}
