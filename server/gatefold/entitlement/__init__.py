"""Verification of store receipts, and the unlocked flag of an account."""

from apiflask import APIFlask

from gatefold.config import get_settings
from gatefold.entitlement.routes import blueprint
from gatefold.entitlement.verifier import ReceiptVerifier, StoreReceiptVerifier


def init_entitlement(app: APIFlask, receipt_verifier: ReceiptVerifier | None) -> None:
    app.extensions["receipt_verifier"] = receipt_verifier or StoreReceiptVerifier(get_settings(app))
    app.register_blueprint(blueprint)
