"""Membership of courses."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from darsxona.api.pagination import fetch_page
from darsxona.courses.access import get_teacher_course
from darsxona.courses.invite_codes import generate_invite_code, normalize_invite_code
from darsxona.courses.models import Course, CourseStatus
from darsxona.enrollments.events import enrollment_changed_event
from darsxona.enrollments.models import Enrollment, EnrollmentState, InvitedContact
from darsxona.enrollments.schemas import EnrollmentChange, EnrollmentPage, EnrollmentQuery
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db
from darsxona.students.models import Student


def find_joinable_course(code: str) -> Course | None:
    statement = select(Course).filter_by(
        invite_code=normalize_invite_code(code), status=CourseStatus.ACTIVE
    )
    return db.session.scalar(statement)


def regenerate_invite_code(teacher_id: UUID, course_id: UUID) -> None:
    get_teacher_course(teacher_id, course_id).invite_code = generate_invite_code()
    db.session.commit()


def commit_state_change(course: Course, student_id: UUID, state: EnrollmentState) -> None:
    if state is EnrollmentState.ACTIVE:
        phone = select(Student.phone).filter_by(id=student_id).scalar_subquery()
        db.session.execute(delete(InvitedContact).filter_by(course_id=course.id, phone=phone))
    db.session.commit()
    change = EnrollmentChange(course_id=course.id, student_id=student_id, state=state)
    for account_id in (course.teacher_id, student_id):
        enrollment_changed_event.publish(account_id, change)


def join_course(student_id: UUID, code: str) -> UUID:
    """Enroll the student and return the course's ID. Joining twice changes nothing."""
    course = find_joinable_course(code)
    if course is None:
        raise NotFoundError("Course", "with this invite code", "invite_code_invalid")
    statement = (
        insert(Enrollment)
        .values(course_id=course.id, student_id=student_id)
        .on_conflict_do_update(
            index_elements=["course_id", "student_id"],
            set_={"state": EnrollmentState.ACTIVE},
            where=Enrollment.state != EnrollmentState.REMOVED,
        )
        .returning(Enrollment.course_id)
    )
    if db.session.scalar(statement) is None:
        message = f"The student was removed from course {course.id}; only its teacher can restore."
        raise ConflictError("enrollment_removed", message)
    commit_state_change(course, student_id, EnrollmentState.ACTIVE)
    return course.id


def set_enrollment_state(
    teacher_id: UUID, course_id: UUID, student_id: UUID, state: EnrollmentState
) -> None:
    course = get_teacher_course(teacher_id, course_id)
    statement = (
        update(Enrollment)
        .filter_by(course_id=course_id, student_id=student_id)
        .values(state=state)
        .returning(Enrollment.student_id)
    )
    if db.session.scalar(statement) is None:
        raise NotFoundError("Student", student_id)
    commit_state_change(course, student_id, state)


def list_enrollments(teacher_id: UUID, course_id: UUID, query: EnrollmentQuery) -> EnrollmentPage:
    get_teacher_course(teacher_id, course_id)
    statement = select(
        Student.id,
        Student.full_name,
        Student.avatar_media_id,
        Enrollment.state,
        Enrollment.joined_at,
    ).where(Enrollment.student_id == Student.id, Enrollment.course_id == course_id)
    if query.state:
        statement = statement.where(Enrollment.state == query.state)
    rows, next_cursor = fetch_page(statement, [Student.full_name, Student.id], query)
    items = (
        {
            "course_id": course_id,
            "student_id": student_id,
            "student": {"id": student_id, "full_name": name, "avatar_media_id": avatar_media_id},
            "state": state,
            "joined_at": joined_at,
        }
        for student_id, name, avatar_media_id, state, joined_at, *_ in rows
    )
    return EnrollmentPage.model_validate({"items": items, "next_cursor": next_cursor})
