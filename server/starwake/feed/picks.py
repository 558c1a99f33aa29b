"""Fills the collections of the picks file."""

import datetime
from itertools import islice
from typing import Any, get_args

from sqlalchemy import Select, literal, select
from sqlmodel import Session, col

from starwake.feed import schemas
from starwake.feed.pick_rules import Candidate, CollectionRules, PickRules, ScoreKey
from starwake.feed.queries import compute_total_score, fetch_latest_day, get_window_start
from starwake.models import Repository, RepositoryName

CANDIDATE_WINDOW_DAYS = 14
MAX_CANDIDATES = 300


def fetch_picks(session: Session, rules: PickRules) -> schemas.Picks:
    last_day = fetch_latest_day(session)
    if last_day is None:
        return schemas.Picks(collections=[])
    candidates = fetch_best_candidates(session, last_day)
    included_names = [name for collection in rules.collections for name in collection.include]
    named = fetch_named_candidates(session, last_day, [*rules.exclude, *included_names])
    excluded_ids = {named[name].id for name in rules.exclude if name in named}
    used_ids = excluded_ids | {candidate.id for candidate in named.values()}

    collections = []
    for collection in rules.collections:
        included = (named[name] for name in collection.include if name in named)
        members = {item.id: item for item in included if item.id not in excluded_ids}
        matches = (
            item
            for item in candidates
            if item.id not in used_ids and collection.matches_candidate(item)
        )
        members |= {item.id: item for item in islice(matches, collection.size)}
        used_ids.update(members)
        if members:
            collections.append(build_collection(collection, list(members.values())))
    return schemas.Picks(collections=collections)


def select_candidates(last_day: datetime.date) -> Select[Any]:
    """Selects the fields of Candidate, in its order."""
    return select(
        col(Repository.id),
        col(Repository.full_name),
        col(Repository.github_id),
        col(Repository.summary),
        col(Repository.language),
        col(Repository.topics),
        col(Repository.stars),
        col(Repository.scores),
        col(Repository.appearances),
        literal(last_day) - col(Repository.first_trending_date),
    ).where(~col(Repository.is_unavailable))


def fetch_best_candidates(session: Session, last_day: datetime.date) -> list[Candidate]:
    score_sum = sum(
        (col(Repository.scores)[key].as_integer() for key in get_args(ScoreKey)), literal(0)
    )
    statement = (
        select_candidates(last_day)
        .where(
            col(Repository.last_trending_date) >= get_window_start(last_day, CANDIDATE_WINDOW_DAYS),
            ~col(Repository.is_archived),
        )
        .order_by(score_sum.desc(), col(Repository.stars).desc(), col(Repository.id))
        .limit(MAX_CANDIDATES)
    )
    return [Candidate(*row) for row in session.connection().execute(statement)]


def fetch_named_candidates(
    session: Session, last_day: datetime.date, names: list[str]
) -> dict[str, Candidate]:
    statement = (
        select_candidates(last_day)
        .add_columns(col(RepositoryName.name))
        .join(RepositoryName)
        .where(col(RepositoryName.name).in_(names))
    )
    return {name: Candidate(*fields) for *fields, name in session.connection().execute(statement)}


def build_collection(rules: CollectionRules, members: list[Candidate]) -> schemas.PickCollection:
    return schemas.PickCollection(
        id=rules.id,
        title=rules.title,
        description=rules.description,
        items=[
            schemas.Pick(
                repo_full_name=member.full_name,
                repo_id=member.github_id,
                summary=member.summary,
                language=member.language,
                total_score=compute_total_score(member.scores),
            )
            for member in members
        ],
    )
