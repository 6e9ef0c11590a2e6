"""Reads a logo file into an upright sRGB image."""

import io
from pathlib import Path

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.logos.svg import rasterize_svg
from darsxona.media.images import DECODING_ERRORS, INPUT_FORMATS

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
RASTER_FORMATS = (*INPUT_FORMATS, "TIFF")


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # `convert` clips 16-bit values instead of scaling them.
        image = image.convert("I").point(lambda value: value / 257)
    elif (profile := image.info.get("icc_profile")) and image.mode in ("CMYK", "RGB", "RGBA"):
        output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
        transform = ImageCms.buildTransform(
            io.BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
        image = transform.apply(image)
    return image.convert("RGBA")


def decode_file(path: Path) -> Image.Image:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise ValueError(f"the file exceeds {MAX_FILE_BYTES // 2**20} MB")
    content = path.read_bytes()
    if path.suffix.lower() == ".svg":
        content = rasterize_svg(content)
    image = Image.open(io.BytesIO(content), formats=RASTER_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    return convert_to_rgba(ImageOps.exif_transpose(image))


def read_logo_image(path: Path) -> Image.Image:
    try:
        return decode_file(path)
    except UnidentifiedImageError:
        cause = f"the format is not SVG, {', '.join(RASTER_FORMATS)}"
    except Image.DecompressionBombError:
        cause = f"the image exceeds {MAX_PIXEL_COUNT // 10**6} megapixels"
    except OSError as error:
        cause = error.strerror or str(error)
    except (*DECODING_ERRORS, LookupError, ImageCms.PyCMSError) as error:
        cause = str(error)
    raise InstitutionError(f"cannot read {path}: {cause}")
