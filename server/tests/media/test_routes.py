import hashlib

import pytest
from sqlalchemy import select, update

from gatefold.config import MEGABYTE, get_settings
from gatefold.media.images import convert_to_cover
from gatefold.media.models import Cover
from tests.factories import build_image

IMAGE = build_image()
OTHER_IMAGE = build_image(color="red")


@pytest.fixture
def key(client):
    return client.upload_cover(IMAGE)


def set_used_bytes(session, byte_count):
    session.execute(update(Cover).values(byte_count=byte_count))
    session.commit()


def test_key_is_the_sha256_of_the_upload(key):
    assert key == hashlib.sha256(IMAGE).hexdigest()


def test_other_device_downloads_the_converted_cover(second_device, key):
    response = second_device.get(f"/media/{key}")

    assert (response.mimetype, response.data) == ("image/jpeg", convert_to_cover(IMAGE))


def test_shared_caches_must_not_store_a_cover(client, key):
    assert client.get(f"/media/{key}").cache_control.private


def test_other_account_cannot_read_a_cover(create_client, key):
    assert create_client().get(f"/media/{key}").status_code == 404


def test_other_account_cannot_replace_a_cover(client, create_client, key):
    create_client().post_cover(OTHER_IMAGE, key=key)

    assert client.get(f"/media/{key}").data == convert_to_cover(IMAGE)


def test_repeated_upload_stores_one_cover(client, session, key):
    client.upload_cover(IMAGE)

    assert session.scalars(select(Cover.key)).all() == [key]


def test_downloaded_cover_keeps_its_key_in_another_account(client, create_client, key):
    downloaded = client.get(f"/media/{key}").data

    assert create_client().post_cover(downloaded, key=key).json == {"key": key}


def test_upload_restores_a_lost_file(app, client, key):
    next(get_settings(app).media_directory.rglob("*.jpg")).unlink()

    client.upload_cover(IMAGE)

    assert client.get(f"/media/{key}").status_code == 200


@pytest.mark.parametrize("invalid_key", ["../../cover", "A" * 64, "a" * 64 + "\n"], ids=ascii)
def test_upload_refuses_an_invalid_key(client, invalid_key):
    assert list(client.post_cover(IMAGE, key=invalid_key).json["error"]["fields"]) == ["key"]


@pytest.mark.parametrize("unknown_key", ["a" * 64, "a" * 5000, "..%2Fcover", "%00"], ids=len)
def test_unknown_key_is_not_found(client, unknown_key):
    assert client.get(f"/media/{unknown_key}").status_code == 404


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_upload_requires_a_file(client, form):
    response = client.post("/media", data=form, content_type="multipart/form-data")

    assert list(response.json["error"]["fields"]) == ["file"]


def test_upload_names_the_accepted_formats(client):
    response = client.post_cover(b"Not an image")

    assert response.status_code == 415
    assert "JPEG, PNG or WebP" in response.json["error"]["message"]


def test_upload_accepts_10_megabytes(client):
    assert client.post_cover(IMAGE.ljust(10 * MEGABYTE)).status_code == 200


@pytest.mark.parametrize("byte_count", [10 * MEGABYTE + 1, 11 * MEGABYTE])
def test_upload_refuses_more_than_10_megabytes(client, byte_count):
    response = client.post_cover(IMAGE.ljust(byte_count))

    assert response.status_code == 413
    assert "10 MB" in response.json["error"]["message"]


def test_upload_can_fill_the_quota(client, session, key):
    set_used_bytes(session, 2048 * MEGABYTE - len(convert_to_cover(OTHER_IMAGE)))

    assert client.post_cover(OTHER_IMAGE).status_code == 200


def test_upload_past_the_quota_is_refused(client, session, key):
    set_used_bytes(session, 2048 * MEGABYTE - len(convert_to_cover(OTHER_IMAGE)) + 1)

    response = client.post_cover(OTHER_IMAGE)

    assert response.status_code == 413
    assert "2 GB" in response.json["error"]["message"]
