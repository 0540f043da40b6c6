from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from gatefold.errors import ApiError
from gatefold.media.images import convert_to_cover
from tests.factories import build_image, encode_image

FORMATS = ["JPEG", "PNG", "WEBP"]


def open_cover(content):
    return Image.open(BytesIO(convert_to_cover(content)))


def get_error_code(content):
    try:
        convert_to_cover(content)
    except ApiError as error:
        return error.detail["code"]
    return None


def build_photo(image_format):
    """Return a 40 x 20 image that is tagged as rotated and has every kind of metadata."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 31.0, 55.0)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    metadata = {"exif": exif, "comment": "private", "xmp": b"private", "icc_profile": profile}
    return build_image((40, 20), image_format=image_format, **metadata)


@pytest.mark.parametrize("image_format", FORMATS)
def test_orientation_is_applied(image_format):
    assert open_cover(build_photo(image_format)).size == (20, 40)


@pytest.mark.parametrize("image_format", FORMATS)
def test_only_the_jfif_header_segment_remains(image_format):
    assert [marker for marker, _ in open_cover(build_photo(image_format)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2400, 1200), (1200, 600)), ((300, 300), (300, 300)), ((60_000, 1), (1200, 1))],
)
def test_image_is_scaled_down_only(size, expected_size):
    assert open_cover(build_image(size)).size == expected_size


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("I;16", 32768, "PNG", 128),
        ("1", 1, "PNG", 255),
        ("CMYK", (0, 0, 0, 255), "JPEG", 0),
    ],
)
def test_color_mode_is_converted(mode, color, image_format, expected_level):
    cover = open_cover(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert cover.getpixel((0, 0)) == pytest.approx((expected_level,) * 3, abs=2)


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [((5000, 5000), None), ((5001, 5000), "image_too_large"), ((1, 65_501), "image_too_large")],
)
def test_pixel_limit(size, expected_code):
    assert get_error_code(encode_image(Image.new("1", size))) == expected_code


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", build_image(image_format="GIF")], ids=["empty", "SVG", "GIF"]
)
def test_other_formats_are_refused(content):
    assert get_error_code(content) == "unsupported_image"


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 200), 64), image_format)

    assert get_error_code(content[: len(content) // 2]) == "invalid_image"


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("photo", [build_photo(name) for name in FORMATS], ids=FORMATS)
@settings(derandomize=True, deadline=None)
@given(random=st.randoms(use_true_random=True))
def test_damaged_file_is_converted_or_refused(photo, random):
    content = bytearray(photo)
    for index in random.sample(range(len(content)), 3):
        content[index] = random.randrange(256)

    expected_codes = {None, "invalid_image", "unsupported_image", "image_too_large"}
    assert get_error_code(bytes(content)) in expected_codes
