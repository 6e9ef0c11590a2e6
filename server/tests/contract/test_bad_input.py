"""Hand-picked bad values in every field of every request. None may cause a server error."""

from base64 import urlsafe_b64encode
from dataclasses import replace
from json import dumps

import pytest

from tests.contract.openapi import EVENT_PAYLOADS, list_input_paths
from tests.contract.operations import OPERATIONS, get_operation_name
from tests.contract.sending import (
    build_request,
    connect_account,
    get_permitted_account,
    send_request,
    set_field,
)

SERVER_ERROR_CODES = {"internal_error", "service_unavailable"}
ZERO_ID = "00000000-0000-0000-0000-000000000000"
BAD_STRINGS = [
    "",
    " \n",
    "a\x00b",
    "Aziz\r\nBcc: %s {0} \U0001f600",
    "9" * 5000,
    "0e-20000",
    "0001-01-01T00:00:00+23:59",
    "2030-01-01T00:00:00+23:59",
]
# A query string cannot carry these.
BAD_JSON_VALUES = ["a\ud800", None, True, -1, 2**31, 10**30, 1e-320, float("nan"), [[]], {"": {}}]
BAD_CURSOR_KEYS = [
    [],
    {"": 1},
    [10**30],
    ["a\x00"],
    [10**30, ZERO_ID],
    ["a\x00", ZERO_ID],
    ["0001-01-01T00:00:00+23:59", ZERO_ID],
    ["9999-12-31T23:59:59-23:59", ZERO_ID],
]
BAD_CURSORS = [urlsafe_b64encode(dumps(key).encode()).decode() for key in BAD_CURSOR_KEYS]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe{", b'"{"', b"[" * 100_000, dumps("[" * 100_000).encode()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if list_input_paths(operation.name)]
ROUTES_WITH_BODIES = [
    operation
    for operation in OPERATIONS
    if (operation.body or operation.content) and operation.name not in EVENT_PAYLOADS
]


def list_bad_values(path):
    if path == ("query", "cursor"):
        return BAD_STRINGS + BAD_CURSORS
    return BAD_STRINGS + BAD_JSON_VALUES if path[0] == "body" else BAD_STRINGS


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=get_operation_name)
def test_bad_value_causes_no_server_error(scenario, placeholders, operation):
    client = connect_account(operation, get_permitted_account(operation, scenario))
    failures = []
    for path in list_input_paths(operation.name):
        for value in list_bad_values(path):
            request = build_request(operation, placeholders)
            set_field(request, path, value)
            if send_request(client, operation, request).code in SERVER_ERROR_CODES:
                failures.append((path, ascii(value)[:80]))

    assert failures == []


def test_malformed_body_causes_no_server_error(scenario, placeholders):
    failures = []
    for operation in ROUTES_WITH_BODIES:
        client = connect_account(operation, get_permitted_account(operation, scenario))
        request = build_request(operation, placeholders)
        content_type = operation.content_type or "application/json"
        for content in MALFORMED_BODIES:
            malformed = replace(operation, content=content, content_type=content_type)
            if send_request(client, malformed, request).code in SERVER_ERROR_CODES:
                failures.append((operation.name, content[:10]))

    assert failures == []
