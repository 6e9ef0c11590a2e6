"""SVG rasterisation without access to local files or URLs."""

import re
from pathlib import Path
from xml.etree import ElementTree

import resvg_py

RENDER_SIZE = 2048
CSS_DPI = 96
# resvg drops text whose font is missing, unless the generic families resolve to a loaded font.
FALLBACK_FONT_PATH = Path(__file__).parent / "fonts" / "Onest-SemiBold.ttf"
FALLBACK_FONT_FAMILY = "Onest"

SVG_NAMESPACE = "http://www.w3.org/2000/svg"
INTERNAL_REFERENCE_PATTERN = re.compile(
    r"#[^/\\]*|data:(image|img)/(png|jpe?g|gif|webp);base64,.*", re.DOTALL
)


def reject_external_references(root: ElementTree.Element) -> None:
    for element in root.iter():
        # resvg does not follow a hyperlink.
        if element.tag == f"{{{SVG_NAMESPACE}}}a":
            continue
        for attribute_name, value in element.attrib.items():
            is_reference = attribute_name.rpartition("}")[2] == "href"
            if is_reference and not INTERNAL_REFERENCE_PATTERN.fullmatch(value):
                raise ValueError(f"the SVG refers to {value[:80]!r}; embed it as a PNG or JPEG")


def rasterize_svg(content: bytes) -> bytes:
    """Return `content` as a PNG. Raises `ValueError` or `SyntaxError` if it is invalid."""
    root = ElementTree.fromstring(content)
    reject_external_references(root)
    # resvg receives the checked tree, so that the two XML parsers cannot disagree.
    return resvg_py.svg_to_bytes(
        ElementTree.tostring(root, encoding="unicode"),
        width=RENDER_SIZE,
        height=RENDER_SIZE,
        dpi=CSS_DPI,
        font_files=[str(FALLBACK_FONT_PATH)],
        serif_family=FALLBACK_FONT_FAMILY,
    )
