from concurrent.futures import ThreadPoolExecutor

import pytest

from gatefold.auth.models import Account
from tests.api_client import ApiClient
from tests.factories import build_album, edit_album


@pytest.fixture
def devices(client, create_client):
    return [create_client(client.email) for _ in range(6)]


def push_new_albums(device):
    """Push several batches and return the ids."""
    batches = [[build_album() for _ in range(5)] for _ in range(4)]
    return [result["id"] for batch in batches for result in device.push_albums(batch)]


def test_pulls_during_concurrent_pushes_deliver_each_row_once(client, devices):
    pulled_albums, cursor = [], None
    with ThreadPoolExecutor(len(devices)) as executor:
        pushes = [executor.submit(push_new_albums, device) for device in devices]
        while not all(push.done() for push in pushes):
            page = client.pull_page(cursor)
            pulled_albums += page["albums"]
            cursor = page["lastPulledAt"]
    pulled_albums += client.pull_albums(cursor)

    pushed_ids = [album_id for push in pushes for album_id in push.result()]
    assert sorted(album["id"] for album in pulled_albums) == sorted(pushed_ids)


def test_concurrent_pushes_keep_the_album_count_exact(client, devices, session):
    with ThreadPoolExecutor(len(devices)) as executor:
        pushed_count = sum(map(len, executor.map(push_new_albums, devices)))

    assert session.get(Account, client.account_id).album_count == pushed_count


def test_concurrent_edits_of_one_album_all_survive(client, devices, stored_album):
    edits = [edit_album(stored_album, rating + 1, rating=rating) for rating in range(6)]

    with ThreadPoolExecutor(len(devices)) as executor:
        list(executor.map(ApiClient.push_albums, devices, [[edit] for edit in edits]))

    *conflict_copies, winner = client.pull_albums()
    assert winner == edits[-1]
    assert sorted(album["rating"] for album in conflict_copies) == [0, 1, 2, 3, 4]
