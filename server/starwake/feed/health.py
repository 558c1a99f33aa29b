"""State of the database and of ingestion."""

import datetime as dt

from sqlmodel import func, select

from starwake.errors import DATABASE_UNAVAILABLE_ERRORS, log_database_error
from starwake.feed import schemas
from starwake.feed.queries import open_snapshot
from starwake.models import IngestionRun, RunStatus


def fetch_health() -> schemas.Health:
    statement = select(func.max(IngestionRun.updated_at)).where(
        IngestionRun.status != RunStatus.FAILED
    )
    try:
        with open_snapshot() as session:
            ingested_at: dt.datetime | None = session.exec(statement).one()
    except DATABASE_UNAVAILABLE_ERRORS as error:
        log_database_error(error)
        return schemas.Health(
            database="unavailable", last_ingestion_at=None, last_ingestion_age_seconds=None
        )
    now = dt.datetime.now(dt.UTC)
    return schemas.Health(
        database="ok",
        last_ingestion_at=ingested_at,
        last_ingestion_age_seconds=(
            int((now - ingested_at).total_seconds()) if ingested_at else None
        ),
    )
