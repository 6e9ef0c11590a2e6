"""Starting and listing conversations."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import aliased, joinedload

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.auth.models import Role
from darsxona.auth.sessions import Account
from darsxona.chat.access import IS_ACTIVE_ENROLLMENT, has_active_enrollment, select_shared_courses
from darsxona.chat.models import UNREAD_CALL_OUTCOMES, Conversation, Message
from darsxona.chat.schemas import (
    ChatContactPage,
    ChatPeer,
    ConversationPage,
    ConversationRequest,
    ConversationResponse,
)
from darsxona.courses.access import get_student_course
from darsxona.courses.models import Course
from darsxona.enrollments.models import Enrollment
from darsxona.errors import InvalidInputError, NotFoundError
from darsxona.extensions import db
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher


@cache
def select_conversations(role: Role) -> Select[*tuple[Any, ...]]:
    """Select what a response needs of each conversation of the bound parameter `account`."""
    sides = [
        (Conversation.teacher_id, Conversation.teacher_read_sequence),
        (Conversation.student_id, Conversation.student_read_sequence),
    ]
    is_teacher = role is Role.TEACHER
    (own_id, read_sequence), (peer_id, peer_read_sequence) = sides if is_teacher else sides[::-1]
    peer = Teacher if role is Role.STUDENT else Student
    course = (
        select_shared_courses(Conversation.teacher_id, Conversation.student_id)
        .order_by(Course.created_at.desc(), Course.id)
        .limit(1)
        .lateral()
    )
    unread = select(func.count()).where(
        Message.conversation_id == Conversation.id,
        Message.sequence > read_sequence,
        Message.sender_id != own_id,
        or_(Message.call_outcome.is_(None), Message.call_outcome.in_(UNREAD_CALL_OUTCOMES)),
    )
    last_message = aliased(Message, name="last_message")
    return (
        select(
            Conversation.id,
            Conversation.student_id.label("peer_student_id"),
            Conversation.last_message_at,
            read_sequence.label("read_sequence"),
            peer_read_sequence.label("peer_read_sequence"),
            course.c.id.label("course_id"),
            course.c.title.label("course_title"),
            unread.scalar_subquery().label("unread"),
            last_message,
        )
        .add_columns(peer.id.label("peer_id"), peer.full_name, peer.avatar_media_id)
        .select_from(Conversation)
        .join(peer, peer.id == peer_id)
        .outerjoin(course, true())
        .outerjoin(
            last_message,
            and_(
                last_message.conversation_id == Conversation.id,
                last_message.sequence == Conversation.last_sequence,
            ),
        )
        .options(joinedload(last_message.media))
        .where(own_id == bindparam("account"))
    )


def build_conversation_response(row: Row[*tuple[Any, ...]]) -> ConversationResponse:
    values = row._asdict()
    peer = ChatPeer.model_validate(values | {"id": row.peer_id})
    return ConversationResponse.model_validate(
        values | {"peer": peer, "is_read_only": row.course_id is None}
    )


def list_conversations(account: Account, query: PageQuery) -> ConversationPage:
    sort_columns = [Conversation.last_message_at, Conversation.id]
    statement = select_conversations(account.role).params(account=account.id)
    rows, cursor = fetch_page(statement, sort_columns, query, descending=True)
    items = [build_conversation_response(row) for row in rows]
    return ConversationPage(items=items, next_cursor=cursor)


def get_conversation(account: Account, conversation_id: UUID) -> ConversationResponse:
    statement = select_conversations(account.role).where(Conversation.id == conversation_id)
    row = db.session.execute(statement, {"account": account.id}).first()
    if row is None:
        raise NotFoundError("Conversation", conversation_id)
    return build_conversation_response(row)


def resolve_participants(account: Account, body: ConversationRequest) -> tuple[UUID, UUID]:
    """Return the teacher ID and the student ID that `body` refers to."""
    if account.role is Role.TEACHER and body.student_id:
        return account.id, body.student_id
    if account.role is Role.STUDENT and body.teacher_id:
        return body.teacher_id, account.id
    if account.role is Role.STUDENT and body.course_id:
        return get_student_course(account.id, body.course_id).teacher_id, account.id
    field_name = "studentId" if account.role is Role.TEACHER else "teacherId"
    raise InvalidInputError(
        "validation_failed", f"{field_name} is required.", fields={field_name: "missing"}
    )


def start_conversation(account: Account, body: ConversationRequest) -> ConversationResponse:
    teacher_id, student_id = resolve_participants(account, body)
    participants = {"teacher_id": teacher_id, "student_id": student_id}
    if has_active_enrollment(teacher_id, student_id):
        db.session.execute(insert(Conversation).values(participants).on_conflict_do_nothing())
        db.session.commit()
    conversation_id = db.session.scalar(select(Conversation.id).filter_by(**participants))
    if conversation_id is None:
        raise NotFoundError("Active enrollment of student", student_id)
    return get_conversation(account, conversation_id)


def list_contacts(teacher_id: UUID, query: PageQuery) -> ChatContactPage:
    course_titles = func.array_agg(aggregate_order_by(Course.title, Course.created_at.desc()))
    statement = (
        select(
            Student.id,
            Student.full_name,
            Student.avatar_media_id,
            course_titles.label("course_titles"),
        )
        .join(Enrollment, Enrollment.student_id == Student.id)
        .join(Course, IS_ACTIVE_ENROLLMENT)
        .where(Course.teacher_id == teacher_id)
        .group_by(Student.id)
    )
    rows, cursor = fetch_page(statement, [Student.full_name, Student.id], query)
    return ChatContactPage.model_validate({"items": rows, "next_cursor": cursor})
