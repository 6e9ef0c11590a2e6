"""Sending, listing and reading messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from darsxona.api.pagination import fetch_page
from darsxona.auth.models import Role
from darsxona.auth.sessions import Account
from darsxona.chat.access import get_own_conversation, require_active_enrollment
from darsxona.chat.models import UNREAD_CALL_OUTCOMES, Conversation, Message, MessageKind
from darsxona.chat.schemas import (
    ConversationReadRequest,
    ConversationReadState,
    MessagePage,
    MessageQuery,
    MessageResponse,
    MessageSendRequest,
)
from darsxona.clock import get_current_time
from darsxona.errors import ApiError, ConflictError
from darsxona.extensions import db
from darsxona.media.access import get_owned_media
from darsxona.media.models import Media, MediaKind
from darsxona.notifications.recording import record_message_notification
from darsxona.notifications.service import mark_subject_read
from darsxona.notifications.storage import push_notifications
from darsxona.realtime.registry import ServerEvent

message_new_event = ServerEvent("message:new", MessageResponse)
message_state_event = ServerEvent("message:state", MessageResponse)
conversation_read_event = ServerEvent("conversation:read", ConversationReadState)

MESSAGE_INSERT = insert(Message).on_conflict_do_nothing(index_elements=["id"]).returning(Message)
STORED_MESSAGE_LOOKUP = select(Message).filter_by(
    id=bindparam("message"),
    conversation_id=bindparam("conversation"),
    sender_id=bindparam("sender"),
)
MEDIA = aliased(Media, name="media")
MESSAGE_LIST = select(*Message.__table__.columns, MEDIA).outerjoin(
    MEDIA, MEDIA.id == Message.media_id
)


def append_message(conversation: Conversation, message_id: UUID, **values: Any) -> Message:
    """Add the next message to the current transaction, which must hold the lock on `conversation`.

    The lock makes sequence order equal to commit order.
    """
    values.update(
        id=message_id,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence + 1,
        sent_at=get_current_time(),
    )
    message = db.session.scalar(MESSAGE_INSERT, values)
    if message is None:
        raise ConflictError("id_conflict", f"Message ID {message_id} is already in use.")
    conversation.last_sequence = message.sequence
    conversation.last_message_at = message.sent_at
    return message


def commit_message(conversation: Conversation, message: Message) -> MessageResponse:
    """Commit an appended message together with the teacher's notification, then deliver both."""
    response = MessageResponse.model_validate(message)
    is_unread = message.call_outcome in (None, *UNREAD_CALL_OUTCOMES)
    notifications = []
    if is_unread and message.sender_id == conversation.student_id:
        notifications = record_message_notification(
            conversation.teacher_id,
            conversation.student_id,
            conversation.id,
            message.kind,
            message.text,
        )
    db.session.commit()
    message_new_event.publish(conversation.get_peer_id(message.sender_id), response)
    # The caller's client did not create a call's log line, so it is new to both sides.
    sender_event = message_new_event if message.kind is MessageKind.CALL else message_state_event
    sender_event.publish(message.sender_id, response)
    push_notifications(notifications)
    return response


def append_sent_message(
    account: Account, conversation: Conversation, body: MessageSendRequest
) -> Message:
    require_active_enrollment(conversation)
    if body.media_id:
        media_kind = MediaKind.AUDIO if body.kind == "voice" else None
        get_owned_media(account.id, body.media_id, media_kind)
    return append_message(
        conversation,
        body.id,
        sender_id=account.id,
        kind=MessageKind(body.kind),
        text=body.text or None,
        media_id=body.media_id,
        duration_sec=body.duration_sec,
        waveform=body.waveform,
    )


def send_message(account: Account, body: MessageSendRequest) -> MessageResponse:
    """Commit and deliver a message. A repeated `body.id` returns the stored message."""
    conversation = get_own_conversation(account.id, body.conversation_id, lock=True)
    try:
        message = append_sent_message(account, conversation, body)
    except ApiError:
        # A retry always fails above, so a first attempt saves this query.
        stored_message = db.session.scalar(
            STORED_MESSAGE_LOOKUP,
            {"message": body.id, "conversation": conversation.id, "sender": account.id},
        )
        if stored_message is None:
            raise
        return MessageResponse.model_validate(stored_message)
    return commit_message(conversation, message)


def list_messages(account_id: UUID, conversation_id: UUID, query: MessageQuery) -> MessagePage:
    get_own_conversation(account_id, conversation_id)
    statement = MESSAGE_LIST.where(Message.conversation_id == conversation_id)
    if query.before_sequence is not None:
        statement = statement.where(Message.sequence < query.before_sequence)
    if query.after_sequence is not None:
        statement = statement.where(Message.sequence > query.after_sequence)
    descending = query.after_sequence is None
    rows, cursor = fetch_page(statement, [Message.sequence], query, descending=descending)
    return MessagePage.model_validate(
        {"items": [row._asdict() for row in rows], "next_cursor": cursor}
    )


def mark_conversation_read(
    account: Account, body: ConversationReadRequest
) -> ConversationReadState:
    """Advance the read sequence of `account`. It never decreases or exceeds the last sequence."""
    conversation = get_own_conversation(account.id, body.conversation_id, lock=True)
    attribute = f"{account.role}_read_sequence"
    sequence = max(getattr(conversation, attribute), min(body.sequence, conversation.last_sequence))
    setattr(conversation, attribute, sequence)
    db.session.commit()
    state = ConversationReadState(
        conversation_id=conversation.id, reader_id=account.id, sequence=sequence
    )
    for account_id in (conversation.teacher_id, conversation.student_id):
        conversation_read_event.publish(account_id, state)
    if account.role is Role.TEACHER and sequence == conversation.last_sequence:
        mark_subject_read(account.id, conversation.id)
    return state
