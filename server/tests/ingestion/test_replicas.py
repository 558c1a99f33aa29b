from fastapi.testclient import TestClient

from starwake.main import create_app
from tests.polling import wait_until


def fetch_row_counts(replicas):
    return [len(replica.get("/trending").json()["items"]) for replica in replicas]


def test_ingestion_shows_on_every_replica_once_its_cache_expires(
    github, settings, ingest, monkeypatch
):
    monkeypatch.setattr("starwake.feed.response_cache.TTL_SECONDS", 1)
    replicas = [TestClient(create_app(settings)) for _ in range(2)]
    assert fetch_row_counts(replicas) == [0, 0]
    github.add_repository("acme/widget")

    ingest()

    wait_until(lambda: fetch_row_counts(replicas) == [1, 1])
