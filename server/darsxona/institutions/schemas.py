from uuid import UUID

from darsxona.api.schemas import ResponseSchema


class InstitutionResponse(ResponseSchema):
    """An institution's branding. `color` is `#RRGGBB`, or null for the default gold."""

    id: UUID
    name: str
    city: str | None
    logo_url: str | None = None
    color: str | None
