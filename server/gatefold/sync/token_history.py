"""Which versions a token has seen. It replaces `revisionIds` for clients that send none."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatefold.auth.models import AccessToken
from gatefold.errors import UnauthorizedError
from gatefold.sync.models import PulledRange
from gatefold.sync.versions import AlbumRow


@dataclass(frozen=True)
class TokenHistory:
    token_id: int | None
    pulled_range: PulledRange | None

    def has_seen_version(self, row: AlbumRow) -> bool:
        """Tell whether the token wrote or pulled the version that `row` holds."""
        if self.token_id is not None and row["writer_token_id"] == self.token_id:
            return True
        pulled = self.pulled_range
        # A redelivery moves a row to a later page, so its first cursor proves a delivery only
        # if the token then pulled through the last page.
        return pulled is not None and (
            pulled.start_cursor < row["server_updated_at"] <= pulled.end_cursor
            or pulled.start_cursor < row["version_stored_at"] <= pulled.last_page_cursor
        )


def load_token_history(session: Session, token_id: int | None) -> TokenHistory:
    return TokenHistory(token_id, session.get(PulledRange, token_id) if token_id else None)


def record_pulled_page(
    session: Session, token_id: int, since: datetime, cursor: datetime, has_more: bool
) -> None:
    """Add the page (since, cursor] to the token's range. After a gap, the range starts anew."""
    if not session.scalar(select(AccessToken.id).filter_by(id=token_id).with_for_update()):
        raise UnauthorizedError
    pulled = session.get(PulledRange, token_id)
    if pulled is None or since > pulled.end_cursor or cursor < pulled.start_cursor:
        pulled = pulled or PulledRange(token_id=token_id)
        pulled.start_cursor = pulled.end_cursor = pulled.last_page_cursor = since
        session.add(pulled)
    if since < pulled.start_cursor:
        pulled.start_cursor = pulled.last_page_cursor = since
    pulled.end_cursor = max(pulled.end_cursor, cursor)
    if not has_more:
        pulled.last_page_cursor = max(pulled.last_page_cursor, cursor)
