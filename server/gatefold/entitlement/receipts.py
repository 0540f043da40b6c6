"""The store-neutral input, result and failures of receipt verification."""

from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field

from gatefold.errors import ApiError
from gatefold.schemas import ApiModel

MAX_RECEIPT_LENGTH = 20_000
MAX_SIGNATURE_LENGTH = 2_000

Store = Literal["apple", "google"]


class StoreReceipt(ApiModel):
    """A StoreKit 2 signed transaction, or Google Play's purchase JSON with its signature."""

    store: Store
    receipt: Annotated[str, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]
    signature: Annotated[str, Field(max_length=MAX_SIGNATURE_LENGTH)] | None = None


@dataclass(frozen=True)
class VerifiedPurchase:
    """A purchase of the unlock. `transaction_id` is the same each time it is restored."""

    store: Store
    transaction_id: str
    is_sandbox: bool = False


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_receipt", message)


class PendingPurchaseError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_pending", "The store has not received the payment yet.")


class StoreNotConfiguredError(ApiError):
    def __init__(self, setting_name: str) -> None:
        message = f"The server cannot verify this store's receipts: {setting_name} is not set."
        super().__init__(503, "store_not_configured", message)
