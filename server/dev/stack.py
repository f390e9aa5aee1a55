"""Starts the API, the worker, the stand-ins and Metro, for `npm run dev` and browser tests."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, suppress
from pathlib import Path

import typer
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.databases import prepare_database
from dev.environment import REPOSITORY_ROOT, build_environment
from dev.processes import run_process
from dev.sample_accounts import SAMPLE_PASSWORD, UNLINKED_KIT_CODES, SampleState, get_sample_email

BIN_DIRECTORY = Path(sys.executable).parent
PORT_SETTINGS = ["API_PORT", "METRO_PORT", "INBOX_PORT", "RELAY_PORT", "SMTP_PORT"]
WORKER_COMMAND = [
    *(str(BIN_DIRECTORY / "celery"), "--app", "innerleaf.worker", "--quiet"),
    *("worker", "--pool", "solo", "--beat", "--without-mingle", "--without-gossip"),
]


def find_lan_address() -> str:
    """Ask Expo's own detector, so that the API and Metro advertise the same address."""
    # lanNetworkSync returns 127.0.0.1 if detection takes over 500 ms, as it can on a busy machine.
    script = "require('lan-network').lanNetwork().then(({ address }) => console.log(address))"
    return subprocess.check_output(["node", "-e", script], cwd=REPOSITORY_ROOT, text=True).strip()


def require_free_ports(environment: dict[str, str]) -> None:
    for name in PORT_SETTINGS:
        try:
            socket.create_server(("127.0.0.1", int(environment[name]))).close()
        except OSError:
            sys.exit(f"Port {environment[name]} ({name}) is in use. Set PORT_OFFSET in .env.")


def prepare_storage(environment: dict[str, str], *, recreate: bool) -> None:
    try:
        Redis.from_url(environment["REDIS_URL"], socket_connect_timeout=5).ping()
    except RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL in .env.")
    try:
        prepare_database(environment["DATABASE_URL"], recreate=recreate)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL in .env ({cause}).")
    subprocess.run([BIN_DIRECTORY / "innerleaf", "catalog", "load"], env=environment, check=True)


def build_uvicorn_command(factory: str, host: str, port: str) -> list[str]:
    return [
        *(str(BIN_DIRECTORY / "uvicorn"), factory, "--factory"),
        *("--host", host, "--port", port, "--log-level", "warning"),
    ]


def print_addresses(environment: dict[str, str]) -> None:
    print(f"\nApp preview  http://localhost:{environment['METRO_PORT']}")
    print(f"API          {environment['EXPO_PUBLIC_API_URL']}")
    print("Sign in with any address; its code is printed here.")
    print(f"Kit codes to link: {', '.join(UNLINKED_KIT_CODES)}")
    print(f"Test logins, all with the password {SAMPLE_PASSWORD}:")
    for state in SampleState:
        print(f"  {get_sample_email(state)}")
    print(flush=True)


def run_stack(profile: str = "dev", lan: bool = False) -> None:
    environment = build_environment(profile, find_lan_address() if lan else "127.0.0.1")
    # The request log would scroll the sign-in codes out of view.
    environment.setdefault("LOG_LEVEL", "warning")
    require_free_ports(environment)
    prepare_storage(environment, recreate=profile != "dev")

    host = "0.0.0.0" if lan else "127.0.0.1"
    api_command = build_uvicorn_command("innerleaf.main:create_app", host, environment["API_PORT"])
    api_command += ["--reload", "--reload-dir", "src"]
    relay_command = build_uvicorn_command(
        "dev.fake_relay:create_relay_app", host, environment["RELAY_PORT"]
    )
    # The inbox hands out sign-in codes, so it stays on loopback even with --lan.
    inbox_command = build_uvicorn_command(
        "dev.inbox:create_inbox_app", "127.0.0.1", environment["INBOX_PORT"]
    )
    metro_command = [
        *(str(REPOSITORY_ROOT / "node_modules/.bin/expo"), "start"),
        *("--port", environment["METRO_PORT"], "--lan" if lan else "--localhost"),
    ]
    metro_environment = {"EXPO_NO_TELEMETRY": "1", "EXPO_NO_DEPENDENCY_VALIDATION": "1"}

    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as processes:
        for command in (api_command, WORKER_COMMAND, inbox_command, relay_command):
            processes.enter_context(run_process(command, environment))
        processes.enter_context(
            run_process(metro_command, metro_environment | environment, REPOSITORY_ROOT / "dev")
        )
        print_addresses(environment)
        _, wait_status = os.wait()
        sys.exit(os.waitstatus_to_exitcode(wait_status))


if __name__ == "__main__":
    typer.run(run_stack)
