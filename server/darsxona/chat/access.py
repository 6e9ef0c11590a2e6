"""Who may read a conversation, and who may write in it."""

from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, Select, and_, or_, select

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
    teacher_id: UUID | ColumnExpressionArgument[UUID],
    student_id: UUID | ColumnExpressionArgument[UUID],
) -> Select[UUID, str]:
    return (
        select(Course.id, Course.title)
        .join(Enrollment, IS_ACTIVE_ENROLLMENT)
        .where(Course.teacher_id == teacher_id, Enrollment.student_id == student_id)
    )


def build_participant_filter(account_id: UUID) -> ColumnElement[bool]:
    return or_(Conversation.teacher_id == account_id, Conversation.student_id == account_id)


def get_own_conversation(
    account_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    statement = select(Conversation).where(
        Conversation.id == conversation_id, build_participant_filter(account_id)
    )
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    conversation = db.session.scalar(statement)
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


def require_active_enrollment(conversation: Conversation) -> None:
    shared_courses = select_shared_courses(conversation.teacher_id, conversation.student_id)
    if db.session.scalar(shared_courses.limit(1)) is None:
        message = f"The student of conversation {conversation.id} has no active enrollment."
        raise ConflictError("conversation_read_only", message)
