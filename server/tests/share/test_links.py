import pytest

from gatefold.live_updates import get_socketio

each_endpoint = pytest.mark.parametrize(
    ("method", "path"), [("POST", "/share"), ("POST", "/share/regenerate"), ("DELETE", "/share")]
)


def test_slug_has_128_bits(client):
    assert len(bytes.fromhex(client.post("/share").json["slug"])) * 8 == 128


def test_enabling_twice_keeps_the_link(client):
    assert client.post("/share").json == client.post("/share").json


def test_link_starts_with_the_public_url(create_test_app, client):
    app = create_test_app(public_url="https://gatefold.example/")

    link = app.test_client().post("/share", environ_base=client.environ_base).json

    assert link["url"] == f"https://gatefold.example/s/{link['slug']}"


@each_endpoint
def test_share_endpoints_notify_the_accounts_devices(app, client, second_device, method, path):
    socket = get_socketio(app).test_client(app, auth={"token": second_device.token})

    client.open(path, method=method)

    assert socket.get_received()[0]["name"] == "account_changed"


@each_endpoint
def test_share_endpoints_require_a_bearer_token(anonymous_client, method, path):
    assert anonymous_client.open(path, method=method).status_code == 401


def test_disabled_and_unknown_slugs_get_the_same_page(client, anonymous_client, share_path):
    client.delete("/share")

    response = anonymous_client.get(share_path)

    assert (response.status_code, response.text) == (404, anonymous_client.get("/s/%00").text)
    assert "not available" in response.text


def test_enabling_again_does_not_revive_the_previous_link(client, open_shared_page):
    client.delete("/share")
    client.post("/share")

    assert open_shared_page().status_code == 404


def test_regenerating_replaces_the_link(client, anonymous_client, open_shared_page):
    new_url = client.post("/share/regenerate").json["url"]

    assert open_shared_page().status_code == 404
    assert anonymous_client.get(new_url).status_code == 200


def test_link_works_with_a_trailing_slash(open_shared_page):
    assert open_shared_page("/").status_code == 200


def test_album_page_stops_with_the_link(client, add_album, open_shared_page):
    add_album(id="album")

    client.delete("/share")

    assert open_shared_page("/albums/album").status_code == 404
