"""Verification of store receipts, and the unlocked flag of an account."""

from apiflask import APIFlask

from gatefold.entitlement.verifier import ReceiptVerifier


def init_entitlement(app: APIFlask, receipt_verifier: ReceiptVerifier | None) -> None:
    app.extensions["receipt_verifier"] = receipt_verifier
