"""Socket events that chat clients send."""

from darsxona.chat.messages import mark_conversation_read, send_message
from darsxona.chat.schemas import (
    ConversationReadRequest,
    ConversationReadState,
    MessageResponse,
    MessageSendRequest,
)
from darsxona.realtime.registry import register_client_event

register_client_event("message:send", MessageSendRequest, MessageResponse)(send_message)
register_client_event("conversation:read", ConversationReadRequest, ConversationReadState)(
    mark_conversation_read
)
