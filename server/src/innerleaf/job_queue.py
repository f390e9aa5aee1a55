"""The Celery configuration that the API and the worker share."""

from functools import cache
from typing import TYPE_CHECKING

import structlog

if TYPE_CHECKING:
    from celery import Celery

DELIVER_NOTIFICATIONS_TASK = "deliver_notifications"
BROKER_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


@cache
def get_celery_app(redis_url: str) -> "Celery":
    # Celery and Kombu are imported on first use, which keeps them out of the API's start-up.
    from celery import Celery

    app = Celery("innerleaf", broker=redis_url)
    app.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_publish_retry=False,
    )
    return app


def enqueue_notification_delivery(redis_url: str) -> None:
    """Block until Redis responds. Run it as a background task, which uses a thread."""
    from kombu.exceptions import OperationalError

    try:
        get_celery_app(redis_url).send_task(DELIVER_NOTIFICATIONS_TASK)
    except OperationalError:
        # The notification is in PostgreSQL, where the scheduled sweep finds it.
        logger.warning("task_not_enqueued", task=DELIVER_NOTIFICATIONS_TASK)
