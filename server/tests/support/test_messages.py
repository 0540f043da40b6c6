from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from gatefold.auth.tokens import hash_token
from gatefold.support.models import Conversation
from gatefold.support.routes import MAX_WRITES_PER_MINUTE
from tests.support.actions import get_bodies, send_message


def test_new_device_has_an_empty_thread(device):
    assert get_bodies(device) == []


def test_messages_are_listed_in_sending_order(device):
    for body in ("One", "Two", "Three"):
        send_message(device, body)

    assert get_bodies(device) == ["One", "Two", "Three"]


def test_signed_out_devices_cannot_read_each_others_threads(create_device):
    first_device, second_device = create_device(), create_device()
    send_message(first_device, "First", id="same-id")

    response = send_message(second_device, "Second", id="same-id")

    assert response.json["body"] == "Second"
    assert (get_bodies(first_device), get_bodies(second_device)) == (["First"], ["Second"])


def test_accounts_cannot_read_each_others_threads(create_client):
    send_message(create_client())

    assert get_bodies(create_client()) == []


def test_devices_of_one_account_share_a_thread(client, create_client):
    send_message(client, "Hello")

    assert get_bodies(create_client(client.email)) == ["Hello"]


def test_retry_returns_the_stored_message(device):
    first_response = send_message(device, id="retried")

    assert send_message(device, id="retried").json == first_response.json


def test_concurrent_retries_store_one_message(device):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: send_message(device, id="retried"), range(4)))

    assert {response.status_code for response in responses} == {200}
    assert get_bodies(device) == ["Hello"]


def test_device_token_is_stored_hashed(device, session):
    send_message(device)

    assert session.scalar(select(Conversation.device_token_hash)) == hash_token(device.token)


def test_revoked_bearer_token_does_not_fall_back_to_the_device(device):
    response = device.get("/support/messages", headers={"Authorization": "Bearer revoked"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("length", "expected_status"), [(0, 401), (31, 401), (32, 200), (128, 200), (129, 401)]
)
def test_device_token_length_limit(anonymous_client, length, expected_status):
    response = anonymous_client.get("/support/messages", headers={"X-Device-Token": "a" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 422)])
@pytest.mark.parametrize(
    ("limit", "build_fields"),
    [
        (5000, lambda size: {"body": "🎵" * size}),
        (64, lambda size: {"id": "a" * size}),
        (30, lambda size: {"diagnostics": {str(index): "" for index in range(size)}}),
        (64, lambda size: {"diagnostics": {"a" * size: ""}}),
        (500, lambda size: {"diagnostics": {"name": "a" * size}}),
    ],
    ids=["body", "id", "diagnostic count", "diagnostic name", "diagnostic value"],
)
def test_message_size_limit(device, limit, build_fields, excess, expected_status):
    assert send_message(device, **build_fields(limit + excess)).status_code == expected_status


def test_error_names_the_body_limit(device):
    assert "5000" in send_message(device, "a" * 5001).json["error"]["message"]


@pytest.mark.parametrize("body", ["", " \n ", "a\x00b"])
def test_blank_or_unstorable_body_is_refused(device, body):
    assert list(send_message(device, body).json["error"]["fields"]) == ["body"]


@pytest.mark.parametrize("value", [1, None, {"nested": "a"}, "a\x00"])
def test_diagnostic_value_must_be_storable_text(device, value):
    assert send_message(device, diagnostics={"name": value}).status_code == 422


def test_message_rate_limit(device):
    status_codes = [send_message(device).status_code for _ in range(MAX_WRITES_PER_MINUTE + 1)]

    assert status_codes == [200] * MAX_WRITES_PER_MINUTE + [429]
