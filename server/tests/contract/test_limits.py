"""Every string, list, map and number of a request has a limit in the OpenAPI file."""

import pytest

from tests.contract.openapi import EVENT_PAYLOADS, ROUTES, list_request_fields

# The length of a value in one of these formats is bounded by the format.
BOUNDED_FORMATS = {"uuid", "date-time"}


def has_limit(schema):
    if "enum" in schema or "const" in schema:
        return True
    match schema.get("type"):
        case "string":
            return "maxLength" in schema or schema.get("format") in BOUNDED_FORMATS
        case "integer" | "number":
            has_minimum = "minimum" in schema or "exclusiveMinimum" in schema
            return has_minimum and ("maximum" in schema or "exclusiveMaximum" in schema)
        case "array":
            return "maxItems" in schema
        case "object":
            return "properties" in schema or "maxProperties" in schema
        case schema_type:
            return schema_type in ("boolean", "null")


@pytest.mark.parametrize("name", [*ROUTES, *EVENT_PAYLOADS])
def test_every_request_field_has_a_limit(name):
    assert [path for path, schema in list_request_fields(name) if not has_limit(schema)] == []
