from datetime import timedelta

import pytest

from gatefold.entitlement.apple import AppleVerifier
from gatefold.entitlement.receipts import InvalidReceiptError, VerifiedPurchase
from tests.entitlement.signing import (
    APP_ID,
    INTERMEDIATE_OID,
    LEAF_OID,
    PRODUCT_ID,
    SIGNED_DATE,
    VALIDITY_DURATION,
    create_chain,
    sign_apple_transaction,
)

CHAIN = create_chain()
CERTIFICATE_NAMES = ["leaf", "intermediate", "root"]


def verify_receipt(receipt, trusted_chain=CHAIN):
    verifier = AppleVerifier(trusted_chain[-1].certificate, APP_ID, PRODUCT_ID)
    return verifier.verify_transaction(receipt)


def assert_refused(receipt, expected_message, trusted_chain=CHAIN):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        verify_receipt(receipt, trusted_chain)


def test_accepts_a_receipt_whose_certificates_expired_after_signing():
    assert verify_receipt(sign_apple_transaction(CHAIN)) == VerifiedPurchase("apple", "2000000001")


def test_marks_a_sandbox_receipt():
    assert verify_receipt(sign_apple_transaction(CHAIN, environment="Sandbox")).is_sandbox


def test_refuses_an_unknown_environment():
    assert_refused(sign_apple_transaction(CHAIN, environment="Xcode"), "not an App Store")


@pytest.mark.parametrize("receipt", ["fake-receipt:1", "a.b.c", "e30.e30.", "日本語"])
def test_refuses_text_that_is_not_a_signed_transaction(receipt):
    assert_refused(receipt, "ES256 JWS")


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_refuses_another_algorithm(algorithm, key):
    assert_refused(sign_apple_transaction(CHAIN, key, algorithm), "ES256")


@pytest.mark.parametrize("chain", [CHAIN[:2], [*CHAIN, CHAIN[2]]])
def test_refuses_a_chain_of_another_length(chain):
    assert_refused(sign_apple_transaction(chain), "three certificates")


def test_refuses_a_chain_to_the_supplied_root():
    assert_refused(sign_apple_transaction(create_chain()), "configured root")


def test_refuses_an_intermediate_that_the_root_did_not_issue():
    assert_refused(sign_apple_transaction([*create_chain()[:2], CHAIN[2]]), "configured root")


def test_refuses_a_leaf_that_the_intermediate_did_not_issue():
    assert_refused(sign_apple_transaction([create_chain()[0], *CHAIN[1:]]), "configured root")


@pytest.mark.parametrize(("name", "oid"), [("leaf", LEAF_OID), ("intermediate", INTERMEDIATE_OID)])
def test_refuses_a_certificate_without_its_extension(name, oid):
    chain = create_chain(**{name: {"oid": None}})

    assert_refused(sign_apple_transaction(chain), oid, chain)


@pytest.mark.parametrize("name", CERTIFICATE_NAMES)
def test_refuses_a_certificate_that_expired_before_signing(name):
    valid_from = SIGNED_DATE - VALIDITY_DURATION - timedelta(seconds=1)
    chain = create_chain(**{name: {"valid_from": valid_from}})

    assert_refused(sign_apple_transaction(chain), "signedDate", chain)


@pytest.mark.parametrize("name", CERTIFICATE_NAMES)
def test_refuses_a_certificate_that_was_issued_after_signing(name):
    chain = create_chain(**{name: {"valid_from": SIGNED_DATE + timedelta(seconds=1)}})

    assert_refused(sign_apple_transaction(chain), "signedDate", chain)


def test_refuses_a_signature_of_another_key():
    assert_refused(sign_apple_transaction(CHAIN, create_chain()[0].key), "signature")


def test_refuses_a_replaced_payload():
    header, _, signature = sign_apple_transaction(CHAIN, environment="Sandbox").split(".")
    payload = sign_apple_transaction(CHAIN).split(".")[1]

    assert_refused(f"{header}.{payload}.{signature}", "signature")


def test_refuses_another_bundle_id():
    assert_refused(sign_apple_transaction(CHAIN, bundleId="com.example.other"), "bundleId")


def test_refuses_another_product_id():
    assert_refused(sign_apple_transaction(CHAIN, productId="other"), "productId")


def test_refuses_a_revoked_transaction():
    assert_refused(sign_apple_transaction(CHAIN, revocationDate=1591000000000), "revocationDate")
