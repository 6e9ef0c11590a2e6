"""Ranks and the distribution of totals."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

BUCKET_COUNT = 5


@dataclass(frozen=True)
class Bucket:
    min_points: int
    max_points: int
    student_count: int


def compute_ranks(totals: Iterable[Decimal]) -> dict[Decimal, int]:
    """Map each total to its competition rank: 1, 2, 2, 4."""
    ranks: dict[Decimal, int] = {}
    for position, total in enumerate(sorted(totals, reverse=True), start=1):
        ranks.setdefault(total, position)
    return ranks


def compute_distribution(totals: Sequence[Decimal]) -> list[Bucket]:
    """Count `totals` in buckets of equal integer width that span 0 to the highest total.

    A bucket excludes its upper bound, except the last.
    """
    if not totals:
        return []
    width = max(1, math.ceil(max(totals) / BUCKET_COUNT))
    counts = Counter(min(int(total) // width, BUCKET_COUNT - 1) for total in totals)
    return [
        Bucket(index * width, (index + 1) * width, counts[index]) for index in range(BUCKET_COUNT)
    ]
