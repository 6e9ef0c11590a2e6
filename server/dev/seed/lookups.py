"""Names and lookups of the seeded rows that later steps build on. All people are invented."""

from sqlalchemy import select

from darsxona.courses.models import Course
from darsxona.enrollments.models import Enrollment
from darsxona.extensions import db
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher

UZBEK_TEACHER_EMAIL = "dilnoza@example.com"
RUSSIAN_TEACHER_EMAIL = "timur@example.com"

ALGEBRA_TITLE = "Algebra, 9-A"
GEOMETRY_TITLE = "Geometriya: olimpiadaga tayyorlov"
SAT_TITLE = "SAT Math"
PHYSICS_TITLE = "Физика, 10-Б"


def get_seed_teacher(email: str) -> Teacher:
    return db.session.scalars(select(Teacher).filter_by(email=email)).one()


def get_seed_course(title: str) -> Course:
    return db.session.scalars(select(Course).filter_by(title=title)).one()


def list_seed_students(course: Course) -> list[Student]:
    statement = select(Student).join(Enrollment).filter_by(course_id=course.id)
    return list(db.session.scalars(statement.order_by(Student.email)))
