"""Abstract geometric cover art. Coordinates are percentages of the cover's side."""

import math
from collections.abc import Callable, Iterable
from functools import lru_cache
from io import BytesIO
from itertools import product
from random import Random
from typing import NamedTuple

from PIL import Image, ImageDraw

COVER_SIZE = 600
# Pillow draws without anti-aliasing, so a cover is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3
PIXELS_PER_UNIT = COVER_SIZE * SUPERSAMPLING_FACTOR / 100
# This offset spreads the motifs and palettes evenly over the sample albums.
SEED_OFFSET = 175_663


class Palette(NamedTuple):
    background: str
    primary: str
    accent: str


PALETTES = [
    Palette("#10305a", "#3f87d8", "#f4e8c8"),
    Palette("#3b1140", "#f0508c", "#ffc987"),
    Palette("#f2b418", "#171717", "#fff4d8"),
    Palette("#0f5f66", "#ff8a5c", "#e9f4e1"),
    Palette("#b9281e", "#23100e", "#fbe3c0"),
    Palette("#1e3a31", "#e8b44c", "#f3eee2"),
    Palette("#e9dcc3", "#1c1c1c", "#d6452a"),
    Palette("#20222b", "#98a4f8", "#f1f1f6"),
    Palette("#f4c7bb", "#c2362f", "#233049"),
    Palette("#e8622c", "#38160e", "#ffe2a8"),
    Palette("#b9d8cf", "#14504d", "#f06543"),
    Palette("#121212", "#e23b3b", "#f2ead9"),
    Palette("#2743b8", "#ffb5c8", "#fff3d6"),
    Palette("#5d6b2f", "#f0dfa6", "#22200f"),
    Palette("#f3ede0", "#23559c", "#f0a92b"),
    Palette("#5a1a2c", "#e7854f", "#f8dfc6"),
    Palette("#c9b8ee", "#3c2a80", "#fff6e0"),
]


class Canvas:
    def __init__(self, background: str) -> None:
        side = COVER_SIZE * SUPERSAMPLING_FACTOR
        self._image = Image.new("RGB", (side, side), background)
        self._draw = ImageDraw.Draw(self._image)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        center = (x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)
        self._draw.circle(center, radius * PIXELS_PER_UNIT, color)

    def fill_polygon(self, points: Iterable[tuple[float, float]], color: str) -> None:
        self._draw.polygon([(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points], color)

    def fill_rectangle(self, x: float, y: float, width: float, height: float, color: str) -> None:
        self.fill_polygon([(x, y), (x + width, y), (x + width, y + height), (x, y + height)], color)

    def encode_png(self) -> bytes:
        buffer = BytesIO()
        self._image.reduce(SUPERSAMPLING_FACTOR).save(buffer, "PNG")
        return buffer.getvalue()


def compute_polar_point(x: float, y: float, radius: float, degrees: float) -> tuple[float, float]:
    angle = math.radians(degrees)
    return x + radius * math.cos(angle), y + radius * math.sin(angle)


def draw_sunset(canvas: Canvas, palette: Palette, random: Random) -> None:
    canvas.fill_circle(random.choice([38, 50, 62]), 40, 27, palette.primary)
    for index in range(5):
        canvas.fill_rectangle(0, 58 + index * 9, 100, 5 - index * 0.8, palette.accent)


def draw_mountain(canvas: Canvas, palette: Palette, random: Random) -> None:
    peak_x, sun_x = random.choice([(44, 77), (58, 23)])
    canvas.fill_circle(sun_x, 25, 13, palette.accent)
    canvas.fill_polygon([(peak_x - 50, 100), (peak_x, 18), (peak_x + 50, 100)], palette.primary)


def draw_dots(canvas: Canvas, palette: Palette, random: Random) -> None:
    column_count = random.choice([3, 4])
    spacing = 84 / column_count
    cells = list(product(range(column_count), repeat=2))
    accent_cell = random.choice(cells)
    for cell in cells:
        x, y = (8 + (index + 0.5) * spacing for index in cell)
        color = palette.accent if cell == accent_cell else palette.primary
        canvas.fill_circle(x, y, spacing * 0.4, color)


def draw_bars(canvas: Canvas, palette: Palette, random: Random) -> None:
    accent_index = random.randrange(1, 6)
    for index in range(7):
        top = random.uniform(12, 22) + index % 2 * 18
        color = palette.accent if index == accent_index else palette.primary
        canvas.fill_rectangle(10 + index * 12, top, 8, 46, color)


def draw_arcs(canvas: Canvas, palette: Palette, random: Random) -> None:
    x, y = random.choice([(0, 100), (100, 100), (100, 0)])
    for index, radius in enumerate(range(112, 0, -14)):
        canvas.fill_circle(x, y, radius, palette.primary if index % 2 else palette.accent)
        canvas.fill_circle(x, y, radius - 7, palette.background)


def draw_waves(canvas: Canvas, palette: Palette, random: Random) -> None:
    phase, wavelength = random.uniform(0, math.tau), random.uniform(70, 110)
    canvas.fill_circle(random.choice([26, 74]), 21, 9, palette.accent)
    colors = [palette.primary, palette.accent, palette.background] * 2
    for index, color in enumerate(colors):
        crest = [
            (x, 44 + index * 10 + 6 * math.sin(phase + index * 0.4 + math.tau * x / wavelength))
            for x in range(101)
        ]
        canvas.fill_polygon([*crest, (100, 110), (0, 110)], color)


def draw_rays(canvas: Canvas, palette: Palette, random: Random) -> None:
    x, y = random.choice([(50, 50), (34, 66), (66, 36), (50, 78)])
    for degrees in range(0, 360, 20):
        edge = [compute_polar_point(x, y, 150, degrees + offset) for offset in (0, 10)]
        canvas.fill_polygon([(x, y), *edge], palette.primary)
    canvas.fill_circle(x, y, 21, palette.background)
    canvas.fill_circle(x, y, 16, palette.accent)


def draw_quarter_circles(canvas: Canvas, palette: Palette, random: Random) -> None:
    side = 100 / 3
    for column, row in product(range(3), repeat=2):
        quadrant = random.randrange(4)
        x, y = (column + (quadrant in {1, 2})) * side, (row + (quadrant in {2, 3})) * side
        arc = [compute_polar_point(x, y, side, quadrant * 90 + step) for step in range(91)]
        color = palette.accent if (column + 2 * row) % 4 == 1 else palette.primary
        canvas.fill_polygon([(x, y), *arc], color)


def draw_nested_circles(canvas: Canvas, palette: Palette, random: Random) -> None:
    degrees = random.choice([45, 90, 135, 315])
    colors = [palette.primary, palette.background, palette.primary, palette.background]
    for index, color in enumerate([*colors, palette.accent]):
        x, y = compute_polar_point(50, 50, index * 5, degrees)
        canvas.fill_circle(x, y, 40 - index * 6.5, color)


def draw_stairs(canvas: Canvas, palette: Palette, random: Random) -> None:
    step_count = random.choice([5, 6, 7])
    canvas.fill_circle(29, 29, 16, palette.accent)
    for index in range(step_count):
        top = 100 - (index + 1) * 80 / step_count
        canvas.fill_rectangle(index * 100 / step_count, top, 100, 100, palette.primary)


def draw_diamonds(canvas: Canvas, palette: Palette, random: Random) -> None:
    x, y = 50, random.choice([50, 64])
    colors = [palette.primary, palette.background] * 3
    for index, color in enumerate([*colors, palette.accent]):
        corners = [compute_polar_point(x, y, 82 - index * 11, 90 * corner) for corner in range(4)]
        canvas.fill_polygon(corners, color)


MOTIFS: list[Callable[[Canvas, Palette, Random], None]] = [
    draw_sunset,
    draw_mountain,
    draw_dots,
    draw_bars,
    draw_arcs,
    draw_waves,
    draw_rays,
    draw_quarter_circles,
    draw_nested_circles,
    draw_stairs,
    draw_diamonds,
]


@lru_cache(maxsize=512)
def render_cover(album_id: int) -> bytes:
    """Return a PNG whose motif, palette and layout depend only on `album_id`."""
    random = Random(album_id + SEED_OFFSET)
    draw_motif, palette = random.choice(MOTIFS), random.choice(PALETTES)
    canvas = Canvas(palette.background)
    draw_motif(canvas, palette, random)
    return canvas.encode_png()
