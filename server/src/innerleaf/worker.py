"""The background tasks and their schedule: `celery --app innerleaf.worker worker --beat`."""

from celery.schedules import crontab
from celery.signals import setup_logging
from sqlalchemy import NullPool, create_engine

from innerleaf.cleanup import delete_expired_rows
from innerleaf.database import CONNECT_TIMEOUT_SECONDS
from innerleaf.job_queue import DELIVER_NOTIFICATIONS_TASK, get_celery_app
from innerleaf.logging_config import configure_logging
from innerleaf.notifications.delivery import deliver_due_notifications
from innerleaf.settings import WorkerSettings

CLEAN_UP_TASK = "clean_up"
TASK_TIME_LIMIT_SECONDS = 300

settings = WorkerSettings()
# With no pool, forked worker processes share no connection.
engine = create_engine(
    settings.database_url,
    poolclass=NullPool,
    hide_parameters=True,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)
app = get_celery_app(settings.redis_url)
app.conf.update(
    # Frees a worker process whose database connection hangs.
    task_time_limit=TASK_TIME_LIMIT_SECONDS,
    # The in-memory scheduler writes no file. Both tasks are safe to repeat or to run late.
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        # The sweep delivers retries, and notifications whose task was lost with Redis.
        DELIVER_NOTIFICATIONS_TASK: {
            "task": DELIVER_NOTIFICATIONS_TASK,
            "schedule": settings.notification_sweep_seconds,
        },
        CLEAN_UP_TASK: {"task": CLEAN_UP_TASK, "schedule": crontab(minute=0)},
    },
)


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


@app.task(name=DELIVER_NOTIFICATIONS_TASK)
def deliver_notifications() -> None:
    deliver_due_notifications(engine, settings)


@app.task(name=CLEAN_UP_TASK)
def clean_up() -> None:
    delete_expired_rows(engine)
