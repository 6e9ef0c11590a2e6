from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from darsxona.api.schemas import ClientId, RequestSchema, ResponseSchema, Text

DeviceDetail = Annotated[Text, Field(max_length=200)]


class SupportTicketRequest(RequestSchema):
    id: ClientId
    subject: Annotated[Text, Field(min_length=1, max_length=200)]
    text: Annotated[Text, Field(min_length=1, max_length=5000)]
    device_model: DeviceDetail = ""
    operating_system: DeviceDetail = ""
    app_version: DeviceDetail = ""


class SupportTicketResponse(ResponseSchema):
    id: UUID
    teacher_id: UUID
    subject: str
    text: str
    created_at: datetime
