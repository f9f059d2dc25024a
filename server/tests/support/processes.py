import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from httpx2 import Client

from tests.support.environment import SERVER_DIRECTORY
from tests.support.network import find_free_port, wait_until

REQUEST_TIMEOUT_S = 60


@dataclass(frozen=True)
class ApiProcess:
    process: "subprocess.Popen[bytes]"
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def create_client(self, headers: Mapping[str, str] | None = None) -> Client:
        return Client(base_url=self.url, headers=headers, timeout=REQUEST_TIMEOUT_S)

    def is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"uvicorn exited:\n{self.log_path.read_text()}")
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


@contextmanager
def run_api(
    environment: Mapping[str, str], application: str = "glassoff.main:app"
) -> Iterator[ApiProcess]:
    """Run a real uvicorn process on a free port."""
    port = find_free_port()
    with TemporaryDirectory() as directory:
        log_path = Path(directory) / "api.log"
        with log_path.open("wb") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-u", "-m", "uvicorn", application, "--port", str(port)],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **environment},
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            api = ApiProcess(process, port, log_path)
            wait_until(api.is_listening)
            yield api
        finally:
            process.terminate()
            process.wait()
