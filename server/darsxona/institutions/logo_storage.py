"""Logo files. Each is named by the hash of its content, so a URL's content never changes."""

import hashlib
from pathlib import Path
from uuid import uuid4

from darsxona.context import get_settings

LOGO_DIRECTORY_NAME = "institution-logos"


def get_logo_path(logo_hash: str) -> Path:
    return get_settings().media_directory / LOGO_DIRECTORY_NAME / f"{logo_hash}.png"


def build_logo_url(logo_hash: str) -> str:
    return f"{get_settings().public_url}/institution-logos/{logo_hash}.png"


def hash_logo(png: bytes) -> str:
    return hashlib.sha256(png).hexdigest()[:32]


def store_logo(png: bytes) -> None:
    """Write `png` atomically, because clients cache a partial response forever."""
    path = get_logo_path(hash_logo(png))
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}")
    temporary_path.write_bytes(png)
    temporary_path.replace(path)
