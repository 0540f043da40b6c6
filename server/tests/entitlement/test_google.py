import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from gatefold.entitlement.google import GoogleVerifier
from gatefold.entitlement.receipts import (
    InvalidReceiptError,
    PendingPurchaseError,
    VerifiedPurchase,
)
from tests.entitlement.signing import APP_ID, GOOGLE_PRIVATE_KEY, PRODUCT_ID, sign_google_purchase

VERIFIER = GoogleVerifier(GOOGLE_PRIVATE_KEY.public_key(), APP_ID, PRODUCT_ID)


def assert_refused(purchase_json, signature, expected_message):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        VERIFIER.verify_purchase(purchase_json, signature)


def test_accepts_a_signed_purchase():
    purchase = VERIFIER.verify_purchase(*sign_google_purchase())

    assert purchase == VerifiedPurchase("google", "purchase-token")


@pytest.mark.parametrize("signature", [None, "", "abc", "署名"])
def test_refuses_a_missing_or_malformed_signature(signature):
    assert_refused(sign_google_purchase()[0], signature, "signature")


def test_refuses_a_signature_of_another_key():
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert_refused(*sign_google_purchase(other_key), "signature")


def test_refuses_json_that_was_serialized_again():
    purchase_json, signature = sign_google_purchase()

    assert_refused(json.dumps(json.loads(purchase_json)), signature, "signature")


def test_refuses_another_package_name():
    assert_refused(*sign_google_purchase(packageName="com.example.other"), "packageName")


def test_refuses_another_product_id():
    assert_refused(*sign_google_purchase(productId="other"), "productId")


def test_refuses_a_canceled_purchase():
    assert_refused(*sign_google_purchase(purchaseState=1), "purchaseState")


def test_refuses_a_purchase_without_a_token():
    assert_refused(*sign_google_purchase(purchaseToken=None), "not a Google Play purchase")


@pytest.mark.parametrize("purchase_state", [2, 4])
def test_reports_a_pending_purchase(purchase_state):
    with pytest.raises(PendingPurchaseError):
        VERIFIER.verify_purchase(*sign_google_purchase(purchaseState=purchase_state))
