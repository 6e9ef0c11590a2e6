"""Image validation and conversion."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from darsxona.errors import InvalidInputError, TooLargeError

MAX_PIXEL_COUNT = 100_000_000
MAX_OUTPUT_SIZE = (2560, 2560)
JPEG_QUALITY = 85
INPUT_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "BMP", "HEIF", "AVIF")
OUTPUT_SUFFIXES = {"image/jpeg": ".jpg", "image/png": ".png", "image/gif": ".gif"}
# Pillow's decoders and pillow-heif report corrupt data with all of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def inspect_image(path: Path) -> str:
    """Check the image's header without decoding pixels, and return its output content type."""
    size_error = TooLargeError(
        "image_too_many_pixels", f"An image may have at most {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(path, formats=INPUT_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise size_error
            if image.format == "GIF":
                return "image/gif"
            is_lossless = image.format == "PNG" or image.has_transparency_data
            return "image/png" if is_lossless else "image/jpeg"
    except Image.DecompressionBombError as error:
        raise size_error from error
    except DECODING_ERRORS as error:
        raise InvalidInputError("invalid_image", "The image's header is corrupt.") from error


def convert_image(content: bytes, output_type: str) -> bytes:
    """Return the image upright, within `MAX_OUTPUT_SIZE`, and without metadata but its colour
    profile. A GIF, which cannot hold EXIF, is returned unchanged to keep its animation.
    """
    if output_type == "image/gif":
        return content
    image: Image.Image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
    image.draft(None, MAX_OUTPUT_SIZE)
    is_rgb = image.mode in ("RGB", "RGBA")
    icc_profile = image.info.get("icc_profile") if is_rgb else None
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if not is_rgb:
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.thumbnail(MAX_OUTPUT_SIZE, Image.Resampling.LANCZOS)
    image = ImageOps.exif_transpose(image)
    image.info = {key: value for key, value in image.info.items() if key == "transparency"}
    output = BytesIO()
    output_format = output_type.removeprefix("image/")
    image.save(output, output_format, quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
