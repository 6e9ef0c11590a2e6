from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses import student_service
from darsxona.courses.schemas import StudentCoursePage, StudentCourseResponse

blueprint = create_blueprint("student_courses", Role.STUDENT)


@blueprint.get("/student/courses", responses={200: StudentCoursePage})
def list_courses(query: PageQuery) -> StudentCoursePage:
    """List the student's active and archived courses, newest first."""
    return student_service.list_student_courses(get_account().id, query)


@blueprint.get("/student/courses/<uuid:id>", responses={200: StudentCourseResponse})
def get_course(path: IdPath) -> StudentCourseResponse:
    return student_service.get_student_course_details(get_account().id, path.id)
