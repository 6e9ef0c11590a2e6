"""Schemathesis generates valid and invalid requests from the OpenAPI file, with a fixed seed."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.openapi import (
    DOCUMENT,
    EVENT_PAYLOADS,
    ROUTES,
    list_input_paths,
    normalize_route,
)
from tests.contract.operations import OPERATIONS, get_operation_name
from tests.contract.sending import build_request, connect_account, get_permitted_account, send_event

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Schemathesis knows only routes, so each socket event is described to it as a POST.
EVENT_PATHS = {
    f"/{name}": {
        "post": {
            "requestBody": {"required": True, "content": {"application/json": {"schema": payload}}},
            "responses": {"200": {"description": "The acknowledgement"}},
        }
    }
    for name, payload in EVENT_PAYLOADS.items()
}
ROUTE_OPERATIONS = [operation for operation in OPERATIONS if operation.name not in EVENT_PAYLOADS]
EVENT_OPERATIONS = [operation for operation in OPERATIONS if operation.name in EVENT_PAYLOADS]

apply_settings = settings(
    max_examples=EXAMPLE_COUNT,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="module")
def api(session_app):
    schema = schemathesis.openapi.from_dict(DOCUMENT | {"paths": DOCUMENT["paths"] | EVENT_PATHS})
    schema.app = session_app
    return schema


def build_cases(api_operation):
    return st.one_of(api_operation.as_strategy(mode) for mode in schemathesis.GenerationMode)


def insert_real_ids(case, operation, request):
    """Replace generated IDs with the scenario's, so that the request passes the access check."""
    for name, value in (operation.body or {}).items():
        if "$" in str(value) and isinstance(case.body, dict):
            case.body[name] = request["body"][name]


def parse_path_parameters(path_template, url):
    return re.fullmatch(re.sub(r"\{(\w+)\}", r"(?P<\1>[^/]+)", path_template), url).groupdict()


@pytest.mark.parametrize("operation", ROUTE_OPERATIONS, ids=get_operation_name)
def test_route_response_conforms_to_its_schema(api, scenario, placeholders, operation):
    client = connect_account(operation, get_permitted_account(operation, scenario))
    path_template = ROUTES[normalize_route(operation.name)]["path"]
    api_operation = api[path_template][operation.name.split()[0]]
    request = build_request(operation, placeholders)
    path_parameters = parse_path_parameters(path_template, request["url"])
    headers = {"Authorization": client.environ_base["HTTP_AUTHORIZATION"]}

    def check_case(case):
        case.path_parameters = path_parameters
        case.call_and_validate(session=client, headers=headers, checks=CHECKS)

    @apply_settings
    @given(build_cases(api_operation))
    def check_generated_case(case):
        insert_real_ids(case, operation, request)
        check_case(case)

    # The known valid request comes first, so that every success response is checked too.
    body = {"body": request["body"], "media_type": "application/json"} if operation.body else {}
    check_case(api_operation.Case(query=request["query"], **body))
    if operation.content or list_input_paths(operation.name):
        check_generated_case()


@pytest.mark.parametrize("operation", EVENT_OPERATIONS, ids=get_operation_name)
def test_event_causes_no_server_error(api, scenario, placeholders, operation):
    socket = connect_account(operation, get_permitted_account(operation, scenario))

    @apply_settings
    @given(build_cases(api[f"/{operation.name}"]["POST"]))
    def check_generated_case(case):
        insert_real_ids(case, operation, build_request(operation, placeholders))
        assert send_event(socket, operation.name, case.body).code != "internal_error"

    check_generated_case()
