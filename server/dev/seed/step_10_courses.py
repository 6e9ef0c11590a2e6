"""Two teachers, their courses and their students."""

from datetime import timedelta

from darsxona.clock import get_current_time
from darsxona.courses.models import Audience, Course
from darsxona.enrollments.models import Enrollment
from darsxona.extensions import db
from darsxona.locales import Locale
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher
from dev.seed import lookups

STUDENT_NAMES = (
    "Madina Yusupova, Jasur Toshmatov, Aziza Rahimova, Bekzod Aliyev, Sevara Nazarova, "
    "Otabek Ergashev, Malika Qodirova, Sardor Ismoilov, Nilufar Saidova, Javohir Normatov, "
    "Gulnoza Hamidova, Ulugʻbek Sobirov, Shahzoda Umarova, Diyor Mirzayev, Kamola Joʻrayeva, "
    "Abdulloh Valiyev, Zarina Xolmatova, Sherzod Boboyev, Munisa Olimova, Islom Toʻxtayev, "
    "Feruza Akbarova, Doston Gʻaniyev, Laylo Sultonova, Asadbek Murodov, Ruxshona Zokirova, "
    "Temur Haydarov, Mohira Usmonova, Behruz Choriyev, Анна Ким, Руслан Галиев, "
    "Алина Сафарова, Даниил Петров, Камила Юлдашева, Артур Цой, Диана Мирзаева, Эльдар Ахмедов"
)


def seed() -> None:
    uzbek_teacher = Teacher(
        email=lookups.UZBEK_TEACHER_EMAIL,
        phone="+998901234567",
        full_name="Dilnoza Karimova",
        specialty="Matematika",
        bio="Oliy toifali matematika oʻqituvchisi. Olimpiada va kirish imtihonlariga tayyorlayman.",
    )
    russian_teacher = Teacher(
        email=lookups.RUSSIAN_TEACHER_EMAIL,
        full_name="Тимур Азимов",
        specialty="Учитель физики",
        bio="Готовлю к олимпиадам и поступлению. Стаж 12 лет.",
        locale=Locale.RU,
    )
    students = [
        Student(email=f"student{number:02d}@example.com", full_name=name)
        for number, name in enumerate(STUDENT_NAMES.split(", "), start=1)
    ]
    courses = [
        (uzbek_teacher, lookups.ALGEBRA_TITLE, Audience.CLASS, students[:28]),
        (uzbek_teacher, lookups.GEOMETRY_TITLE, Audience.GROUP, students[:24:2]),
        (uzbek_teacher, lookups.SAT_TITLE, Audience.INDIVIDUAL, students[:1]),
        (russian_teacher, lookups.PHYSICS_TITLE, Audience.CLASS, students[24:]),
    ]
    for index, (teacher, title, audience, members) in enumerate(courses):
        created_at = get_current_time() - timedelta(days=60 + index)
        course = Course(teacher=teacher, title=title, audience=audience, created_at=created_at)
        db.session.add(course)
        db.session.flush()
        db.session.add_all(
            Enrollment(course_id=course.id, student=student, joined_at=created_at)
            for student in members
        )
