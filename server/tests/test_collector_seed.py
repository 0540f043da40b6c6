import pytest

from dev.server.collector_seed import COLLECTOR_EMAIL, seed_collector


@pytest.fixture
def collector(session, create_client):
    seed_collector(session, "http://first.example")
    return create_client(COLLECTOR_EMAIL)


def test_seed_fills_both_lists(collector):
    assert {album["list"] for album in collector.pull_albums()} == {"collection", "wishlist"}


def test_second_run_changes_nothing(collector, session):
    albums = collector.pull_albums()

    seed_collector(session, "http://first.example")

    assert collector.pull_albums() == albums


def test_covers_follow_a_new_server_address(collector, session):
    seed_collector(session, "http://second.example")

    hosts = {album["coverUrl"].split("/")[2] for album in collector.pull_albums()}
    assert hosts == {"second.example"}
