from datetime import timedelta

import pytest
from sqlalchemy import select, update

from gatefold.media.models import Cover
from gatefold.sync.models import Album
from gatefold.task_queue import get_celery
from tests.factories import build_album, build_image, build_track, edit_album


@pytest.fixture
def advance_days(session):
    """Return a function that ages the stored deletions and covers."""

    def advance_clock(day_count):
        age = timedelta(days=day_count)
        session.execute(update(Album).values(deleted_at=Album.deleted_at - age))
        session.execute(update(Cover).values(last_referenced_at=Cover.last_referenced_at - age))
        session.commit()

    return advance_clock


@pytest.fixture
def purge_after(app, advance_days):
    def run_purge(days):
        advance_days(days)
        return app.test_cli_runner().invoke(args=["sync", "purge"], catch_exceptions=False).output

    return run_purge


@pytest.fixture
def deletion(client):
    text_fields = ["artist", "title", "label", "notes", "purchaseStore", "catalogNumber"]
    album = build_album(
        **dict.fromkeys(text_fields, "secret"), tracks=[build_track(title="secret")], deleted=True
    )
    client.push_albums([album])
    return album


@pytest.fixture
def cover_key(client):
    return client.upload_cover(build_image())


def has_cover(client, key):
    return client.get(f"/media/{key}").status_code == 200


def test_deletion_keeps_its_content_for_29_days(client, deletion, purge_after):
    purge_after(days=29)

    assert client.pull_albums() == [deletion]


def test_purge_leaves_no_content_in_any_column(session, deletion, purge_after):
    purge_after(days=30)

    assert "secret" not in str(list(session.execute(select(Album.__table__)).one()))


def test_purge_keeps_the_id_timestamps_and_revisions(client, deletion, purge_after):
    purge_after(days=30)

    kept_fields = ["id", "addedAt", "updatedAt", "revisionIds", "deleted"]
    (purged,) = client.pull_albums()
    assert [purged[name] for name in kept_fields] == [deletion[name] for name in kept_fields]


def test_stale_device_does_not_revive_a_purged_album(client, stored_album, purge_after):
    client.push_albums([edit_album(stored_album, deleted=True)])
    purge_after(days=35)

    client.push_albums([stored_album])

    assert [album["deleted"] for album in client.pull_albums()] == [True]


def test_restored_album_is_not_purged(client, deletion, purge_after):
    restored = edit_album(deletion, deleted=False)
    client.push_albums([restored])

    purge_after(days=35)

    assert client.pull_albums() == [restored]


def test_purge_continues_past_one_batch(client, deletion, cover_key, purge_after):
    client.push_albums([build_album(deleted=True) for _ in range(500)])

    assert purge_after(days=30) == "Purged albums: 501. Removed covers: 1.\n"


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
def test_unreferenced_cover_is_removed_after_30_days(client, cover_key, purge_after, days, is_kept):
    purge_after(days)

    assert has_cover(client, cover_key) == is_kept


def test_referenced_cover_is_kept(client, cover_key, purge_after):
    client.push_albums([build_album(customCoverKey=cover_key)])

    purge_after(days=365)

    assert has_cover(client, cover_key)


def test_album_of_another_account_does_not_keep_a_cover(
    client, create_client, cover_key, purge_after
):
    create_client().push_albums([build_album(customCoverKey=cover_key)])

    purge_after(days=30)

    assert not has_cover(client, cover_key)


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
def test_retention_of_a_cover_starts_when_it_is_replaced(
    client, cover_key, advance_days, purge_after, days, is_kept
):
    album = build_album(customCoverKey=cover_key)
    client.push_albums([album])
    advance_days(100)
    client.push_albums([edit_album(album, customCoverKey=None)])

    purge_after(days)

    assert has_cover(client, cover_key) == is_kept


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
def test_retention_of_a_cover_starts_when_its_album_is_purged(
    client, cover_key, purge_after, days, is_kept
):
    client.push_albums([build_album(customCoverKey=cover_key, deleted=True)])
    purge_after(days=30)

    purge_after(days)

    assert has_cover(client, cover_key) == is_kept


def test_beat_schedules_the_purge(app, client, deletion, advance_days):
    advance_days(30)
    celery = get_celery(app)

    celery.tasks[celery.conf.beat_schedule["purge"]["task"]].delay()

    assert client.pull_albums()[0]["title"] == ""
