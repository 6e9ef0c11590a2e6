from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses.schemas import CourseResponse
from darsxona.courses.service import get_course
from darsxona.enrollments import invited_contacts, service
from darsxona.enrollments.models import EnrollmentState
from darsxona.enrollments.schemas import (
    EnrollmentPage,
    EnrollmentPath,
    EnrollmentQuery,
    InviteContactsRequest,
    InvitedContactPage,
)

blueprint = create_blueprint("enrollments", Role.TEACHER)


@blueprint.get("/courses/<uuid:id>/students", responses={200: EnrollmentPage})
def list_students(path: IdPath, query: EnrollmentQuery) -> EnrollmentPage:
    """List the course's students by name, removed ones included unless `state` is given."""
    return service.list_enrollments(get_account().id, path.id, query)


@blueprint.delete("/courses/<uuid:id>/students/<uuid:studentId>", responses={204: None})
def remove_student(path: EnrollmentPath) -> None:
    """End the student's access. Their submissions are kept, and the code no longer admits them."""
    service.set_enrollment_state(
        get_account().id, path.id, path.student_id, EnrollmentState.REMOVED
    )


@blueprint.post("/courses/<uuid:id>/students/<uuid:studentId>/restore", responses={204: None})
def restore_student(path: EnrollmentPath) -> None:
    service.set_enrollment_state(get_account().id, path.id, path.student_id, EnrollmentState.ACTIVE)


@blueprint.post("/courses/<uuid:id>/invite-code", responses={200: CourseResponse})
def regenerate_invite_code(path: IdPath) -> CourseResponse:
    """Replace the invite code, which voids the old one."""
    service.regenerate_invite_code(get_account().id, path.id)
    return get_course(get_account().id, path.id)


@blueprint.get("/courses/<uuid:id>/invited-contacts", responses={200: InvitedContactPage})
def list_invited_contacts(path: IdPath, query: PageQuery) -> InvitedContactPage:
    return invited_contacts.list_invited_contacts(get_account().id, path.id, query)


@blueprint.post("/courses/<uuid:id>/invited-contacts", responses={204: None})
def invite_contacts(path: IdPath, body: InviteContactsRequest) -> None:
    """Record whom the teacher sent the code to. The server sends them nothing."""
    invited_contacts.invite_contacts(get_account().id, path.id, body)


@blueprint.delete("/invited-contacts/<uuid:id>", responses={204: None})
def delete_invited_contact(path: IdPath) -> None:
    invited_contacts.delete_invited_contact(get_account().id, path.id)
