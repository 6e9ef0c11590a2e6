"""Tests in every phase, with submissions and grades. The first two students of a course tie."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTest, CourseTestStatus, Question
from darsxona.extensions import db
from darsxona.students.models import Student
from darsxona.submissions.models import Submission, SubmissionState
from darsxona.submissions.questions import load_answer_key
from darsxona.submissions.scoring import Answers, score_answers
from dev.seed import lookups
from dev.seed import question_banks as banks

MAX_SCORE = Decimal(20)
COMMENTS = {
    "uz": {5: "Barakalla!", 3: "Xatolar ustida ishlab chiq.", 2: "Mavzuni takrorla."},
    "ru": {5: "Отличная работа!", 3: "Разбери ошибки.", 2: "Повтори тему."},
}


@dataclass(frozen=True)
class SeedTest:
    """`opens_in_days` is None for a draft. A test stays open for a week."""

    title: str
    bank: str
    opens_in_days: int | None
    missing_count: int = 0
    pending_count: int = 0


TESTS_BY_COURSE = {
    lookups.ALGEBRA_TITLE: [
        SeedTest("Chiziqli funksiya", banks.LINEAR_FUNCTIONS, -45),
        SeedTest("Daraja va ildizlar", banks.POWERS, -31, missing_count=1),
        SeedTest("Tenglamalar sistemasi", banks.SYSTEMS, -17),
        SeedTest("Kvadrat tenglamalar", banks.QUADRATIC_EQUATIONS, -1, 4, 6),
        SeedTest("Kvadrat tengsizliklar", banks.INEQUALITIES, 8),
        SeedTest("Arifmetik progressiya", banks.PROGRESSIONS, None),
    ],
    lookups.GEOMETRY_TITLE: [
        SeedTest("Uchburchaklar", banks.TRIANGLES, -20),
        SeedTest("Aylana va doira", banks.CIRCLES, -2, 5, 2),
    ],
    lookups.SAT_TITLE: [SeedTest("Heart of Algebra", banks.SAT_ALGEBRA, -12)],
    lookups.PHYSICS_TITLE: [
        SeedTest("Кинематика", banks.KINEMATICS, -21),
        SeedTest("Законы Ньютона", banks.NEWTON_LAWS, -1, 3, 4),
    ],
}


def build_questions(bank: str) -> list[Question]:
    lines = bank.strip().splitlines()
    questions = []
    for position, line in enumerate(lines):
        text, *options = line.split(" | ")
        correct = [index for index, option in enumerate(options) if option.startswith("*")]
        questions.append(
            Question(
                id=uuid4(),
                position=position,
                text=text,
                options=[option.removeprefix("*") for option in options],
                correct=correct,
                multi=len(correct) > 1,
                points=MAX_SCORE // len(lines),
            )
        )
    return questions


def build_test(seed_test: SeedTest) -> CourseTest:
    course_test = CourseTest(
        title=seed_test.title, time_limit_min=25, questions=build_questions(seed_test.bank)
    )
    if seed_test.opens_in_days is None:
        return course_test
    now = get_current_time()
    # 09:00 to 18:00 in Tashkent.
    opens_at = now.replace(hour=4, minute=0, second=0, microsecond=0) + timedelta(
        days=seed_test.opens_in_days
    )
    closes_at = opens_at + timedelta(days=7, hours=9)
    course_test.opens_at, course_test.closes_at = opens_at, closes_at
    course_test.created_at = min(opens_at, now) - timedelta(days=1)
    course_test.status = CourseTestStatus.CLOSED if closes_at < now else CourseTestStatus.PUBLISHED
    course_test.locked_at = opens_at if opens_at < now else None
    return course_test


def generate_answers(course_test: CourseTest, student_index: int) -> Answers:
    profile_index = max(student_index, 1)
    accuracy = Random(profile_index).uniform(0.15, 0.8) if profile_index > 1 else 0.93
    random = Random(f"{course_test.title}:{profile_index}")
    return {
        str(question.id): question.correct
        if random.random() < accuracy
        else sorted(random.sample(range(len(question.options)), len(question.correct)))
        for question in course_test.questions
    }


def build_submission(
    course_test: CourseTest, student: Student, student_index: int, submitted_at: datetime
) -> Submission:
    answers = generate_answers(course_test, student_index)
    score = score_answers(load_answer_key(course_test.id), answers)
    return Submission(
        test_id=course_test.id,
        student_id=student.id,
        answers=answers,
        auto_score=score,
        final_score=score,
        submitted_at=submitted_at,
    )


def grade_submission(submission: Submission, locale: str) -> None:
    submission.grade = 2 + sum(submission.final_score >= threshold for threshold in (11, 14, 17))
    submission.comment = COMMENTS[locale].get(submission.grade)
    submission.state = SubmissionState.REVIEWED


def seed() -> None:
    for course_title, seed_tests in TESTS_BY_COURSE.items():
        course = lookups.get_seed_course(course_title)
        students = lookups.list_seed_students(course)
        for seed_test in seed_tests:
            course_test = build_test(seed_test)
            course_test.course_id = course.id
            db.session.add(course_test)
            db.session.flush()
            if course_test.locked_at is None:
                continue
            submitter_count = len(students) - seed_test.missing_count
            for index, student in enumerate(students[:submitter_count]):
                delay = timedelta(minutes=19 * (submitter_count - index))
                submission = build_submission(
                    course_test, student, index, course_test.locked_at + delay
                )
                if index >= seed_test.pending_count:
                    grade_submission(submission, course.teacher.locale)
                db.session.add(submission)
