"""Grouping and totals of an album's tracks, which are dictionaries in the API's form."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import Any

from gatefold.web.formatting import format_count, format_total_time

Track = dict[str, Any]

# "A1", "B" or "AA2": the side, then the optional number within it.
SIDE_PATTERN = re.compile(r"[A-Z]{1,2}(?![A-Z])")


@dataclass(frozen=True)
class TrackGroup:
    title: str
    tracks: list[Track]


def group_tracks(tracks: Sequence[Track], album_format: str) -> list[TrackGroup]:
    """Group by vinyl side where the printed number has one, and otherwise by disc."""
    has_several_discs = any(track["disc"] > 1 for track in tracks)

    def get_group_title(track: Track) -> str:
        if album_format == "vinyl" and (side := _get_side(track)):
            return f"Side {side}"
        return f"Disc {track['disc']}" if has_several_discs else "Tracks"

    ordered_tracks = sorted(tracks, key=lambda track: (track["disc"], track["position"]))
    groups = groupby(ordered_tracks, get_group_title)
    return [TrackGroup(title, list(group)) for title, group in groups]


def summarize_tracks(tracks: Sequence[Track]) -> str:
    """Return the count and total time, such as "5 tracks · 0:45:44"."""
    track_count = format_count(len(tracks), "track")
    lengths = [track["lengthSec"] for track in tracks if track.get("lengthSec") is not None]
    if not lengths:
        return track_count
    suffix = " · incomplete" if len(lengths) < len(tracks) else ""
    return f"{track_count} · {format_total_time(sum(lengths))}{suffix}"


def _get_side(track: Track) -> str | None:
    match = SIDE_PATTERN.match((track.get("printedNumber") or "").strip().upper())
    return match[0] if match else None
