"""Request IDs and the access log.

A line holds the route's template and never the URL, which may carry a signature or an invite code.
"""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("darsxona.access")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"


def assign_request_id() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info(
        "%s %s %d %.1f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers["X-Request-ID"] = g.request_id
    return response


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def register_request_log(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)


def configure_logging() -> None:
    """Write the process's log to standard error. Libraries log warnings and above only."""
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("darsxona").setLevel(logging.INFO)
