from typing import Annotated
from uuid import UUID

from pydantic import Field

from darsxona.api.schemas import ClientId, QuerySchema, RequestSchema, ResponseSchema, Text
from darsxona.media.formats import BINARY_TYPE, MAX_FILE_BYTES
from darsxona.media.models import MediaKind, MediaState
from darsxona.media.urls import MediaUrl


class MediaResponse(ResponseSchema):
    """`url` is signed and expires: cache the content under `id`."""

    id: UUID
    url: MediaUrl = Field(validation_alias="id")
    size_bytes: int
    kind: MediaKind
    state: MediaState
    file_name: str
    content_type: str


class UploadRequest(RequestSchema):
    """`contentType` selects the first size limit. The stored type comes from the content."""

    id: ClientId
    file_name: Annotated[Text, Field(max_length=1000)]
    content_type: Annotated[Text, Field(max_length=255)] = BINARY_TYPE
    # A larger size is refused with status 413 and the limit of its kind.
    size_bytes: Annotated[int, Field(ge=0, json_schema_extra={"maximum": MAX_FILE_BYTES})]


class UploadResponse(ResponseSchema):
    """`media` is null until all bytes are stored. The next chunk starts at `receivedBytes`."""

    id: UUID
    received_bytes: int
    media: MediaResponse | None


class UploadChunkQuery(QuerySchema):
    offset: Annotated[int, Field(ge=0, le=MAX_FILE_BYTES)]


class MediaContentQuery(QuerySchema):
    expires: Annotated[int, Field(ge=0, lt=2**40)]
    signature: Annotated[str, Field(max_length=32, pattern=r"^[0-9a-f]{32}$")]
