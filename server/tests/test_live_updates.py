import pytest
import socketio
from sqlalchemy import select

from gatefold.auth.models import SocketConnection
from gatefold.auth.tokens import hash_token
from gatefold.live_updates import emit_to_device, get_socketio
from tests.api_client import PASSWORD
from tests.factories import build_album, build_image

START_TIMEOUT_SECONDS = 60


@pytest.fixture
def connect_socket(app):
    return lambda **auth: get_socketio(app).test_client(app, auth=auth)


def get_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_push_notifies_the_other_devices(client, second_device, connect_socket):
    socket = connect_socket(token=second_device.token)

    client.push_albums([build_album()])

    assert get_event_names(socket) == ["albums_changed"]


def test_push_does_not_notify_its_own_device(client, connect_socket):
    socket = connect_socket(token=client.token)

    client.push_albums([build_album()])

    assert get_event_names(socket) == []


def test_push_does_not_notify_other_accounts(client, create_client, connect_socket):
    socket = connect_socket(token=create_client().token)

    client.push_albums([build_album()])

    assert get_event_names(socket) == []


def test_retried_push_notifies_nobody(client, second_device, connect_socket):
    album = build_album()
    client.push_albums([album])
    socket = connect_socket(token=second_device.token)

    client.push_albums([album])

    assert get_event_names(socket) == []


@pytest.mark.parametrize(
    ("key", "expected_events"), [("a" * 64, ["albums_changed"]), ("b" * 64, [])]
)
def test_upload_notifies_only_if_an_album_uses_the_cover(
    client, second_device, connect_socket, key, expected_events
):
    client.push_albums([build_album(customCoverKey="a" * 64)])
    socket = connect_socket(token=second_device.token)

    client.post_cover(build_image(), key=key)

    assert get_event_names(socket) == expected_events


def test_device_event_reaches_only_that_device(app, connect_socket):
    sockets = [connect_socket(deviceToken=character * 32) for character in "ab"]

    with app.app_context():
        emit_to_device(hash_token("a" * 32), "support_changed")

    assert [get_event_names(socket) for socket in sockets] == [["support_changed"], []]


@pytest.mark.parametrize("auth", [{}, {"token": "a" * 43}, {"token": 5}, {"deviceToken": "short"}])
def test_invalid_credentials_are_refused(connect_socket, auth):
    assert not connect_socket(**auth).is_connected()


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_states"),
    [
        ("POST", "/auth/logout", {}, [False, True]),
        ("DELETE", "/account", {"password": PASSWORD}, [False, False]),
        (
            "POST",
            "/account/password",
            {"currentPassword": PASSWORD, "newPassword": "a new password"},
            [True, False],
        ),
    ],
)
def test_revoked_token_loses_its_socket(
    client, second_device, connect_socket, method, path, body, expected_states
):
    sockets = [connect_socket(token=device.token) for device in (client, second_device)]

    client.open(path, method=method, json=body)

    assert [socket.is_connected() for socket in sockets] == expected_states


def test_socket_connects_with_the_public_origin_of_a_proxy(client, process_group):
    options = {"origin": "https://gatefold.example"}

    with socketio.SimpleClient(
        request_timeout=START_TIMEOUT_SECONDS, websocket_extra_options=options
    ) as socket:
        socket.connect(
            process_group.start_gunicorn(),
            auth={"token": client.token},
            transports=["websocket"],
            wait_timeout=START_TIMEOUT_SECONDS,
        )

        assert socket.connected


def test_closed_socket_leaves_no_record(client, connect_socket, session):
    connect_socket(token=client.token).disconnect()

    assert session.scalars(select(SocketConnection)).all() == []
