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


def build_mask(channel: Image.Image, threshold: int) -> Image.Image:
    return channel.point(lambda value: 255 if value > threshold else 0)


def count_pixels(mask: Image.Image) -> int:
    return mask.histogram()[255]


def trim_solid_margins(image: Image.Image) -> Image.Image | None:
    """Crop the opaque `image` to what differs from its corners. Return None if it is blank."""
    rgb = image.convert("RGB")
    background = Image.new("RGB", rgb.size, rgb.getpixel((0, 0)))
    red, green, blue = ImageChops.difference(rgb, background).split()
    content_mask = build_mask(ImageChops.lighter(ImageChops.lighter(red, green), blue), NOISE_LEVEL)
    is_white = min(background.crop((0, 0, 1, 1)).tobytes()) >= 255 - NOISE_LEVEL
    box = content_mask.getbbox()
    if box is None:
        return None if is_white else image
    if is_white:
        return image.crop(box)
    left, top, right, bottom = box
    if left == 0 or top == 0 or right == image.width or bottom == image.height:
        # The corner's colour does not surround the content, so it is part of the design.
        return image
    padding = round(max(right - left, bottom - top) * BACKGROUND_PADDING_SHARE)
    horizontal, vertical = (
        min(padding, left, image.width - right),
        min(padding, top, image.height - bottom),
    )
    return image.crop((left - horizontal, top - vertical, right + horizontal, bottom + vertical))


def trim_margins(image: Image.Image) -> Image.Image | None:
    visible_mask = build_mask(image.getchannel("A"), NOISE_LEVEL)
    if count_pixels(visible_mask) == image.width * image.height:
        return trim_solid_margins(image)
    box = visible_mask.getbbox()
    return image.crop(box) if box else None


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
    source = read_logo_image(path)
    trimmed = trim_margins(source)
    if trimmed is None:
        raise InstitutionError(f"{path} is blank")
    image = fit_image(trimmed, LOGO_SIZE)
    color = find_dominant_color(image)
    has_transparency = source.getchannel("A").getextrema() != (255, 255)
    if has_transparency and has_light_outline(image):
        image = add_backdrop(trimmed)
    output = io.BytesIO()
    # A generated ICC profile has a timestamp, which would change the hash of an unchanged logo.
    image.save(output, "PNG", icc_profile=None)
    return Logo(output.getvalue(), color)
