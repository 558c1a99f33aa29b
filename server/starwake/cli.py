"""The `starwake` command."""

import gc
import logging
import signal
from pathlib import Path
from typing import Annotated

import typer

from starwake.analysis_command import analyze_repository_command
from starwake.config import get_settings
from starwake.database import get_engine
from starwake.ingestion.history_file import HistoryFileError
from starwake.ingestion.history_import import import_history
from starwake.ingestion.lock import LockUnavailableError, open_locked_session
from starwake.ingestion.run import run_ingestion
from starwake.ingestion.worker import run_worker
from starwake.models import RunStatus
from starwake.operator_errors import exit_with_error, report_operator_errors
from starwake.repository_directory import RepositoryDirectoryError

app = typer.Typer(
    help="Loads GitHub's trending lists into the database that DATABASE_URL names.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("analyze-repository")(analyze_repository_command)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("starwake").setLevel(logging.INFO)
    # APScheduler warns of every poll that it skips while a run is in progress.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


@app.command("ingest")
def ingest_command() -> None:
    """Read the trending lists once and enrich their repositories. Exits with 1 on any failure."""
    configure_logging()
    with report_operator_errors(LockUnavailableError), open_locked_session(get_engine()) as session:
        status = run_ingestion(session, get_settings()).status
    if status != RunStatus.SUCCEEDED:
        raise typer.Exit(1)


@app.command("worker")
def worker_command() -> None:
    """Ingest every INGEST_INTERVAL_MINUTES, until stopped."""
    configure_logging()
    # A run is safe to kill, and KeyboardInterrupt would wait for the thread that runs it.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    with report_operator_errors():
        run_worker(get_engine(), get_settings())


@app.command("import-history")
def import_history_command(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="JSON Lines, plain or .gz.")
    ],
    repositories: Annotated[
        Path | None,
        typer.Option(
            exists=True,
            file_okay=False,
            help="Enrich from the recorded repositories in this directory's subdirectories.",
        ),
    ] = None,
) -> None:
    """Backfill past trending lists, so that a new deployment starts with timelines."""
    # The rows live until the process exits, so collections would only traverse them again.
    gc.disable()
    try:
        with report_operator_errors(LockUnavailableError):
            result = import_history(get_engine(), file, repositories)
    except (HistoryFileError, RepositoryDirectoryError) as error:
        exit_with_error(f"{error}. Nothing was imported.")
    if not result.has_changes:
        typer.echo(f"Read {result.row_count:,} rows. The database already holds them.")
        return
    typer.echo(f"Imported {result.row_count:,} rows.")
    if repositories is not None:
        typer.echo(f"Enriched {result.enriched_count:,} repositories.")
