"""Runs a child process for the duration of a `with` block."""

import os
import signal
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from dev.environment import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 5


@contextmanager
def run_process(
    command: list[str],
    environment: dict[str, str],
    working_directory: Path = SERVER_DIRECTORY,
    output: IO[bytes] | int | None = None,
    error_output: int | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, and end that group on exit."""
    process = subprocess.Popen(
        command,
        env=environment,
        cwd=working_directory,
        stdout=output,
        stderr=error_output,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError, subprocess.TimeoutExpired):
            os.killpg(process.pid, signal.SIGTERM)
            process.wait(STOP_TIMEOUT_SECONDS)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
