"""Deletion against concurrent writes. A table lock suspends the first request before its write."""

import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tests.account.builders import CHECK_IN, SHOPPING_ITEM

LOCK_WAIT_TIMEOUT_SECONDS = 30
COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def overlap_requests(engine, execute_sql):
    """Suspend the first request at its write to `table_name` until the second blocks too."""

    def wait_until_blocked(connection_count):
        deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
        while execute_sql(COUNT_BLOCKED_CONNECTIONS)[0][0] < connection_count:
            assert time.monotonic() < deadline, f"{connection_count} connections never blocked"
            time.sleep(0.02)

    def overlap(table_name, send_first, send_second):
        with ThreadPoolExecutor(2) as executor, engine.connect() as connection:
            connection.execute(text(f"BEGIN; LOCK TABLE {table_name} IN SHARE MODE"))
            try:
                first_response = executor.submit(send_first)
                wait_until_blocked(1)
                second_response = executor.submit(send_second)
                wait_until_blocked(2)
            finally:
                connection.execute(text("COMMIT"))
        return first_response.result().status_code, second_response.result().status_code

    return overlap


def test_report_ingested_during_deletion_needs_the_second_confirmation(account, overlap_requests):
    code = account.add_sent_kit()

    _, deletion_status = overlap_requests(
        "reports", lambda: account.publish_report(code), account.delete_account
    )

    assert deletion_status == 409


def test_confirmed_deletion_removes_a_concurrently_ingested_report(
    account, overlap_requests, execute_sql
):
    code = account.add_sent_kit()

    overlap_requests(
        "reports",
        lambda: account.publish_report(code),
        lambda: account.delete_account(delete_reports=True),
    )

    assert execute_sql("SELECT id FROM users UNION ALL SELECT user_id FROM reports") == []


def test_ingest_that_waits_for_a_deletion_gets_410(account, overlap_requests):
    code = account.add_sent_kit()

    status_codes = overlap_requests(
        "users", account.delete_account, lambda: account.publish_report(code)
    )

    assert status_codes == (204, 410)


def test_link_that_waits_for_a_deletion_gets_401(account, overlap_requests):
    code = account.add_registered_kit()

    status_codes = overlap_requests("users", account.delete_account, lambda: account.link_kit(code))

    assert status_codes == (204, 401)


def test_favourite_that_waits_for_a_deletion_gets_401(account, recipe_id, overlap_requests):
    status_codes = overlap_requests(
        "users",
        account.delete_account,
        lambda: account.send_as_user("PUT", f"/favourites/{recipe_id}"),
    )

    assert status_codes == (204, 401)


@pytest.mark.parametrize(
    ("path", "record"), [("/shopping-items", SHOPPING_ITEM), ("/journal/check-ins", CHECK_IN)]
)
def test_sync_that_waits_for_a_deletion_gets_401(account, overlap_requests, path, record):
    status_codes = overlap_requests(
        "users", account.delete_account, lambda: account.sync_record(path, record)
    )

    assert status_codes == (204, 401)


def test_second_of_two_concurrent_deletions_gets_401(account, overlap_requests):
    assert overlap_requests("users", account.delete_account, account.delete_account) == (204, 401)
