from datetime import timedelta

import pytest

from gatefold.clock import get_current_time
from tests.factories import build_album, build_track

# In the time zone where the year starts first.
CURRENT_YEAR = (get_current_time() + timedelta(hours=14)).year
SHORT_TEXT_FIELDS = [
    "artist",
    "title",
    "label",
    "genre",
    "catalogNumber",
    "country",
    "edition",
    "sourceId",
    "purchaseStore",
    "storageLocation",
]


def build_length_case(field, max_length):
    return field, "🎷" * max_length, "a" * (max_length + 1)


def build_tracks(count):
    return [build_track(position=index + 1) for index in range(count)]


# Each case is a field, its last valid value and its first invalid value.
ALBUM_CASES = [
    *[build_length_case(field, 200) for field in SHORT_TEXT_FIELDS],
    build_length_case("id", 500),
    build_length_case("coverUrl", 2000),
    build_length_case("notes", 10_000),
    ("artist", "X", " \t"),
    ("title", "4", ""),
    ("notes", "\x01", "\x00"),
    ("notes", "🎷", "\ud83c"),
    ("id", "a~b~c", "\ud83c"),
    ("list", "wishlist", "sold"),
    ("format", "vinyl", "cassette"),
    ("releaseYear", 1900, 1899),
    ("releaseYear", CURRENT_YEAR + 1, CURRENT_YEAR + 2),
    ("rating", 0, -1),
    ("rating", 5, 6),
    ("rating", 1, True),
    ("barcode", "4988006729254", "4988006729255"),
    ("barcode", "04252614", "0425261"),
    ("purchasePrice", "0", "-1"),
    ("purchasePrice", "999999999.999", "1000000000"),
    ("purchasePrice", "12.5", 12.5),
    ("maxPrice", "1.234", "1.2345"),
    ("maxPrice", "1", "1\n"),
    ("currency", "EUR", "eur"),
    ("mediaGrade", "VG+", "EX"),
    ("sleeveGrade", "P", ""),
    ("purchaseDate", "2024-02-29", "2023-02-29"),
    ("customCoverKey", "a" * 64, "../cover"),
    ("addedAt", "2026-01-01T00:00:00.000Z", "2026-01-01T00:00:00.000"),
    ("updatedAt", "1000-01-02T00:00:00.000Z", "0001-01-01T00:00:00.000+14:00"),
    ("updatedAt", "9998-12-30T00:00:00.000Z", "9999-12-31T23:59:59.999-12:00"),
    ("revisionIds", ["a"] * 20, ["a"] * 21),
    ("tracks", build_tracks(2000), build_tracks(2001)),
]
TRACK_CASES = [
    build_length_case("title", 500),
    build_length_case("artist", 200),
    build_length_case("printedNumber", 20),
    ("title", "I", ""),
    ("title", "\\u0000", "\x00"),
    ("disc", 1, 0),
    ("disc", 9999, 10_000),
    ("position", 1, 0),
    ("position", 9999, 10_000),
    ("lengthSec", 0, -1),
    ("lengthSec", 359_999, 360_000),
]


def parametrize_cases(cases):
    ids = [field for field, _, _ in cases]
    return pytest.mark.parametrize(("field", "valid_value", "invalid_value"), cases, ids=ids)


@parametrize_cases(ALBUM_CASES)
def test_album_field_boundary(client, field, valid_value, invalid_value):
    valid_album = build_album(**{field: valid_value})

    results = client.push_albums([valid_album, build_album(**{field: invalid_value})])

    assert list(results[1]["error"]["fields"]) == [field]
    assert client.pull_albums() == [valid_album]


@parametrize_cases(TRACK_CASES)
def test_track_field_boundary(client, field, valid_value, invalid_value):
    valid_album = build_album(tracks=[build_track(**{field: valid_value})])
    invalid_album = build_album(tracks=[build_track(**{field: invalid_value})])

    results = client.push_albums([valid_album, invalid_album])

    assert list(results[1]["error"]["fields"]) == [f"tracks.0.{field}"]
    assert client.pull_albums() == [valid_album]


@pytest.mark.parametrize(
    ("field", "typed_value", "stored_value"),
    [("artist", "  Björk\n", "Björk"), ("barcode", "8 8697-98321-1 4", "886979832114")],
)
def test_typed_value_is_cleaned(client, field, typed_value, stored_value):
    client.push_albums([build_album(**{field: typed_value})])

    assert client.pull_albums()[0][field] == stored_value


@pytest.mark.parametrize(
    ("barcode", "cause"), [("7243855", "8, 12 or 13 digits"), ("724385522926", "check digit")]
)
def test_barcode_error_names_its_cause(client, barcode, cause):
    assert cause in client.push_albums([build_album(barcode=barcode)])[0]["error"]["message"]
