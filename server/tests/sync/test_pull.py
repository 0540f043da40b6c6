from datetime import timedelta

import pytest
from sqlalchemy import update

from gatefold.auth.models import Account
from gatefold.sync.models import Album
from gatefold.sync.schemas import PullResponse
from tests.api_client import PASSWORD
from tests.factories import build_album, build_track, edit_album


def test_response_matches_the_published_model(client, stored_album):
    page = client.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_omits_albums_of_other_accounts(create_client, stored_album):
    assert create_client().pull_albums() == []


def test_pull_without_changes_keeps_the_cursor(client, stored_album):
    cursor = client.pull_page()["lastPulledAt"]

    page = client.pull_page(cursor)

    assert (page["albums"], page["lastPulledAt"], page["hasMore"]) == ([], cursor, False)


def test_cursor_of_an_empty_account_skips_nothing(client):
    cursor = client.pull_page()["lastPulledAt"]
    album = build_album()

    client.push_albums([album])

    assert client.pull_albums(cursor) == [album]


def test_old_edit_that_is_pushed_late_is_delivered(client, second_device, stored_album):
    cursor = client.pull_page()["lastPulledAt"]
    late_album = build_album(updatedAt="2001-01-01T00:00:00.000Z")

    second_device.push_albums([late_album])

    assert client.pull_albums(cursor) == [late_album]


def test_cursor_advances_after_the_server_clock_went_back(client, session, stored_album):
    session.execute(update(Album).values(server_updated_at=Album.server_updated_at + timedelta(1)))
    session.commit()
    cursor = client.pull_page()["lastPulledAt"]
    deletion = edit_album(stored_album, deleted=True)

    client.push_albums([deletion])

    assert client.pull_albums(cursor) == [deletion]


def test_pages_deliver_each_album_once_in_order(client):
    albums = [build_album() for _ in range(501)]
    client.push_albums(albums[:2])
    client.push_albums(albums[2:])

    assert len(client.pull_page()["albums"]) == 500
    assert client.pull_albums() == albums


@pytest.mark.parametrize(("limit", "expected"), [(2, (2, True, 1)), (3, (3, False, 0))])
def test_first_page_reports_what_remains(client, limit, expected):
    client.push_albums([build_album() for _ in range(3)])

    page = client.get("/sync/pull", query_string={"limit": limit}).json

    assert (len(page["albums"]), page["hasMore"], page["remainingCount"]) == expected


def test_remaining_count_of_a_large_account_comes_from_its_counter(client, session, stored_album):
    session.get(Account, client.account_id).album_count = 100_000
    session.commit()

    assert client.pull_page()["remainingCount"] == 99_999


def test_page_ends_early_when_albums_are_large(client):
    tracks = [build_track(title="a" * 500) for _ in range(2000)]
    client.push_albums([build_album(tracks=tracks) for _ in range(3)])

    page = client.pull_page()

    assert (len(page["albums"]), page["hasMore"]) == (2, True)


@pytest.mark.parametrize("query", [{"since": "yesterday"}, {"limit": 0}, {"limit": 501}])
def test_invalid_query_names_the_parameter(client, query):
    response = client.get("/sync/pull", query_string=query)

    assert response.json["error"]["fields"].keys() == query.keys()


def test_push_and_pull_report_the_same_epoch(client):
    push_response = client.post_albums([])

    assert push_response.json["syncEpoch"] == client.pull_page()["syncEpoch"]


def test_rotate_epoch_command_changes_the_epoch(app, client):
    old_epoch = client.pull_page()["syncEpoch"]

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert client.pull_page()["syncEpoch"] != old_epoch


def test_backup_status_reveals_only_that_an_account_exists(client, create_client):
    response = client.get(f"/accounts/{create_client().account_id}")

    assert response.json == {"exists": True, "syncEpoch": client.pull_page()["syncEpoch"]}


def test_backup_status_reports_a_deleted_account(client, create_client):
    previous_client = create_client()
    previous_client.delete("/account", json={"password": PASSWORD})

    assert client.get(f"/accounts/{previous_client.account_id}").json["exists"] is False
