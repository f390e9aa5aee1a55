"""Everything that the API and the worker write, with uvicorn's and Celery's default log levels."""

import json

import httpx2
import pytest
from websockets.sync.client import connect

from benchmarks.servers import ManagedProcess, find_free_port
from dev.stack import BIN_DIRECTORY, WORKER_COMMAND
from innerleaf.job_queue import get_celery_app
from tests.polling import wait_until


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "process.log"


@pytest.fixture
def api_address(environment, log_path):
    port = find_free_port()
    command = [
        BIN_DIRECTORY / "uvicorn",
        "innerleaf.main:create_app",
        "--factory",
        f"--port={port}",
    ]
    with ManagedProcess(command, environment, log_path, port):
        yield f"127.0.0.1:{port}"


@pytest.fixture
def reject_user_updates(user, execute_sql):
    """Makes each update of a user fail with a DETAIL that quotes the row."""
    execute_sql("UPDATE users SET push_token = 'device-token'")
    execute_sql("ALTER TABLE users ADD CONSTRAINT always_fails CHECK (false) NOT VALID")
    yield
    execute_sql("ALTER TABLE users DROP CONSTRAINT always_fails")


def wait_for_exception_record(log_path):
    def find_lines():
        return [line for line in log_path.read_text().splitlines() if '"exception"' in line]

    return json.loads(wait_until(find_lines)[0])


def update_profile(api_address, user):
    body = {"displayName": "Maya"}
    return httpx2.patch(f"http://{api_address}/v1/me", json=body, headers=user.headers, timeout=30)


@pytest.mark.usefixtures("reject_user_updates")
def test_an_uncaught_exception_is_logged_with_the_request_id(api_address, user, log_path):
    response = update_profile(api_address, user)

    assert wait_for_exception_record(log_path)["request_id"] == response.headers["X-Request-ID"]


@pytest.mark.usefixtures("reject_user_updates")
def test_a_database_error_in_the_api_is_logged_without_the_row(api_address, user, log_path):
    update_profile(api_address, user)

    exception = wait_for_exception_record(log_path)["exception"]

    assert exception["cause"]["type"] == "psycopg.errors.CheckViolation"
    assert user.email not in log_path.read_text()


@pytest.mark.usefixtures("reject_user_updates")
def test_a_database_error_in_the_worker_is_logged_without_the_row(
    environment, redis_server, user, log_path
):
    with ManagedProcess(WORKER_COMMAND, environment, log_path):
        get_celery_app(redis_server.url).send_task("clean_up")

        exception = wait_for_exception_record(log_path)["exception"]

    assert exception["cause"]["type"] == "psycopg.errors.CheckViolation"
    assert user.email not in log_path.read_text()


def test_a_websocket_logs_no_client_address(api_address, log_path):
    with connect(f"ws://{api_address}/v1/events", proxy=None) as socket:
        socket.ping().wait(30)

    assert "127.0.0.1" not in log_path.read_text()


def test_a_request_is_logged_without_its_path(api_address, user, log_path):
    httpx2.get(f"http://{api_address}/v1/kits/7KQ2M9XA4P/questionnaire", headers=user.headers)

    wait_until(lambda: '"operation": "get_questionnaire"' in log_path.read_text())

    assert "7KQ2M9XA4P" not in log_path.read_text()
