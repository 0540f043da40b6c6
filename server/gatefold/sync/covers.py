"""References from albums to custom covers."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from gatefold.media.models import Cover
from gatefold.sync.models import Album


def is_cover_referenced(session: Session, owner_id: UUID, key: str) -> bool:
    is_referenced = exists().where(Album.owner_id == owner_id, Album.custom_cover_key == key)
    return session.scalars(select(is_referenced)).one()


def find_missing_cover_keys(session: Session, owner_id: UUID, keys: set[str]) -> list[str]:
    if not keys:
        return []
    stored_keys = select(Cover.key).where(Cover.owner_id == owner_id, Cover.key.in_(keys))
    return sorted(keys.difference(session.scalars(stored_keys)))
