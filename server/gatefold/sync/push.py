"""Applies pushed albums: the last write wins, and a conflict copy keeps the other edit."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from gatefold.errors import ApiError
from gatefold.sync.batch import AlbumBatch
from gatefold.sync.fields import AlbumId
from gatefold.sync.schemas import PushResult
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
    written_row_count: int


def get_album_id(document: object) -> str:
    """Return the id of an unvalidated album, or "" if it has no valid one."""
    album_id = document.get("id") if isinstance(document, dict) else None
    try:
        return ALBUM_ID_ADAPTER.validate_python(album_id)
    except ValidationError:
        return ""


def preserve_loser(batch: AlbumBatch, winner: AlbumRow, loser: AlbumRow) -> None:
    if is_conflict(winner, loser):
        conflict_copy = build_conflict_copy(loser)
        if batch.get_row(conflict_copy["id"]) is None:
            batch.write_version(conflict_copy, writer_token_id=None)


def apply_album(batch: AlbumBatch, history: TokenHistory, document: object) -> None:
    """Apply one pushed album, or raise an ApiError before anything is written."""
    pushed = parse_pushed_album(document)
    stored = batch.get_row(pushed["id"])
    version = merge_version(pushed, stored)
    if not pushed.get("revision_ids"):
        parent = stored if stored and history.has_seen_version(stored) else None
        version["revision_ids"] = derive_revision_ids(version, parent)

    if stored and version["revision_ids"][0] == stored["revision_ids"][0]:
        return  # A retry of the stored version.
    if stored and version["updated_at"] <= stored["updated_at"]:
        preserve_loser(batch, winner=stored, loser=version)
        batch.redeliver_row(stored)
        return
    if is_listed(version) and not is_listed(stored) and batch.album_count >= MAX_ACCOUNT_ALBUMS:
        message = f"An account holds at most {MAX_ACCOUNT_ALBUMS:,} albums."
        raise ApiError(409, "account_full", message)
    if stored:
        preserve_loser(batch, winner=version, loser=stored)
    batch.write_version(version, history.token_id)


def push_albums(
    session: Session, owner_id: UUID, documents: Sequence[object], token_id: int | None = None
) -> PushOutcome:
    """Apply albums in the API's form, in order. The account is locked until the caller commits."""
    album_ids = [get_album_id(document) for document in documents]
    history = load_token_history(session, token_id)
    batch = AlbumBatch(session, owner_id, album_ids)
    results: list[PushResult] = []
    for album_id, document in zip(album_ids, documents, strict=True):
        try:
            apply_album(batch, history, document)
            results.append({"id": album_id, "status": "accepted"})
        except ApiError as error:
            results.append({"id": album_id, "status": "rejected", "error": error.detail})
    return PushOutcome(results, written_row_count=batch.flush_rows())
