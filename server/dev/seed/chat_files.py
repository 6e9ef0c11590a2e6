"""Generated attachments of the seeded conversations."""

import math
import struct
import wave
from io import BytesIO

from PIL import Image, ImageDraw

SAMPLE_RATE = 8000


def draw_parabola(file_format: str) -> bytes:
    """Return a graph on squared paper, encoded as `file_format`."""
    image = Image.new("RGB", (1200, 900), "#fbfaf3")
    draw = ImageDraw.Draw(image)
    for offset in range(0, 1200, 50):
        draw.line([(offset, 0), (offset, 900)], "#cfdcea", 2)
        draw.line([(0, offset), (1200, offset)], "#cfdcea", 2)
    draw.line([(100, 600), (1100, 600)], "#33334d", 5)
    draw.line([(400, 60), (400, 840)], "#33334d", 5)
    draw.line([(650 + x, 750 - x * x / 150) for x in range(-320, 321, 4)], "#1f47b5", 8, "curve")
    for root in (500, 800):
        draw.circle((root, 600), 14, "#d2342b")
    output = BytesIO()
    image.save(output, file_format)
    return output.getvalue()


def get_level(fraction: float) -> float:
    return 0.15 + 0.85 * abs(math.sin(fraction * 23) * math.cos(fraction * 61))


def build_waveform() -> list[int]:
    return [round(100 * get_level(index / 48)) for index in range(48)]


def synthesize_tone(duration_sec: int) -> bytes:
    """Return a WAV file whose loudness follows `build_waveform`."""
    count = duration_sec * SAMPLE_RATE
    samples = [
        round(3000 * get_level(index / count) * math.sin(index / 5)) for index in range(count)
    ]
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, SAMPLE_RATE, count, "NONE", ""))
        file.writeframes(struct.pack(f"<{count}h", *samples))
    return output.getvalue()
