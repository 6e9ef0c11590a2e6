from flask import request

from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.course_tests import queries, service
from darsxona.course_tests.schemas import (
    CourseTestCreateRequest,
    CourseTestDuplicateQuery,
    CourseTestPage,
    CourseTestRequest,
    CourseTestResponse,
)

MAX_TEST_BODY_BYTES = 16 * 1024 * 1024

blueprint = create_blueprint("tests", Role.TEACHER)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_TEST_BODY_BYTES


@blueprint.get("/courses/<uuid:id>/tests", responses={200: CourseTestPage})
def list_tests(path: IdPath, query: PageQuery) -> CourseTestPage:
    """List a course's tests, newest first."""
    return queries.list_tests(get_account().id, path.id, query)


@blueprint.post("/courses/<uuid:id>/tests", responses={201: CourseTestResponse})
def create_test(path: IdPath, body: CourseTestCreateRequest) -> tuple[CourseTestResponse, int]:
    """Create a draft."""
    return service.create_test(get_account().id, path.id, body), 201


@blueprint.get("/tests/<uuid:id>", responses={200: CourseTestResponse})
def get_test(path: IdPath) -> CourseTestResponse:
    return queries.get_test(get_account().id, path.id)


@blueprint.put("/tests/<uuid:id>", responses={200: CourseTestResponse})
def update_test(path: IdPath, body: CourseTestRequest) -> CourseTestResponse:
    """Change a test that has no attempt. A published test must remain complete."""
    return service.update_test(get_account().id, path.id, body)


@blueprint.delete("/tests/<uuid:id>", responses={204: None})
def delete_test(path: IdPath) -> None:
    """Delete a test that has no attempt."""
    service.delete_test(get_account().id, path.id)


@blueprint.post("/tests/<uuid:id>/publish", responses={200: CourseTestResponse})
def publish_test(path: IdPath) -> CourseTestResponse:
    """Publish a complete draft, or reopen a closed test that has no attempt."""
    return service.publish_test(get_account().id, path.id)


@blueprint.post("/tests/<uuid:id>/close", responses={200: CourseTestResponse})
def close_test(path: IdPath) -> CourseTestResponse:
    """Stop new attempts, and submit the open ones with their saved answers."""
    return service.close_test(get_account().id, path.id)


@blueprint.post("/tests/<uuid:id>/duplicate", responses={201: CourseTestResponse})
def duplicate_test(path: IdPath, query: CourseTestDuplicateQuery) -> tuple[CourseTestResponse, int]:
    """Copy a test into a new draft, in `courseId` if given. `copyId` makes a retry idempotent."""
    return service.duplicate_test(get_account().id, path.id, query), 201
