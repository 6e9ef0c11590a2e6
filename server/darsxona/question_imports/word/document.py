"""Converts a .docx file to the text that its reader sees."""

import re
import zlib
from collections.abc import Iterator
from io import BytesIO
from itertools import groupby
from xml.etree.ElementTree import Element, ParseError, fromstring
from zipfile import BadZipFile, ZipFile

from darsxona.errors import InvalidInputError, TooLargeError
from darsxona.question_imports.limits import MAX_UNPACKED_BYTES
from darsxona.question_imports.parsed import UNREADABLE_FORMULA, UNREADABLE_PICTURE
from darsxona.question_imports.word.elements import (
    find_child,
    find_value,
    get_attribute,
    get_local_name,
)
from darsxona.question_imports.word.notation import (
    convert_symbols,
    format_subscript,
    format_superscript,
    read_math,
)
from darsxona.question_imports.word.numbering import Numbering

RUN_CHARACTERS = {"tab": "\t", "br": "\n", "cr": "\n", "noBreakHyphen": "-"}
SCRIPT_FORMATTERS = {"superscript": format_superscript, "subscript": format_subscript}
# Tracked deletions, and properties, whose `tab` elements are tab stops.
SKIPPED_ELEMENTS = {"del", "moveFrom", "pPr", "sdtPr"}
PRIVATE_USE_SYMBOLS = re.compile(r"[\uf020-\uf0ff]+")
MAX_LAYOUT_COLUMN_COUNT = 2
# RuntimeError covers an encrypted entry, an unknown compression method and excessive nesting.
READ_ERRORS = (BadZipFile, zlib.error, EOFError, ParseError, LookupError, ValueError, RuntimeError)


def read_run_child(child: Element, font_name: str | None) -> str:
    match get_local_name(child):
        case "t" if font_name == "Symbol":
            return convert_symbols(child.text or "")
        case "t":
            return PRIVATE_USE_SYMBOLS.sub(UNREADABLE_FORMULA, child.text or "")
        case "sym" if get_attribute(child, "font") == "Symbol":
            return convert_symbols(chr(int(get_attribute(child, "char") or "0", 16) & 0xFF))
        case "sym":
            return UNREADABLE_PICTURE
        case "object":
            return UNREADABLE_FORMULA
        case "instrText" if (child.text or "").upper().split()[:1] == ["EQ"]:
            return UNREADABLE_FORMULA
        case "drawing" | "pict" | "AlternateContent":
            return UNREADABLE_PICTURE
        case name:
            return RUN_CHARACTERS.get(name, "")


def read_spans(element: Element) -> Iterator[tuple[str, str]]:
    """Yield `(vertical alignment, text)` for the runs and formulas in `element`."""
    for child in element:
        name = get_local_name(child)
        if name in {"oMath", "oMathPara"}:
            yield "", read_math(child)
        elif name == "r":
            fonts = find_child(child, "rPr", "rFonts")
            font_name = None if fonts is None else get_attribute(fonts, "ascii")
            text = "".join(read_run_child(part, font_name) for part in child)
            yield find_value(child, "rPr", "vertAlign") or "", text
        elif name not in SKIPPED_ELEMENTS:
            yield from read_spans(child)


def read_paragraph(paragraph: Element, numbering: Numbering) -> str:
    text = "".join(
        SCRIPT_FORMATTERS.get(alignment, str)("".join(text for _, text in spans))
        for alignment, spans in groupby(read_spans(paragraph), key=lambda span: span[0])
    )
    return numbering.generate_label(paragraph) + text


def read_row(row: Element, numbering: Numbering) -> Iterator[str]:
    """Yield a row as one line of tab-separated cells, unless it only lays out paragraphs."""
    cells = [
        "\n".join(read_blocks(cell, numbering)).strip()
        for cell in row.findall("{*}tc") + row.findall("{*}sdt/{*}sdtContent/{*}tc")
    ]
    if len(cells) > MAX_LAYOUT_COLUMN_COUNT:
        yield "\t".join(" ".join(cell.split()) for cell in cells)
    else:
        is_label = bool(cells) and len(cells[0]) <= len("1000.")
        yield ("\t" if is_label else "\n").join(cells)


def read_blocks(element: Element, numbering: Numbering) -> Iterator[str]:
    for child in element:
        name = get_local_name(child)
        if name == "p":
            yield read_paragraph(child, numbering)
        elif name == "tr":
            yield from read_row(child, numbering)
        elif name not in SKIPPED_ELEMENTS:
            yield from read_blocks(child, numbering)


def parse_part(archive: ZipFile, name_pattern: str) -> Element | None:
    name = next((name for name in archive.namelist() if re.fullmatch(name_pattern, name)), None)
    if name is None:
        return None
    with archive.open(name) as part:
        # A sized read bounds the decompression even if the entry understates its size.
        content = part.read(MAX_UNPACKED_BYTES)
    return fromstring(content)


def read_archive(archive: ZipFile) -> str:
    xml_size = sum(
        entry.file_size for entry in archive.infolist() if entry.filename.endswith(".xml")
    )
    if xml_size > MAX_UNPACKED_BYTES:
        message = f"The document unpacks to {xml_size} bytes; the limit is {MAX_UNPACKED_BYTES}."
        raise TooLargeError("too_large", message)
    document = parse_part(archive, r"word/document\d*\.xml")
    if document is None:
        raise BadZipFile("word/document.xml is missing")
    numbering = Numbering(
        parse_part(archive, r"word/numbering\.xml"), parse_part(archive, r"word/styles\.xml")
    )
    return "\n".join(read_blocks(document, numbering))


def read_document(content: bytes) -> str:
    try:
        with ZipFile(BytesIO(content)) as archive:
            return read_archive(archive)
    except READ_ERRORS as error:
        message = f"The file is not a readable .docx document: {type(error).__name__}."
        raise InvalidInputError("unreadable_question_file", message) from error
