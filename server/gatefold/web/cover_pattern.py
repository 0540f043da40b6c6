"""The artwork that replaces a missing cover. It must equal the app's, in coverPattern.ts."""

from markupsafe import Markup

# Background, primary and secondary colors.
PALETTES = [
    ("#3b1240", "#f0508c", "#ffc98a"),
    ("#f2b418", "#181614", "#fff4dc"),
    ("#0f5f66", "#ff8a5c", "#ffefcf"),
    ("#b8281e", "#2a0d0a", "#ffd9ae"),
    ("#22222b", "#9aa2ff", "#f1f0f7"),
    ("#10305a", "#3f86d8", "#f3e6c8"),
    ("#e9dcc3", "#d6452b", "#1d1d1b"),
    ("#1e3a31", "#e8b44c", "#f3efe2"),
]

SVG_TEMPLATE = Markup(
    '<svg class="pattern" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true">'
    '<rect width="100" height="100" fill="{colors[0]}"/>'
    '<path d="{paths[0]}" fill="{colors[1]}"/><path d="{paths[1]}" fill="{colors[2]}"/></svg>'
)


def _draw_rectangle(x: int, y: int, width: int, height: int) -> str:
    return f"M{x} {y}h{width}v{height}h{-width}z"


def _draw_circle(x: int, y: int, radius: int) -> str:
    half_circle = f"a{radius} {radius} 0 1 0"
    return f"M{x - radius} {y}{half_circle} {2 * radius} 0{half_circle} {-2 * radius} 0z"


def _draw_arcs(*radii: int) -> str:
    """Draw quarter rings, 7 units thick, around the bottom left corner."""
    return "".join(
        f"M0 {100 - radius}A{radius} {radius} 0 0 1 {radius} 100h-7"
        f"A{radius - 7} {radius - 7} 0 0 0 0 {107 - radius}z"
        for radius in radii
    )


def _draw_grid_circles(*indexes: int) -> str:
    return "".join(
        _draw_circle(22 + 28 * (index % 3), 22 + 28 * (index // 3), 11) for index in indexes
    )


def _draw_bars(*indexes: int) -> str:
    return "".join(
        _draw_rectangle(10 + 12 * index, 18 + 17 * (index % 2) + index, 8, 42) for index in indexes
    )


def _draw_stripes() -> str:
    return "".join(_draw_rectangle(0, 58 + 9 * index, 100, 6 - index) for index in range(5))


# The primary and the secondary path of each layout.
LAYOUTS = [
    ("M4 100L45 22L86 100z", _draw_circle(73, 29, 14)),
    (_draw_grid_circles(0, 1, 2, 3, 4, 6, 7, 8), _draw_grid_circles(5)),
    (_draw_circle(62, 40, 27), _draw_stripes()),
    (_draw_bars(0, 1, 2, 3, 5, 6), _draw_bars(4)),
    (_draw_arcs(24, 52, 80), _draw_arcs(38, 66, 94)),
    ("M50 10L90 50L50 90L10 50z", _draw_circle(50, 50, 14)),
    ("M12 48a32 32 0 0 1 64 0z", "M24 52a32 32 0 0 0 64 0z"),
]

SVG_BY_PALETTE_AND_LAYOUT = [
    [SVG_TEMPLATE.format(colors=colors, paths=paths) for paths in LAYOUTS] for colors in PALETTES
]


def _hash_text(text: str) -> int:
    """Return the 32-bit FNV-1a hash of the code points of `text`."""
    text_hash = 0x811C9DC5
    for character in text:
        text_hash = (text_hash ^ ord(character)) * 0x01000193 & 0xFFFFFFFF
    return text_hash


def render_cover_pattern(artist: str, title: str) -> Markup:
    name_hash = _hash_text(f"{artist}\n{title}")
    return SVG_BY_PALETTE_AND_LAYOUT[(name_hash >> 16) % len(PALETTES)][name_hash % len(LAYOUTS)]
