"""Applies pushed albums: the last write wins, and a conflict copy keeps the other edit."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from gatefold.errors import ApiError
from gatefold.sync.batch import AlbumBatch
from gatefold.sync.covers import find_missing_cover_keys
from gatefold.sync.fields import AlbumId
from gatefold.sync.schemas import CursorRange, PushResult
from gatefold.sync.token_history import TokenHistory, load_token_history
from gatefold.sync.versions import (
    AlbumRow,
    build_conflict_copy,
    derive_revision_ids,
    is_conflict,
    is_listed,
    merge_version,
    parse_pushed_album,
)

MAX_ACCOUNT_ALBUMS = 100_000

ALBUM_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(AlbumId)


@dataclass(frozen=True)
class PushOutcome:
    results: list[PushResult]
    has_changes: bool
    written_range: CursorRange | None
    missing_cover_keys: list[str]


def get_album_id(document: object) -> str:
    """Return the id of an unvalidated album, or "" if it has no valid one."""
    album_id = document.get("id") if isinstance(document, dict) else None
    try:
        return ALBUM_ID_ADAPTER.validate_python(album_id)
    except ValidationError:
        return ""


def build_version(batch: AlbumBatch, history: TokenHistory, document: object) -> AlbumRow:
    pushed = parse_pushed_album(document)
    stored = batch.get_row(pushed["id"])
    version = merge_version(pushed, stored)
    if not pushed.get("revision_ids"):
        parent = stored if stored and history.has_seen_version(stored) else None
        version["revision_ids"] = derive_revision_ids(version, parent)
    return version


def apply_version(batch: AlbumBatch, version: AlbumRow, token_id: int | None) -> None:
    """Write the outcome of one pushed version, or raise an ApiError before writing anything."""
    stored = batch.get_row(version["id"])
    if stored and version["revision_ids"][0] == stored["revision_ids"][0]:
        return  # A retry of the stored version.
    if stored and version["updated_at"] <= stored["updated_at"]:
        if is_conflict(winner=stored, loser=version):
            batch.insert_conflict_copy(build_conflict_copy(version))
        batch.redeliver_row(stored)
        return
    if is_listed(version) and not is_listed(stored) and batch.album_count >= MAX_ACCOUNT_ALBUMS:
        message = f"An account holds at most {MAX_ACCOUNT_ALBUMS:,} albums."
        raise ApiError(409, "account_full", message)
    if stored and is_conflict(winner=version, loser=stored):
        batch.insert_conflict_copy(build_conflict_copy(stored))
    batch.write_version(version, token_id)


def push_albums(
    session: Session, owner_id: UUID, documents: Sequence[object], token_id: int | None = None
) -> PushOutcome:
    """Apply albums in the API's form, in order. The account is locked until the caller commits."""
    album_ids = [get_album_id(document) for document in documents]
    history = load_token_history(session, token_id)
    batch = AlbumBatch(session, owner_id, album_ids)
    results: list[PushResult] = []
    cover_keys = set()
    for album_id, document in zip(album_ids, documents, strict=True):
        try:
            version = build_version(batch, history, document)
            apply_version(batch, version, token_id)
        except ApiError as error:
            results.append({"id": album_id, "status": "rejected", "error": error.detail})
        else:
            results.append({"id": album_id, "status": "accepted"})
            cover_keys.add(version["custom_cover_key"])
    batch.flush_rows()
    written_range = CursorRange(since=batch.initial_cursor, last_pulled_at=batch.cursor)
    return PushOutcome(
        results,
        has_changes=batch.cursor > batch.initial_cursor,
        written_range=None if batch.requires_pull else written_range,
        missing_cover_keys=find_missing_cover_keys(session, owner_id, cover_keys - {None}),
    )
