"""Conversion of an uploaded image to a stored cover."""

from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from gatefold.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 25
# JPEG's own limit. Pillow's memory use also grows with the number of rows.
MAX_SIDE_PIXELS = 65_500
COVER_SIDE_PIXELS = 1200
JPEG_QUALITY = 85
# `ImageOps.exif_transpose` also rewrites the EXIF block, and fails on any malformed tag in it.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def get_transposition(image: Image.Image) -> Image.Transpose | None:
    return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))


def scale_down_image(image: Image.Image) -> Image.Image:
    scale = min(COVER_SIDE_PIXELS / max(image.size), 1)
    width, height = (max(round(side * scale), 1) for side in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":  # `convert` would clip 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def apply_color_profile(image: Image.Image, icc_profile: bytes) -> None:
    """Convert to sRGB in place. A profile that is damaged or not for RGB is ignored."""
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)


def decode_cover(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        pixel_count = image.width * image.height
        if pixel_count > MAX_MEGAPIXELS * 1_000_000 or max(image.size) > MAX_SIDE_PIXELS:
            raise Image.DecompressionBombError
        image.draft("RGB", (COVER_SIDE_PIXELS, COVER_SIDE_PIXELS))
        cover = scale_down_image(convert_to_rgb(image))
        if (transposition := get_transposition(image)) is not None:
            cover = cover.transpose(transposition)
        if icc_profile := image.info.get("icc_profile"):
            apply_color_profile(cover, icc_profile)
        return cover


def convert_to_cover(content: bytes) -> bytes:
    """Return `content` as an upright JPEG of at most COVER_SIDE_PIXELS, without metadata."""
    try:
        cover = decode_cover(content)
    except UnidentifiedImageError as error:
        message = "The file is not a JPEG, PNG or WebP image."
        raise ApiError(415, "unsupported_image", message) from error
    except Image.DecompressionBombError as error:
        message = (
            f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels "
            f"or {MAX_SIDE_PIXELS:,} pixels a side."
        )
        raise ApiError(413, "image_too_large", message) from error
    except Exception as error:  # Pillow's decoders raise many exception types on malformed data.
        raise ApiError(422, "invalid_image", "The image is damaged or incomplete.") from error
    cover.info.clear()
    output = BytesIO()
    cover.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
