"""The steps that every upload shares: reserve a row, write its file, complete it."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import PurePosixPath
from uuid import UUID, uuid4

from sqlalchemy import select, update

from darsxona.api.idempotency import insert_if_absent
from darsxona.errors import InvalidInputError, NotFoundError, TooLargeError
from darsxona.extensions import db
from darsxona.jobs import enqueue_task
from darsxona.media import storage
from darsxona.media.deletion import delete_unreferenced_media
from darsxona.media.formats import (
    BINARY_TYPE,
    FileFormat,
    check_size,
    detect_format,
    get_media_kind,
    normalize_file_name,
)
from darsxona.media.images import OUTPUT_SUFFIXES, inspect_image
from darsxona.media.models import Media, MediaKind, MediaState
from darsxona.media.tasks import process_image, process_uploaded_image


def get_upload(owner_id: UUID, media_id: UUID) -> Media:
    """Return the row in any state, and release the database connection for the transfer."""
    statement = select(Media).filter_by(id=media_id, owner_id=owner_id)
    media = db.session.scalar(statement.execution_options(populate_existing=True))
    db.session.commit()
    if media is None:
        raise NotFoundError("Upload", media_id)
    return media


def reserve_media(
    owner_id: UUID, media_id: UUID, file_name: str, declared_type: str, size_bytes: int
) -> Media:
    """Commit a row in state `UPLOADING`, or return the one that an earlier call committed."""
    insert_if_absent(
        Media,
        media_id,
        owner_id=owner_id,
        state=MediaState.UPLOADING,
        kind=get_media_kind(declared_type),
        file_name=normalize_file_name(file_name),
        content_type=declared_type,
        size_bytes=size_bytes,
    )
    return get_upload(owner_id, media_id)


def discard_upload(owner_id: UUID, media_id: UUID) -> None:
    delete_unreferenced_media(Media.id == media_id, Media.owner_id == owner_id)


@contextmanager
def discard_if_refused(media: Media) -> Iterator[None]:
    try:
        yield
    except (InvalidInputError, TooLargeError):
        discard_upload(media.owner_id, media.id)
        raise


def check_format(media: Media, size_bytes: int) -> FileFormat:
    """Detect the format of the stored header, and check `size_bytes` against its limit."""
    if size_bytes == 0:
        raise InvalidInputError("empty_file", "The file has 0 bytes.")
    file_format = detect_format(storage.read_header(media.id), media.file_name, media.content_type)
    check_size(file_format.kind, size_bytes)
    return file_format


def accept_file(media: Media) -> Media:
    """Validate the complete file of `media`, and record what it contains."""
    size_bytes = storage.get_stored_size(media.id)
    state, file_name = MediaState.READY, media.file_name
    with discard_if_refused(media):
        file_format = check_format(media, size_bytes)
        content_type = file_format.content_type
        if file_format.kind is MediaKind.IMAGE:
            content_type = inspect_image(storage.get_original_path(media.id))
            file_name = PurePosixPath(file_name).stem + OUTPUT_SUFFIXES[content_type]
            state = MediaState.PROCESSING
    db.session.execute(
        update(Media)
        .filter_by(id=media.id, state=MediaState.UPLOADING)
        .values(
            state=state,
            kind=file_format.kind,
            file_name=file_name,
            content_type=content_type,
            size_bytes=size_bytes,
        )
    )
    return get_upload(media.owner_id, media.id)


def complete_upload(media: Media) -> Media:
    media = accept_file(media)
    if media.state is MediaState.PROCESSING:
        enqueue_task(process_uploaded_image, str(media.id))
    return media


def store_file(
    owner_id: UUID, file_name: str, content: bytes, declared_type: str = BINARY_TYPE
) -> Media:
    """Store `content` from a command or a seed, processing an image at once. It commits."""
    media = reserve_media(owner_id, uuid4(), file_name, declared_type, len(content))
    with storage.open_for_writing(storage.get_original_path(media.id)) as file:
        file.write(content)
    process_image(accept_file(media).id)
    return get_upload(owner_id, media.id)
