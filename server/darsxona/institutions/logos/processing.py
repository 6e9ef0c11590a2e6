"""Turns an admin's logo file into a trimmed PNG that is visible on a white tile."""

import io
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.logos.decoding import read_logo_image
from darsxona.institutions.logos.dominant_color import find_dominant_color

LOGO_SIZE = 384
# Luma or alpha differences up to this level are compression noise or a faint shadow.
NOISE_LEVEL = 24
# The padding that a coloured background keeps, as a share of the content's longer side.
BACKGROUND_PADDING_SHARE = 0.18
# Above this luma, contrast with white is below about 1.6:1.
LIGHT_LEVEL = 200
MAX_LIGHT_OUTLINE_SHARE = 0.3
BACKDROP_COLOR = "#1A1A2E"
BACKDROP_CONTENT_SHARE = 0.76


@dataclass(frozen=True)
class Logo:
    png: bytes
    color: str | None


def build_mask(image: Image.Image, threshold: int) -> Image.Image:
    return image.point(lambda value: 255 if value > threshold else 0)


def count_pixels(mask: Image.Image) -> int:
    return mask.histogram()[255]


def has_transparency(image: Image.Image) -> bool:
    return any(image.getchannel("A").histogram()[: NOISE_LEVEL + 1])


def has_white_background(image: Image.Image) -> bool:
    corner_color = image.crop((0, 0, 1, 1)).convert("RGB").tobytes()
    return min(corner_color) >= 255 - NOISE_LEVEL and not has_transparency(image)


def find_content_box(image: Image.Image) -> tuple[int, int, int, int] | None:
    """Return the bounds of the pixels whose colour differs from the top left corner's."""
    rgb = image.convert("RGB")
    background = Image.new("RGB", rgb.size, rgb.getpixel((0, 0)))
    return build_mask(ImageChops.difference(rgb, background), NOISE_LEVEL).getbbox()


def trim_colored_margins(image: Image.Image) -> Image.Image:
    """Reduce a solid background to a padding."""
    left, top, right, bottom = find_content_box(image) or (0, 0, *image.size)
    padding = round(max(right - left, bottom - top) * BACKGROUND_PADDING_SHARE)
    margins = (left, top, image.width - right, image.height - bottom)
    if min(margins) == 0:
        # The corner's colour does not surround the content, so it is part of the design.
        return image
    horizontal, vertical = min(padding, *margins[0::2]), min(padding, *margins[1::2])
    return image.crop((left - horizontal, top - vertical, right + horizontal, bottom + vertical))


def trim_margins(source: Image.Image) -> tuple[Image.Image, bool] | None:
    """Return the trimmed image and whether it has its own background, or None if it is blank."""
    visible_box = build_mask(source.getchannel("A"), NOISE_LEVEL).getbbox()
    if visible_box is None:
        return None
    image = source.crop(visible_box)
    is_on_white = has_white_background(image)
    if is_on_white and (content_box := find_content_box(image)):
        return image.crop(content_box), True
    if has_transparency(source):
        return image, False
    return None if is_on_white else (trim_colored_margins(image), True)


def fit_image(image: Image.Image, size: int) -> Image.Image:
    scale = size / max(image.size)
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS)


def has_light_outline(image: Image.Image) -> bool:
    """Return whether much of the edge between `image` and its transparency vanishes on white."""
    shape = ImageOps.expand(build_mask(image.getchannel("A"), 127), 1)
    outline = ImageChops.subtract(shape, shape.filter(ImageFilter.MinFilter(3)))
    light_mask = ImageOps.expand(build_mask(image.convert("L"), LIGHT_LEVEL), 1)
    light_count = count_pixels(ImageChops.darker(outline, light_mask))
    return light_count > count_pixels(outline) * MAX_LIGHT_OUTLINE_SHARE


def add_backdrop(image: Image.Image) -> Image.Image:
    backdrop = Image.new("RGBA", (LOGO_SIZE, LOGO_SIZE))
    bounds = (0, 0, LOGO_SIZE - 1, LOGO_SIZE - 1)
    ImageDraw.Draw(backdrop).rounded_rectangle(bounds, LOGO_SIZE // 5, BACKDROP_COLOR)
    content = fit_image(image, round(LOGO_SIZE * BACKDROP_CONTENT_SHARE))
    offset = ((LOGO_SIZE - content.width) // 2, (LOGO_SIZE - content.height) // 2)
    backdrop.alpha_composite(content, offset)
    return backdrop


def process_logo(path: Path) -> Logo:
    trim_result = trim_margins(read_logo_image(path))
    if trim_result is None:
        raise InstitutionError(f"{path} is blank")
    trimmed, has_background = trim_result
    image = fit_image(trimmed, LOGO_SIZE)
    color = find_dominant_color(image)
    if not has_background and has_light_outline(image):
        image = add_backdrop(trimmed)
    output = io.BytesIO()
    # A generated ICC profile has a timestamp, which would change the hash of an unchanged logo.
    image.save(output, "PNG", icc_profile=None)
    return Logo(output.getvalue(), color)
