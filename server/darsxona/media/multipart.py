"""Single-request uploads. Werkzeug's parser writes the file straight into the media directory."""

from contextlib import ExitStack
from typing import IO, BinaryIO, cast
from uuid import UUID, uuid4

from flask import Request
from werkzeug.formparser import FormDataParser

from darsxona.errors import InvalidInputError
from darsxona.extensions import db
from darsxona.media import service, storage
from darsxona.media.formats import BINARY_TYPE, HEADER_BYTES, MAX_FILE_BYTES, check_size
from darsxona.media.models import Media, MediaKind

MAX_ENVELOPE_BYTES = 64 * 1024
MAX_REQUEST_BYTES = MAX_FILE_BYTES + MAX_ENVELOPE_BYTES
MAX_FIELD_BYTES = 512 * 1024
MAX_PART_COUNT = 10


class FilePartWriter:
    """Refuses a file as soon as its header shows that it exceeds the limit of its kind."""

    def __init__(self, media: Media, file: BinaryIO, minimum_size_bytes: int) -> None:
        self.media = media
        self.file = file
        self.seek = file.seek
        self.minimum_size_bytes = minimum_size_bytes
        self.kind: MediaKind | None = None

    def write(self, block: bytes) -> None:
        storage.write_block(self.file, block)
        size_bytes = max(self.minimum_size_bytes, self.file.tell())
        if self.kind is not None:
            check_size(self.kind, size_bytes)
        elif self.file.tell() >= HEADER_BYTES:
            self.file.flush()
            self.kind = service.check_format(self.media, size_bytes).kind


def build_part_error() -> InvalidInputError:
    message = "The body must be multipart/form-data with exactly one file, in the part `file`."
    return InvalidInputError("validation_failed", message, fields={"file": "missing"})


def write_file_part(owner_id: UUID, media_id: UUID, request: Request) -> None:
    request.max_content_length = MAX_REQUEST_BYTES
    stream = request.stream
    minimum_size_bytes = (request.content_length or 0) - MAX_ENVELOPE_BYTES
    storage.check_free_space(minimum_size_bytes)
    path = storage.get_original_path(media_id)

    with ExitStack() as exit_stack:

        def open_part(
            total_content_length: int | None,
            content_type: str | None,
            filename: str | None,
            content_length: int | None = None,
        ) -> IO[bytes]:
            declared_type = content_type or BINARY_TYPE
            if path.exists() or not declared_type.isprintable():
                raise build_part_error()
            media = service.reserve_media(owner_id, media_id, filename or "", declared_type, 0)
            file = exit_stack.enter_context(storage.open_for_writing(path))
            return cast(IO[bytes], FilePartWriter(media, file, minimum_size_bytes))

        parser = FormDataParser(
            open_part, max_form_memory_size=MAX_FIELD_BYTES, max_form_parts=MAX_PART_COUNT
        )
        _, _, files = parser.parse(
            stream, request.mimetype, request.content_length, request.mimetype_params
        )
    if "file" not in files:
        raise build_part_error()


def receive_multipart(owner_id: UUID, request: Request) -> Media:
    # Release the connection that authentication took, because the body may take minutes.
    db.session.commit()
    media_id = uuid4()
    try:
        write_file_part(owner_id, media_id, request)
    except Exception:
        db.session.rollback()
        service.discard_upload(owner_id, media_id)
        raise
    return service.complete_upload(service.get_upload(owner_id, media_id))
