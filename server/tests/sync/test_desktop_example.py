"""The documented example client, against gunicorn."""

import pytest
from sqlalchemy import delete

from docs.examples.desktop_client import DesktopClient
from gatefold.sync.epoch import rotate_sync_epoch
from gatefold.sync.models import Album
from tests.api_client import PASSWORD
from tests.factories import build_album, build_track, edit_album

PHONE_ALBUM = build_album(mediaGrade="NM", tracks=[build_track(printedNumber="A1")])


@pytest.fixture(scope="module")
def server_url(process_group):
    return process_group.start_gunicorn()


@pytest.fixture
def desktop(server_url, client):
    """A desktop client that has pulled PHONE_ALBUM."""
    client.push_albums([PHONE_ALBUM])
    desktop = DesktopClient(server_url, client.email, PASSWORD)
    desktop.sync_albums()
    return desktop


def test_new_album_reaches_the_phone(desktop, client):
    desktop.save_album("war", list="wishlist", format="vinyl", artist="U2", title="War")

    desktop.sync_albums()

    assert [album["title"] for album in client.pull_albums()] == ["Kind of Blue", "War"]


def test_phone_deletion_reaches_the_desktop(desktop, client):
    client.push_albums([edit_album(PHONE_ALBUM, deleted=True)])

    desktop.sync_albums()

    assert desktop.albums[PHONE_ALBUM["id"]]["deleted"]


def test_edit_keeps_the_fields_that_only_the_phone_knows(desktop, client):
    desktop.save_album(PHONE_ALBUM["id"], rating=5)

    desktop.sync_albums()

    (album,) = client.pull_albums()
    assert (album["rating"], album["mediaGrade"]) == (5, "NM")
    assert album["tracks"] == PHONE_ALBUM["tracks"]


def test_concurrent_phone_edit_survives_as_a_copy(desktop, client):
    client.push_albums([edit_album(PHONE_ALBUM, notes="Phone")])
    desktop.save_album(PHONE_ALBUM["id"], notes="Desktop")

    desktop.sync_albums()

    assert [album["notes"] for album in client.pull_albums()] == ["Phone", "Desktop"]
    assert list(desktop.albums) == [PHONE_ALBUM["id"]]


def test_rejected_edit_reports_its_error(desktop):
    desktop.save_album(PHONE_ALBUM["id"], rating=6)

    desktop.sync_albums()

    assert desktop.errors[PHONE_ALBUM["id"]].startswith("rating:")


def test_corrected_edit_keeps_a_phone_edit_that_was_pulled_meanwhile(desktop, client):
    desktop.save_album(PHONE_ALBUM["id"], rating=6)
    client.push_albums([edit_album(PHONE_ALBUM, notes="Phone")])
    desktop.sync_albums()

    desktop.save_album(PHONE_ALBUM["id"], rating=5)
    desktop.sync_albums()

    assert [(album["rating"], album["notes"]) for album in client.pull_albums()] == [(5, "Phone")]


def test_albums_are_uploaded_again_after_a_restore(desktop, client, session):
    session.execute(delete(Album))
    rotate_sync_epoch(session)
    session.commit()

    desktop.sync_albums()

    assert [album["id"] for album in client.pull_albums()] == [PHONE_ALBUM["id"]]
