from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses.schemas import StudentCourseResponse
from darsxona.courses.student_service import get_student_course_details
from darsxona.enrollments import service
from darsxona.enrollments.schemas import JoinRequest
from darsxona.invites.guess_limits import (
    ADDRESS_GUESS_LIMIT,
    STUDENT_GUESS_LIMIT,
    limit_wrong_codes,
)

blueprint = create_blueprint("student_enrollments", Role.STUDENT)


@blueprint.post("/student/enrollments", responses={201: StudentCourseResponse})
def join_course(body: JoinRequest) -> tuple[StudentCourseResponse, int]:
    """Join the course of an invite code.

    An unknown or void code gives 404 `invite_code_invalid`, and a removed student gets 409
    `enrollment_removed`.
    """
    student_id = get_account().id
    with (
        limit_wrong_codes(STUDENT_GUESS_LIMIT, lambda: str(student_id)),
        limit_wrong_codes(ADDRESS_GUESS_LIMIT),
    ):
        course_id = service.join_course(student_id, body.code)
    return get_student_course_details(student_id, course_id), 201
