"""Runs the production entry point on loopback, with a PostgreSQL and a Redis of its own.

The benchmark and the fault tests use it, so that neither touches a shared service.
"""

import os
import random
import secrets
import shutil
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil
from flask import Flask

from darsxona.app import create_app
from darsxona.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SEC = 120
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def wait_until(condition: Callable[[], object], timeout_sec: float = STARTUP_TIMEOUT_SEC) -> None:
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_sec} seconds.")
        time.sleep(0.1)


def find_free_ports() -> Iterator[int]:
    """Yield distinct ports below the ephemeral range, which outgoing connections cannot take."""
    for port in random.sample(range(20_000, 30_000), 1000):
        with suppress(OSError):
            socket.create_server(("127.0.0.1", port)).close()
            yield port


def find_postgres_program(name: str) -> str:
    """Debian keeps the server's programs outside PATH."""
    paths = [shutil.which(name), *sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))]
    if path := next(filter(None, paths), None):
        return str(path)
    raise FileNotFoundError(f"PostgreSQL's {name} is not on PATH.")


class ProductionStack:
    """The processes `postgres`, `redis`, `smtp`, `api`, `worker` and `beat`."""

    def __init__(self, directory: Path, worker_count: int) -> None:
        self.directory = directory
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        ports = dict(zip(("postgres", "redis", "smtp", "api"), find_free_ports(), strict=False))
        self.url = f"http://127.0.0.1:{ports['api']}"
        self.mailbox_directory = directory / "mail"
        self.environment = {
            "SECRET_KEY": secrets.token_hex(32),
            "DATABASE_URL": f"postgresql://postgres@127.0.0.1:{ports['postgres']}/postgres",
            "REDIS_URL": f"redis://127.0.0.1:{ports['redis']}/0",
            "REDIS_KEY_PREFIX": "darsxona",
            "PUBLIC_URL": self.url,
            "MEDIA_DIRECTORY": str(directory / "media"),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(ports["smtp"]),
            "MAIL_USE_TLS": "false",
            "MAIL_SENDER": "darsxona@example.com",
            "SUPPORT_EMAIL": "support@example.com",
        }
        python = f"{sys.executable} -m"
        self.commands = {
            "postgres": f"{find_postgres_program('postgres')} -D {directory}/postgres"
            f" -h 127.0.0.1 -p {ports['postgres']} -k {directory}/postgres",
            "redis": f"redis-server --bind 127.0.0.1 --port {ports['redis']} --dir {directory}",
            "smtp": f"{python} aiosmtpd --nosetuid --listen 127.0.0.1:{ports['smtp']}"
            f" --class aiosmtpd.handlers.Mailbox {self.mailbox_directory}",
            "api": f"{python} gunicorn wsgi:app -b 127.0.0.1:{ports['api']} -w {worker_count}",
            "worker": f"{python} celery --app wsgi:celery worker --concurrency 2",
            "beat": f"{python} celery --app wsgi:celery beat --schedule {directory}/schedule",
        }

    def create_app(self) -> Flask:
        """Return an application in this process on the stack's services, for preparing data."""
        values = {name.lower(): value for name, value in self.environment.items()}
        return create_app(Settings.model_validate(values), None)

    def run_flask(self, *arguments: str) -> subprocess.CompletedProcess[bytes]:
        return subprocess.run(
            [sys.executable, "-m", "flask", "--app", "wsgi", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
            capture_output=True,
        )

    def initialize_cluster(self) -> None:
        data_directory = self.directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            self.directory.chmod(0o755)
            shutil.chown(data_directory, POSTGRES_USER)
        options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [find_postgres_program("initdb"), *options, "--no-sync", data_directory],
            user=POSTGRES_USER,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def start_process(self, name: str) -> None:
        is_postgres = name == "postgres"
        with (self.directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                self.commands[name].split(),
                cwd=self.directory if is_postgres else SERVER_DIRECTORY,
                user=POSTGRES_USER if is_postgres else None,
                env=os.environ | self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def list_process_tree(self, name: str) -> list[psutil.Process]:
        parent = psutil.Process(self.processes[name].pid)
        return [parent, *parent.children(recursive=True)]

    def send_signal(self, name: str, signal_number: int) -> None:
        for process in self.list_process_tree(name):
            with suppress(psutil.NoSuchProcess):
                process.send_signal(signal_number)

    def kill_process(self, name: str) -> None:
        """End the process and its children with SIGKILL, as a crash would."""
        self.send_signal(name, signal.SIGSTOP)
        _, *children = self.list_process_tree(name)
        self.send_signal(name, signal.SIGKILL)
        self.processes.pop(name).wait()
        # PostgreSQL refuses to start while a process still holds its shared memory.
        psutil.wait_procs(children, timeout=2)

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text()

    def is_healthy(self) -> bool:
        try:
            socket.create_connection(("127.0.0.1", int(self.environment["MAIL_PORT"]))).close()
            return all(httpx.get(f"{self.url}/health").json().values())
        except (OSError, httpx.TransportError):
            return False


@contextmanager
def run_production_stack(worker_count: int) -> Iterator[ProductionStack]:
    with TemporaryDirectory(prefix="darsxona-") as directory:
        stack = ProductionStack(Path(directory), worker_count)
        try:
            stack.initialize_cluster()
            for name in ("postgres", "redis", "smtp", "api"):
                stack.start_process(name)
            wait_until(stack.is_healthy)
            stack.run_flask("db", "upgrade").check_returncode()
            stack.start_process("worker")
            stack.start_process("beat")
            yield stack
        finally:
            for name in list(reversed(stack.processes)):
                stack.kill_process(name)
