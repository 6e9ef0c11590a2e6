"""The brand colour of a logo."""

from collections import defaultdict
from colorsys import rgb_to_hsv
from statistics import median_low

from PIL import Image

SAMPLE_SIZE = (96, 96)
MIN_ALPHA = 128
# A pixel whose channels differ by less is grey. JPEG noise and off-white paper stay below it.
MIN_CHROMA = 32
WHITE_LEVEL = 224
MIN_COLORED_SHARE = 0.04
HUE_BIN_COUNT = 36

Pixel = tuple[int, ...]


def list_visible_pixels(image: Image.Image) -> list[Pixel]:
    channels = image.resize(SAMPLE_SIZE, Image.Resampling.NEAREST).split()
    pixels = zip(*(channel.tobytes() for channel in channels), strict=True)
    return [pixel[:3] for pixel in pixels if pixel[3] >= MIN_ALPHA and min(pixel[:3]) < WHITE_LEVEL]


def find_dominant_color(image: Image.Image) -> str | None:
    """Return the median colour of the most common hue in the RGBA `image`, or None if grey."""
    pixels = list_visible_pixels(image)
    pixels_by_hue: defaultdict[int, list[Pixel]] = defaultdict(list)
    for pixel in pixels:
        if max(pixel) - min(pixel) >= MIN_CHROMA:
            pixels_by_hue[int(rgb_to_hsv(*pixel)[0] * HUE_BIN_COUNT)].append(pixel)
    # Adjacent bins are joined, so that a bin boundary does not split one colour.
    hue_groups = (
        pixels_by_hue[index] + pixels_by_hue[(index + 1) % HUE_BIN_COUNT]
        for index in range(HUE_BIN_COUNT)
    )
    dominant_pixels = max(hue_groups, key=len)
    if len(dominant_pixels) <= len(pixels) * MIN_COLORED_SHARE:
        return None
    channels = zip(*dominant_pixels, strict=True)
    return "#" + "".join(f"{median_low(channel):02X}" for channel in channels)
