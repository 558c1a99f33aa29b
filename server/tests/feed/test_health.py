import datetime as dt

import time_machine

from starwake.feed.schemas import Health
from starwake.models import RunStatus
from tests.builders import NOW, add_run


def test_health_gives_the_age_of_the_last_good_ingestion(client, session):
    later = NOW + dt.timedelta(minutes=10)
    add_run(session)
    add_run(session, status=RunStatus.FAILED, updated_at=later)

    with time_machine.travel(later, tick=False):
        assert client.get("/health").json() == {
            "database": "ok",
            "lastIngestionAt": "2026-12-15T12:00:00Z",
            "lastIngestionAgeSeconds": 600,
        }


def test_timestamp_from_a_database_in_another_time_zone_is_sent_in_utc():
    local_time = NOW.astimezone(dt.timezone(dt.timedelta(hours=9)))

    health = Health(database="ok", last_ingestion_at=local_time, last_ingestion_age_seconds=0)

    assert health.model_dump(mode="json")["last_ingestion_at"] == "2026-12-15T12:00:00Z"


def test_health_is_never_cached(client, session):
    assert client.get("/health").json()["lastIngestionAt"] is None

    add_run(session)

    assert client.get("/health").json()["lastIngestionAt"] == "2026-12-15T12:00:00Z"
