import pytest

from gatefold.catalog.release import InvalidReleaseError, Track, clean_release
from gatefold.clock import get_current_time
from tests.catalog.factories import build_release

NEXT_YEAR = get_current_time().year + 1


def clean_tracks(*tracks):
    return clean_release(build_release(tracks=tracks)).tracks


@pytest.mark.parametrize("field", ["artist", "title", "label", "genre", "country", "edition"])
def test_truncates_overlong_text(field):
    release = clean_release(build_release(**{field: "é" * 201}))

    assert getattr(release, field) == "é" * 200


def test_truncates_overlong_track_text():
    [track] = clean_tracks(Track(1, 1, "t" * 501, None, "n" * 21, "a" * 201))

    assert track == Track(1, 1, "t" * 500, None, "n" * 20, "a" * 200)


def test_replaces_nul_and_line_breaks_with_spaces():
    assert clean_release(build_release(title=" Kind\0of\r\nBlue ")).title == "Kind of Blue"


@pytest.mark.parametrize("field", ["artist", "title", "source_id"])
def test_rejects_a_blank_required_field(field):
    with pytest.raises(InvalidReleaseError):
        clean_release(build_release(**{field: " "}))


@pytest.mark.parametrize(
    ("year", "expected"),
    [(1899, None), (1900, 1900), (NEXT_YEAR, NEXT_YEAR), (NEXT_YEAR + 1, None)],
)
def test_keeps_only_years_that_an_album_accepts(year, expected):
    assert clean_release(build_release(release_year=year)).release_year == expected


@pytest.mark.parametrize("url", ["cover.jpg", "https://covers.example/" + "a" * 2_000])
def test_drops_an_unusable_cover_url(url):
    assert clean_release(build_release(cover_url=url)).cover_url is None


def test_numbers_discs_and_tracks_from_1():
    tracks = clean_tracks(Track(3, 7, "Third"), Track(0, 5, "Second"), Track(0, 0, "First"))

    assert tracks == (Track(1, 1, "First"), Track(1, 2, "Second"), Track(2, 1, "Third"))


def test_keeps_the_first_2000_tracks():
    assert len(clean_tracks(*[Track(1, 1, "Take")] * 2_001)) == 2_000


def test_names_a_track_without_a_title():
    assert clean_tracks(Track(1, 1, " "))[0].title == "Untitled"


@pytest.mark.parametrize(("length_sec", "expected"), [(-1, None), (0, 0), (360_000, None)])
def test_keeps_only_track_lengths_that_an_album_accepts(length_sec, expected):
    assert clean_tracks(Track(1, 1, "Take", length_sec))[0].length_sec == expected
