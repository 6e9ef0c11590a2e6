"""The reads of a test's questions that attempts and reviews share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, Text, bindparam, cast, func, select

from darsxona.course_tests.models import Question
from darsxona.extensions import db
from darsxona.submissions.schemas import AnsweredQuestion
from darsxona.submissions.scoring import AnswerKey, Answers, QuestionKey, score_question

QUESTIONS = (
    select(Question.__table__)
    .where(Question.test_id == bindparam("test_id"))
    .order_by(Question.position)
)
QUESTION_KEYS = select(
    cast(Question.id, Text), func.cardinality(Question.options), Question.correct, Question.points
).where(Question.test_id == bindparam("test_id"))


def list_questions(test_id: UUID) -> Sequence[RowMapping]:
    return db.session.execute(QUESTIONS, {"test_id": test_id}).mappings().all()


def load_answer_key(test_id: UUID) -> AnswerKey:
    rows = db.session.execute(QUESTION_KEYS, {"test_id": test_id}).all()
    return {
        question_id: QuestionKey(option_count, correct, points)
        for question_id, option_count, correct, points in rows
    }


def list_answered_questions(test_id: UUID, answers: Answers) -> list[AnsweredQuestion]:
    answered_questions = []
    for question in list_questions(test_id):
        selected = answers.get(str(question["id"]), [])
        score = score_question(selected, question["correct"], question["points"])
        answered_questions.append(
            AnsweredQuestion.model_validate({**question, "selected": selected, "score": score})
        )
    return answered_questions
