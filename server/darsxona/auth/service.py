"""Sign-in by one-time code."""

import contextlib
import hmac
import math
import time
from datetime import datetime, timedelta
from uuid import UUID

from redis import RedisError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from darsxona.auth.code_sender import get_code_sender
from darsxona.auth.codes import CODE_LIFETIME, hash_code
from darsxona.auth.models import Role, SignInChallenge
from darsxona.auth.schemas import CodeResponse, ContactRequest, VerifyRequest, VerifyResponse
from darsxona.auth.sessions import create_session
from darsxona.auth.tasks import build_delivery_key, deliver_code
from darsxona.clock import get_current_time
from darsxona.context import get_redis
from darsxona.errors import InvalidInputError, RateLimitError, UnavailableError
from darsxona.extensions import db
from darsxona.jobs import enqueue_task
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher

RESEND_INTERVAL = timedelta(seconds=60)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
DELIVERY_WAIT_SEC = 1.2


def reject_until(deadline: datetime | None, code: str, message: str) -> None:
    remaining_sec = math.ceil((deadline - get_current_time()).total_seconds()) if deadline else 0
    if remaining_sec > 0:
        raise RateLimitError(code, message, retry_after_sec=remaining_sec)


def reject_if_locked(challenge: SignInChallenge) -> None:
    message = f"Sign-in is locked after {MAX_FAILURE_COUNT} wrong codes."
    reject_until(challenge.locked_until, "sign_in_locked", message)


def reject_if_undelivered(challenge: SignInChallenge) -> None:
    if challenge.delivery_failed:
        raise UnavailableError("code_delivery_failed", "The sign-in code could not be sent.")


def lock_challenge(body: ContactRequest) -> SignInChallenge:
    """Return the contact's challenge with a row lock, which serialises parallel guesses."""
    statement = (
        insert(SignInChallenge)
        .values(contact=body.contact, role=body.role)
        .on_conflict_do_update(index_elements=["contact", "role"], set_={"role": body.role})
        .returning(SignInChallenge)
    )
    return db.session.scalars(statement).one()


def wait_for_delivery(challenge_id: UUID, requested_at: datetime) -> bool:
    """Return whether the worker's attempt ended within `DELIVERY_WAIT_SEC`."""
    key = build_delivery_key(challenge_id, requested_at)
    deadline = time.monotonic() + DELIVERY_WAIT_SEC
    with contextlib.suppress(RedisError):
        # Each blocking call must end before the client's socket timeout.
        while time.monotonic() < deadline:
            if get_redis().blpop([key], timeout=0.2):
                return True
    return False


def request_code(body: ContactRequest) -> CodeResponse:
    if body.phone and get_code_sender() is None:
        raise InvalidInputError("phone_sign_in_disabled", "SMS_GATEWAY_URL is not configured.")
    challenge = lock_challenge(body)
    reject_if_locked(challenge)
    if challenge.requested_at and not challenge.delivery_failed:
        message = f"A code was sent less than {RESEND_INTERVAL.seconds} seconds ago."
        reject_until(challenge.requested_at + RESEND_INTERVAL, "resend_too_early", message)

    requested_at = get_current_time()
    challenge.requested_at = requested_at
    challenge.code_hash = None
    challenge.delivery_failed = False
    db.session.commit()

    if not enqueue_task(deliver_code, str(challenge.id), requested_at.isoformat(), body.locale):
        challenge.delivery_failed = True
        db.session.commit()
        reject_if_undelivered(challenge)
    is_delayed = not wait_for_delivery(challenge.id, requested_at)
    # A sign-in with the delivered code may already have deleted the row.
    if current_challenge := db.session.get(SignInChallenge, challenge.id, populate_existing=True):
        reject_if_undelivered(current_challenge)
    return CodeResponse(resend_after_sec=RESEND_INTERVAL.seconds, is_delayed=is_delayed)


def record_wrong_code(challenge: SignInChallenge) -> None:
    challenge.failure_count += 1
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        challenge.locked_until = get_current_time() + LOCK_DURATION
        challenge.failure_count = 0
        challenge.code_hash = None
        challenge.requested_at = None
    db.session.commit()


def consume_code(challenge: SignInChallenge, code: str) -> None:
    reject_if_locked(challenge)
    reject_if_undelivered(challenge)
    if not challenge.requested_at or get_current_time() >= challenge.requested_at + CODE_LIFETIME:
        raise InvalidInputError("code_expired", "The code has expired or was already used.")
    if not hmac.compare_digest(challenge.code_hash or "", hash_code(challenge.id, code)):
        record_wrong_code(challenge)
        reject_if_locked(challenge)
        raise InvalidInputError("code_invalid", "The code is wrong.")
    db.session.delete(challenge)


def get_or_create_account(body: ContactRequest) -> tuple[UUID, bool]:
    """Return the ID of the contact's account, and whether it was created."""
    model = Teacher if body.role is Role.TEACHER else Student
    contact = {"phone": body.phone} if body.phone else {"email": body.email}
    if account_id := db.session.scalar(select(model.id).filter_by(**contact)):
        return account_id, False
    statement = insert(model).values(**contact, locale=body.locale).returning(model.id)
    return db.session.scalars(statement).one(), True


def verify_code(body: VerifyRequest) -> VerifyResponse:
    consume_code(lock_challenge(body), body.code)
    account_id, is_new_user = get_or_create_account(body)
    token = create_session(body.role, account_id)
    db.session.commit()
    return VerifyResponse(token=token, account_id=account_id, is_new_user=is_new_user)
