import pytest

from darsxona.courses.models import CourseStatus
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.institutions.models import Institution
from tests.clients import create_client
from tests.factories import create_course, create_lesson, create_student, create_teacher, save_row

COURSE_PATHS = ["", "/lessons", "/materials"]


def test_course_names_its_teacher(student_client):
    [item] = student_client.get("/student/courses").json["items"]

    assert item["teacher"]["fullName"] == "Dilnoza Karimova"


def test_course_carries_branding_of_teachers_institution(app):
    institution = save_row(Institution(name="Yulduz akademik litseyi", color="#0E857A"))
    course = create_course(create_teacher(institution_id=institution.id))

    response = create_client(create_student(course)).get(f"/student/courses/{course.id}")

    assert response.json["institution"]["name"] == "Yulduz akademik litseyi"


def test_course_omits_invite_code(student_client, course):
    assert course.invite_code not in student_client.get("/student/courses").text


def test_deleted_course_stays_readable_as_archived(teacher_client, student_client, course):
    teacher_client.delete(f"/courses/{course.id}")

    assert student_client.get(f"/student/courses/{course.id}").json["status"] == "archived"


@pytest.mark.parametrize("path", COURSE_PATHS)
def test_draft_course_is_not_found(teacher, path):
    course = create_course(teacher, status=CourseStatus.DRAFT)

    response = create_client(create_student(course)).get(f"/student/courses/{course.id}{path}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", COURSE_PATHS)
def test_removed_student_cannot_read_course(course, path):
    client = create_client(create_student(course, EnrollmentState.REMOVED))

    assert client.get(f"/student/courses/{course.id}{path}").status_code == 404


def test_student_reads_lesson_text(student_client, course):
    lesson = create_lesson(course, body="y = ax² + bx + c")

    assert student_client.get(f"/student/lessons/{lesson.id}").json["body"] == "y = ax² + bx + c"


def test_unrelated_student_cannot_read_lesson(course):
    lesson = create_lesson(course)

    assert create_client(create_student()).get(f"/student/lessons/{lesson.id}").status_code == 404


def test_list_query_count_is_constant(student_client, student, count_queries):
    expected = count_queries(lambda: student_client.get("/student/courses"))
    save_row(Enrollment(course_id=create_course(create_teacher()).id, student_id=student.id))

    assert count_queries(lambda: student_client.get("/student/courses")) == expected
