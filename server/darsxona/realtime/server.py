"""Socket.IO server configuration."""

from flask import Flask

from darsxona.config import Settings
from darsxona.extensions import socketio
from darsxona.realtime.fan_out import RedisFanOut


def configure_socket_server(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        client_manager=RedisFanOut(app.extensions["redis"], f"{settings.redis_key_prefix}:socket"),
        transports=["websocket"],
        # Concurrent handlers would reorder one client's events.
        async_handlers=False,
        # Authentication is by token, never by cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
