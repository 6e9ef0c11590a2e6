"""Answer validation and automatic scoring."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from darsxona.errors import InvalidInputError

# Maps a question ID to the sorted indexes of the selected options.
Answers = dict[str, list[int]]


@dataclass(frozen=True)
class QuestionKey:
    """The part of a question that validation and scoring read."""

    option_count: int
    correct: list[int]
    points: Decimal


AnswerKey = Mapping[str, QuestionKey]


def normalize_answers(answer_key: AnswerKey, answers: Mapping[UUID, Iterable[int]]) -> Answers:
    """Return `answers` without duplicate indexes and empty selections.

    Raises `InvalidInputError` for a question ID or option index that `answer_key` lacks.
    """
    selections = {str(key): sorted(set(indexes)) for key, indexes in answers.items()}
    fields = {}
    for question_id, indexes in selections.items():
        if question_id not in answer_key:
            fields[f"answers.{question_id}"] = "unknown_question"
        elif any(index not in range(answer_key[question_id].option_count) for index in indexes):
            fields[f"answers.{question_id}"] = "unknown_option"
    if fields:
        message = "answers has a question ID or an option index that is not in the test."
        raise InvalidInputError("validation_failed", message, fields=fields)
    return {question_id: indexes for question_id, indexes in selections.items() if indexes}


def is_selection_correct(selected: Collection[int], correct: Collection[int]) -> bool:
    return set(selected) == set(correct)


def score_question(selected: Collection[int], correct: Collection[int], points: Decimal) -> Decimal:
    """Return `points` if `selected` equals `correct` as a set, and 0 otherwise."""
    return points if is_selection_correct(selected, correct) else Decimal(0)


def score_answers(answer_key: AnswerKey, answers: Answers) -> Decimal:
    scores = (
        score_question(answers.get(question_id, []), question.correct, question.points)
        for question_id, question in answer_key.items()
    )
    return sum(scores, Decimal(0))
