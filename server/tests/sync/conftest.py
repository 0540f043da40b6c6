import pytest

from tests.factories import build_album


@pytest.fixture
def stored_album(client):
    """An album that `client` has pushed."""
    album = build_album()
    client.push_albums([album])
    return album
