import random
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from app.cli import PROJECT_DIRECTORY

TIMEOUT_SECONDS = 90
# Below the ephemeral range, so no outgoing connection takes a port while its server starts.
PORTS = range(8100, 8200)


@dataclass
class ApiProcess:
    address: str
    log_path: Path


def find_free_port():
    for port in random.sample(PORTS, len(PORTS)):
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise OSError(f"no free port in {PORTS}")


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


@contextmanager
def run_module(log_path, *arguments):
    command = [sys.executable, "-m", *arguments]
    with (
        log_path.open("w") as log,
        subprocess.Popen(command, cwd=PROJECT_DIRECTORY, stdout=log, stderr=log) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(log_directory, *options, worker_count=1):
    port = find_free_port()
    log_path = log_directory / "api.log"
    options = (f"--port={port}", f"--workers={worker_count}", *options)
    with run_module(log_path, "uvicorn", "app.main:app", *options):
        wait_until(lambda: log_path.read_text().count("startup complete") == worker_count)
        wait_until(lambda: is_port_open(port))
        yield ApiProcess(f"127.0.0.1:{port}", log_path)
