"""The event behind the app's `PushGateway`."""

from typing import Literal

from darsxona.api.schemas import ResponseSchema
from darsxona.realtime.registry import ServerEvent


class PushMessage(ResponseSchema):
    """`title` and `body` are in the recipient's language. `data` identifies the subject."""

    type: Literal["message", "reminder", "submission", "system", "call"]
    title: str
    body: str
    data: dict[str, str]


push_event = ServerEvent("push", PushMessage)
