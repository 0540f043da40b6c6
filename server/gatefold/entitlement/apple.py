"""Local verification of StoreKit 2 signed transactions."""

import base64
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from gatefold.entitlement.receipts import InvalidReceiptError, VerifiedPurchase

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class _Header(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[str, str, str]


class _Transaction(BaseModel):
    original_transaction_id: str = Field(alias="originalTransactionId", min_length=1)
    bundle_id: str = Field(alias="bundleId")
    product_id: str = Field(alias="productId")
    environment: Literal["Production", "Sandbox"]
    signed_date: AwareDatetime = Field(alias="signedDate")
    revocation_date: int | None = Field(alias="revocationDate", default=None)


@dataclass(frozen=True)
class AppleVerifier:
    """Verifies transactions against `root_certificate`, without a request to Apple."""

    root_certificate: x509.Certificate
    bundle_id: str
    product_id: str

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        """Return the purchase in the JWS `signed_transaction`, or raise `InvalidReceiptError`."""
        leaf, intermediate = _read_certificates(signed_transaction)
        _verify_certificate(intermediate, self.root_certificate, INTERMEDIATE_AUTHORITY_OID)
        _verify_certificate(leaf, intermediate, RECEIPT_SIGNING_OID)
        transaction = _decode_transaction(signed_transaction, leaf)
        for certificate in (leaf, intermediate, self.root_certificate):
            _verify_validity_period(certificate, transaction.signed_date)

        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId is not {self.bundle_id}.")
        if transaction.product_id != self.product_id:
            raise InvalidReceiptError(f"productId is not {self.product_id}.")
        if transaction.revocation_date is not None:
            raise InvalidReceiptError("The transaction has a revocationDate.")
        return VerifiedPurchase(
            store="apple",
            transaction_id=transaction.original_transaction_id,
            is_sandbox=transaction.environment == "Sandbox",
        )


def _read_certificates(signed_transaction: str) -> tuple[x509.Certificate, x509.Certificate]:
    """Return the leaf and the intermediate of `x5c`. The supplied root is never used."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(signed_transaction))
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(entry)) for entry in header.x5c[:2]
        )
    except (jwt.InvalidTokenError, x509.InvalidVersion, ValueError) as error:
        raise InvalidReceiptError(
            "receipt must be an ES256 JWS with three certificates in x5c."
        ) from error
    return leaf, intermediate


def _verify_certificate(
    certificate: x509.Certificate, issuer: x509.Certificate, required_oid: x509.ObjectIdentifier
) -> None:
    try:
        certificate.verify_directly_issued_by(issuer)
    except (InvalidSignature, UnsupportedAlgorithm, TypeError, ValueError) as error:
        raise InvalidReceiptError("x5c does not chain to the configured root.") from error
    if all(extension.oid != required_oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"A certificate lacks extension {required_oid.dotted_string}.")


def _verify_validity_period(certificate: x509.Certificate, signed_date: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
        raise InvalidReceiptError("A certificate is not valid at signedDate.")


def _decode_transaction(signed_transaction: str, leaf: x509.Certificate) -> _Transaction:
    public_key = leaf.public_key()
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        raise InvalidReceiptError("The leaf certificate has no elliptic curve key.")
    try:
        key = jwt.Key.load(public_key, "ES256")
        payload = jwt.decode(signed_transaction, key, algorithms=["ES256"])
        return _Transaction.model_validate(payload)
    except jwt.PyJWTError as error:
        raise InvalidReceiptError("The JWS signature does not match the payload.") from error
    except ValidationError as error:
        raise InvalidReceiptError("The JWS payload is not an App Store transaction.") from error
