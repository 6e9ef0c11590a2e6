"""Sends an operation over HTTP or the socket, and reports both in one form."""

import itertools
import json
from dataclasses import dataclass
from string import Template
from urllib.parse import parse_qsl
from uuid import uuid4

from flask import current_app
from sqlalchemy import text

from darsxona.extensions import db, socketio
from tests.clients import connect_socket, create_client, emit_event
from tests.contract.openapi import EVENT_PAYLOADS
from tests.contract.policies import OK


@dataclass(frozen=True)
class Outcome:
    """`code` is `ok` or an error code. `text` is the whole response."""

    code: str
    text: str


def build_request(operation, placeholders):
    """Return `{method, url, query, body}` with every `$name` replaced."""
    template = Template(json.dumps([operation.name, operation.body]))
    name, body = json.loads(template.substitute(placeholders, new_id=uuid4()))
    method, _, target = name.partition(" ")
    url, _, query = target.partition("?")
    return {"method": method, "url": url, "query": dict(parse_qsl(query)), "body": body}


def get_permitted_account(operation, scenario):
    return scenario.student if operation.policy["student"] == OK else scenario.teacher


def connect_account(operation, account):
    """Return the client that can send `operation`. `account` is None for an anonymous one."""
    if operation.name not in EVENT_PAYLOADS:
        return create_client(account) if account else current_app.test_client()
    if account:
        return connect_socket(account)
    return socketio.test_client(current_app._get_current_object())


def send_event(socket, name, payload):
    if not socket.is_connected():
        return Outcome("unauthorized", "")
    acknowledgement = emit_event(socket, name, payload)
    code = acknowledgement["error"]["code"] if "error" in acknowledgement else OK
    return Outcome(code, json.dumps(acknowledgement))


def send_request(client, operation, request):
    if operation.name in EVENT_PAYLOADS:
        return send_event(client, operation.name, request["body"])
    is_json = operation.body is not None and operation.content is None
    response = client.open(
        request["url"],
        method=request["method"],
        query_string=request["query"],
        data=json.dumps(request["body"]) if is_json else operation.content,
        content_type="application/json" if is_json else operation.content_type,
        buffered=True,
    )
    is_api_error = response.status_code >= 400 and response.is_json
    code = response.json["code"] if is_api_error else OK
    return Outcome(code, response.data.decode(errors="replace"))


def set_field(request, path, value):
    """Set the value at `path` of `request`, and create the containers that are missing."""
    container = request
    for key, next_key in itertools.pairwise(path):
        if isinstance(container, dict):
            key = next(iter(container)) if key == "*" else key
            container.setdefault(key, [None] if next_key == 0 else {})
        container = container[key]
    container[next(iter(container)) if path[-1] == "*" else path[-1]] = value


def dump_database():
    """Return every row of every table, as text."""
    selects = (f"SELECT record::text FROM {name} AS record" for name in db.metadata.tables)
    return set(db.session.scalars(text(" UNION ALL ".join(selects))))
