"""The time limits of an attempt."""

from datetime import datetime, timedelta

from darsxona.clock import get_current_time

# Answers that were sent just before the deadline may arrive after it.
GRACE_PERIOD = timedelta(seconds=60)


def compute_deadline(
    started_at: datetime, time_limit_min: int | None, closes_at: datetime | None
) -> datetime | None:
    """Return the earlier of the end of the time limit and `closes_at`, or None without both."""
    limit_ends_at = started_at + timedelta(minutes=time_limit_min) if time_limit_min else None
    return min(filter(None, [limit_ends_at, closes_at]), default=None)


def get_expiry_cutoff() -> datetime:
    """Return the time before which a deadline has expired, grace period included."""
    return get_current_time() - GRACE_PERIOD


def is_expired(deadline_at: datetime | None) -> bool:
    return deadline_at is not None and deadline_at < get_expiry_cutoff()
