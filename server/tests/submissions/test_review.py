import pytest

from tests.clients import connect_socket, create_client, get_received_payloads
from tests.factories import create_submission, create_teacher


@pytest.fixture
def submission(course_test, student):
    return create_submission(course_test, student, 7)


@pytest.fixture
def put_review(teacher_client, submission):
    return lambda **body: teacher_client.put(f"/submissions/{submission.id}/review", json=body)


def test_override_raises_the_rating_total(put_review, teacher_client, course):
    put_review(finalScore=9, grade=5)

    rating_row = teacher_client.get(f"/courses/{course.id}/rating").json["items"][0]
    assert rating_row["totalPoints"] == 9


def test_override_keeps_the_auto_score(put_review):
    assert put_review(finalScore=9).json["autoScore"] == 7


def test_empty_review_marks_the_submission_reviewed(put_review):
    assert put_review().json["state"] == "reviewed"


@pytest.mark.parametrize("score", ["7,5", "7.5", " 7,50 ", 7.5])
def test_decimal_comma_and_point_are_the_same_score(put_review, score):
    assert put_review(finalScore=score).json["finalScore"] == 7.5


def test_null_score_resets_the_override(put_review):
    put_review(finalScore=9)

    assert put_review(finalScore=None).json["finalScore"] == 7


def test_null_grade_clears_it(put_review):
    put_review(grade=5)

    assert put_review(grade=None).json["grade"] is None


def test_blank_comment_clears_it(put_review):
    put_review(comment="Yaxshi")

    assert put_review(comment="  ").json["comment"] is None


def test_omitted_fields_keep_their_values(put_review):
    review = {"finalScore": 9, "grade": 5, "comment": "Yaxshi"}
    put_review(**review)

    assert review.items() <= put_review().json.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("finalScore", -1),
        ("finalScore", "7.555"),
        ("finalScore", "NaN"),
        ("finalScore", 10**12),
        ("grade", 0),
        ("grade", 6),
        ("grade", True),
        ("comment", "a" * 2001),
    ],
)
def test_invalid_value_names_its_field(put_review, field_name, value):
    assert list(put_review(**{field_name: value}).json["fields"]) == [field_name]


def test_another_teacher_cannot_review(submission):
    client = create_client(create_teacher())

    response = client.put(f"/submissions/{submission.id}/review", json={"grade": 2})

    assert response.status_code == 404


def test_student_cannot_review(student_client, submission):
    response = student_client.put(f"/submissions/{submission.id}/review", json={"grade": 5})

    assert response.status_code == 403


def test_review_reaches_the_students_socket(put_review, student):
    socket = connect_socket(student)

    put_review(grade=5)

    assert get_received_payloads(socket, "submission:reviewed")[0]["grade"] == 5
