"""Delivers pending notifications. Any number of workers can run this at once."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from innerleaf.account.models import CLEAR_PUSH_TOKEN, User
from innerleaf.auth.models import AuthSession
from innerleaf.notifications.models import PendingNotification
from innerleaf.notifications.relay import RelayError, UnregisteredTokenError, send_report_ready
from innerleaf.reports.models import Report
from innerleaf.settings import WorkerSettings

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# About three days of retries.
MAX_ATTEMPTS = 80

LOCK_DUE_NOTIFICATION = (
    select(PendingNotification)
    .where(PendingNotification.next_attempt_at <= func.now())
    .order_by(PendingNotification.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)
SELECT_RECIPIENT = (
    select(User.push_token, User.push_platform, Report.kit_code)
    .join(Report, Report.user_id == User.id)
    .join(AuthSession, AuthSession.id == User.push_session_id)
    .where(User.notify_results, AuthSession.expires_at > func.now())
)

logger = structlog.get_logger()


def compute_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY.total_seconds()))


def record_failure(session: Session, notification: PendingNotification, error: RelayError) -> None:
    notification.attempt_count += 1
    logger.warning("push_failed", attempt_count=notification.attempt_count, reason=str(error))
    if notification.attempt_count >= MAX_ATTEMPTS:
        logger.error("push_abandoned")
        session.delete(notification)
    else:
        retry_delay = compute_retry_delay(notification.attempt_count)
        notification.next_attempt_at = datetime.now(UTC) + retry_delay


def deliver_notification(
    session: Session, settings: WorkerSettings, notification: PendingNotification
) -> None:
    recipient = session.execute(SELECT_RECIPIENT.where(Report.id == notification.report_id)).first()
    if recipient is not None:
        try:
            send_report_ready(
                settings, recipient.push_token, recipient.push_platform, recipient.kit_code
            )
        except UnregisteredTokenError:
            logger.info("push_token_unregistered")
            # Account deletion locks the user and then the notification, so holding both here
            # could deadlock.
            session.delete(notification)
            session.commit()
            session.execute(CLEAR_PUSH_TOKEN.where(User.push_token == recipient.push_token))
            return
        except RelayError as error:
            record_failure(session, notification, error)
            return
    session.delete(notification)


def deliver_due_notifications(engine: Engine, settings: WorkerSettings) -> None:
    """Commit after each notification, so that a crash repeats at most one."""
    with Session(engine) as session:
        while notification := session.scalar(LOCK_DUE_NOTIFICATION):
            deliver_notification(session, settings, notification)
            session.commit()
