"""Storage, quota and expiry of covers."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.orm import Session

from gatefold.auth.locking import lock_account
from gatefold.clock import get_current_time
from gatefold.errors import ApiError
from gatefold.media.images import convert_to_cover
from gatefold.media.models import Cover
from gatefold.media.storage import get_cover_path, write_file_atomically

MAX_ACCOUNT_COVER_GIGABYTES = 2
MAX_ACCOUNT_COVER_BYTES = MAX_ACCOUNT_COVER_GIGABYTES * 1024**3


def require_free_quota(session: Session, owner_id: UUID, byte_count: int) -> None:
    used_bytes = session.scalar(select(func.sum(Cover.byte_count)).filter_by(owner_id=owner_id))
    if (used_bytes or 0) + byte_count > MAX_ACCOUNT_COVER_BYTES:
        message = f"An account holds at most {MAX_ACCOUNT_COVER_GIGABYTES} GB of covers."
        raise ApiError(413, "cover_quota_exceeded", message)


def store_cover(session: Session, owner_id: UUID, key: str, content: bytes) -> bool:
    """Store an image under `key` and return True, or keep the existing one and return False."""
    jpeg = convert_to_cover(content)
    lock_account(session, owner_id)
    cover = session.get(Cover, (owner_id, key), with_for_update=True)
    if cover is None:
        require_free_quota(session, owner_id, len(jpeg))
        cover = Cover(owner_id=owner_id, key=key)
        session.add(cover)
    path = get_cover_path(owner_id, key)
    is_new = not path.exists()
    if is_new:
        write_file_atomically(path, jpeg)
    cover.byte_count = path.stat().st_size
    cover.last_referenced_at = get_current_time()
    return is_new


def mark_covers_referenced(
    session: Session, owners_and_keys: Collection[tuple[UUID, str]], now: datetime
) -> None:
    """Restart the retention period of covers that an album may have just stopped using."""
    if owners_and_keys:
        is_selected = tuple_(Cover.owner_id, Cover.key).in_(owners_and_keys)
        session.execute(update(Cover).where(is_selected).values(last_referenced_at=now))
