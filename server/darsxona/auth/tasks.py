import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.exc import OperationalError

from darsxona.auth.code_email import build_code_email
from darsxona.auth.code_sender import get_code_sender
from darsxona.auth.codes import CODE_LIFETIME, generate_code, hash_code
from darsxona.auth.contacts import is_email
from darsxona.auth.models import AuthSession, SignInChallenge
from darsxona.clock import get_current_time
from darsxona.context import build_redis_key, get_redis
from darsxona.extensions import db
from darsxona.jobs import celery
from darsxona.locales import Locale
from darsxona.mail import send_mail

logger = logging.getLogger(__name__)

CHALLENGE_RETENTION = timedelta(days=1)


def build_delivery_key(challenge_id: UUID, requested_at: datetime) -> str:
    """Return the key of the Redis list that signals the end of one delivery attempt."""
    return build_redis_key(f"code-delivery:{challenge_id}:{requested_at.timestamp()}")


def send_code(challenge: SignInChallenge, code: str, locale: Locale) -> None:
    if is_email(challenge.contact):
        send_mail(build_code_email(challenge.contact, challenge.role, code, locale))
    elif code_sender := get_code_sender():
        code_sender.send_code(challenge.contact, code, locale)
    else:
        raise OSError("The worker has no SMS_GATEWAY_URL.")


@celery.task(autoretry_for=(OperationalError,), retry_backoff=True, max_retries=5)
def deliver_code(challenge_id: str, requested_at: str, locale: str) -> None:
    """Generate and send a code. It is generated here so that it never passes through Redis."""
    request_time = datetime.fromisoformat(requested_at)
    if get_current_time() >= request_time + CODE_LIFETIME:
        return
    code = generate_code()
    update_request = update(SignInChallenge).filter_by(
        id=UUID(challenge_id), requested_at=request_time
    )
    challenge = db.session.scalar(
        update_request.filter_by(code_hash=None)
        .values(code_hash=hash_code(UUID(challenge_id), code))
        .returning(SignInChallenge)
    )
    db.session.commit()
    if challenge is None:
        return
    try:
        send_code(challenge, code, Locale(locale))
    except OSError as error:
        logger.error("Code delivery failed for challenge %s: %s", challenge_id, type(error))
        db.session.execute(update_request.values(code_hash=None, delivery_failed=True))
        db.session.commit()
    key = build_delivery_key(challenge.id, request_time)
    get_redis().rpush(key, 1)
    get_redis().expire(key, 10)


@celery.task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
    last_use = func.coalesce(
        func.greatest(SignInChallenge.requested_at, SignInChallenge.locked_until),
        now - CHALLENGE_RETENTION,
    )
    db.session.execute(delete(SignInChallenge).where(last_use <= now - CHALLENGE_RETENTION))
    db.session.commit()


celery.add_periodic_task(3600, delete_expired_credentials.s())
