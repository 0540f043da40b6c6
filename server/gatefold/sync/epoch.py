"""The sync epoch. When it changes, every device uploads its data again."""

from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from gatefold.sync.models import SyncEpoch

SELECT_EPOCH = select(SyncEpoch.__table__)


def get_sync_epoch(session: Session) -> str:
    return str(session.scalars(SELECT_EPOCH).one())


def rotate_sync_epoch(session: Session) -> None:
    session.execute(update(SyncEpoch).values(value=uuid4()))
