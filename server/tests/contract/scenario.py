"""One teacher's account with a row of every kind, for tests that cover the whole API."""

from types import SimpleNamespace
from urllib.parse import urlsplit
from uuid import uuid4

from darsxona.calls.models import Call, CallStatus
from darsxona.chat.models import Message, MessageKind
from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTestStatus
from darsxona.enrollments.models import InvitedContact
from darsxona.extensions import db
from darsxona.institutions.logo_storage import hash_logo, store_logo
from darsxona.institutions.models import Institution
from darsxona.invites.models import InviteTemplate
from darsxona.materials.models import Material, MaterialKind
from darsxona.media.models import MediaKind, MediaState
from darsxona.media.storage import get_media_path
from darsxona.media.urls import build_media_url
from darsxona.notifications.models import Notification, NotificationKind
from darsxona.submissions.models import Attempt
from darsxona.support.models import SupportTicket
from tests.chat.factories import create_conversation
from tests.factories import (
    create_course,
    create_course_test,
    create_lesson,
    create_media,
    create_student,
    create_submission,
    create_teacher,
    save_row,
)

LOGO_CONTENT = b"logo"


def create_material(lesson, media):
    values = {"kind": MaterialKind.FILE, "title": "Darslik", "media_id": media.id}
    return save_row(Material(course_id=lesson.course_id, lesson_id=lesson.id, **values))


def create_message(conversation, media):
    conversation.last_sequence += 1
    message = Message(
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=media.owner_id,
        kind=MessageKind.FILE,
        media_id=media.id,
        sent_at=get_current_time(),
    )
    return save_row(message)


def create_invited_contact(course, phone="+998901234567"):
    return save_row(InvitedContact(course_id=course.id, name="Aziz", phone=phone))


def create_template(teacher):
    values = {"name": "Taklif", "body": "Kod: {code}", "is_promo": False}
    return save_row(InviteTemplate(teacher_id=teacher.id, **values))


def create_notification(teacher):
    parameters = dict.fromkeys(["title_uz", "body_uz", "title_ru", "body_ru"], "Darsxona")
    values = {"kind": NotificationKind.BROADCAST, "subject_id": uuid4(), "parameters": parameters}
    return save_row(Notification(teacher_id=teacher.id, **values))


def create_institution():
    return save_row(Institution(name=f"Maktab {uuid4().hex}"))


def create_ticket(teacher):
    texts = ["subject", "text", "device_model", "operating_system", "app_version"]
    return save_row(SupportTicket(teacher_id=teacher.id, **dict.fromkeys(texts, "Savol")))


def create_call(conversation, status):
    """Create a call from the teacher. It has no deadline, so it does not make either side busy."""
    call = Call(
        conversation_id=conversation.id,
        caller_id=conversation.teacher_id,
        callee_id=conversation.student_id,
        status=status,
    )
    return save_row(call)


def create_stored_document(owner):
    media = create_media(owner, kind=MediaKind.DOCUMENT, content_type="text/plain", size_bytes=5)
    get_media_path(media).parent.mkdir(exist_ok=True)
    get_media_path(media).write_text("Salom")
    return media


def create_scenario():
    """Return the rows by name. `student` has a submission, an attempt and the conversation."""
    rows = SimpleNamespace()
    rows.teacher = teacher = create_teacher()
    rows.course = course = create_course(teacher)
    rows.student = student = create_student(course)
    rows.classmate = create_student(course)
    rows.image = create_media(teacher)
    rows.student_image = create_media(student)
    rows.document = create_stored_document(teacher)
    rows.upload = create_media(teacher, state=MediaState.UPLOADING)
    rows.lesson = create_lesson(course)
    rows.material = create_material(rows.lesson, rows.document)
    rows.draft_test = create_course_test(course, status=CourseTestStatus.DRAFT)
    rows.open_test = create_course_test(course, locked_at=get_current_time())
    rows.question = rows.open_test.questions[0]
    db.session.add_all(
        Attempt(test_id=rows.open_test.id, student_id=member.id)
        for member in (student, rows.classmate)
    )
    rows.submitted_test = create_course_test(course, locked_at=get_current_time())
    rows.submission = create_submission(rows.submitted_test, student)
    rows.conversation = create_conversation(teacher, student)
    rows.message = create_message(rows.conversation, rows.document)
    rows.ended_call = create_call(rows.conversation, CallStatus.ENDED)
    rows.active_call = create_call(rows.conversation, CallStatus.ACTIVE)
    rows.contact = create_invited_contact(course)
    rows.template = create_template(teacher)
    rows.notification = create_notification(teacher)
    rows.ticket = create_ticket(teacher)
    return rows


def list_row_ids(scenario):
    return {name: str(row.id) for name, row in vars(scenario).items()}


def create_placeholders(scenario):
    """Return the value of each `$name` in an operation, and store the logo that one names."""
    store_logo(LOGO_CONTENT)
    return list_row_ids(scenario) | {
        "invite_code": scenario.course.invite_code,
        "logo": hash_logo(LOGO_CONTENT),
        "signed_query": urlsplit(build_media_url(scenario.document.id)).query,
    }
