"""Clients that know only the base fields, and send no revision ids."""

import pytest

from tests.factories import build_album, build_track, edit_album

EDIT_TIME = "2026-06-01T00:00:00.000Z"
LATER_EDIT_TIME = "2026-06-02T00:00:00.000Z"


@pytest.fixture
def desktop(second_device):
    return second_device


def push_changes(desktop, album, updated_at=EDIT_TIME, **changes):
    (result,) = desktop.push_albums([{"id": album["id"], "updatedAt": updated_at, **changes}])
    return result


def get_notes(client):
    return [album["notes"] for album in client.pull_albums()]


def test_new_album_needs_only_four_content_fields(desktop):
    push_changes(desktop, {"id": "a"}, list="wishlist", format="vinyl", artist="U2", title="War")

    (album,) = desktop.pull_albums()

    assert (album["title"], album["tracks"], album["addedAt"]) == ("War", [], EDIT_TIME)


def test_new_album_without_content_is_rejected(desktop):
    result = push_changes(desktop, {"id": "a"}, artist="U2")

    assert list(result["error"]["fields"]) == ["list", "format", "title"]


def test_fields_that_only_devices_store_are_ignored(desktop):
    album = build_album()
    tracks = [track | {"albumId": album["id"]} for track in album["tracks"]]

    desktop.push_albums([album | {"ownerId": None, "syncState": "pending", "tracks": tracks}])

    assert desktop.pull_albums() == [album]


def test_omitted_field_keeps_its_value_and_null_clears_it(client, desktop):
    album = build_album(mediaGrade="NM", edition="2xLP")
    client.push_albums([album])
    desktop.pull_albums()

    push_changes(desktop, album, label=None)

    revision_ids = [EDIT_TIME, *album["revisionIds"]]
    expected = album | {"label": None, "updatedAt": EDIT_TIME, "revisionIds": revision_ids}
    assert client.pull_albums() == [expected]


def test_omitted_track_fields_are_matched_by_id(client, desktop):
    first, second, third = (build_track(printedNumber=number) for number in ("A1", "A2", "B1"))
    album = build_album(tracks=[first, second, third])
    client.push_albums([album])
    desktop.pull_albums()

    push_changes(desktop, album, tracks=[{"id": third["id"], "title": "New"}, {"id": first["id"]}])

    assert client.pull_albums()[0]["tracks"] == [third | {"title": "New"}, first]


def test_incomplete_new_track_is_rejected(desktop, stored_album):
    result = push_changes(desktop, stored_album, tracks=[{"id": "new", "disc": 1, "position": 2}])

    assert list(result["error"]["fields"]) == ["tracks.0.title"]


def test_retry_is_recognized_by_its_timestamp(desktop, stored_album):
    push_changes(desktop, stored_album, notes="Desktop")
    cursor = desktop.pull_page()["lastPulledAt"]

    push_changes(desktop, stored_album, "2026-06-01T02:00:00+02:00", notes="Desktop")

    assert desktop.pull_albums(cursor) == []


def test_edit_of_its_own_write_is_no_conflict(client, desktop, stored_album):
    desktop.pull_albums()

    push_changes(desktop, stored_album, notes="First")
    push_changes(desktop, stored_album, LATER_EDIT_TIME, notes="Second")

    assert get_notes(client) == ["Second"]


def test_edit_over_a_version_that_was_not_pulled_keeps_a_copy(client, desktop, stored_album):
    desktop.pull_albums()
    client.push_albums([edit_album(stored_album, notes="Phone")])

    push_changes(desktop, stored_album, notes="Desktop")

    assert get_notes(client) == ["Phone", "Desktop"]


def test_pull_by_another_token_does_not_count(client, desktop, stored_album):
    client.pull_albums()

    push_changes(desktop, stored_album, notes="Desktop")

    assert get_notes(client) == ["", "Desktop"]


def test_version_that_the_cursor_skipped_does_not_count(client, desktop, stored_album):
    desktop.pull_albums()
    client.push_albums([edit_album(stored_album, notes="Skipped")])
    cursor = client.pull_page()["lastPulledAt"]
    client.push_albums([build_album(notes="Other")])
    desktop.pull_albums(cursor)

    push_changes(desktop, stored_album, notes="Desktop")

    assert get_notes(client) == ["Other", "Skipped", "Desktop"]


def test_pulled_version_still_counts_after_a_redelivery(client, desktop, stored_album):
    client.push_albums([edit_album(stored_album, notes="Phone")])
    desktop.pull_albums()
    client.push_albums([stored_album])

    push_changes(desktop, stored_album, notes="Desktop")

    assert get_notes(client) == ["Desktop"]


def test_version_redelivered_past_the_pulled_page_does_not_count(client, desktop, stored_album):
    edit = edit_album(stored_album, notes="Phone")
    client.push_albums([edit, build_album(notes="Other"), stored_album])
    desktop.get("/sync/pull", query_string={"limit": 1})

    push_changes(desktop, stored_album, notes="Desktop")

    assert get_notes(client) == ["Other", "Phone", "Desktop"]


def test_edit_with_a_slow_clock_becomes_a_copy(client, desktop, stored_album):
    desktop.pull_albums()

    push_changes(desktop, stored_album, "2020-01-01T00:00:00.000Z", notes="Desktop")

    assert get_notes(client) == ["Desktop", ""]


def test_derived_revision_ids_are_limited_to_twenty(desktop):
    album = build_album(revisionIds=[str(index) for index in range(20)])
    desktop.push_albums([album])

    push_changes(desktop, album, notes="Desktop")

    assert desktop.pull_albums()[0]["revisionIds"] == [EDIT_TIME, *album["revisionIds"][:19]]
