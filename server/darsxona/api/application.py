"""The Flask application class."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi import OpenAPI
from pydantic import BaseModel

from darsxona.auth.models import Role
from darsxona.errors import ErrorResponse, build_error_response, convert_validation_error


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Report excessive nesting as `ValueError`, which Flask treats as a malformed body."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON is nested too deeply.") from error


class ApiApplication(OpenAPI):
    """Lets a view return a pydantic model, `(model, status)`, or `None` for status 204."""

    json_provider_class = JsonProvider

    def __init__(self) -> None:
        bearer_scheme = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
        super().__init__(
            "darsxona",
            info={"title": "Darsxona API", "version": "1.0.0"},
            security_schemes={f"{role}Token": bearer_scheme for role in Role},
            validation_error_model=ErrorResponse,
            validation_error_callback=lambda error: build_error_response(
                convert_validation_error(error)
            ),
            doc_ui=False,
            static_folder=None,
        )
        self.openapi_version = "3.1.0"

    def make_response(self, rv: Any) -> Any:
        if rv is None:
            return Response(status=204)
        body, status = rv if isinstance(rv, tuple) else (rv, 200)
        if isinstance(body, BaseModel):
            return Response(body.model_dump_json(), status, mimetype="application/json")
        return super().make_response(rv)
