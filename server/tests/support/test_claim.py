from sqlalchemy import select

from gatefold.support.models import Conversation, Message
from gatefold.support.routes import MAX_WRITES_PER_MINUTE
from tests.api_client import PASSWORD
from tests.support.actions import claim_thread, get_bodies, send_message


def test_claim_merges_the_threads_in_chronological_order(client, device):
    send_message(device, "One")
    send_message(client, "Two")
    send_message(device, "Three")

    claim_thread(client, device)

    assert get_bodies(client) == ["One", "Two", "Three"]


def test_claim_is_idempotent(client, device):
    send_message(device, "Hello")
    claim_thread(client, device)

    assert claim_thread(client, device).status_code == 204
    assert get_bodies(client) == ["Hello"]


def test_second_account_gets_nothing_from_a_claimed_token(create_client, device):
    first_client, second_client = create_client(), create_client()
    send_message(device, "Hello")
    claim_thread(first_client, device)

    claim_thread(second_client, device)

    assert get_bodies(second_client) == []


def test_claimed_token_cannot_read(client, device):
    claim_thread(client, device)

    assert device.get("/support/messages").json["error"]["code"] == "device_token_retired"


def test_claimed_token_cannot_write(client, device):
    claim_thread(client, device)

    assert send_message(device).status_code == 410


def test_message_sent_under_both_authors_is_kept_once(client, device):
    send_message(device, "Hello", id="retried")
    send_message(client, "Hello", id="retried")

    claim_thread(client, device)

    assert get_bodies(client) == ["Hello"]


def test_claim_requires_a_bearer_token(device):
    assert device.post("/support/claim").status_code == 401


def test_claim_requires_a_device_token(client):
    assert client.post("/support/claim").json["error"]["code"] == "invalid_device_token"


def test_claim_rate_limit(client, device):
    responses = [claim_thread(client, device) for _ in range(MAX_WRITES_PER_MINUTE + 1)]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


def test_deleting_the_account_erases_its_claimed_thread(client, device, session):
    send_message(device)
    claim_thread(client, device)

    client.delete("/account", json={"password": PASSWORD})

    assert (session.scalar(select(Conversation)), session.scalar(select(Message))) == (None, None)
