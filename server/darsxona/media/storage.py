"""The files of the media directory. Each belongs to a `Media` row that is committed before it."""

import errno
import os
import shutil
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO, TypeVar
from uuid import UUID

import gevent

from darsxona.context import get_settings
from darsxona.errors import ApiError
from darsxona.media.formats import HEADER_BYTES
from darsxona.media.models import Media, MediaKind

Result = TypeVar("Result")


class StorageFullError(ApiError):
    status = 507

    def __init__(self) -> None:
        super().__init__("storage_full", "MEDIA_DIRECTORY has no space for this file.")


def get_original_path(media_id: UUID) -> Path:
    """Return the path of the uploaded bytes. An image's original is deleted once processed."""
    return get_settings().media_directory / media_id.hex[:2] / media_id.hex


def get_processed_path(media_id: UUID) -> Path:
    return get_original_path(media_id).with_suffix(".processed")


def get_media_path(media: Media) -> Path:
    """Return the path of the file that readers receive. It is complete in state `READY`."""
    is_image = media.kind is MediaKind.IMAGE
    return get_processed_path(media.id) if is_image else get_original_path(media.id)


def get_stored_size(media_id: UUID) -> int:
    path = get_original_path(media_id)
    return path.stat().st_size if path.exists() else 0


def read_header(media_id: UUID) -> bytes:
    with get_original_path(media_id).open("rb") as file:
        return file.read(HEADER_BYTES)


def run_in_thread(action: Callable[[], Result]) -> Result:
    """Run blocking disk work while the gevent worker serves other requests."""
    return gevent.get_hub().threadpool.apply(action)


def check_free_space(size_bytes: int) -> None:
    directory = get_settings().media_directory
    directory.mkdir(parents=True, exist_ok=True)
    if shutil.disk_usage(directory).free < size_bytes:
        raise StorageFullError


@contextmanager
def open_for_writing(path: Path, offset: int = 0) -> Iterator[BinaryIO]:
    """Open `path` at `offset` without truncating it, and flush it to the disk on success."""
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        with path.open("r+b") as file:
            file.seek(offset)
            yield file
            file.flush()
            run_in_thread(lambda: os.fsync(file.fileno()))
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise


def write_block(file: BinaryIO, block: bytes) -> int:
    return run_in_thread(lambda: file.write(block))


def delete_files(media_id: UUID) -> None:
    original_path, processed_path = get_original_path(media_id), get_processed_path(media_id)
    run_in_thread(lambda: original_path.unlink(missing_ok=True))
    processed_path.unlink(missing_ok=True)
