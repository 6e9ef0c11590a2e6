from flask import Response
from flask_limiter import RateLimitExceeded

from darsxona.api.blueprints import create_blueprint
from darsxona.enrollments.service import find_joinable_course
from darsxona.invites.guess_limits import ADDRESS_GUESS_LIMIT, limit_wrong_codes
from darsxona.invites.join_page import render_join_page
from darsxona.invites.schemas import JoinPagePath, JoinPageQuery

HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}
JSON_ERROR_CONTENT = {
    "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
}

blueprint = create_blueprint("join_page")


@blueprint.get(
    "/join/<code>",
    responses={
        200: {"description": "The invitation", "content": HTML_CONTENT},
        404: {
            "description": "An unknown or void code",
            "content": HTML_CONTENT | JSON_ERROR_CONTENT,
        },
        429: {"description": "Too many wrong codes", "content": HTML_CONTENT},
    },
)
def get_join_page(path: JoinPagePath, query: JoinPageQuery) -> Response:
    """Return the web page of an invite link."""
    try:
        with limit_wrong_codes(ADDRESS_GUESS_LIMIT):
            course = find_joinable_course(path.code)
    except RateLimitExceeded:
        return render_join_page(None, 429, query.lang)
    return render_join_page(course, 200 if course else 404, query.lang)
