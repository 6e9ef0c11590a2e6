"""Typed declarations of socket events, which also describe them in the OpenAPI document."""

from collections.abc import Callable
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import session
from pydantic import BaseModel, ValidationError
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from darsxona.auth.sessions import Account, authenticate_token
from darsxona.errors import convert_exception, convert_validation_error
from darsxona.extensions import socketio
from darsxona.request_log import assign_request_id

PayloadType = TypeVar("PayloadType", bound=BaseModel)
ResultType = TypeVar("ResultType", bound=BaseModel)

server_event_schemas: dict[str, type[BaseModel]] = {}
client_event_schemas: dict[str, tuple[type[BaseModel], type[BaseModel]]] = {}


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


class ServerEvent(Generic[PayloadType]):
    """An event that the server sends to every socket of an account."""

    def __init__(self, name: str, payload_schema: type[PayloadType]) -> None:
        self.name = name
        server_event_schemas[name] = payload_schema

    def publish(self, account_id: UUID, payload: PayloadType) -> None:
        """Call after the commit. Without Redis, only this process's sockets receive it."""
        socketio.emit(self.name, payload.model_dump(mode="json"), to=get_account_room(account_id))


def register_client_event(
    name: str, payload_schema: type[PayloadType], result_schema: type[ResultType]
) -> Callable[[Callable[[Account, PayloadType], ResultType]], None]:
    """Register the decorated handler. The acknowledgement is `{data}` or `{error}`."""
    client_event_schemas[name] = (payload_schema, result_schema)

    def register_handler(handler: Callable[[Account, PayloadType], ResultType]) -> None:
        def handle_event(payload: object = None, *_: object) -> dict[str, Any]:
            assign_request_id()
            try:
                account = authenticate_token(session["token"])
                result = handler(account, parse_payload(payload_schema, payload))
            except Exception as error:
                return {"error": convert_exception(error).body.model_dump(mode="json")}
            return {"data": result.model_dump(mode="json")}

        socketio.on_event(name, handle_event)

    return register_handler


def parse_payload(schema: type[PayloadType], payload: object) -> PayloadType:
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def build_object_schema(properties: dict[str, Any]) -> dict[str, Any]:
    return {"type": "object", "properties": properties, "required": sorted(properties)}


def build_event_schemas() -> dict[str, Any]:
    """Return the components `ServerEvents` and `ClientEvents`, and those they refer to."""
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = [
        (schema, "serialization") for schema in server_event_schemas.values()
    ]
    for payload_schema, result_schema in client_event_schemas.values():
        models += [(payload_schema, "validation"), (result_schema, "serialization")]
    references, document = models_json_schema(models, ref_template="#/components/schemas/{model}")
    server_events = {
        name: references[schema, "serialization"] for name, schema in server_event_schemas.items()
    }
    client_events = {
        name: build_object_schema(
            {
                "payload": references[payload_schema, "validation"],
                "result": references[result_schema, "serialization"],
            }
        )
        for name, (payload_schema, result_schema) in client_event_schemas.items()
    }
    return {
        **document.get("$defs", {}),
        "ServerEvents": build_object_schema(server_events),
        "ClientEvents": build_object_schema(client_events),
    }
