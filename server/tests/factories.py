"""Builders of albums in the API's form, and of images."""

import secrets
from datetime import datetime, timedelta
from io import BytesIO

from PIL import Image

from gatefold.clock import format_timestamp


def generate_id():
    return secrets.token_urlsafe(16)[:21]


def build_track(**overrides):
    return {
        "id": generate_id(),
        "disc": 1,
        "position": 1,
        "title": "So What",
        "lengthSec": 562,
        "printedNumber": None,
        "artist": None,
    } | overrides


def build_album(**overrides):
    return {
        "id": generate_id(),
        "list": "collection",
        "format": "cd",
        "artist": "Miles Davis",
        "title": "Kind of Blue",
        "barcode": None,
        "label": "Columbia",
        "releaseYear": 1959,
        "genre": "Jazz",
        "catalogNumber": None,
        "country": None,
        "edition": None,
        "coverUrl": None,
        "customCoverKey": None,
        "sourceId": None,
        "tracks": [build_track()],
        "notes": "",
        "rating": None,
        "mediaGrade": None,
        "sleeveGrade": None,
        "storageLocation": None,
        "purchaseDate": None,
        "purchaseStore": None,
        "purchasePrice": None,
        "maxPrice": None,
        "currency": "USD",
        "addedAt": "2026-01-01T12:00:00.000Z",
        "updatedAt": "2026-01-01T12:00:00.000Z",
        "deleted": False,
        "revisionIds": [generate_id()],
        "originalAlbumId": None,
    } | overrides


def edit_album(album, delay_seconds=1, **changes):
    """Return the version that a device writes `delay_seconds` after `album`."""
    updated_at = datetime.fromisoformat(album["updatedAt"]) + timedelta(seconds=delay_seconds)
    return {
        **album,
        "updatedAt": format_timestamp(updated_at),
        "revisionIds": [generate_id(), *album["revisionIds"]][:20],
        **changes,
    }


def encode_image(image, image_format="PNG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_image(size=(64, 64), color="navy", image_format="JPEG", **save_options):
    return encode_image(Image.new("RGB", size, color), image_format, **save_options)
