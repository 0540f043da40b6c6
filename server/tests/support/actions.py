"""Requests that collectors and agents make."""

import secrets

from tests.api_client import PASSWORD
from tests.web.browser import submit_form

AGENT_EMAIL = "agent@example.com"


def send_message(client, body="Hello", **fields):
    return client.post(
        "/support/messages", json={"id": secrets.token_hex(8), "body": body, **fields}
    )


def get_bodies(client):
    return [message["body"] for message in client.get("/support/messages").json["messages"]]


def claim_thread(client, device):
    return client.post("/support/claim", headers={"X-Device-Token": device.token})


def sign_in_agent(browser, email=AGENT_EMAIL, password=PASSWORD):
    return submit_form(browser, "/inbox/sign-in", email=email, password=password)
