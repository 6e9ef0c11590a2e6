from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from darsxona.api.pagination import Page, PageQuery
from darsxona.api.schemas import NonNegativeInt32, RequestSchema, ResponseSchema, Text
from darsxona.chat.models import CallOutcome, MessageKind
from darsxona.media.schemas import MediaResponse
from darsxona.media.urls import MediaUrl

MAX_TEXT_LENGTH = 4000
MAX_VOICE_DURATION_SEC = 300

Waveform = Annotated[list[Annotated[int, Field(ge=0, le=100)]], Field(max_length=100)]


class MessageSendRequest(RequestSchema):
    """`text` needs `text`; `file` needs `mediaId`; `voice` needs `mediaId` and `durationSec`."""

    id: UUID
    conversation_id: UUID
    kind: Literal["text", "voice", "file"]
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] | None = None
    media_id: UUID | None = None
    duration_sec: Annotated[int, Field(ge=1, le=MAX_VOICE_DURATION_SEC)] | None = None
    waveform: Waveform | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.kind == "text" and (not self.text or self.media_id):
            raise ValueError("kind text requires a non-empty text and no mediaId")
        if self.kind != "text" and not self.media_id:
            raise ValueError(f"kind {self.kind} requires mediaId")
        if (self.kind == "voice") != (self.duration_sec is not None):
            raise ValueError("durationSec is required for kind voice and invalid for other kinds")
        return self


class MessageResponse(ResponseSchema):
    """The server returns committed messages only, so `state` is always `sent`."""

    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    kind: MessageKind
    text: str | None
    media_url: MediaUrl | None = Field(validation_alias="media_id")
    media: MediaResponse | None
    duration_sec: int | None
    waveform: list[int] | None
    call_outcome: CallOutcome | None
    sent_at: datetime
    state: Literal["sent"] = "sent"


class MessageQuery(PageQuery):
    limit: Annotated[int, Field(ge=1, le=500)] = 50
    before_sequence: NonNegativeInt32 | None = None
    after_sequence: NonNegativeInt32 | None = None


class MessagePage(Page[MessageResponse]):
    pass


class ChatPeer(ResponseSchema):
    id: UUID
    full_name: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar_media_id")


class ChatContact(ChatPeer):
    course_titles: list[str]


class ChatContactPage(Page[ChatContact]):
    pass


class ConversationRequest(RequestSchema):
    """A teacher sends `studentId`. A student sends `teacherId` or `courseId`."""

    student_id: UUID | None = None
    teacher_id: UUID | None = None
    course_id: UUID | None = None


class ConversationResponse(ResponseSchema):
    """`courseId` is the newest course with an active enrollment, or null if `isReadOnly`."""

    id: UUID
    course_id: UUID | None
    course_title: str | None
    is_read_only: bool
    peer_student_id: UUID
    peer: ChatPeer
    last_message: MessageResponse | None
    last_message_at: datetime
    unread: int
    read_sequence: int
    peer_read_sequence: int


class ConversationPage(Page[ConversationResponse]):
    pass


class ConversationReadRequest(RequestSchema):
    conversation_id: UUID
    sequence: NonNegativeInt32


class ConversationReadState(ResponseSchema):
    """`readerId` has read every message up to and including `sequence`."""

    conversation_id: UUID
    reader_id: UUID
    sequence: int
