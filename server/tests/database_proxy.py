"""A loopback TCP proxy that makes PostgreSQL look stopped and then restarted."""

import selectors
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with (
            socket.create_connection(self.server.target_address) as upstream,
            selectors.DefaultSelector() as selector,
            suppress(ConnectionError),
        ):
            selector.register(self.request, selectors.EVENT_READ, upstream)
            selector.register(upstream, selectors.EVENT_READ, self.request)
            while self.server.is_forwarding:
                for key, _ in selector.select(timeout=0.02):
                    data = key.fileobj.recv(65536)
                    if not data:
                        return
                    key.data.sendall(data)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    """Closes every open and new connection while `is_forwarding` is False."""

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target_address = (database_url.host, database_url.port or 5432)
        self.is_forwarding = True
        host, port = self.server_address
        self.url = database_url.set(host=host, port=port).render_as_string(hide_password=False)


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
