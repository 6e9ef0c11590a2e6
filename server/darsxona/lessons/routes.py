from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.courses.access import get_teacher_course
from darsxona.lessons import service
from darsxona.lessons.queries import fetch_plan
from darsxona.lessons.schemas import (
    LessonCreateRequest,
    LessonDuplicateRequest,
    LessonOrderRequest,
    LessonPage,
    LessonResponse,
    LessonUpdateRequest,
)

blueprint = create_blueprint("lessons", Role.TEACHER)


@blueprint.get("/courses/<uuid:id>/lessons", responses={200: LessonPage})
def list_lessons(path: IdPath, query: PageQuery) -> LessonPage:
    """List the course's plan in order."""
    return fetch_plan(get_teacher_course(get_account().id, path.id), query)


@blueprint.post("/courses/<uuid:id>/lessons", responses={201: LessonResponse})
def create_lesson(path: IdPath, body: LessonCreateRequest) -> tuple[LessonResponse, int]:
    """Append a lesson to the plan. An `id` that exists with other content gives 409."""
    return service.create_lesson(get_account().id, path.id, body), 201


@blueprint.put("/courses/<uuid:id>/lesson-order", responses={204: None})
def reorder_lessons(path: IdPath, body: LessonOrderRequest) -> None:
    """Apply an order atomically. A stale list gives 409 `stale_lesson_order`."""
    service.reorder_lessons(get_account().id, path.id, body)


@blueprint.get("/lessons/<uuid:id>", responses={200: LessonResponse})
def get_lesson(path: IdPath) -> LessonResponse:
    return service.get_lesson(get_account().id, path.id)


@blueprint.put("/lessons/<uuid:id>", responses={200: LessonResponse})
def update_lesson(path: IdPath, body: LessonUpdateRequest) -> LessonResponse:
    """Save an edit. An outdated `version` gives 409 `lesson_conflict`."""
    return service.update_lesson(get_account().id, path.id, body)


@blueprint.post("/lessons/<uuid:id>/duplicate", responses={201: LessonResponse})
def duplicate_lesson(path: IdPath, body: LessonDuplicateRequest) -> tuple[LessonResponse, int]:
    """Append an undated copy to the plan of `courseId`. `copyId` makes a retry idempotent."""
    return service.duplicate_lesson(get_account().id, path.id, body), 201


@blueprint.delete("/lessons/<uuid:id>", responses={204: None})
def delete_lesson(path: IdPath) -> None:
    """Delete the lesson and its materials."""
    service.delete_lesson(get_account().id, path.id)
