from gatefold.entitlement.receipts import (
    InvalidReceiptError,
    PendingPurchaseError,
    StoreReceipt,
    VerifiedPurchase,
)

RECEIPT_PREFIX = "fake-receipt:"


class FakeReceiptVerifier:
    """Accepts `fake-receipt:<transactionId>` for either store.

    A transaction id that starts with "sandbox" or "pending" is a purchase of that kind.
    """

    def verify_receipt(self, receipt: StoreReceipt) -> VerifiedPurchase:
        transaction_id = receipt.receipt.removeprefix(RECEIPT_PREFIX)
        if transaction_id in ("", receipt.receipt):
            raise InvalidReceiptError(f"receipt must be {RECEIPT_PREFIX}<transactionId>.")
        if transaction_id.startswith("pending"):
            raise PendingPurchaseError
        return VerifiedPurchase(receipt.store, transaction_id, transaction_id.startswith("sandbox"))
