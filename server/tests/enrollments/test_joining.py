import pytest

from darsxona.courses.models import CourseStatus
from darsxona.enrollments.models import EnrollmentState
from tests.clients import connect_socket, create_client, get_received_payloads
from tests.factories import create_course, create_student

INVITE_CODE = "KX7M2PAB"


@pytest.fixture
def course(teacher):
    return create_course(teacher, invite_code=INVITE_CODE)


@pytest.fixture
def new_student_client(course):
    return create_client(create_student())


def join_course(client, code=INVITE_CODE):
    return client.post("/student/enrollments", json={"code": code})


@pytest.mark.parametrize(
    "code", ["KX7M2PAB", "kx7m2pab", " KX7M 2PAB\n", "KX7M-2PAB", "KX7M–2PAB", "кх7м\u00a02рав"]
)
def test_code_is_accepted_as_people_type_it(new_student_client, course, code):
    assert join_course(new_student_client, code).json["id"] == str(course.id)


def test_joining_twice_makes_one_enrollment(new_student_client, teacher_client, course):
    join_course(new_student_client)
    join_course(new_student_client)

    assert teacher_client.get(f"/courses/{course.id}").json["studentCount"] == 1


def test_teacher_is_told_of_a_join(new_student_client, teacher, course):
    socket = connect_socket(teacher)

    join_course(new_student_client)

    [change] = get_received_payloads(socket, "enrollment:changed")
    assert (change["courseId"], change["state"]) == (str(course.id), "active")


@pytest.mark.parametrize("status", [CourseStatus.DRAFT, CourseStatus.ARCHIVED])
def test_inactive_course_cannot_be_joined(new_student_client, teacher, status):
    inactive_course = create_course(teacher, status=status)

    response = join_course(new_student_client, inactive_course.invite_code)

    assert (response.status_code, response.json["code"]) == (404, "invite_code_invalid")


def test_removed_student_cannot_rejoin(course):
    response = join_course(create_client(create_student(course, EnrollmentState.REMOVED)))

    assert (response.status_code, response.json["code"]) == (409, "enrollment_removed")


def test_regeneration_voids_the_old_code(new_student_client, teacher_client, course):
    teacher_client.post(f"/courses/{course.id}/invite-code")

    assert join_course(new_student_client).status_code == 404


def test_regenerated_code_admits_students(new_student_client, teacher_client, course):
    code = teacher_client.post(f"/courses/{course.id}/invite-code").json["inviteCode"]

    assert join_course(new_student_client, code).status_code == 201


def test_ten_wrong_codes_block_the_student(new_student_client):
    for _ in range(10):
        join_course(new_student_client, "AAAAAAAA")

    response = join_course(new_student_client)

    assert (response.status_code, response.json["retryAfterSec"] > 0) == (429, True)


def test_blocked_student_does_not_block_a_classmate(new_student_client):
    for _ in range(11):
        join_course(new_student_client, "AAAAAAAA")

    assert join_course(create_client(create_student())).status_code == 201


def test_right_codes_do_not_count_as_guesses(new_student_client):
    assert {join_course(new_student_client).status_code for _ in range(11)} == {201}
