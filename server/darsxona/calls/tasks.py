from darsxona.calls.service import finish_overdue_calls
from darsxona.jobs import celery

SWEEP_INTERVAL_SEC = 1


@celery.task
def sweep_calls() -> None:
    finish_overdue_calls()


# `expires` discards the sweeps that queue up while no worker runs.
celery.add_periodic_task(SWEEP_INTERVAL_SEC, sweep_calls.s(), expires=10)
