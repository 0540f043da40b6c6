"""Two gunicorn servers and a Celery worker that share the Redis of REDIS_URL."""

import os
import re
import secrets
from queue import Queue

import pytest
import requests
import socketio
from redis import Redis

from tests.deployment.smtp_server import run_smtp_server
from tests.factories import build_album

REDIS_URL = os.environ.get("REDIS_URL")
# An upper bound for the start of a process on a busy machine.
TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


def delete_redis_keys(prefix):
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{prefix}*"):
            redis.delete(key)


def post_json(url, body=None, device=None):
    headers = {"Authorization": f"Bearer {device.token}"} if device else {}
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def server_urls(process_group, smtp_server):
    key_prefix = f"gatefold-test-{secrets.token_hex(8)}"
    process_group.callback(delete_redis_keys, key_prefix)
    process_group.environment.update(
        REDIS_URL=REDIS_URL,
        REDIS_KEY_PREFIX=key_prefix,
        WEB_CONCURRENCY="1",
        SMTP_HOST=smtp_server.hostname,
        SMTP_PORT=str(smtp_server.port),
        SMTP_SECURITY="none",
    )
    return process_group.start_gunicorn(), process_group.start_gunicorn()


@pytest.fixture
def socket_events(server_urls, second_device):
    """The events of a socket that `second_device` holds on the second server."""
    events = Queue()
    socket_client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
    socket_client.on("*", events.put)
    socket_client.on("disconnect", events.put)
    socket_client.connect(
        server_urls[1],
        auth={"token": second_device.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    yield events
    socket_client.disconnect()


def test_push_notifies_a_socket_of_another_server(server_urls, client, socket_events):
    post_json(f"{server_urls[0]}/sync/push", {"albums": [build_album()]}, client)

    assert socket_events.get(timeout=TIMEOUT_SECONDS) == "albums_changed"


def test_logout_disconnects_a_socket_of_another_server(server_urls, second_device, socket_events):
    post_json(f"{server_urls[0]}/auth/logout", device=second_device)

    assert socket_events.get(timeout=TIMEOUT_SECONDS) == "server disconnect"


def test_servers_share_rate_limits(server_urls):
    responses = [
        post_json(f"{url}/auth/password-reset", {"email": "nobody@example.com"})
        for url in server_urls * 3
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_worker_mails_a_queued_reset_code(server_urls, process_group, smtp_server, client):
    post_json(f"{server_urls[0]}/auth/password-reset", {"email": client.email})
    assert smtp_server.handler.messages.empty()

    process_group.start_module("celery", "--app=gatefold.worker", "worker", "--concurrency=1")

    message = smtp_server.handler.messages.get(timeout=TIMEOUT_SECONDS)
    code = re.search(r"\d{6}", message.get_payload())[0]
    body = {"email": message["X-RcptTo"], "code": code, "password": "a new password"}
    assert post_json(f"{server_urls[1]}/auth/password-reset/confirm", body).status_code == 200
