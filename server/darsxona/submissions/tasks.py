from darsxona.jobs import celery
from darsxona.submissions.expiry import submit_expired_attempts

SWEEP_INTERVAL_SEC = 10


@celery.task
def sweep_expired_attempts() -> None:
    submit_expired_attempts()


celery.add_periodic_task(SWEEP_INTERVAL_SEC, sweep_expired_attempts.s(), expires=SWEEP_INTERVAL_SEC)
