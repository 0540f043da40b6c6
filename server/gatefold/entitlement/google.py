"""Local verification of Google Play purchase signatures."""

import base64
from dataclasses import dataclass

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from pydantic import BaseModel, Field, ValidationError

from gatefold.entitlement.receipts import (
    InvalidReceiptError,
    PendingPurchaseError,
    VerifiedPurchase,
)

PURCHASED_STATE = 0
# The billing library's JSON marks a pending purchase with 4, and the Play Developer API with 2.
PENDING_STATES = (2, 4)


class _Purchase(BaseModel):
    package_name: str = Field(alias="packageName")
    product_id: str = Field(alias="productId")
    purchase_state: int = Field(alias="purchaseState")
    purchase_token: str = Field(alias="purchaseToken", min_length=1)


@dataclass(frozen=True)
class GoogleVerifier:
    """Verifies purchases against the app's Play `public_key`, without a request to Google."""

    public_key: rsa.RSAPublicKey
    package_name: str
    product_id: str

    def verify_purchase(self, purchase_json: str, signature: str | None) -> VerifiedPurchase:
        """Return the purchase in `purchase_json`, whose exact text `signature` must cover."""
        self._verify_signature(purchase_json, signature or "")
        try:
            purchase = _Purchase.model_validate_json(purchase_json)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a Google Play purchase.") from error

        if purchase.package_name != self.package_name:
            raise InvalidReceiptError(f"packageName is not {self.package_name}.")
        if purchase.product_id != self.product_id:
            raise InvalidReceiptError(f"productId is not {self.product_id}.")
        if purchase.purchase_state in PENDING_STATES:
            raise PendingPurchaseError
        if purchase.purchase_state != PURCHASED_STATE:
            raise InvalidReceiptError(f"purchaseState is {purchase.purchase_state}, not 0.")
        # A purchase made with a promo code has no orderId.
        return VerifiedPurchase(store="google", transaction_id=purchase.purchase_token)

    def _verify_signature(self, purchase_json: str, signature: str) -> None:
        try:
            self.public_key.verify(
                base64.b64decode(signature),
                purchase_json.encode(),
                padding.PKCS1v15(),
                hashes.SHA1(),
            )
        except (InvalidSignature, ValueError) as error:
            raise InvalidReceiptError("signature does not match receipt.") from error
