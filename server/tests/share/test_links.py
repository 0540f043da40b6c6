import pytest


def test_slug_has_128_bits(client):
    assert len(bytes.fromhex(client.post("/share").json["slug"])) * 8 == 128


def test_enabling_twice_keeps_the_link(client):
    assert client.post("/share").json == client.post("/share").json


def test_link_starts_with_the_public_url(create_test_app, client):
    app = create_test_app(public_url="https://gatefold.example/")

    link = app.test_client().post("/share", environ_base=client.environ_base).json

    assert link["url"] == f"https://gatefold.example/s/{link['slug']}"


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/share"), ("POST", "/share/regenerate"), ("DELETE", "/share")]
)
def test_share_endpoints_require_a_bearer_token(anonymous_client, method, path):
    assert anonymous_client.open(path, method=method).status_code == 401
