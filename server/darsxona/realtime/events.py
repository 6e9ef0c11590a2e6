"""Socket connection lifecycle."""

from flask import request, session
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from darsxona.auth.sessions import authenticate_token
from darsxona.errors import convert_exception
from darsxona.extensions import socketio
from darsxona.realtime.connections import add_connection, remove_connections
from darsxona.realtime.registry import get_account_room


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


@socketio.on("connect")
def connect_socket(auth: object = None) -> None:
    """Accept a socket whose `auth` is `{token}`. A refusal's message is an error code."""
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        account = authenticate_token(token)
        add_connection(get_socket_id(), account)
    except Exception as error:
        raise SocketRefusedError(convert_exception(error).body.code) from error
    session["token"] = token
    join_room(get_account_room(account.id))


@socketio.on("disconnect")
def remove_socket(reason: str) -> None:
    remove_connections([get_socket_id()])
