import datetime as dt

import time_machine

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


def test_health_is_never_cached(client, session):
    assert client.get("/health").json()["lastIngestionAt"] is None

    add_run(session)

    assert client.get("/health").json()["lastIngestionAt"] == "2026-12-15T12:00:00Z"
