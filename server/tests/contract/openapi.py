"""Reads the request fields of routes and socket events from the OpenAPI file."""

import json
import re
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
COMPONENTS = DOCUMENT["components"]["schemas"]
EVENT_PAYLOADS = {
    name: event["properties"]["payload"]
    for name, event in COMPONENTS["ClientEvents"]["properties"].items()
}


def normalize_route(route):
    """Return `GET /courses/*` for a route in Flask's, OpenAPI's or an operation's notation."""
    return re.sub(r"<[^>]+>|\{\w+\}|\$\w+", "*", route.partition("?")[0])


ROUTES = {
    normalize_route(f"{method.upper()} {path}"): operation | {"path": path}
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def resolve_reference(schema):
    return COMPONENTS[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def walk_schema(schema, path=()):
    """Yield `(path, schema)` of every value. `0` stands for a list's item, `*` for a map's."""
    schema = resolve_reference(schema)
    if "anyOf" in schema:
        for variant in schema["anyOf"]:
            yield from walk_schema(variant, path)
        return
    yield path, schema
    children = dict(schema.get("properties", {}))
    if "items" in schema:
        children[0] = schema["items"]
    if isinstance(schema.get("additionalProperties"), dict):
        children["*"] = schema["additionalProperties"]
    for key, child in children.items():
        yield from walk_schema(child, (*path, key))


def list_request_fields(name):
    """Return `(path, schema)` pairs. A path starts with `path`, `query` or `body`."""
    if name in EVENT_PAYLOADS:
        return list(walk_schema(EVENT_PAYLOADS[name], ("body",)))
    route = ROUTES[normalize_route(name)]
    fields = []
    for parameter in route.get("parameters", []):
        fields += walk_schema(parameter["schema"], (parameter["in"], parameter["name"]))
    if content := route.get("requestBody", {}).get("content", {}).get("application/json"):
        fields += walk_schema(content["schema"], ("body",))
    return fields


def list_input_paths(name):
    """Return the distinct paths of the query's and the body's fields."""
    return list(dict.fromkeys(path for path, _ in list_request_fields(name) if path[0] != "path"))


def is_list_route(name):
    if not name.startswith("GET "):
        return False
    content = ROUTES[normalize_route(name)]["responses"]["200"]["content"]
    schema = resolve_reference(content.get("application/json", {}).get("schema", {}))
    return "items" in schema.get("properties", {})
