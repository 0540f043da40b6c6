"""Erases the content of old deletions, and the covers that no album uses."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from gatefold.media.models import Cover
from gatefold.media.service import mark_covers_referenced
from gatefold.media.storage import get_cover_path
from gatefold.sync.models import Album
from gatefold.sync.search_columns import compute_search_columns
from gatefold.sync.versions import EMPTY_CONTENT

RETENTION_PERIOD = timedelta(days=30)
PURGE_BATCH_SIZE = 500

PURGED_VALUES = {
    **EMPTY_CONTENT,
    **compute_search_columns(EMPTY_CONTENT),
    "byte_count": 0,
    "deleted_at": None,
}


@dataclass(frozen=True)
class PurgeCounts:
    album_count: int
    cover_count: int


def purge_album_batch(session: Session, now: datetime) -> int:
    """The id, timestamps and revision ids remain, so that a stale device cannot revive a row."""
    rows = session.execute(
        select(Album.owner_id, Album.id, Album.custom_cover_key)
        .where(Album.deleted_at <= now - RETENTION_PERIOD)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if rows:
        updates = [{"owner_id": row.owner_id, "id": row.id, **PURGED_VALUES} for row in rows]
        session.execute(update(Album), updates)
        mark_covers_referenced(session, {(owner_id, key) for owner_id, _, key in rows if key}, now)
    session.commit()
    return len(rows)


def purge_cover_batch(session: Session, now: datetime) -> int:
    is_referenced = exists().where(
        Album.owner_id == Cover.owner_id, Album.custom_cover_key == Cover.key
    )
    covers = session.scalars(
        select(Cover)
        .where(Cover.last_referenced_at <= now - RETENTION_PERIOD, ~is_referenced)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for cover in covers:
        # The file goes while the row is locked, so that a concurrent upload writes it again.
        get_cover_path(cover.owner_id, cover.key).unlink(missing_ok=True)
        session.delete(cover)
    session.commit()
    return len(covers)


def purge_expired_data(session: Session, now: datetime) -> PurgeCounts:
    """Commit in batches, so that no push waits long for a row lock."""
    return PurgeCounts(
        album_count=sum(iter(lambda: purge_album_batch(session, now), 0)),
        cover_count=sum(iter(lambda: purge_cover_batch(session, now), 0)),
    )
