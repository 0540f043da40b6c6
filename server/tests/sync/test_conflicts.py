"""Two devices change the same version. The outcome must not depend on which pushes first."""

import pytest

from tests.factories import build_album, build_track, edit_album


@pytest.fixture(params=["winner first", "loser first"])
def push_both(request, client, second_device):
    def push_versions(winner, loser):
        first, second = (winner, loser) if request.param == "winner first" else (loser, winner)
        client.push_albums([first])
        second_device.push_albums([second])
        return client.pull_albums()

    return push_versions


def build_expected_copy(loser):
    return loser | {
        "id": f"{loser['id']}~{loser['revisionIds'][0]}",
        "originalAlbumId": loser["originalAlbumId"] or loser["id"],
    }


def test_edit_against_edit_keeps_the_loser_as_a_copy(stored_album, push_both):
    winner, loser = edit_album(stored_album, 2, rating=5), edit_album(stored_album, 1, notes="A")

    assert push_both(winner, loser) == [build_expected_copy(loser), winner]


def test_later_deletion_keeps_the_edit_as_a_copy(stored_album, push_both):
    winner, loser = edit_album(stored_album, 2, deleted=True), edit_album(stored_album, notes="A")

    assert push_both(winner, loser) == [build_expected_copy(loser), winner]


def test_later_edit_overrides_a_deletion_without_a_live_copy(stored_album, push_both):
    winner, loser = edit_album(stored_album, 2, notes="A"), edit_album(stored_album, deleted=True)

    assert [album for album in push_both(winner, loser) if not album["deleted"]] == [winner]


def test_two_deletions_do_not_conflict(stored_album, push_both):
    winner = edit_album(stored_album, 2, deleted=True)

    assert push_both(winner, edit_album(stored_album, deleted=True, notes="A")) == [winner]


def test_equal_edits_do_not_conflict(stored_album, push_both):
    winner = edit_album(stored_album, 2, purchasePrice="12.5", tracks=[build_track(title="New")])
    loser = edit_album(stored_album, 1, purchasePrice="12.50", tracks=[build_track(title="New")])

    assert push_both(winner, loser) == [winner]


def test_edits_that_differ_only_in_a_track_conflict(stored_album, push_both):
    winner = edit_album(stored_album, 2, tracks=[build_track(lengthSec=1)])
    loser = edit_album(stored_album, 1, tracks=[build_track(lengthSec=2)])

    assert push_both(winner, loser) == [build_expected_copy(loser), winner]


def test_version_does_not_conflict_with_its_ancestor(stored_album, push_both):
    ancestor = edit_album(stored_album, notes="A")
    descendant = edit_album(edit_album(ancestor, notes="B"), notes="C")

    assert push_both(descendant, ancestor) == [descendant]


def test_tie_keeps_the_stored_version(client, stored_album):
    first, second = edit_album(stored_album, notes="A"), edit_album(stored_album, notes="B")

    client.push_albums([first])
    client.push_albums([second])

    assert client.pull_albums() == [build_expected_copy(second), first]


def test_losing_push_delivers_the_winner_again(client, stored_album):
    winner = edit_album(stored_album, notes="A")
    client.push_albums([winner])
    cursor = client.pull_page()["lastPulledAt"]

    client.push_albums([stored_album])

    assert client.pull_albums(cursor) == [winner]


def test_copy_of_an_album_with_the_longest_id_can_be_deleted(client):
    album = build_album(id="a" * 500)
    client.push_albums([edit_album(album, 2, notes="A"), edit_album(album, notes="B")])
    conflict_copy, _ = client.pull_albums()

    results = client.push_albums([edit_album(conflict_copy, deleted=True)])

    assert results == [{"id": conflict_copy["id"], "status": "accepted"}]


class TestExistingCopy:
    @pytest.fixture
    def loser(self, client, stored_album):
        loser = edit_album(stored_album, notes="Loser")
        client.push_albums([edit_album(stored_album, 2, notes="Winner"), loser])
        return loser

    def test_retried_loser_adds_no_second_copy(self, client, loser):
        client.push_albums([loser])

        assert [album["notes"] for album in client.pull_albums()] == ["Loser", "Winner"]

    def test_retried_loser_does_not_revive_a_resolved_copy(self, client, loser):
        deleted_copy = edit_album(build_expected_copy(loser), deleted=True)
        client.push_albums([deleted_copy])

        client.push_albums([loser])

        assert client.pull_albums()[0] == deleted_copy

    def test_conflict_on_a_copy_refers_to_the_original_album(self, loser, push_both):
        conflict_copy = build_expected_copy(loser)
        deletion = edit_album(conflict_copy, 2, deleted=True)
        edit = edit_album(conflict_copy, notes="Edited copy")

        assert push_both(deletion, edit)[1:] == [build_expected_copy(edit), deletion]
