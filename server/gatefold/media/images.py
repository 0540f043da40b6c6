"""Conversion of an uploaded image to a stored cover."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from gatefold.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 25
# JPEG's own limit. Pillow's memory use also grows with the number of rows.
MAX_SIDE_PIXELS = 65_500
COVER_SIZE = (1200, 1200)
JPEG_QUALITY = 85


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
        image.draft("RGB", COVER_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        cover = convert_to_rgb(image)
        cover.thumbnail(COVER_SIZE, Image.Resampling.LANCZOS)
        if icc_profile := image.info.get("icc_profile"):
            apply_color_profile(cover, icc_profile)
        return cover


def convert_to_cover(content: bytes) -> bytes:
    """Return `content` as an upright JPEG that fits COVER_SIZE and has no metadata."""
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
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_image", "The image is damaged or incomplete.") from error
    cover.info.clear()
    output = BytesIO()
    cover.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
