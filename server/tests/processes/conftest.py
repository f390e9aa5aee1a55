"""Real API, worker and relay processes, on a Redis server that the tests may stop."""

import os
from contextlib import ExitStack, contextmanager

import httpx2
import pytest

from benchmarks.harness import wait_until_listening
from benchmarks.servers import RedisServer, find_free_port
from dev.processes import run_process
from dev.stack import WORKER_COMMAND, build_uvicorn_command


@contextmanager
def run_http_server(factory, environment):
    port = find_free_port()
    with run_process(build_uvicorn_command(factory, "127.0.0.1", str(port)), environment):
        wait_until_listening(port)
        with httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as http_client:
            yield http_client


@pytest.fixture(scope="package")
def redis_server(tmp_path_factory):
    with RedisServer(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="package")
def environment(settings, redis_server):
    return {**os.environ, "REDIS_URL": redis_server.url}


@pytest.fixture(scope="package")
def api(environment):
    with run_http_server("innerleaf.main:create_app", environment) as http_client:
        yield http_client


@pytest.fixture
def second_api(environment):
    with run_http_server("innerleaf.main:create_app", environment) as http_client:
        yield http_client


@pytest.fixture(scope="package")
def relay(environment):
    with run_http_server("dev.fake_relay:create_relay_app", environment) as http_client:
        yield http_client


@pytest.fixture
def start_worker(environment, relay):
    with ExitStack() as processes:

        def start_worker_process(sweep_seconds):
            overrides = {
                "PUSH_RELAY_URL": str(relay.base_url),
                "NOTIFICATION_SWEEP_SECONDS": str(sweep_seconds),
            }
            processes.enter_context(run_process(WORKER_COMMAND, environment | overrides))

        yield start_worker_process
