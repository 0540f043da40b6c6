from typing import Protocol


class ReceiptVerifier(Protocol):
    """Verifies the receipts of the app stores."""
