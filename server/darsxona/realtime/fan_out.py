"""Carries socket events between server processes."""

import json
import logging
import time
from collections.abc import Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SEC = 1
IDLE_PING_SEC = 10


class RedisFanOut(PubSubManager):  # type: ignore[misc]
    """Unlike `socketio.RedisManager`, it publishes with a timeout and makes clients catch up.

    `redis` has a short socket timeout, so an outage never stalls a request.
    """

    name = "redis"

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = redis

    def _publish(self, data: Any) -> None:
        try:
            self.redis.publish(self.channel, json.dumps(data))
        except RedisError:
            logger.warning("Could not publish a socket event: Redis is unavailable")

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                with self.redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    while True:
                        message = subscription.get_message(timeout=IDLE_PING_SEC)
                        if message is None:
                            subscription.ping()
                        elif message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            if has_missed_events:
                                self.close_local_sockets()
                            # redis-py can reconnect and subscribe again without raising.
                            has_missed_events = True
            except RedisError:
                has_missed_events = True
                time.sleep(RESUBSCRIBE_DELAY_SEC)

    def close_local_sockets(self) -> None:
        """Close each transport. A client then reconnects and fetches what it missed."""
        for _, transport_id in list(self.get_participants("/", None)):
            # Closing waits for the socket's queue, which must not stall the subscription.
            self.server.start_background_task(self.server.eio.disconnect, transport_id)
