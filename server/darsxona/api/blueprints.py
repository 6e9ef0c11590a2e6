"""Blueprint factory. A blueprint states which roles may call its routes."""

from flask import request
from flask_openapi import APIBlueprint

from darsxona.auth.models import Role
from darsxona.auth.sessions import authenticate_request
from darsxona.errors import ErrorResponse


def create_blueprint(name: str, *roles: Role) -> APIBlueprint:
    """Create a blueprint for `roles`, or a public one if `roles` is empty.

    Authentication precedes body parsing. All methods of one URL must share a blueprint, because
    flask-openapi keeps one blueprint's operations per URL.
    """
    blueprint = APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_security=[{f"{role}Token": []} for role in roles],
        abp_responses={"422": ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda **route: f"{name}.{route['name']}",
    )

    @blueprint.before_request
    def authenticate_caller() -> None:
        if roles and request.method != "OPTIONS":
            authenticate_request(roles)

    return blueprint
