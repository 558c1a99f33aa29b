"""Finds repositories by name and stores their facts and analysis."""

import datetime as dt
from collections.abc import Collection

from sqlalchemy import any_, literal
from sqlmodel import Session, col, select

from starwake.analysis import RepositoryFacts, analyze_repository
from starwake.models import Repository, RepositoryName


def get_repository_id(repository: Repository) -> int:
    if repository.id is None:
        raise ValueError(f"repository {repository.full_name} has not been flushed")
    return repository.id


def find_repositories(session: Session, names: Collection[str]) -> dict[str, Repository]:
    """Return the repositories whose current or former name is in `names`, by lower-case name."""
    query = (
        select(RepositoryName.name, Repository)
        .join(Repository)
        .where(col(RepositoryName.name) == any_(literal([name.lower() for name in names])))
    )
    return dict(session.exec(query).all()) if names else {}


def store_facts(repository: Repository, facts: RepositoryFacts, read_at: dt.datetime) -> None:
    """Copy `facts` and their analysis to `repository`."""
    analysis = analyze_repository(facts)
    repository.description = facts.description
    repository.language = facts.language
    repository.stars = facts.stars or 0
    repository.forks = facts.forks or 0
    repository.stars_gained_30_days = facts.stars_gained_30_days
    repository.topics = list(facts.topics)
    repository.is_archived = facts.is_archived
    repository.recorded_on = facts.as_of
    repository.enriched_at = read_at if facts.is_enriched else None
    repository.summary = analysis.summary
    repository.has_summary = analysis.has_summary
    repository.scores = analysis.scores
    repository.evidence = analysis.evidence
    repository.deep_dive = {
        "techStack": analysis.deep_dive.tech_stack,
        "coreFeatures": analysis.deep_dive.core_features,
        "useCases": analysis.deep_dive.use_cases,
    }
    repository.is_provisional = analysis.is_provisional
    repository.updated_at = read_at


def reanalyze_provisional_repositories(session: Session) -> None:
    """Apply this release's rules to the repositories that are not enriched, from their rows."""
    for repository in session.exec(select(Repository).where(col(Repository.enriched_at).is_(None))):
        facts = RepositoryFacts(
            full_name=repository.full_name,
            as_of=repository.recorded_on,
            description=repository.description,
            language=repository.language,
            stars=repository.stars,
            forks=repository.forks,
            stars_gained_30_days=repository.stars_gained_30_days,
        )
        store_facts(repository, facts, repository.updated_at)
