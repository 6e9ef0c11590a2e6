"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

import gc

worker_class = "gevent"
# An open socket occupies one connection of a worker.
worker_connections = 5000
keepalive = 75
graceful_timeout = 10
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Exclude the loaded application from garbage collection, which would rescan it in requests."""
    gc.collect()
    gc.freeze()
