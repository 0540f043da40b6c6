from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatefold.auth.models import Account
from gatefold.entitlement.models import Purchase
from gatefold.entitlement.receipts import VerifiedPurchase


def bind_purchase(session: Session, account: Account, purchase: VerifiedPurchase) -> bool:
    """Unlock `account` and return True, unless `purchase` is a sandbox one or already bound."""
    if purchase.is_sandbox:
        return False
    inserted_id = session.scalar(
        insert(Purchase)
        .values(store=purchase.store, transaction_id=purchase.transaction_id, account_id=account.id)
        .on_conflict_do_nothing()
        .returning(Purchase.transaction_id)
    )
    if inserted_id is None:
        return False
    account.unlocked = True
    return True
