from uuid import UUID

from darsxona.api.schemas import RequestSchema


class VerificationRequest(RequestSchema):
    media_id: UUID
