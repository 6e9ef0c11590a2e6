"""Socket connection lifecycle."""

from flask import session
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from darsxona.auth.sessions import authenticate_token
from darsxona.errors import convert_exception
from darsxona.extensions import socketio
from darsxona.realtime.registry import get_account_room


@socketio.on("connect")
def connect_socket(auth: object = None) -> None:
    """Accept a socket whose `auth` is `{token}`. A refusal's message is an error code."""
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        account = authenticate_token(token)
    except Exception as error:
        raise SocketRefusedError(convert_exception(error).body.code) from error
    session["token"] = token
    join_room(get_account_room(account.id))
