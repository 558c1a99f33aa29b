"""The scheduler that runs an ingestion whenever one is due."""

import datetime as dt
import logging

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, select

from starwake.config import Settings
from starwake.ingestion.lock import LockUnavailableError, open_locked_session
from starwake.ingestion.run import run_ingestion
from starwake.models import IngestionRun, RunStatus

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 60
RETRY_INTERVAL = dt.timedelta(minutes=15)


def fetch_latest_run(session: Session) -> IngestionRun | None:
    query = select(IngestionRun).order_by(col(IngestionRun.started_at).desc()).limit(1)
    return session.exec(query).first()


def is_ingestion_due(session: Session, interval: dt.timedelta) -> bool:
    """Decide from the latest run in the database, so that all workers share one schedule."""
    latest_run = fetch_latest_run(session)
    if latest_run is None:
        return True
    if latest_run.finished_at is None or latest_run.status == RunStatus.FAILED:
        interval = min(interval, RETRY_INTERVAL)
    return dt.datetime.now(dt.UTC) - latest_run.started_at >= interval


def ingest_if_due(engine: Engine, settings: Settings) -> IngestionRun | None:
    """Return the new run, or None when none is due or the lock or the database is unavailable."""
    interval = dt.timedelta(minutes=settings.ingest_interval_minutes)
    try:
        with open_locked_session(engine) as session:
            return run_ingestion(session, settings) if is_ingestion_due(session, interval) else None
    except LockUnavailableError as error:
        logger.info("Skipped: %s", error)
    except OperationalError as error:
        logger.error("Database unavailable: %s", error.orig)
    return None


def run_worker(engine: Engine, settings: Settings) -> None:
    """Block until interrupted. A job that raises is logged, and the schedule continues."""
    # Raises now, and not in every job, if the database is unreachable or not migrated.
    with Session(engine) as session:
        fetch_latest_run(session)

    scheduler = BlockingScheduler(timezone=dt.UTC)
    scheduler.add_job(
        ingest_if_due,
        "interval",
        args=(engine, settings),
        seconds=POLL_INTERVAL_SECONDS,
        next_run_time=dt.datetime.now(dt.UTC),
        coalesce=True,
        misfire_grace_time=None,
    )
    logger.info("Ingesting every %d minutes", settings.ingest_interval_minutes)
    scheduler.start()
