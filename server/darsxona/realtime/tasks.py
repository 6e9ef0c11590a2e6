from darsxona.jobs import celery
from darsxona.realtime.connections import disconnect_unauthorized_sockets

SWEEP_INTERVAL_SEC = 10


@celery.task
def sweep_sockets() -> None:
    disconnect_unauthorized_sockets()


celery.add_periodic_task(SWEEP_INTERVAL_SEC, sweep_sockets.s(), expires=SWEEP_INTERVAL_SEC)
