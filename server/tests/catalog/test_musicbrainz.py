import orjson
import pytest

from gatefold.catalog.release import Track
from gatefold.catalog.sources.musicbrainz import parse_musicbrainz_release
from tests.catalog.factories import build_document, build_medium


def parse_document(**overrides):
    return parse_musicbrainz_release(orjson.dumps(build_document(**overrides)))


def parse_track(**track):
    return parse_document(media=[build_medium(tracks=[{"title": "So What"} | track])]).tracks[0]


@pytest.mark.parametrize(
    "name", ["CD", "SHM-CD", "HDCD", "HQCD", "Enhanced CD", "Blu-spec CD", "CD-R", "Hybrid SACD"]
)
def test_maps_cd_variants_to_cd(name):
    assert parse_document(media=[build_medium(name)]).format == "cd"


@pytest.mark.parametrize("name", ["Vinyl", '7" Vinyl', '12" Vinyl', "Flexi-disc"])
def test_maps_vinyl_variants_to_vinyl(name):
    assert parse_document(media=[build_medium(name)]).format == "vinyl"


@pytest.mark.parametrize("name", ["Digital Media", "Cassette", "DVD-Video", "VCD", None])
def test_skips_other_formats(name):
    assert parse_document(media=[build_medium(name)]) is None


def test_keeps_only_the_cd_tracks_of_a_cd_and_dvd_set():
    release = parse_document(media=[build_medium("DVD", [{"title": "Film"}]), build_medium("CD")])

    assert (release.format, release.tracks) == ("cd", (Track(1, 1, "So What"),))


def test_lists_the_tracks_of_a_hybrid_sacd_once():
    layers = ["Hybrid SACD (CD layer)", "Hybrid SACD (SACD layer, 2 channels)"]

    assert len(parse_document(media=list(map(build_medium, layers))).tracks) == 1


@pytest.mark.parametrize(
    ("formats", "disambiguation", "expected"),
    [
        (["CD"], "", None),
        (['12" Vinyl'], "mono", "mono"),
        (['7" Vinyl'], None, '7" Vinyl'),
        (["CD", "CD", "DVD"], "deluxe edition", "2xCD + DVD, deluxe edition"),
    ],
)
def test_describes_the_edition(formats, disambiguation, expected):
    release = parse_document(media=list(map(build_medium, formats)), disambiguation=disambiguation)

    assert release.edition == expected


def test_joins_artist_credits_with_their_join_phrases():
    credit = [{"name": "Stan Getz", "joinphrase": " & "}, {"artist": {"name": "João Gilberto"}}]

    assert parse_document(artist_credit=credit).artist == "Stan Getz & João Gilberto"


def test_uses_the_main_name_and_the_sort_name_as_aliases():
    credit = [{"name": "教授", "artist": {"name": "坂本龍一", "sort-name": "Sakamoto, Ryuichi"}}]

    assert parse_document(artist_credit=credit).artist_aliases == ("坂本龍一", "Sakamoto, Ryuichi")


@pytest.mark.parametrize(
    ("date", "expected"),
    [("1959-08-17", 1959), ("1959", 1959), ("????-05", None), ("", None), (None, None)],
)
def test_reads_the_year_of_a_partial_date(date, expected):
    assert parse_document(date=date).release_year == expected


@pytest.mark.parametrize(
    ("barcode", "expected"), [("74646493526", "0074646493526"), ("", None), (None, None)]
)
def test_normalizes_the_barcode(barcode, expected):
    assert parse_document(barcode=barcode).barcode == expected


def test_skips_null_and_placeholder_labels_and_catalog_numbers():
    release = parse_document(
        label_info=[
            {"label": None, "catalog-number": "[none]"},
            {"label": {"name": "[no label]"}, "catalog-number": "CL 1355"},
            {"label": {"name": "Columbia"}, "catalog-number": "CS 8163"},
        ]
    )

    assert (release.label, release.catalog_numbers) == ("Columbia", ("CL 1355", "CS 8163"))


def test_takes_the_most_voted_genre_of_the_release_group():
    genres = [{"name": "cool jazz", "count": 2}, {"name": "modal jazz", "count": 9}]
    release = parse_document(release_group={"genres": genres}, genres=[{"name": "pop"}])

    assert release.genre == "Modal Jazz"


@pytest.mark.parametrize("expected", ["R&B", "Drum and Bass", "Post-Punk", "UK Garage"])
def test_capitalizes_the_genre(expected):
    assert parse_document(genres=[{"name": expected.lower(), "count": 1}]).genre == expected


@pytest.mark.parametrize(
    ("code", "expected"),
    [("JP", "Japan"), ("GB", "UK"), ("XE", "Europe"), ("XW", "Worldwide"), (None, None)],
)
def test_names_the_country(code, expected):
    assert parse_document(country=code).country == expected


def test_keeps_a_release_whose_medium_has_no_tracks():
    assert parse_document(media=[{"format": "CD"}]).tracks == ()


def test_numbers_a_pregap_track_1_and_keeps_the_printed_numbers():
    medium = build_medium(
        pregap={"title": "Hidden", "number": "0"}, tracks=[{"title": "Opener", "number": "1"}]
    )

    assert parse_document(media=[medium]).tracks == (
        Track(1, 1, "Hidden", printed_number="0"),
        Track(1, 2, "Opener", printed_number="1"),
    )


def test_omits_data_tracks():
    release = parse_document(media=[build_medium(data_tracks=[{"title": "Video"}])])

    assert [track.title for track in release.tracks] == ["So What"]


def test_numbers_the_tracks_of_each_disc_from_1():
    release = parse_document(media=[build_medium(), build_medium()])

    assert [(track.disc, track.position) for track in release.tracks] == [(1, 1), (2, 1)]


def test_rounds_the_track_length_to_seconds():
    assert parse_track(length=561_600, recording={"length": 1_000}).length_sec == 562


def test_fills_a_null_track_length_from_the_recording():
    assert parse_track(length=None, recording={"length": 562_000}).length_sec == 562


@pytest.mark.parametrize(("name", "expected"), [("Miles Davis", None), ("Sun Ra", "Sun Ra")])
def test_keeps_a_track_artist_only_if_it_differs(name, expected):
    assert parse_track(**{"artist-credit": [{"name": name}]}).artist == expected
