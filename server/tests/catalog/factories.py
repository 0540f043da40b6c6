from itertools import count

from gatefold.catalog.release import Release, Track

_source_numbers = count(1)


def build_release(artist="Miles Davis", title="Kind of Blue", **overrides):
    defaults = {
        "source_id": f"release-{next(_source_numbers):06}",
        "format": "cd",
        "tracks": (Track(1, 1, "So What", 562),),
    }
    return Release(artist=artist, title=title, **defaults | overrides)


def build_pressings(artist, title, pressing_count, **overrides):
    return [build_release(artist, title, **overrides) for _ in range(pressing_count)]


def build_medium(medium_format="CD", tracks=({"title": "So What"},), **overrides):
    return {"format": medium_format, "tracks": tracks} | _hyphenate_keys(overrides)


def build_document(**overrides):
    """Return a MusicBrainz release document. An underscore in a keyword stands for a hyphen."""
    return {
        "id": "release-1",
        "title": "Kind of Blue",
        "artist-credit": [{"name": "Miles Davis"}],
        "media": [build_medium()],
    } | _hyphenate_keys(overrides)


def _hyphenate_keys(values):
    return {key.replace("_", "-"): value for key, value in values.items()}
