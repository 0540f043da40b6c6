from uuid import UUID

from sqlalchemy.orm import Session

from gatefold.auth.models import Account
from gatefold.errors import UnauthorizedError


def lock_account(session: Session, account_id: UUID) -> Account:
    """Reload the account and hold its row lock until the transaction ends."""
    # key_share selects FOR NO KEY UPDATE, which still lets other rows reference the account.
    account = session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise UnauthorizedError
    return account
