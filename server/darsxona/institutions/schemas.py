from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from darsxona.api.pagination import Page, PageQuery
from darsxona.api.schemas import ResponseSchema, Text


class InstitutionResponse(ResponseSchema):
    """An institution's branding. `color` is `#RRGGBB`, or null for the default gold."""

    id: UUID
    name: str
    city: str | None
    logo_url: str | None
    color: str | None


class InstitutionPage(Page[InstitutionResponse]):
    pass


class InstitutionQuery(PageQuery):
    q: Annotated[Text, Field(max_length=200)] = ""
    limit: Annotated[int, Field(ge=1, le=5000)] = 50


class LogoPath(BaseModel):
    logo_hash: Annotated[str, Field(max_length=32, pattern=r"^[0-9a-f]{32}$")]
