"""The contacts that a teacher invited.

Nothing here reads student accounts, so no response reveals whether a phone number has one.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.courses.access import build_teacher_filter, get_teacher_course
from darsxona.courses.models import Course
from darsxona.enrollments.models import InvitedContact
from darsxona.enrollments.schemas import InviteContactsRequest, InvitedContactPage
from darsxona.errors import NotFoundError
from darsxona.extensions import db


def list_invited_contacts(
    teacher_id: UUID, course_id: UUID, query: PageQuery
) -> InvitedContactPage:
    get_teacher_course(teacher_id, course_id)
    statement = select(*InvitedContact.__table__.columns).filter_by(course_id=course_id)
    rows, next_cursor = fetch_page(statement, [InvitedContact.name, InvitedContact.id], query)
    return InvitedContactPage.model_validate({"items": rows, "next_cursor": next_cursor})


def invite_contacts(teacher_id: UUID, course_id: UUID, body: InviteContactsRequest) -> None:
    get_teacher_course(teacher_id, course_id, lock=True)
    names_by_phone = {contact.phone: contact.name for contact in body.contacts}
    statement = insert(InvitedContact)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["course_id", "phone"],
            set_={"name": statement.excluded.name, "invited_at": statement.excluded.invited_at},
        ),
        [
            {"course_id": course_id, "phone": phone, "name": name}
            for phone, name in names_by_phone.items()
        ],
    )
    db.session.commit()


def delete_invited_contact(teacher_id: UUID, contact_id: UUID) -> None:
    statement = delete(InvitedContact).where(
        InvitedContact.id == contact_id,
        InvitedContact.course_id.in_(select(Course.id).where(build_teacher_filter(teacher_id))),
    )
    if db.session.scalar(statement.returning(InvitedContact.id)) is None:
        raise NotFoundError("Invited contact", contact_id)
    db.session.commit()
