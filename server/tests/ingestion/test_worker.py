import datetime as dt
import signal
import subprocess
import sys
import threading
from contextlib import contextmanager
from pathlib import Path

import pytest
from sqlalchemy import text

from starwake.ingestion.lock import open_locked_session
from starwake.ingestion.run import ENRICHMENT_BATCH_SIZE
from starwake.ingestion.worker import ingest_if_due, is_ingestion_due
from starwake.models import IngestionRun, Repository, RunStatus
from tests.builders import add_run
from tests.ingestion.helpers import build_line, dump_tables, load_all, load_names
from tests.polling import wait_until

TIMEOUT_SECONDS = 60
EXECUTABLE = Path(sys.executable).with_name("starwake")
COUNT_LOCKS = text("""
    SELECT count(*) FROM pg_locks JOIN pg_database ON database = pg_database.oid
    WHERE locktype = 'advisory' AND datname = current_database()
""")
TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
        AND backend_type = 'client backend'
""")


@contextmanager
def start_blocked_worker(github, path_fragment):
    """Yield a worker process that is waiting for the response to a path with `path_fragment`."""
    has_requested, is_released = threading.Event(), threading.Event()

    def block_request(path, _body):
        if path_fragment in path and not has_requested.is_set():
            has_requested.set()
            is_released.wait(TIMEOUT_SECONDS)

    github.intercept = block_request
    with subprocess.Popen([EXECUTABLE, "worker"]) as process:
        try:
            assert has_requested.wait(TIMEOUT_SECONDS)
            yield process
        finally:
            process.kill()
            is_released.set()


def count_locks(engine):
    with engine.connect() as connection:
        return connection.scalar(COUNT_LOCKS)


def restart_database_on_request(engine, github, path_fragment):
    """End the other connections to the test database, with the error that a restart sends."""

    def terminate_connections(path, _body):
        if path_fragment in path:
            github.intercept = lambda _path, _body: None
            with engine.connect() as connection:
                connection.execute(TERMINATE_OTHER_CONNECTIONS)

    github.intercept = terminate_connections


def test_worker_killed_while_reading_pages_changes_no_served_data(github, settings, import_lines):
    import_lines(build_line())
    expected_tables = dump_tables({"ingestion_run"})
    github.add_repository("acme/newcomer")

    with start_blocked_worker(github, "/trending/python") as worker:
        worker.kill()

    assert dump_tables({"ingestion_run"}) == expected_tables


def test_run_after_a_worker_killed_while_enriching_finishes_the_work(engine, github, ingest):
    names = [f"acme/project-{index}" for index in range(ENRICHMENT_BATCH_SIZE + 1)]
    for name in names:
        github.add_repository(name)
    with start_blocked_worker(github, f"/repos/{names[-1]}/") as worker:
        worker.kill()
    wait_until(lambda: count_locks(engine) == 0)
    github.requests.clear()

    ingest()

    assert load_names() == names
    assert {(each.appearances, each.is_provisional) for each in load_all(Repository)} == {
        (1, False)
    }
    assert sum("/history" in path for path in github.get_paths()) == 1


def test_database_restart_before_publication_changes_no_served_data(
    engine, github, settings, import_lines
):
    import_lines(build_line())
    expected_tables = dump_tables({"ingestion_run"})
    github.add_repository("acme/newcomer")
    restart_database_on_request(engine, github, "/trending/python")

    ingest_if_due(engine, settings)

    assert dump_tables({"ingestion_run"}) == expected_tables


def test_run_after_a_database_restart_finishes_the_enrichment(engine, github, settings, ingest):
    for index in range(ENRICHMENT_BATCH_SIZE + 1):
        last_repository = github.add_repository(f"acme/project-{index}")
    restart_database_on_request(engine, github, f"/repos/{last_repository.full_name}/")
    assert ingest_if_due(engine, settings) is None

    ingest()

    assert {(each.appearances, each.is_provisional) for each in load_all(Repository)} == {
        (1, False)
    }


def test_second_worker_does_not_run_beside_the_first(engine, github, settings):
    with start_blocked_worker(github, "/robots.txt"):
        with engine.begin() as connection:
            connection.execute(text("UPDATE ingestion_run SET started_at = '2020-01-01'"))

        run = ingest_if_due(engine, settings)

        assert (run, github.get_paths()) == (None, ["/robots.txt"])


def test_second_worker_does_not_repeat_a_recent_run(engine, settings):
    ingest_if_due(engine, settings)
    ingest_if_due(engine, settings)

    assert len(load_all(IngestionRun)) == 1


def test_interrupt_stops_the_worker_in_the_middle_of_a_run(github, settings):
    with start_blocked_worker(github, "/robots.txt") as worker:
        worker.send_signal(signal.SIGINT)

        assert worker.wait(TIMEOUT_SECONDS) == -signal.SIGINT


def test_lock_is_released_after_an_exception(engine):
    with pytest.raises(ZeroDivisionError), open_locked_session(engine) as session:
        session.connection().execute(text("SELECT 1"))
        raise ZeroDivisionError

    assert count_locks(engine) == 0


@pytest.mark.parametrize(
    ("age_minutes", "columns", "is_due"),
    [
        (59, {}, False),
        (61, {}, True),
        (14, {"status": RunStatus.FAILED}, False),
        (16, {"status": RunStatus.FAILED}, True),
        (16, {"status": RunStatus.PARTIAL, "finished_at": None}, True),
    ],
)
def test_latest_run_decides_whether_an_ingestion_is_due(session, age_minutes, columns, is_due):
    started_at = dt.datetime.now(dt.UTC) - dt.timedelta(minutes=age_minutes)
    add_run(session, **({"started_at": started_at, "finished_at": started_at} | columns))

    assert is_ingestion_due(session, dt.timedelta(minutes=60)) is is_due
