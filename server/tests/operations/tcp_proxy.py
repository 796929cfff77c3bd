import socket
import threading
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to a server. While stopped, it drops every connection."""

    def __init__(self, host, port):
        self._target = (host, port)
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._connections = []
        self._is_stopped = False
        # Without it, a connection accepted during `stop` would stay open.
        self._lock = threading.Lock()
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def stop(self):
        with self._lock:
            self._is_stopped = True
            while self._connections:
                close_connection(self._connections.pop())

    def resume(self):
        self._is_stopped = False

    def close(self):
        self.stop()
        close_connection(self._listener)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                with self._lock:
                    self._forward_connection(client)

    def _forward_connection(self, client):
        if self._is_stopped:
            client.close()
            return
        server = socket.create_connection(self._target)
        self._connections += [client, server]
        for pair in ((client, server), (server, client)):
            threading.Thread(target=forward_bytes, args=pair, daemon=True).start()


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    close_connection(destination)


def close_connection(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
