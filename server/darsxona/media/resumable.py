"""Resumable uploads. The size of the stored file is the upload's only progress record.

A chunk is written at its offset, so a repeated or delayed request rewrites identical bytes and
needs no lock.
"""

from typing import IO
from uuid import UUID

from darsxona.clock import get_current_time
from darsxona.errors import ConflictError, InvalidInputError, TooLargeError
from darsxona.extensions import db
from darsxona.media import service, storage
from darsxona.media.formats import HEADER_BYTES, check_size, get_media_kind
from darsxona.media.models import Media, MediaState
from darsxona.media.schemas import MediaResponse, UploadRequest, UploadResponse

BLOCK_BYTES = 256 * 1024


def advance_upload(media: Media) -> UploadResponse:
    """Check the stored bytes, and complete the upload if none is missing."""
    if media.state is MediaState.UPLOADING:
        received_bytes = storage.get_stored_size(media.id)
        if received_bytes < media.size_bytes:
            if received_bytes >= HEADER_BYTES:
                with service.discard_if_refused(media):
                    service.check_format(media, media.size_bytes)
            return UploadResponse(id=media.id, received_bytes=received_bytes, media=None)
        media = service.complete_upload(media)
    return UploadResponse(
        id=media.id, received_bytes=media.size_bytes, media=MediaResponse.model_validate(media)
    )


def start_upload(owner_id: UUID, body: UploadRequest) -> UploadResponse:
    if body.size_bytes == 0:
        raise InvalidInputError("empty_file", "sizeBytes is 0.")
    check_size(get_media_kind(body.content_type), body.size_bytes)
    media = service.reserve_media(
        owner_id, body.id, body.file_name, body.content_type, body.size_bytes
    )
    if media.state is MediaState.UPLOADING:
        if media.size_bytes != body.size_bytes:
            message = f"Upload {media.id} was started with sizeBytes {media.size_bytes}."
            raise ConflictError("upload_mismatch", message)
        storage.check_free_space(media.size_bytes - storage.get_stored_size(media.id))
    # A resumed upload restarts its retention period.
    media.updated_at = get_current_time()
    db.session.commit()
    return advance_upload(media)


def write_chunk(media: Media, offset: int, stream: IO[bytes]) -> None:
    received_bytes = storage.get_stored_size(media.id)
    if offset > received_bytes:
        message = f"offset is {offset}, but only {received_bytes} bytes are stored."
        raise ConflictError("upload_offset_mismatch", message)
    with storage.open_for_writing(storage.get_original_path(media.id), offset) as file:
        while block := stream.read(BLOCK_BYTES):
            if file.tell() + len(block) > media.size_bytes:
                message = f"The chunk ends after sizeBytes {media.size_bytes}."
                raise TooLargeError("too_large", message)
            storage.write_block(file, block)


def receive_chunk(owner_id: UUID, media_id: UUID, offset: int, stream: IO[bytes]) -> UploadResponse:
    media = service.get_upload(owner_id, media_id)
    if media.state is MediaState.UPLOADING:
        write_chunk(media, offset, stream)
    # Another request may have completed or cancelled the upload during the transfer.
    return advance_upload(service.get_upload(owner_id, media_id))
