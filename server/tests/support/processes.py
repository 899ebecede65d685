"""The server as it runs in production: gunicorn and the `flask` command, in their own processes."""

import os
import signal
import socket
import subprocess
import sys
import time

import requests

from rangeseal.config import SERVER_DIRECTORY


def run_flask(environment, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "flask", *map(str, arguments)],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
    )


class GunicornServer:
    """Runs gunicorn.conf.py on a free loopback port."""

    def __init__(self, environment, *arguments):
        self._environment = environment
        self._arguments = arguments

    def __enter__(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            options = [f"--bind=fd://{listener.fileno()}", "--log-level=warning", *self._arguments]
            self._process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", *options],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self._environment},
                pass_fds=[listener.fileno()],
                start_new_session=True,
            )
        # The socket already listens, so this waits until the worker has started.
        requests.get(f"{self.url}/health", timeout=120).raise_for_status()
        return self

    def __exit__(self, *_exception):
        os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()

    def get_worker_pid(self):
        """Return None while the master has no worker."""
        output = subprocess.run(
            ["pgrep", "-nP", str(self._process.pid)], capture_output=True
        ).stdout
        return int(output) if output else None

    def wait_until_replaced(self, worker_pid):
        while self.get_worker_pid() in {worker_pid, None}:
            time.sleep(0.01)
