"""One ingestion run: read the pages, publish the lists, enrich, then compute the missing lists."""

import datetime as dt
import logging
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager

from sqlmodel import Session

from starwake.config import Settings
from starwake.github.api import API_HEADERS, GitHubApi
from starwake.github.http import (
    GitHubError,
    HostUnavailableError,
    RequestError,
    RetryingClient,
    create_http_client,
)
from starwake.github.web import GitHubWebsite
from starwake.ingestion.computed_lists import compute_rows
from starwake.ingestion.enrichment import enrich_batch, select_stale_names
from starwake.ingestion.identity import apply_identity
from starwake.ingestion.lists import ListSnapshot, store_lists
from starwake.ingestion.pages import PageResults, read_pages
from starwake.ingestion.repositories import reanalyze_provisional_repositories
from starwake.models import IngestionRun, RankingSource, RunStatus

logger = logging.getLogger(__name__)

IDENTITY_BATCH_SIZE = 50
ENRICHMENT_BATCH_SIZE = 20

Sleep = Callable[[float], None]


def run_ingestion(session: Session, settings: Settings, sleep: Sleep = time.sleep) -> IngestionRun:
    """Run one ingestion on a session that holds the writer lock, and return its row."""
    now = dt.datetime.now(dt.UTC)
    run = IngestionRun(status=RunStatus.FAILED, started_at=now, updated_at=now)
    commit_run(session, run)

    with open_clients(settings, sleep) as (website, api):
        pages = read_pages(website, settings.trending_languages, now.date())
        add_errors(run, *pages.errors)
        if pages.snapshots:
            if api is None:
                add_errors(run, "GITHUB_TOKEN is not set, so no repository was enriched")
            else:
                resolve_names(session, api, pages.snapshots, run)
            publish_lists(session, pages, run)
            if api is not None:
                enrich_repositories(session, api, run)
            reanalyze_provisional_repositories(session)
            publish_computed_lists(session, pages, now.date())

    if not run.errors:
        run.status = RunStatus.SUCCEEDED
    run.finished_at = dt.datetime.now(dt.UTC)
    commit_run(session, run)
    logger.info("Ingestion finished with status %s", run.status)
    return run


@contextmanager
def open_clients(
    settings: Settings, sleep: Sleep
) -> Iterator[tuple[GitHubWebsite, GitHubApi | None]]:
    """Yield the website client, which never has the token, and the API client if there is one."""
    token = settings.github_token.get_secret_value().strip() if settings.github_token else None
    api_headers = API_HEADERS | {"Authorization": f"Bearer {token}"}
    with (
        create_http_client(settings.github_web_url, {"Accept-Language": "en"}) as web_client,
        create_http_client(settings.github_api_url, api_headers) as api_client,
    ):
        website = GitHubWebsite(RetryingClient(web_client, sleep), settings.page_delay_seconds)
        yield website, GitHubApi(RetryingClient(api_client, sleep)) if token else None


def resolve_names(
    session: Session, api: GitHubApi, snapshots: Sequence[ListSnapshot], run: IngestionRun
) -> None:
    """Apply renames and reused names first, so that today's entries go to the right history."""
    names = sorted({row.full_name for snapshot in snapshots for row in snapshot.rows})
    try:
        for batch in split_batches(names, IDENTITY_BATCH_SIZE):
            for name, identity in api.fetch_identities(batch).items():
                if identity is not None:
                    apply_identity(session, name, identity)
    except GitHubError as error:
        add_errors(run, f"renames were not checked: {error}")


def publish_lists(session: Session, pages: PageResults, run: IngestionRun) -> None:
    """Commit all lists at once, since half of a day's lists would end the other half's streaks."""
    store_lists(session, pages.snapshots, pages.unread_lists)
    run.status = RunStatus.PARTIAL
    commit_run(session, run)
    logger.info("Stored %d lists", len(pages.snapshots))


def enrich_repositories(session: Session, api: GitHubApi, run: IngestionRun) -> None:
    """Commit each batch, so that the run after a killed one continues where it stopped."""
    names = select_stale_names(session, dt.datetime.now(dt.UTC))
    logger.info("Enriching %d repositories", len(names))
    for batch in split_batches(names, ENRICHMENT_BATCH_SIZE):
        try:
            if failed_names := enrich_batch(session, api, batch, dt.datetime.now(dt.UTC)):
                add_errors(run, f"not enriched: {', '.join(failed_names)}")
        except RequestError as error:
            add_errors(run, f"not enriched: {', '.join(batch)}: {error}")
        except HostUnavailableError as error:
            add_errors(run, f"enrichment stopped: {error}")
            break
        commit_run(session, run)


def publish_computed_lists(session: Session, pages: PageResults, date: dt.date) -> None:
    snapshots = [
        ListSnapshot(
            period=period,
            list_language=language,
            date=date,
            read_at=dt.datetime.now(dt.UTC),
            rows=compute_rows(session, period, language, date),
            ranking_source=RankingSource.COMPUTED,
        )
        for period, language in pages.disallowed_lists
        if language not in pages.unread_lists
    ]
    store_lists(session, snapshots)


def split_batches(names: Sequence[str], batch_size: int) -> list[Sequence[str]]:
    return [names[start : start + batch_size] for start in range(0, len(names), batch_size)]


def add_errors(run: IngestionRun, *messages: str) -> None:
    for message in messages:
        logger.error(message)
    run.errors = [*run.errors, *messages]


def commit_run(session: Session, run: IngestionRun) -> None:
    run.updated_at = dt.datetime.now(dt.UTC)
    session.add(run)
    session.commit()
