"""Tests of the API as a process, started as plain `uvicorn starwake.main:app`."""

import http.client
import threading
import uuid
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from benchmarks.database import create_temporary_database
from benchmarks.processes import HOST, run_uvicorn
from tests.builders import add_list, add_repository
from tests.database_proxy import run_database_proxy
from tests.polling import wait_until

WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


def fetch_uncached_status(client):
    return client.get("/trending", params={"nonce": uuid.uuid4().hex}).status_code


@pytest.fixture
def proxy(engine):
    with run_database_proxy(engine.url) as proxy:
        yield proxy


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def client(proxy, log_path):
    environment = {"DATABASE_URL": proxy.url, "PYTHONUNBUFFERED": "1"}
    with (
        log_path.open("w") as log_file,
        run_uvicorn("starwake.main:app", environment=environment, log_file=log_file) as server,
        httpx.Client(base_url=server.url, timeout=20) as client,
    ):
        yield client


def test_database_restart_under_load_gives_503_and_then_recovers(client, proxy, session):
    add_list(session, [add_repository(session)])
    statuses = []
    is_finished = threading.Event()

    def send_requests():
        while not is_finished.is_set():
            statuses.append(fetch_uncached_status(client))

    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(send_requests) for _ in range(8)]
        try:
            for is_forwarding, expected_status in [(True, 200), (False, 503), (True, 200)]:
                proxy.is_forwarding = is_forwarding
                wait_until(lambda status=expected_status: statuses[-30:] == [status] * 30)
        finally:
            is_finished.set()

    assert [future.exception() for future in futures] == [None] * 8
    assert set(statuses) == {200, 503}


def test_more_concurrent_misses_than_threads_all_succeed(client):
    with ThreadPoolExecutor(80) as executor:
        statuses = set(executor.map(fetch_uncached_status, [client] * 160))

    assert statuses == {200}


def test_health_reports_an_unavailable_database(client, proxy):
    proxy.is_forwarding = False

    response = client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "unavailable")


@pytest.fixture
def unmigrated_server(log_path):
    with (
        create_temporary_database("starwake_test") as unmigrated_url,
        log_path.open("w") as log_file,
        run_uvicorn(
            "starwake.main:app", environment={"DATABASE_URL": unmigrated_url}, log_file=log_file
        ) as server,
    ):
        yield server


@pytest.mark.parametrize("path", ["/health", "/trending"])
def test_unmigrated_database_gives_503_and_logs_the_remedy(unmigrated_server, log_path, path):
    response = httpx.get(unmigrated_server.url + path)

    assert response.status_code == 503
    assert "alembic upgrade head" in log_path.read_text()


def test_log_of_a_failed_query_holds_no_repository_name(unmigrated_server, log_path):
    httpx.get(f"{unmigrated_server.url}/insight/acme/widget")

    log = log_path.read_text()
    assert "does not exist" in log
    assert "acme/widget" not in log


@pytest.mark.parametrize("headers", [{}, WEBSOCKET_HEADERS], ids=["http", "websocket"])
def test_log_holds_no_client_address_or_path(client, log_path, headers):
    connection = http.client.HTTPConnection(HOST, client.base_url.port)
    connection.request("GET", "/insight/acme/widget", headers=headers)
    client_port = connection.sock.getsockname()[1]
    connection.getresponse().read()
    connection.close()
    client.get("/health")

    log = log_path.read_text()
    assert "Application startup complete" in log
    assert f"{HOST}:{client_port}" not in log
    assert "acme/widget" not in log
