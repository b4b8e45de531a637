"""A TCP proxy that interrupts the path to a server without stopping the server."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

BUFFER_BYTES = 64 * 1024
POLL_INTERVAL_SEC = 0.05


class TcpProxy(ThreadingTCPServer):
    """While `is_available` is False, it closes every open connection and every new one.

    While `is_hung` is True, it keeps them open and discards what they send.
    """

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_address = upstream_address
        self.is_available = True
        self.is_hung = False


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.upstream_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                readable_sockets, _, _ = select.select(peers, [], [], POLL_INTERVAL_SEC)
                for source in readable_sockets:
                    data = source.recv(BUFFER_BYTES)
                    if not data or not self.server.is_available:
                        return
                    if not self.server.is_hung:
                        peers[source].sendall(data)
