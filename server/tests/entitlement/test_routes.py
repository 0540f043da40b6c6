from concurrent.futures import ThreadPoolExecutor

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from gatefold.entitlement.receipts import MAX_RECEIPT_LENGTH, MAX_SIGNATURE_LENGTH
from gatefold.entitlement.routes import MAX_VERIFICATIONS_PER_MINUTE
from gatefold.live_updates import get_socketio
from tests.api_client import PASSWORD
from tests.entitlement import signing

CHAIN = signing.create_chain()


def build_apple_receipt(**overrides):
    return {"store": "apple", "receipt": signing.sign_apple_transaction(CHAIN, **overrides)}


def build_google_receipt(**overrides):
    purchase_json, signature = signing.sign_google_purchase(**overrides)
    return {"store": "google", "receipt": purchase_json, "signature": signature}


def post_receipt(client, receipt, **options):
    return client.post("/entitlement/verify", json=receipt, **options)


def is_account_unlocked(client):
    return client.get("/account").json["unlocked"]


each_store = pytest.mark.parametrize(
    "receipt", [build_apple_receipt(), build_google_receipt()], ids=["apple", "google"]
)


@pytest.fixture
def certificate_encoding():
    return Encoding.DER


@pytest.fixture
def app(create_test_app, tmp_path, certificate_encoding):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(CHAIN[2].certificate.public_bytes(certificate_encoding))
    public_key = signing.GOOGLE_PRIVATE_KEY.public_key()
    return create_test_app(
        unlock_product_id=signing.PRODUCT_ID,
        apple_bundle_id=signing.APP_ID,
        apple_root_certificate_path=certificate_path,
        google_package_name=signing.APP_ID,
        google_play_public_key=signing.encode_base64(
            public_key.public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
        ),
    )


@each_store
def test_receipt_unlocks_a_device_without_an_account(anonymous_client, receipt):
    assert post_receipt(anonymous_client, receipt).json == {"unlocked": True}


@pytest.mark.parametrize("certificate_encoding", [Encoding.PEM])
def test_root_certificate_can_be_pem(client):
    assert post_receipt(client, build_apple_receipt()).json == {"unlocked": True}


@each_store
def test_receipt_verified_before_sign_in_unlocks_the_account(anonymous_client, client, receipt):
    post_receipt(anonymous_client, receipt)
    post_receipt(client, receipt)

    assert is_account_unlocked(client)


def test_unlock_notifies_the_accounts_devices(app, client, second_device):
    socket = get_socketio(app).test_client(app, auth={"token": second_device.token})

    post_receipt(client, build_apple_receipt())

    assert socket.get_received()[0]["name"] == "account_changed"


def test_restored_transaction_unlocks_only_the_device_of_a_second_account(create_client):
    first_client, second_client = create_client(), create_client()
    post_receipt(first_client, build_apple_receipt())

    response = post_receipt(second_client, build_apple_receipt(transactionId="restored"))

    assert response.json == {"unlocked": True}
    assert not is_account_unlocked(second_client)


def test_concurrent_requests_bind_a_transaction_to_one_account(create_client):
    clients = [create_client() for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda client: post_receipt(client, build_apple_receipt()), clients))

    assert sum(map(is_account_unlocked, clients)) == 1


def test_transaction_of_a_deleted_account_binds_to_a_new_account(create_client):
    deleted_client, new_client = create_client(), create_client()
    post_receipt(deleted_client, build_apple_receipt())
    deleted_client.delete("/account", json={"password": PASSWORD})

    post_receipt(new_client, build_apple_receipt())

    assert is_account_unlocked(new_client)


def test_sandbox_receipt_unlocks_only_the_device(client):
    response = post_receipt(client, build_apple_receipt(environment="Sandbox"))

    assert response.json == {"unlocked": True}
    assert not is_account_unlocked(client)


def test_pending_purchase_has_its_own_code(client):
    response = post_receipt(client, build_google_receipt(purchaseState=4))

    assert (response.status_code, response.json["error"]["code"]) == (409, "purchase_pending")
    assert not is_account_unlocked(client)


@pytest.mark.parametrize("store", ["apple", "google"])
def test_dev_receipt_is_invalid(client, store):
    response = post_receipt(client, {"store": store, "receipt": "fake-receipt:1"})

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_receipt")
    assert not is_account_unlocked(client)


def test_revoked_bearer_token_is_not_treated_as_signed_out(anonymous_client):
    headers = {"Authorization": "Bearer revoked"}

    assert post_receipt(anonymous_client, build_apple_receipt(), headers=headers).status_code == 401


@each_store
def test_missing_store_settings_have_their_own_code(create_test_app, receipt):
    response = post_receipt(create_test_app().test_client(), receipt)

    assert (response.status_code, response.json["error"]["code"]) == (503, "store_not_configured")


def test_malformed_play_key_fails_at_start_up(create_test_app):
    with pytest.raises(ValueError, match="GOOGLE_PLAY_PUBLIC_KEY"):
        create_test_app(google_play_public_key="not a key")


@pytest.mark.parametrize(
    ("field", "length", "expected_code"),
    [
        ("receipt", MAX_RECEIPT_LENGTH, "invalid_receipt"),
        ("receipt", MAX_RECEIPT_LENGTH + 1, "validation_failed"),
        ("signature", MAX_SIGNATURE_LENGTH, "invalid_receipt"),
        ("signature", MAX_SIGNATURE_LENGTH + 1, "validation_failed"),
    ],
)
def test_field_length_limit(client, field, length, expected_code):
    response = post_receipt(client, {**build_google_receipt(), field: "a" * length})

    assert response.json["error"]["code"] == expected_code


def test_verification_rate_limit(anonymous_client):
    receipt = build_google_receipt()

    status_codes = [
        post_receipt(anonymous_client, receipt).status_code
        for _ in range(MAX_VERIFICATIONS_PER_MINUTE + 1)
    ]

    assert status_codes == [200] * MAX_VERIFICATIONS_PER_MINUTE + [429]
