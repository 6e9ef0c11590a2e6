from uuid import uuid4

from darsxona.chat.models import Conversation
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.extensions import db
from tests.clients import emit_event
from tests.factories import save_row


def create_conversation(teacher, student):
    return save_row(Conversation(teacher_id=teacher.id, student_id=student.id))


def remove_student(course, student):
    db.session.get_one(Enrollment, (course.id, student.id)).state = EnrollmentState.REMOVED
    db.session.commit()


def build_message(conversation, **values):
    defaults = {"id": str(uuid4()), "kind": "text", "text": "Salom"}
    return {"conversationId": str(conversation.id)} | defaults | values


def send_message(socket, conversation, **values):
    return emit_event(socket, "message:send", build_message(conversation, **values))


def list_messages(client, conversation, **query):
    return client.get(f"/conversations/{conversation.id}/messages", query_string=query).json
