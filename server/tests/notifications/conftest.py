import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
from sqlalchemy import create_engine

from innerleaf.notifications.delivery import deliver_due_notifications
from innerleaf.settings import WorkerSettings


class FakeRelay(HTTPServer):
    """Records each notification, and responds as the test sets, in gorush's format."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeRelayHandler)
        self.notifications = []
        self.set_response()
        self.on_request = lambda: None

    def set_response(self, status_code=200, counts=1, error=None):
        logs = [{"type": "failed-push", "platform": "ios", "error": error}] if error else []
        self.status_code = status_code
        self.response_body = {"success": "ok", "counts": counts, "logs": logs}


class FakeRelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications += body["notifications"]
        self.server.on_request()
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())


@pytest.fixture
def relay():
    with FakeRelay() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def deliver_notifications(settings, relay):
    """Runs the worker's task in this process."""
    worker_settings = WorkerSettings(push_relay_url=f"http://127.0.0.1:{relay.server_port}")
    engine = create_engine(settings.database_url)
    yield lambda: deliver_due_notifications(engine, worker_settings)
    engine.dispose()
