"""Grouping and totals of an album's tracks, which are dictionaries in the API's form."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import Any

from gatefold.web.formatting import format_count, format_total_time

Track = dict[str, Any]

# "A1", "B" or "AA2": the side, then the optional number within it.
SIDE_PATTERN = re.compile(r"([A-Z])\1?(?![A-Z])")


@dataclass(frozen=True)
class TrackGroup:
    title: str
    tracks: list[Track]


def group_tracks(tracks: Sequence[Track]) -> list[TrackGroup]:
    """Group by side if every track has one, or else by disc if there are several."""
    has_sides = all(map(_get_side, tracks))
    has_several_discs = len({track["disc"] for track in tracks}) > 1

    def get_group_key(track: Track) -> tuple[int, str]:
        if has_sides:
            return track["disc"], f"Side {_get_side(track)}"
        return track["disc"], f"Disc {track['disc']}" if has_several_discs else "Tracks"

    ordered_tracks = sorted(tracks, key=lambda track: (track["disc"], track["position"]))
    groups = groupby(ordered_tracks, get_group_key)
    return [TrackGroup(title, list(group)) for (_, title), group in groups]


def summarize_tracks(tracks: Sequence[Track]) -> str:
    """Return the count and total time, such as "5 tracks · 0:45:44"."""
    track_count = format_count(len(tracks), "track")
    lengths = [track["lengthSec"] for track in tracks if track.get("lengthSec") is not None]
    if not lengths:
        return track_count
    suffix = " (incomplete)" if len(lengths) < len(tracks) else ""
    return f"{track_count} · {format_total_time(sum(lengths))}{suffix}"


def _get_side(track: Track) -> str | None:
    match = SIDE_PATTERN.match((track.get("printedNumber") or "").strip().upper())
    return match[0] if match else None
