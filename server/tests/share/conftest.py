import pytest

from tests.factories import build_album
from tests.web.browser import sign_in_owner


@pytest.fixture
def share_path(client):
    return f"/s/{client.post('/share').json['slug']}"


@pytest.fixture
def open_shared_page(anonymous_client, share_path):
    """Return a function that requests a path below the share link, with query parameters."""
    return lambda path="", **query: anonymous_client.get(share_path + path, query_string=query)


@pytest.fixture
def add_album(client):
    def push_album(**overrides):
        album = build_album(**overrides)
        (result,) = client.push_albums([album])
        assert result["status"] == "accepted", result
        return album

    return push_album


@pytest.fixture
def owner_browser(app, client):
    browser = app.test_client()
    sign_in_owner(browser, client.email)
    return browser
