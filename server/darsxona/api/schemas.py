"""Base classes and field types of request and response schemas."""

from datetime import UTC, datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticKnownError

MAX_POINTS = 9_999_999
MAX_DECIMAL_LENGTH = 40

# OpenAPI schemas of the files that flask-openapi does not parse or serialise.
BINARY_SCHEMA = {"type": "string", "format": "binary"}
MULTIPART_CONTENT = {
    "multipart/form-data": {
        "schema": {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
    }
}


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class QuerySchema(RequestSchema):
    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cache the schema, which flask-openapi requests on every call of a route."""
        return super().model_json_schema(*args, **kwargs)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        # A validation alias would cost one failed attribute lookup per field of every row.
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class IdPath(BaseModel):
    id: UUID


def normalize_decimal_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if len(value) > MAX_DECIMAL_LENGTH:
        raise PydanticKnownError("string_too_long", {"max_length": MAX_DECIMAL_LENGTH})
    return value.strip().replace(",", ".")


# PostgreSQL cannot store NUL. The constraint also makes pydantic reject lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# The non-negative range of PostgreSQL's `integer`.
NonNegativeInt32 = Annotated[int, Field(ge=0, lt=2**31)]

# A client-generated ID makes the retry of a create request idempotent.
ClientId = Annotated[UUID, Field(default_factory=uuid4)]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]

# An exact decimal in a response. JSON carries it as a number with at most two decimal places.
Points = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]

# An exact decimal in a request: a number, or a string with a decimal point or comma.
PointsInput = Annotated[
    Decimal,
    Field(ge=0, le=MAX_POINTS, decimal_places=2),
    # A zero such as 0e-20000 passes the checks above, but PostgreSQL rejects its exponent.
    AfterValidator(lambda value: round(value, 2)),
    BeforeValidator(normalize_decimal_text),
    WithJsonSchema(
        {
            "anyOf": [
                {"type": "number", "minimum": 0, "maximum": MAX_POINTS},
                {"type": "string", "maxLength": MAX_DECIMAL_LENGTH},
            ]
        }
    ),
]
