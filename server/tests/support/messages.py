import secrets


def send_message(client, body="Hello", **fields):
    return client.post(
        "/support/messages", json={"id": secrets.token_hex(8), "body": body, **fields}
    )


def get_bodies(client):
    return [message["body"] for message in client.get("/support/messages").json["messages"]]


def claim_thread(client, device):
    return client.post("/support/claim", headers={"X-Device-Token": device.token})
