import pytest

from tests.factories import create_course_test
from tests.submissions.attempt_client import AttemptClient


@pytest.fixture
def course_test(course):
    """An open test with one 2-point question whose correct options are 0 and 2 of 3."""
    return create_course_test(course)


@pytest.fixture
def attempt_client(student, course_test):
    return AttemptClient(student, course_test)
