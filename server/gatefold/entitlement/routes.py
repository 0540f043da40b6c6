from apiflask import APIBlueprint
from flask import current_app

from gatefold.auth.login import OPTIONAL_BEARER_SECURITY, get_optional_account
from gatefold.database import db
from gatefold.entitlement.receipts import StoreReceipt
from gatefold.entitlement.service import bind_purchase
from gatefold.entitlement.verifier import ReceiptVerifier
from gatefold.live_updates import emit_to_account
from gatefold.rate_limits import limiter
from gatefold.schemas import ApiModel

MAX_VERIFICATIONS_PER_MINUTE = 60

blueprint = APIBlueprint("entitlement", __name__)


class Entitlement(ApiModel):
    unlocked: bool


@blueprint.post("/entitlement/verify")
@limiter.limit(f"{MAX_VERIFICATIONS_PER_MINUTE}/minute")
@blueprint.input(StoreReceipt, arg_name="receipt")
@blueprint.output(Entitlement)
@blueprint.doc(security=OPTIONAL_BEARER_SECURITY)
def verify_receipt(receipt: StoreReceipt) -> Entitlement:
    """Verify a store receipt.

    A valid receipt unlocks the device. It also unlocks the signed-in account, unless it is a
    sandbox receipt or its transaction is bound to another account.
    """
    account = get_optional_account()
    verifier: ReceiptVerifier = current_app.extensions["receipt_verifier"]
    purchase = verifier.verify_receipt(receipt)
    if account and bind_purchase(db.session, account, purchase):
        db.session.commit()
        emit_to_account(account.id, "account_changed")
    return Entitlement(unlocked=True)
