"""Real API, worker and relay processes, on a Redis server that the tests may stop."""

import os
import socket
import subprocess
from contextlib import ExitStack, contextmanager

import httpx2
import pytest

from benchmarks.harness import wait_until_listening
from dev.processes import run_process
from dev.stack import WORKER_COMMAND, build_uvicorn_command


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class RedisServer:
    """Persists nothing, so a restart loses the queue as a crash does."""

    def __init__(self):
        self._port = find_free_port()
        self._process = ExitStack()
        self.url = f"redis://127.0.0.1:{self._port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self._process.enter_context(run_process(command, os.environ, output=subprocess.DEVNULL))
        wait_until_listening(self._port)

    def stop(self):
        self._process.close()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()


@contextmanager
def run_http_server(factory, environment):
    port = find_free_port()
    with run_process(build_uvicorn_command(factory, "127.0.0.1", str(port)), environment):
        wait_until_listening(port)
        with httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as http_client:
            yield http_client


@pytest.fixture(scope="package")
def redis_server():
    server = RedisServer()
    server.start()
    yield server
    server.stop()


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
