"""A real `sotto serve` on loopback."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from pathlib import Path

import httpx2

HOST = "127.0.0.1"
WORKER_COUNT = 2
# This only ends a test that hangs. No test depends on speed.
TIMEOUT_SEC = 180


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {TIMEOUT_SEC} s.")
        time.sleep(0.01)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(self, environment, log_path):
        port = find_free_port()
        options = ["--host", HOST, "--port", str(port), "--workers", str(WORKER_COUNT)]
        self.media_directory = Path(environment["MEDIA_DIRECTORY"])
        self.client = httpx2.Client(
            base_url=f"http://{HOST}:{port}",
            timeout=TIMEOUT_SEC,
            trust_env=False,
            # A new connection for each request reaches any live worker.
            limits=httpx2.Limits(max_keepalive_connections=0),
        )
        self._log_path = log_path
        self._killed_worker_count = 0
        with log_path.open("wb") as log_file:
            self._process = subprocess.Popen(
                [Path(sys.executable).with_name("sotto"), "serve", *options],
                env=environment | {"PYTHONUNBUFFERED": "1"},
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def read_log(self):
        return self._log_path.read_text()

    def wait_for_workers(self):
        def are_workers_ready():
            log = self.read_log()
            assert self._process.poll() is None, log
            return log.count("startup complete") == self._killed_worker_count + WORKER_COUNT

        wait_until(are_workers_ready)

    def kill_workers(self):
        """Kill every worker, which includes whichever one serves a given request."""
        process_ids = re.findall(r"Started server process \[(\d+)\]", self.read_log())
        for process_id in process_ids[self._killed_worker_count :]:
            os.kill(int(process_id), signal.SIGKILL)
            self._killed_worker_count += 1

    def stop(self):
        self.client.close()
        self._process.terminate()
        self._process.wait(TIMEOUT_SEC)
