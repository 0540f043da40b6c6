import base64
from typing import Protocol

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import load_der_public_key

from gatefold.config import Settings
from gatefold.entitlement.apple import AppleVerifier
from gatefold.entitlement.google import GoogleVerifier
from gatefold.entitlement.receipts import StoreNotConfiguredError, StoreReceipt, VerifiedPurchase


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: StoreReceipt) -> VerifiedPurchase:
        """Return the purchase that `receipt` proves, or raise an error of the receipts module."""


class StoreReceiptVerifier:
    """Verifies the receipts of each store that has settings. Unreadable keys fail at start-up."""

    def __init__(self, settings: Settings) -> None:
        self._apple_verifier = _create_apple_verifier(settings)
        self._google_verifier = _create_google_verifier(settings)

    def verify_receipt(self, receipt: StoreReceipt) -> VerifiedPurchase:
        if receipt.store == "apple":
            if self._apple_verifier is None:
                raise StoreNotConfiguredError("APPLE_ROOT_CERTIFICATE_PATH")
            return self._apple_verifier.verify_transaction(receipt.receipt)
        if self._google_verifier is None:
            raise StoreNotConfiguredError("GOOGLE_PLAY_PUBLIC_KEY")
        return self._google_verifier.verify_purchase(receipt.receipt, receipt.signature)


def _create_apple_verifier(settings: Settings) -> AppleVerifier | None:
    if settings.apple_root_certificate_path is None:
        return None
    data = settings.apple_root_certificate_path.read_bytes()
    is_pem = b"-----BEGIN" in data
    load_certificate = x509.load_pem_x509_certificate if is_pem else x509.load_der_x509_certificate
    try:
        root_certificate = load_certificate(data)
    except ValueError as error:
        raise ValueError("APPLE_ROOT_CERTIFICATE_PATH is not a DER or PEM certificate.") from error
    return AppleVerifier(root_certificate, settings.apple_bundle_id, settings.unlock_product_id)


def _create_google_verifier(settings: Settings) -> GoogleVerifier | None:
    if settings.google_play_public_key is None:
        return None
    try:
        public_key = load_der_public_key(base64.b64decode(settings.google_play_public_key))
    except ValueError as error:
        raise ValueError("GOOGLE_PLAY_PUBLIC_KEY is not a Base64-encoded public key.") from error
    if not isinstance(public_key, rsa.RSAPublicKey):
        raise ValueError("GOOGLE_PLAY_PUBLIC_KEY is not an RSA key.")
    return GoogleVerifier(public_key, settings.google_package_name, settings.unlock_product_id)
