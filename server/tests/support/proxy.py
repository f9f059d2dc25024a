"""A TCP proxy that cuts one API process off from a service that other tests keep using."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import urlsplit


def copy_stream(source: socket.socket, destination: socket.socket) -> None:
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    with suppress(OSError):
        destination.shutdown(socket.SHUT_RDWR)


class ProxyHandler(BaseRequestHandler):
    server: "Proxy"

    def handle(self) -> None:
        if self.server.is_cut_off:
            return
        self.server.connections.append(self.request)
        with socket.create_connection(self.server.target_address) as upstream:
            Thread(target=copy_stream, args=(upstream, self.request), daemon=True).start()
            copy_stream(self.request, upstream)


class Proxy(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target_url: str, default_port: int) -> None:
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        target = urlsplit(target_url)
        credentials, separator, _ = target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self.server_address[1]}"
        self.url = target._replace(netloc=netloc).geturl()
        self.target_address = (target.hostname, target.port or default_port)
        self.connections: list[socket.socket] = []
        self.is_cut_off = False

    @contextmanager
    def cut_off(self) -> Iterator[None]:
        self.is_cut_off = True
        for connection in self.connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.is_cut_off = False


@contextmanager
def run_proxy(target_url: str, default_port: int) -> Iterator[Proxy]:
    with Proxy(target_url, default_port) as proxy:
        Thread(target=proxy.serve_forever, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
