"""Factories of committed rows. Keyword arguments override the defaults."""

from decimal import Decimal
from uuid import uuid4

from darsxona.course_tests.models import CourseTest, CourseTestStatus, Question
from darsxona.courses.models import Audience, Course
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.media.models import Media, MediaKind
from darsxona.students.models import Student
from darsxona.submissions.models import Submission
from darsxona.teachers.models import Teacher


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_teacher(**values):
    defaults = {"email": generate_email(), "full_name": "Dilnoza Karimova", "specialty": "Algebra"}
    return save_row(Teacher(**defaults | values))


def create_course(teacher, **values):
    defaults = {"title": "Algebra, 9-A", "audience": Audience.CLASS}
    return save_row(Course(teacher_id=teacher.id, **defaults | values))


def create_student(course=None, state=EnrollmentState.ACTIVE, **values):
    defaults = {"email": generate_email(), "full_name": "Madina Yusupova"}
    student = save_row(Student(**defaults | values))
    if course:
        save_row(Enrollment(course_id=course.id, student_id=student.id, state=state))
    return student


def create_lesson(course, **values):
    defaults = {"title": "Kvadrat funksiya", "position": 0}
    return save_row(Lesson(course_id=course.id, **defaults | values))


def create_media(owner, **values):
    """Create a media row that has no file."""
    defaults = {
        "kind": MediaKind.IMAGE,
        "file_name": "photo.jpg",
        "content_type": "image/jpeg",
        "size_bytes": 1024,
    }
    return save_row(Media(owner_id=owner.id, **defaults | values))


def build_question(**values):
    defaults = {
        "text": "x² − 5x + 6 = 0",
        "options": ["2", "−2", "3"],
        "correct": [0, 2],
        "multi": True,
        "points": Decimal(2),
    }
    return Question(**defaults | values)


def create_course_test(course, questions=None, **values):
    questions = [build_question()] if questions is None else questions
    for position, question in enumerate(questions):
        question.position = position
    defaults = {"title": "Kvadrat tenglamalar", "status": CourseTestStatus.PUBLISHED}
    return save_row(CourseTest(course_id=course.id, questions=questions, **defaults | values))


def create_submission(course_test, student, score=2, **values):
    defaults = {"answers": {}, "auto_score": Decimal(score), "final_score": Decimal(score)}
    return save_row(Submission(test_id=course_test.id, student_id=student.id, **defaults | values))
