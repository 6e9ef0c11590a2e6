from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from darsxona.api.schemas import ClientId, RequestSchema, ResponseSchema
from darsxona.calls.models import CallEndReason, CallStatus

SignalType = Literal["offer", "answer", "candidate", "media"]


class CallStartRequest(RequestSchema):
    id: ClientId
    conversation_id: UUID


class CallReference(RequestSchema):
    call_id: UUID


class CallSignalRequest(CallReference):
    """The server relays `data` unchanged: an SDP, or the JSON of a candidate or a media state."""

    type: SignalType
    data: Annotated[str, Field(max_length=100_000)]


class CallSignal(ResponseSchema):
    call_id: UUID
    type: SignalType
    data: str


class CallResponse(ResponseSchema):
    id: UUID
    room_name: str
    conversation_id: UUID
    caller_id: UUID
    callee_id: UUID
    status: CallStatus
    end_reason: CallEndReason | None
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    duration_sec: int | None


class CurrentCallResponse(ResponseSchema):
    call: CallResponse | None


class IceServer(ResponseSchema):
    urls: list[str]
    username: str
    credential: str


class IceServersResponse(ResponseSchema):
    ice_servers: list[IceServer]
