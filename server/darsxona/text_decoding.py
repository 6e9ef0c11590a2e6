"""Decoding of the text files that people import."""

from charset_normalizer import from_bytes

# In order of precedence: UTF-8 bytes are also valid, but meaningless, Windows-1251.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1251"]


def decode_text_file(content: bytes) -> str | None:
    """Return `content` as text, or None if it is in none of `TEXT_ENCODINGS`."""
    matches = from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=1.0)
    if not matches:
        return None
    return str(min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding)))
