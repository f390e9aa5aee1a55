"""The Celery configuration that the API and the worker share."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TYPE_CHECKING

import structlog

if TYPE_CHECKING:
    from celery import Celery

DELIVER_NOTIFICATIONS_TASK = "deliver_notifications"
BROKER_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()
# One thread, because importing Celery in several at once can raise ImportError.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")


@cache
def get_celery_app(redis_url: str) -> "Celery":
    # Celery and Kombu are imported on first use, which keeps them out of the API's start-up.
    from celery import Celery

    app = Celery("innerleaf", broker=redis_url)
    app.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            # Kombu would return unacknowledged tasks to Redis when the connection fails, and that
            # attempt can crash the worker. The schedule repeats a lost task.
            "ack_emulation": False,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_publish_retry=False,
    )
    return app


def send_task(redis_url: str, task_name: str) -> None:
    """Block until Redis responds."""
    from kombu.exceptions import OperationalError

    try:
        get_celery_app(redis_url).send_task(task_name)
    except OperationalError:
        # The work is recorded in PostgreSQL, where the scheduled run of the task finds it.
        logger.warning("task_not_enqueued", task=task_name)


async def enqueue_notification_delivery(redis_url: str) -> None:
    await asyncio.wrap_future(_executor.submit(send_task, redis_url, DELIVER_NOTIFICATIONS_TASK))
