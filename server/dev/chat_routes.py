"""A development route that fills a conversation with a long history."""

from datetime import timedelta
from uuid import UUID

from flask import Blueprint, request
from sqlalchemy import insert

from darsxona.chat.models import Conversation, Message, MessageKind
from darsxona.clock import get_current_time
from darsxona.extensions import db

blueprint = Blueprint("dev_chat", __name__, url_prefix="/dev")


@blueprint.post("/conversations/<uuid:conversation_id>/history")
def generate_history(conversation_id: UUID) -> dict[str, int]:
    """Append `{count}` read messages, whose texts are `Xabar <sequence>`."""
    conversation = db.session.get_one(Conversation, conversation_id, with_for_update=True)
    last_sequence = conversation.last_sequence + int(request.get_json()["count"])
    now = get_current_time()
    rows = [
        {
            "conversation_id": conversation_id,
            "sequence": sequence,
            "sender_id": conversation.teacher_id if sequence % 3 else conversation.student_id,
            "kind": MessageKind.TEXT,
            "text": f"Xabar {sequence}",
            "sent_at": now - timedelta(minutes=10 * (last_sequence - sequence)),
        }
        for sequence in range(conversation.last_sequence + 1, last_sequence + 1)
    ]
    db.session.execute(insert(Message), rows)
    conversation.last_message_at = now
    conversation.last_sequence = last_sequence
    conversation.teacher_read_sequence = conversation.student_read_sequence = last_sequence
    db.session.commit()
    return {"lastSequence": last_sequence}
