"""The rate limit on wrong invite codes. A right code is not counted."""

from collections.abc import Callable
from contextlib import AbstractContextManager

from flask_limiter.util import get_remote_address

from darsxona.extensions import limiter

STUDENT_GUESS_LIMIT = "10/15minutes"
# A whole school may share one address.
ADDRESS_GUESS_LIMIT = "300/15minutes"


def limit_wrong_codes(
    rate: str, get_key: Callable[[], str] = get_remote_address
) -> AbstractContextManager[None]:
    return limiter.limit(
        rate, key_func=get_key, deduct_when=lambda response: response.status_code == 404
    )
