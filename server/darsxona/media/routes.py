from flask import Response, request

from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import BINARY_SCHEMA, MULTIPART_CONTENT, IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.media import resumable, service
from darsxona.media.access import get_readable_media
from darsxona.media.content import send_content
from darsxona.media.formats import BINARY_TYPE, MAX_FILE_BYTES
from darsxona.media.multipart import receive_multipart
from darsxona.media.schemas import (
    MediaContentQuery,
    MediaResponse,
    UploadChunkQuery,
    UploadRequest,
    UploadResponse,
)

# These bodies are streamed, so they are documented here instead of parsed by flask-openapi.
MULTIPART_BODY = {"content": MULTIPART_CONTENT}
CHUNK_BODY = {"content": {BINARY_TYPE: {"schema": BINARY_SCHEMA}}}
FILE_CONTENT = {"*/*": {"schema": BINARY_SCHEMA}}

blueprint = create_blueprint("media", Role.TEACHER, Role.STUDENT)
content_blueprint = create_blueprint("media_content")


@blueprint.post("/media", request_body=MULTIPART_BODY, responses={201: MediaResponse})
def create_media() -> tuple[MediaResponse, int]:
    """Store a file that is sent in one request."""
    return MediaResponse.model_validate(receive_multipart(get_account().id, request)), 201


@blueprint.get("/media/<uuid:id>", responses={200: MediaResponse})
def get_media(path: IdPath) -> MediaResponse:
    """Return media that the caller uploaded or received in a message, with a new URL."""
    return MediaResponse.model_validate(get_readable_media(get_account().id, path.id))


@blueprint.post("/uploads", responses={200: UploadResponse})
def start_upload(body: UploadRequest) -> UploadResponse:
    """Start a resumable upload, or return the progress of the one with this `id`."""
    return resumable.start_upload(get_account().id, body)


@blueprint.put("/uploads/<uuid:id>", request_body=CHUNK_BODY, responses={200: UploadResponse})
def upload_chunk(path: IdPath, query: UploadChunkQuery) -> UploadResponse:
    """Store the body at `offset`, which must not exceed `receivedBytes`."""
    request.max_content_length = MAX_FILE_BYTES
    return resumable.receive_chunk(get_account().id, path.id, query.offset, request.stream)


@blueprint.delete("/uploads/<uuid:id>", responses={204: None})
def cancel_upload(path: IdPath) -> None:
    """Delete the upload and its bytes, unless its media is already in use."""
    media = service.get_upload(get_account().id, path.id)
    service.discard_upload(media.owner_id, media.id)


@content_blueprint.get(
    "/media/<uuid:id>/content",
    responses={
        200: {"description": "The file", "content": FILE_CONTENT},
        206: {"description": "The requested range", "content": FILE_CONTENT},
    },
)
def get_content(path: IdPath, query: MediaContentQuery) -> Response:
    """Return the file of a signed URL. Supports `Range`."""
    return send_content(path.id, query)
