"""The server's clock. Deadlines never use the database's or a client's time."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
