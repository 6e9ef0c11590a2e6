"""Tracks open sockets, so that any process can disconnect those of a session or an account."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from darsxona.auth.models import AuthSession
from darsxona.auth.sessions import Account
from darsxona.clock import get_current_time
from darsxona.extensions import db, socketio
from darsxona.realtime.models import SocketConnection


def add_connection(socket_id: str, account: Account) -> None:
    db.session.add(
        SocketConnection(socket_id=socket_id, account_id=account.id, session_id=account.session_id)
    )
    db.session.commit()


def remove_connections(socket_ids: Sequence[str]) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id.in_(socket_ids)))
    db.session.commit()


def disconnect_sockets(condition: ColumnElement[bool]) -> Sequence[str]:
    socket_ids = db.session.scalars(select(SocketConnection.socket_id).where(condition)).all()
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]
    return socket_ids


def disconnect_session_sockets(session_id: UUID) -> None:
    """Call after the commit that revokes `session_id`."""
    disconnect_sockets(SocketConnection.session_id == session_id)


def disconnect_account_sockets(account_id: UUID) -> None:
    """Call after the commit that revokes the sessions of `account_id`."""
    disconnect_sockets(SocketConnection.account_id == account_id)


def disconnect_unauthorized_sockets() -> None:
    """Disconnect the sockets of expired sessions, and of those revoked while Redis was down."""
    has_valid_session = (
        select(AuthSession.id)
        .where(
            AuthSession.id == SocketConnection.session_id,
            AuthSession.expires_at > get_current_time(),
        )
        .exists()
    )
    # A killed process leaves rows that no disconnect handler removes.
    remove_connections(disconnect_sockets(~has_valid_session))
