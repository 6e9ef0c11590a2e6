from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from darsxona.submissions.scoring import QuestionKey, normalize_answers, score_answers

OPTION_INDEXES = st.integers(0, 7)
QUESTION_KEYS = st.builds(
    QuestionKey,
    option_count=st.just(8),
    correct=st.lists(OPTION_INDEXES, min_size=1, unique=True),
    points=st.decimals("0.01", "1000", places=2),
)
ANSWER_KEYS = st.dictionaries(st.uuids().map(str), QUESTION_KEYS, min_size=1, max_size=30)


def sum_points(questions):
    return sum(question.points for question in questions)


@pytest.mark.parametrize(
    ("selected", "expected_score"), [([0], 0), ([0, 1, 2], 0), ([], 0), ([2, 0], 2)]
)
def test_only_the_exact_set_scores(selected, expected_score):
    answer_key = {"q": QuestionKey(3, [0, 2], Decimal(2))}

    assert score_answers(answer_key, {"q": selected}) == expected_score


def test_all_eight_options_correct_and_selected_score_full_points():
    indexes = list(range(8))

    assert score_answers({"q": QuestionKey(8, indexes, Decimal(3))}, {"q": indexes}) == 3


def test_normalization_sorts_indexes_and_removes_duplicates():
    question_id = uuid4()
    answer_key = {str(question_id): QuestionKey(3, [0], Decimal(1))}

    assert normalize_answers(answer_key, {question_id: [2, 0, 2]}) == {str(question_id): [0, 2]}


@given(ANSWER_KEYS, st.data())
def test_correct_answers_in_any_order_score_the_maximum(answer_key, data):
    answers = {
        question_id: data.draw(st.permutations(question.correct))
        for question_id, question in answer_key.items()
    }

    assert score_answers(answer_key, answers) == sum_points(answer_key.values())


@given(ANSWER_KEYS, OPTION_INDEXES, st.data())
def test_toggling_one_option_loses_exactly_that_question(answer_key, option_index, data):
    answers = {question_id: question.correct for question_id, question in answer_key.items()}
    changed_id = data.draw(st.sampled_from(sorted(answer_key)))
    answers[changed_id] = list(set(answers[changed_id]) ^ {option_index})

    expected_score = sum_points(answer_key.values()) - answer_key[changed_id].points
    assert score_answers(answer_key, answers) == expected_score


@given(ANSWER_KEYS, st.data())
def test_unanswered_questions_score_zero(answer_key, data):
    answered_ids = data.draw(st.sets(st.sampled_from(sorted(answer_key))))
    answers = {question_id: answer_key[question_id].correct for question_id in answered_ids}

    expected_score = sum_points(answer_key[question_id] for question_id in answered_ids)
    assert score_answers(answer_key, answers) == expected_score
