"""Socket.IO server configuration."""

from flask import Flask
from socketio import RedisManager

from darsxona.config import Settings
from darsxona.extensions import REDIS_TIMEOUT_OPTIONS, socketio


def configure_socket_server(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_key_prefix}:socket"
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        message_queue=settings.redis_url,
        channel=channel,
        transports=["websocket"],
        # Concurrent handlers would reorder one client's events.
        async_handlers=False,
        # Authentication is by token, never by cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    # The server's own Redis connection blocks on a subscription and cannot have a timeout.
    publisher = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )
    publisher.set_server(socketio.server)  # type: ignore[attr-defined]
    app.extensions["event_publisher"] = publisher
