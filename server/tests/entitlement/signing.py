"""Generated keys and certificates that sign receipts in the formats of the two stores."""

import base64
import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding

APP_ID = "com.example.gatefold"
PRODUCT_ID = "example_unlock"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
SIGNED_DATE = datetime(2020, 6, 1, tzinfo=UTC)
VALIDITY_DURATION = timedelta(days=30)

GOOGLE_PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name, issuer=None, oid=None, valid_from=SIGNED_DATE):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=valid_from,
        not_valid_after=valid_from + VALIDITY_DURATION,
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, hashes.SHA384()))


def create_chain(root=None, intermediate=None, leaf=None):
    """Return the leaf, intermediate and root signers. Each argument overrides `create_signer`'s."""
    root_signer = create_signer("Root", **(root or {}))
    intermediate_signer = create_signer(
        "Intermediate", root_signer, **{"oid": INTERMEDIATE_OID, **(intermediate or {})}
    )
    leaf_signer = create_signer("Leaf", intermediate_signer, **{"oid": LEAF_OID, **(leaf or {})})
    return [leaf_signer, intermediate_signer, root_signer]


def sign_apple_transaction(chain, key=None, algorithm="ES256", **overrides):
    payload = {
        "transactionId": "2000000002",
        "originalTransactionId": "2000000001",
        "bundleId": APP_ID,
        "productId": PRODUCT_ID,
        "type": "Non-Consumable",
        "environment": "Production",
        "signedDate": int(SIGNED_DATE.timestamp() * 1000),
        **overrides,
    }
    x5c = [encode_base64(signer.certificate.public_bytes(Encoding.DER)) for signer in chain]
    signing_key = None if algorithm == "none" else jwt.Key.load(key or chain[0].key, algorithm)
    return jwt.encode(payload, signing_key, algorithm, {"x5c": x5c})


def sign_google_purchase(key=GOOGLE_PRIVATE_KEY, **overrides):
    """Return the purchase JSON and its signature."""
    purchase = {
        "packageName": APP_ID,
        "productId": PRODUCT_ID,
        "purchaseState": 0,
        "purchaseToken": "purchase-token",
        "acknowledged": False,
        **overrides,
    }
    purchase_json = json.dumps(purchase, separators=(",", ":"))
    signature = key.sign(purchase_json.encode(), padding.PKCS1v15(), hashes.SHA1())
    return purchase_json, encode_base64(signature)


def encode_base64(data):
    return base64.b64encode(data).decode()
