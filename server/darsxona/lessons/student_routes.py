from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses.access import build_student_filter, get_student_course
from darsxona.lessons.queries import fetch_lesson, fetch_plan
from darsxona.lessons.schemas import LessonPage, LessonResponse

blueprint = create_blueprint("student_lessons", Role.STUDENT)


@blueprint.get("/student/courses/<uuid:id>/lessons", responses={200: LessonPage})
def list_lessons(path: IdPath, query: PageQuery) -> LessonPage:
    """List the course's plan in order."""
    return fetch_plan(get_student_course(get_account().id, path.id), query)


@blueprint.get("/student/lessons/<uuid:id>", responses={200: LessonResponse})
def get_lesson(path: IdPath) -> LessonResponse:
    return fetch_lesson(path.id, build_student_filter(get_account().id))
