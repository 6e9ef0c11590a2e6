"""Who may read a conversation, and who may write in it."""

from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, Select, and_, bindparam, or_, select

from darsxona.chat.models import Conversation
from darsxona.courses.models import Course, CourseStatus
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db

# Joins an enrollment that permits chat and calls to its course.
IS_ACTIVE_ENROLLMENT = and_(
    Enrollment.course_id == Course.id,
    Enrollment.state == EnrollmentState.ACTIVE,
    Course.status == CourseStatus.ACTIVE,
)


def select_shared_courses(
    teacher_id: ColumnExpressionArgument[UUID],
    student_id: ColumnExpressionArgument[UUID],
) -> Select[UUID, str]:
    return (
        select(Course.id, Course.title)
        .join(Enrollment, IS_ACTIVE_ENROLLMENT)
        .where(Course.teacher_id == teacher_id, Enrollment.student_id == student_id)
    )


def build_participant_filter(
    account_id: UUID | ColumnExpressionArgument[UUID],
) -> ColumnElement[bool]:
    return or_(Conversation.teacher_id == account_id, Conversation.student_id == account_id)


# These statements run for every message, so they are built once.
CONVERSATION_LOOKUP = select(Conversation).where(
    Conversation.id == bindparam("conversation"), build_participant_filter(bindparam("account"))
)
CONVERSATION_LOCK = CONVERSATION_LOOKUP.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
SHARED_COURSE_LOOKUP = select_shared_courses(bindparam("teacher"), bindparam("student")).limit(1)


def get_own_conversation(
    account_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    parameters = {"conversation": conversation_id, "account": account_id}
    conversation = db.session.scalar(CONVERSATION_LOCK if lock else CONVERSATION_LOOKUP, parameters)
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


def has_active_enrollment(teacher_id: UUID, student_id: UUID) -> bool:
    parameters = {"teacher": teacher_id, "student": student_id}
    return db.session.scalar(SHARED_COURSE_LOOKUP, parameters) is not None


def require_active_enrollment(conversation: Conversation) -> None:
    if not has_active_enrollment(conversation.teacher_id, conversation.student_id):
        message = f"The student of conversation {conversation.id} has no active enrollment."
        raise ConflictError("conversation_read_only", message)
