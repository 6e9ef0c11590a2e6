"""File types, detected from content, and their size limits."""

import unicodedata
from dataclasses import dataclass
from pathlib import PurePosixPath

import filetype
import pillow_heif

from darsxona.errors import TooLargeError
from darsxona.media.models import MediaKind

MEBIBYTE = 1024 * 1024
SIZE_LIMITS = {
    MediaKind.IMAGE: 20 * MEBIBYTE,
    MediaKind.VIDEO: 2048 * MEBIBYTE,
    MediaKind.AUDIO: 200 * MEBIBYTE,
    MediaKind.DOCUMENT: 200 * MEBIBYTE,
}
MAX_FILE_BYTES = max(SIZE_LIMITS.values())
HEADER_BYTES = 8192
MAX_STEM_LENGTH = 180
MAX_SUFFIX_LENGTH = 20
BINARY_TYPE = "application/octet-stream"

# Other image formats, such as multi-page TIFF scans, are stored unchanged as documents.
IMAGE_TYPES = {
    f"image/{name}"
    for name in ("jpeg", "png", "apng", "gif", "webp", "bmp", "heic", "heif", "avif")
}
# The header of these containers does not say whether they have a video track.
AUDIO_CONTAINER_TYPES = {"video/mp4": "audio/mp4", "video/webm": "audio/webm"}
# Documents whose header has no signature, or only that of their ZIP or OLE container.
DOCUMENT_TYPES_BY_SUFFIX = {
    ".txt": "text/plain",
    ".csv": "text/csv",
    ".djvu": "image/vnd.djvu",
    ".fb2": "application/x-fictionbook",
    ".doc": "application/msword",
    ".xls": "application/vnd.ms-excel",
    ".ppt": "application/vnd.ms-powerpoint",
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
}


@dataclass(frozen=True)
class FileFormat:
    kind: MediaKind
    content_type: str


def get_media_kind(content_type: str) -> MediaKind:
    if content_type in IMAGE_TYPES:
        return MediaKind.IMAGE
    if content_type.startswith("video/"):
        return MediaKind.VIDEO
    if content_type.startswith("audio/"):
        return MediaKind.AUDIO
    return MediaKind.DOCUMENT


def detect_format(header: bytes, file_name: str, declared_type: str) -> FileFormat:
    """Detect the format from `header`, the first `HEADER_BYTES` bytes of a file.

    `file_name` and `declared_type` only decide between formats that share a header.
    """
    content_type = pillow_heif.get_file_mimetype(header) or filetype.guess_mime(header)
    if content_type in (None, "application/zip"):
        suffix = PurePosixPath(file_name).suffix.lower()
        content_type = DOCUMENT_TYPES_BY_SUFFIX.get(suffix, content_type or BINARY_TYPE)
    elif declared_type.startswith("audio/"):
        content_type = AUDIO_CONTAINER_TYPES.get(content_type, content_type)
    return FileFormat(get_media_kind(content_type), content_type)


def check_size(kind: MediaKind, size_bytes: int) -> None:
    if size_bytes > SIZE_LIMITS[kind]:
        message = f"A file of kind {kind} may have at most {SIZE_LIMITS[kind]} bytes."
        raise TooLargeError(f"{kind}_too_large", message)


def normalize_file_name(file_name: str) -> str:
    """Remove directories and control characters, and compose the letters that iOS decomposes."""
    characters = (char for char in file_name if not unicodedata.category(char).startswith("C"))
    text = unicodedata.normalize("NFC", "".join(characters)).replace("\\", "/")
    path = PurePosixPath(PurePosixPath(text).name.strip(". ") or "file")
    return path.stem[:MAX_STEM_LENGTH] + path.suffix[:MAX_SUFFIX_LENGTH]
