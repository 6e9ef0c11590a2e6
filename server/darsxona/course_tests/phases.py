"""The phase of a test, which follows from its status and its dates."""

from datetime import datetime
from enum import StrEnum
from typing import Protocol

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTestStatus


class CourseTestPhase(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    OPEN = "open"
    CLOSED = "closed"


class Schedule(Protocol):
    @property
    def status(self) -> CourseTestStatus: ...
    @property
    def opens_at(self) -> datetime | None: ...
    @property
    def closes_at(self) -> datetime | None: ...


def get_phase(schedule: Schedule) -> CourseTestPhase:
    """A published test is open from `opens_at`, inclusive, to `closes_at`, exclusive."""
    if schedule.status is CourseTestStatus.DRAFT:
        return CourseTestPhase.DRAFT
    now = get_current_time()
    has_expired = schedule.closes_at is not None and schedule.closes_at <= now
    if schedule.status is CourseTestStatus.CLOSED or has_expired:
        return CourseTestPhase.CLOSED
    if schedule.opens_at is not None and now < schedule.opens_at:
        return CourseTestPhase.SCHEDULED
    return CourseTestPhase.OPEN
