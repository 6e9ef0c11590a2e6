from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses import service
from darsxona.courses.schemas import (
    CourseCreateRequest,
    CoursePage,
    CourseRequest,
    CourseResponse,
)

blueprint = create_blueprint("courses", Role.TEACHER)


@blueprint.get("/courses", responses={200: CoursePage})
def list_courses(query: PageQuery) -> CoursePage:
    """List the teacher's courses, newest first."""
    return service.list_courses(get_account().id, query)


@blueprint.post("/courses", responses={201: CourseResponse})
def create_course(body: CourseCreateRequest) -> tuple[CourseResponse, int]:
    return service.create_course(get_account().id, body), 201


@blueprint.get("/courses/<uuid:id>", responses={200: CourseResponse})
def get_course(path: IdPath) -> CourseResponse:
    return service.get_course(get_account().id, path.id)


@blueprint.put("/courses/<uuid:id>", responses={200: CourseResponse})
def update_course(path: IdPath, body: CourseRequest) -> CourseResponse:
    return service.update_course(get_account().id, path.id, body)


@blueprint.delete("/courses/<uuid:id>", responses={204: None})
def delete_course(path: IdPath) -> None:
    """Remove the course from the teacher's list. Its students keep read-only access."""
    service.archive_course(get_account().id, path.id)
