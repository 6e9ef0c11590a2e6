from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from darsxona.api.pagination import Page, PageQuery
from darsxona.api.schemas import IdPath, RequestSchema, ResponseSchema, Text
from darsxona.auth.contacts import Phone
from darsxona.enrollments.models import EnrollmentState
from darsxona.students.schemas import StudentSummary


class EnrollmentPath(IdPath, RequestSchema):
    student_id: UUID


class EnrollmentQuery(PageQuery):
    state: EnrollmentState | None = None


class JoinRequest(RequestSchema):
    """Case, spaces and hyphens in `code` are ignored."""

    code: Annotated[Text, Field(min_length=1, max_length=100)]


class EnrollmentResponse(ResponseSchema):
    course_id: UUID
    student_id: UUID
    student: StudentSummary
    state: EnrollmentState
    joined_at: datetime


class EnrollmentPage(Page[EnrollmentResponse]):
    pass


class EnrollmentChange(ResponseSchema):
    course_id: UUID
    student_id: UUID
    state: EnrollmentState


class InvitedContactRequest(RequestSchema):
    name: Annotated[Text, Field(max_length=200)]
    phone: Phone


class InviteContactsRequest(RequestSchema):
    contacts: Annotated[list[InvitedContactRequest], Field(min_length=1, max_length=500)]


class InvitedContactResponse(ResponseSchema):
    id: UUID
    name: str
    phone: str
    invited_at: datetime


class InvitedContactPage(Page[InvitedContactResponse]):
    pass
