from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, HttpUrl, model_validator
from pydantic_core import PydanticCustomError

from darsxona.api.pagination import Page, PageQuery
from darsxona.api.schemas import ClientId, RequestSchema, ResponseSchema, Text
from darsxona.materials.models import MaterialKind

MAX_TITLE_LENGTH = 255

MaterialTitle = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]


def strip_whitespace(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


# HttpUrl converts a Cyrillic host to Punycode and percent-encodes the rest.
LinkUrl = Annotated[HttpUrl, BeforeValidator(strip_whitespace)]


class MaterialCreateRequest(RequestSchema):
    """Kind `video_link` takes `url`; the other kinds take `mediaId`.

    `title` defaults to the file's name or the link's host.
    """

    id: ClientId
    kind: MaterialKind
    lesson_id: UUID | None = None
    title: MaterialTitle | None = None
    media_id: UUID | None = None
    url: LinkUrl | None = None

    @model_validator(mode="after")
    def check_source(self) -> Self:
        is_link = self.kind is MaterialKind.VIDEO_LINK
        if (self.url is not None, self.media_id is not None) != (is_link, not is_link):
            raise PydanticCustomError(
                "invalid_source",
                "kind {kind} requires {field} as its only source",
                {"kind": self.kind.value, "field": "url" if is_link else "mediaId"},
            )
        return self


class MaterialRenameRequest(RequestSchema):
    title: MaterialTitle


class MaterialQuery(PageQuery):
    lesson_id: UUID | None = None


class MaterialResponse(ResponseSchema):
    """`url` is the link, or a signed URL of the file. The file's fields are null for a link.

    A material is created after its upload, so the other upload states exist only in the client.
    """

    id: UUID
    course_id: UUID
    lesson_id: UUID | None
    kind: MaterialKind
    title: str
    url: str
    media_id: UUID | None
    file_name: str | None
    content_type: str | None
    size_bytes: int | None
    upload_state: Literal["ready"] = "ready"
    created_at: datetime


class MaterialPage(Page[MaterialResponse]):
    pass


class MaterialShareLinkResponse(ResponseSchema):
    """`expiresAt` is null for kind `video_link`."""

    url: str
    expires_at: datetime | None
