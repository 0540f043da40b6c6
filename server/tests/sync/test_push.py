import json
from random import Random

import pytest

from gatefold.auth.models import Account
from gatefold.config import MEGABYTE
from gatefold.sync.models import Album
from tests.factories import build_album, build_image, build_track, edit_album


def get_statuses(results):
    return [result["status"] for result in results]


def test_every_field_returns_as_it_was_sent(client, second_device):
    album = build_album(
        list="wishlist",
        format="vinyl",
        artist="坂本龍一 🎹",
        barcode="724385522925",
        catalogNumber="CL 1355",
        country="US",
        edition="2xLP, 180 g",
        coverUrl="https://covers.example/1.jpg",
        customCoverKey="a" * 64,
        sourceId="abc123",
        tracks=[build_track(title='"Heroes" \\N', printedNumber="A1", artist="Björk")],
        notes=" Line 1\r\n\tLine 2 \\N\n\\.\n'; <b>",
        rating=0,
        mediaGrade="VG+",
        sleeveGrade="G+",
        storageLocation="Shelf A",
        purchaseDate="2024-02-29",
        purchaseStore="Record fair",
        purchasePrice="12.50",
        maxPrice="030",
        currency="JPY",
        updatedAt="2026-03-04T05:06:07.089Z",
    )

    assert client.push_albums([album]) == [{"id": album["id"], "status": "accepted"}]
    assert second_device.pull_albums() == [album]


def test_timestamp_returns_in_utc_with_milliseconds(client):
    client.push_albums([build_album(updatedAt="2026-01-01T09:00:00.123456+09:00")])

    assert client.pull_albums()[0]["updatedAt"] == "2026-01-01T00:00:00.123Z"


def test_retry_is_accepted_and_changes_nothing(client, stored_album):
    cursor = client.pull_page()["lastPulledAt"]

    results = client.push_albums([stored_album | {"notes": "Ignored"}])

    assert get_statuses(results) == ["accepted"]
    assert client.pull_albums(cursor) == []


def test_invalid_album_is_rejected_alone(client):
    first, last = build_album(), build_album()

    results = client.push_albums([first, build_album(title=""), None, last])

    assert get_statuses(results) == ["accepted", "rejected", "rejected", "accepted"]
    assert client.pull_albums() == [first, last]


def test_rejected_edit_keeps_the_stored_version(client, stored_album):
    client.push_albums([edit_album(stored_album, rating=6)])

    assert client.pull_albums() == [stored_album]


def test_versions_of_one_album_in_one_push_apply_in_order(client):
    album = build_album()
    edit = edit_album(album, notes="Second version")

    client.push_albums([album, edit])

    assert client.pull_albums() == [edit]


@pytest.mark.parametrize("content", [{}, {"artist": "", "title": None, "rating": 99}])
def test_deletion_needs_no_valid_content(client, content):
    deletion = {"id": "a", "updatedAt": "2026-01-01T00:00:00.000Z", "deleted": True}

    client.push_albums([deletion | content])

    assert client.pull_albums()[0].items() >= deletion.items()


def test_accounts_can_use_the_same_album_id(client, create_client, stored_album):
    other_client = create_client()
    other_album = edit_album(stored_album, deleted=True)

    other_client.push_albums([other_album | {"ownerId": str(client.account_id)}])

    assert (client.pull_albums(), other_client.pull_albums()) == ([stored_album], [other_album])


def test_search_columns_hold_only_public_fields(client, session):
    album = build_album(
        artist="The Beatles",
        title="Help!",
        catalogNumber="PCS 3071",
        tracks=[build_track(title="Yesterday", artist="Paul")],
        barcode="724385522925",
        notes="private",
        purchaseStore="private",
        storageLocation="private",
    )
    client.push_albums([album])

    row = session.get(Album, (client.account_id, album["id"]))

    assert (row.artist_sort_key, row.title_sort_key, row.search_text, row.track_search_text) == (
        "beatles",
        "help",
        "the beatles help columbia 1959 jazz pcs 3071 pcs3071",
        "yesterday paul",
    )


def test_longest_id_and_names_fit_in_the_viewer_index(client):
    # Ideographs of 4 bytes in random order, which PostgreSQL cannot compress.
    text = "".join(map(chr, Random(1).sample(range(0x20000, 0x2A000), 900)))
    album = build_album(id=text[:500], artist=text[500:700], title=text[700:], format="vinyl")

    assert get_statuses(client.push_albums([album])) == ["accepted"]


def test_written_range_spans_the_pushed_rows(client, stored_album):
    since = client.pull_page()["lastPulledAt"]

    response = client.post_albums([build_album(), edit_album(stored_album, notes="A")])

    cursor = client.pull_page()["lastPulledAt"]
    assert response.json["writtenRange"] == {"since": since, "lastPulledAt": cursor}


def test_written_range_is_null_after_a_conflict(client, stored_album):
    client.push_albums([edit_album(stored_album, notes="A")])

    assert client.post_albums([edit_album(stored_album, 2)]).json["writtenRange"] is None


def test_written_range_is_null_after_a_stale_push(client, stored_album):
    client.push_albums([edit_album(stored_album, notes="A")])

    assert client.post_albums([stored_album]).json["writtenRange"] is None


def test_push_reports_the_covers_that_the_account_lacks(client, create_client):
    own_key = client.upload_cover(build_image())
    foreign_key = create_client().upload_cover(build_image(color="red"))
    albums = [build_album(customCoverKey=key) for key in (own_key, foreign_key, None)]

    assert client.post_albums(albums).json["missingCoverKeys"] == [foreign_key]


def test_push_accepts_500_albums(client):
    results = client.push_albums([build_album() for _ in range(500)])

    assert get_statuses(results) == ["accepted"] * 500


def test_push_refuses_501_albums(client):
    response = client.post_albums([build_album()] * 501)

    assert response.status_code == 422
    assert "at most 500" in response.json["error"]["message"]


def test_push_accepts_10_megabytes(client):
    body = json.dumps({"albums": []}).ljust(10 * MEGABYTE)

    assert client.post("/sync/push", data=body).status_code == 200


def test_push_refuses_more_than_10_megabytes(client):
    response = client.post("/sync/push", data=" " * (10 * MEGABYTE + 1))

    assert response.status_code == 413
    assert "10 MB" in response.json["error"]["message"]


class TestAccountLimit:
    @pytest.fixture(autouse=True)
    def fill_account(self, client, session, stored_album):
        session.get(Account, client.account_id).album_count = 99_999
        session.commit()
        assert get_statuses(client.push_albums([build_album()])) == ["accepted"]

    def test_further_album_is_rejected(self, client):
        assert client.push_albums([build_album()])[0]["error"] == {
            "code": "account_full",
            "message": "An account holds at most 100,000 albums.",
        }

    def test_conflicting_edits_are_still_kept(self, client, stored_album):
        client.push_albums([edit_album(stored_album, notes=notes) for notes in "AB"])

        assert [album["notes"] for album in client.pull_albums()] == ["", "B", "A"]

    def test_deletion_frees_one_slot(self, client, stored_album):
        client.push_albums([edit_album(stored_album, deleted=True)])

        results = client.push_albums([build_album(), build_album()])

        assert get_statuses(results) == ["accepted", "rejected"]
