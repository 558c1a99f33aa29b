"""Enriches repositories with their README, manifests, activity and star history."""

import datetime as dt
import logging
from collections.abc import Mapping, Sequence
from dataclasses import replace

from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from starwake.analysis import RepositoryFacts, is_supported_manifest
from starwake.github.api import GitHubApi
from starwake.github.http import HostUnavailableError
from starwake.github.schemas import RepositoryDetails
from starwake.ingestion.identity import apply_identity
from starwake.ingestion.records import estimate_monthly_stars
from starwake.ingestion.repositories import find_repositories, get_repository_id, store_facts
from starwake.models import RECENT_WINDOW_DAYS

logger = logging.getLogger(__name__)

README_FILENAME = "README.md"
ACTIVITY_WINDOW = dt.timedelta(days=30)
# A repository costs at most two REST requests, and a token has 5,000 an hour.
MAX_REPOSITORIES_PER_RUN = 2000

SELECT_STALE_NAMES = text("""
    SELECT full_name FROM repository
    LEFT JOIN (
        SELECT repository_id, min(rank) AS rank FROM trending_list_item GROUP BY repository_id
    ) AS listed ON listed.repository_id = id
    WHERE (listed.rank IS NOT NULL OR last_trending_date > :cutoff_day)
        AND NOT is_unavailable
        AND (
            enriched_at IS NULL
            OR enriched_at < :now - CASE
                WHEN listed.rank IS NULL THEN interval '7 days' ELSE interval '20 hours'
            END
        )
    ORDER BY
        listed.rank IS NULL, enriched_at IS NOT NULL, listed.rank, last_trending_date DESC, id
    LIMIT :limit
""")


def select_stale_names(session: Session, now: dt.datetime) -> Sequence[str]:
    """Return the repositories that are due for enrichment, those on a served list first."""
    cutoff_day = now.date() - dt.timedelta(days=RECENT_WINDOW_DAYS)
    parameters = {"now": now, "cutoff_day": cutoff_day, "limit": MAX_REPOSITORIES_PER_RUN}
    return session.connection().execute(SELECT_STALE_NAMES, parameters).scalars().all()


def enrich_batch(
    session: Session, api: GitHubApi, full_names: Sequence[str], now: dt.datetime
) -> list[str]:
    """Enrich the repositories in `full_names` without committing. Return the names that failed."""
    results = api.fetch_details(full_names, now - ACTIVITY_WINDOW)
    missing_names = [name for name, details in results.items() if details is None]
    for repository in find_repositories(session, missing_names).values():
        repository.is_unavailable = True

    details_by_name = {name: details for name, details in results.items() if details}
    files = api.fetch_files(
        {name: select_filenames(details) for name, details in details_by_name.items()}
    )
    done_names = set(missing_names)
    for name, repository_files in files.items():
        try:
            with session.begin_nested():
                enrich_repository(session, api, name, details_by_name[name], repository_files, now)
            done_names.add(name)
        except (HostUnavailableError, OperationalError):
            raise
        except Exception:
            # Repository content is arbitrary, and one bad README must not block all the others.
            logger.exception("Enrichment of %s failed", name)
    return [name for name in full_names if name not in done_names]


def select_filenames(details: RepositoryDetails) -> list[str]:
    return [
        entry.name
        for entry in details.root_entries
        if entry.is_regular_file
        and (entry.name == README_FILENAME or is_supported_manifest(entry.name))
    ]


def enrich_repository(
    session: Session,
    api: GitHubApi,
    requested_name: str,
    details: RepositoryDetails,
    files: Mapping[str, str],
    now: dt.datetime,
) -> None:
    repository = apply_identity(session, requested_name, details)
    if repository is None:
        return

    facts = build_facts(details, files, now.date())
    if facts.readme_text is None and (readme := api.fetch_readme(facts.full_name)):
        facts = replace(facts, readme_filename=readme[0], readme_text=readme[1])

    daily_stars = api.fetch_daily_stars(facts.full_name)
    if daily_stars is None:
        repository.recorded_on = facts.as_of
        repository_id = get_repository_id(repository)
        monthly_stars = estimate_monthly_stars(session, [repository_id]).get(repository_id)
        repository.stars_gained_7_days = None
    else:
        monthly_stars = sum_recent_stars(daily_stars, facts.as_of, day_count=30)
        repository.stars_gained_7_days = sum_recent_stars(daily_stars, facts.as_of, day_count=7)
    store_facts(repository, replace(facts, stars_gained_30_days=monthly_stars), now)


def sum_recent_stars(daily_stars: Mapping[dt.date, int], today: dt.date, day_count: int) -> int:
    return sum(daily_stars.get(today - dt.timedelta(days=age), 0) for age in range(day_count))


def build_facts(
    details: RepositoryDetails, files: Mapping[str, str], today: dt.date
) -> RepositoryFacts:
    return RepositoryFacts(
        full_name=details.name_with_owner,
        as_of=today,
        description=details.description,
        language=details.language,
        languages=[language.name for language in details.languages],
        topics=[topic.name for topic in details.topics],
        stars=details.stargazer_count,
        forks=details.fork_count,
        created_at=details.created_at,
        pushed_at=details.pushed_at,
        commit_count_30_days=details.commit_count,
        latest_release_at=details.latest_release_at,
        license=details.license,
        is_archived=details.is_archived,
        root_files=[
            entry.name if entry.type == "blob" else f"{entry.name}/"
            for entry in details.root_entries
        ],
        readme_filename=README_FILENAME if README_FILENAME in files else None,
        readme_text=files.get(README_FILENAME),
        manifests={name: content for name, content in files.items() if name != README_FILENAME},
        is_enriched=True,
    )
