import pytest

from gatefold.share.tracks import group_tracks, summarize_tracks
from tests.factories import build_track


@pytest.mark.parametrize(
    ("discs_and_numbers", "expected_groups"),
    [
        ([], []),
        ([(1, None), (1, None)], [("Tracks", 2)]),
        ([(2, None), (1, None), (1, None)], [("Disc 1", 2), ("Disc 2", 1)]),
        (
            [(1, "A1"), (1, "a2"), (1, "B"), (2, "C1")],
            [("Side A", 2), ("Side B", 1), ("Side C", 1)],
        ),
        ([(1, "1a"), (1, "Video")], [("Tracks", 2)]),
    ],
)
def test_tracks_are_grouped_by_side_or_disc(discs_and_numbers, expected_groups):
    tracks = [
        build_track(disc=disc, position=position, printedNumber=printed_number)
        for position, (disc, printed_number) in enumerate(discs_and_numbers, start=1)
    ]

    groups = group_tracks(tracks, "vinyl")

    assert [(group.title, len(group.tracks)) for group in groups] == expected_groups


def test_cd_has_no_sides():
    (group,) = group_tracks([build_track(printedNumber="CD1")], "cd")

    assert group.title == "Tracks"


@pytest.mark.parametrize(
    ("lengths", "expected_summary"),
    [
        ([3000, 725], "2 tracks · 1:02:05"),
        ([562, None], "2 tracks · 0:09:22 · incomplete"),
        ([None], "1 track"),
    ],
)
def test_summary_totals_the_known_lengths(lengths, expected_summary):
    tracks = [build_track(lengthSec=length) for length in lengths]

    assert summarize_tracks(tracks) == expected_summary
