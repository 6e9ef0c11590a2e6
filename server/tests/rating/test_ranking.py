from decimal import Decimal
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from darsxona.rating.ranking import compute_distribution, compute_ranks

# The narrow range produces ties.
TOTAL = st.decimals("0", "0.05", places=2) | st.decimals("0", "5000", places=2)
TOTALS = st.lists(TOTAL, min_size=1, max_size=60)


def list_student_counts(totals):
    buckets = compute_distribution([Decimal(total) for total in totals])
    return [bucket.student_count for bucket in buckets]


@given(TOTALS)
def test_rank_is_one_more_than_the_number_of_higher_totals(totals):
    expected_ranks = {total: 1 + sum(other > total for other in totals) for total in totals}

    assert compute_ranks(totals) == expected_ranks


@given(TOTALS, st.data())
def test_ranks_do_not_depend_on_the_order_of_totals(totals, data):
    assert compute_ranks(data.draw(st.permutations(totals))) == compute_ranks(totals)


@given(TOTALS)
def test_buckets_count_every_total_once(totals):
    assert sum(list_student_counts(totals)) == len(totals)


@given(TOTALS)
def test_buckets_are_contiguous(totals):
    buckets = compute_distribution(totals)

    assert all(lower.max_points == upper.min_points for lower, upper in pairwise(buckets))


@given(TOTALS)
def test_each_bucket_but_the_last_counts_the_totals_within_its_bounds(totals):
    for bucket in compute_distribution(totals)[:-1]:
        members = [total for total in totals if bucket.min_points <= total < bucket.max_points]
        assert bucket.student_count == len(members)


@pytest.mark.parametrize(
    ("totals", "expected_counts"),
    [
        ([], []),
        ([96], [0, 0, 0, 0, 1]),
        ([0, 0, 0], [3, 0, 0, 0, 0]),
        ([50] * 3000, [0, 0, 0, 0, 3000]),
        (["19.99", 20, 100], [1, 1, 0, 0, 1]),
    ],
    ids=["no students", "one student", "all zero", "all equal", "bucket bounds"],
)
def test_distribution_of_edge_cases(totals, expected_counts):
    assert list_student_counts(totals) == expected_counts
