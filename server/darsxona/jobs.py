"""The Celery application."""

import logging
from typing import TYPE_CHECKING, Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError
from redis import RedisError

from darsxona.config import Settings
from darsxona.extensions import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)

if TYPE_CHECKING:
    BaseTask = Task[Any, Any]
else:
    BaseTask = Task


class AppContextTask(BaseTask):
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.app.conf.flask_app.app_context():
            return self.run(*args, **kwargs)


celery = Celery("darsxona", task_cls=AppContextTask)


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:jobs:"},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
    )


def enqueue_task(task: BaseTask, *args: str | int) -> bool:
    """Queue `task`, and return False within a second if Redis is unavailable.

    Work that must not be lost is also recorded in PostgreSQL, where a periodic task finds it.
    """
    transport_options = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    try:
        with celery.connection_for_write(transport_options=transport_options) as connection:
            task.apply_async(args, connection=connection, retry=False)  # type: ignore[call-arg]
    except (OperationalError, RedisError):
        logger.warning("Could not enqueue task %s: Redis is unavailable", task.name)
        return False
    return True
