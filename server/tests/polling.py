import time

POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, timeout_seconds: float = 90):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
