import time


def wait_until(condition, timeout_sec=60):
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_sec} s")
        time.sleep(0.02)
