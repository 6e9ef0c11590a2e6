"""The API's single error shape, and the handlers that produce it."""

import logging
import math
import time

from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from psycopg.errors import ForeignKeyViolation
from pydantic import ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from darsxona.api.schemas import ResponseSchema
from darsxona.extensions import limiter

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}


class ErrorResponse(ResponseSchema):
    """Clients translate `code`. `fields` maps a dotted field path to an error code."""

    # flask-openapi documents this model by its validation aliases.
    model_config = ConfigDict(alias_generator=to_camel)

    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_after_sec: int | None = None


class ApiError(Exception):
    status = 500

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=code, message=message, fields=fields, retry_after_sec=retry_after_sec
        )


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    """A missing row and another account's row produce the same response."""

    status = 404

    def __init__(self, entity_name: str, identifier: object, code: str = "not_found") -> None:
        super().__init__(code, f"{entity_name} {identifier} was not found.")


class ConflictError(ApiError):
    status = 409


class TooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    status = 422


class RateLimitError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    details = {
        ".".join(str(part) for part in detail["loc"]) or "body": detail
        for detail in error.errors(include_input=False, include_url=False)[:100]
    }
    return InvalidInputError(
        "validation_failed",
        "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
        fields={path: detail["type"] for path, detail in details.items()},
    )


def convert_exception(error: Exception) -> ApiError:
    """Return the `ApiError` that a client receives for `error`."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RateLimitExceeded) and limiter.current_limit:
        retry_after_sec = max(1, math.ceil(limiter.current_limit.reset_at - time.time()))
        message = f"Rate limit of {error.description} exceeded."
        return RateLimitError("rate_limited", message, retry_after_sec=retry_after_sec)
    if isinstance(error, HTTPException) and error.code:
        api_error = ApiError(HTTP_ERROR_CODES.get(error.code, "bad_request"), error.name)
        api_error.status = error.code
        return api_error
    if isinstance(error, IntegrityError) and isinstance(error.orig, ForeignKeyViolation):
        # Another request deleted the referenced row after this one had looked it up.
        return NotFoundError("The row of", error.orig.diag.constraint_name)
    if isinstance(error, OperationalError | PoolTimeoutError):
        logger.error("Database is unavailable: %s", type(error).__name__)
        return UnavailableError("service_unavailable", "The database is unavailable.")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError("internal_error", "Internal server error.")


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    response = Response(
        api_error.body.model_dump_json(), api_error.status, mimetype="application/json"
    )
    if isinstance(error, HTTPException):
        response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    if api_error.body.retry_after_sec is not None:
        response.headers["Retry-After"] = str(api_error.body.retry_after_sec)
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(Exception, build_error_response)
