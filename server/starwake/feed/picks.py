"""Fills the collections of the picks file."""

import datetime
from itertools import chain, islice

from sqlalchemy import literal
from sqlmodel import Session, col, func, select

from starwake.feed import schemas
from starwake.feed.pick_rules import Candidate, PickRules
from starwake.feed.queries import (
    SCORE_COLUMNS,
    TOTAL_SCORE,
    fetch_latest_day,
    get_window_start,
)
from starwake.models import Repository, RepositoryName

CANDIDATE_WINDOW_DAYS = 2


def fetch_picks(session: Session, rules: PickRules) -> schemas.Picks:
    last_day = fetch_latest_day(session)
    if last_day is None:
        return schemas.Picks(collections=[])
    id_lists = assign_repositories(
        rules, fetch_candidates(session, last_day), fetch_ids_by_name(session, rules)
    )
    picks = fetch_picks_by_id(session, list(chain(*id_lists)))
    return schemas.Picks(
        collections=[
            schemas.PickCollection(
                id=collection.id,
                title=collection.title,
                description=collection.description,
                items=[picks[repository_id] for repository_id in repository_ids],
            )
            for collection, repository_ids in zip(rules.collections, id_lists, strict=True)
            if repository_ids
        ]
    )


def assign_repositories(
    rules: PickRules, candidates: list[Candidate], ids_by_name: dict[str, int]
) -> list[list[int]]:
    """Returns the repository ids of each collection: included ones, then the first matches."""
    excluded_ids = {ids_by_name[name] for name in rules.exclude if name in ids_by_name}
    used_ids = set(ids_by_name.values())
    id_lists = []
    for collection in rules.collections:
        included_ids = (ids_by_name[name] for name in collection.include if name in ids_by_name)
        matching_ids = (
            candidate.id
            for candidate in candidates
            if candidate.id not in used_ids and collection.matches_candidate(candidate)
        )
        member_ids = dict.fromkeys([*included_ids, *islice(matching_ids, collection.size)])
        used_ids.update(member_ids)
        id_lists.append([member_id for member_id in member_ids if member_id not in excluded_ids])
    return id_lists


def fetch_candidates(session: Session, last_day: datetime.date) -> list[Candidate]:
    """Returns the repositories that trended recently, highest total score first."""
    topics = func.array_to_string(Repository.topics, ",")
    statement = (
        select(col(Repository.id), func.concat_ws(",", Repository.summary, topics))
        .add_columns(
            col(Repository.stars),
            col(Repository.appearances),
            literal(last_day) - col(Repository.first_trending_date),
            *SCORE_COLUMNS,
        )
        .where(
            col(Repository.last_trending_date) >= get_window_start(last_day, CANDIDATE_WINDOW_DAYS),
            ~col(Repository.is_archived),
            ~col(Repository.is_unavailable),
        )
    )
    # ORDER BY would extract every score from its JSON a second time.
    candidates = map(Candidate._make, session.connection().execute(statement).all())
    return sorted(candidates, key=lambda item: (-item.score_sum, -item.stars, item.id))


def fetch_ids_by_name(session: Session, rules: PickRules) -> dict[str, int]:
    names = [*rules.exclude, *chain(*(collection.include for collection in rules.collections))]
    rows = session.exec(
        select(RepositoryName.name, RepositoryName.repository_id)
        .join(Repository)
        .where(col(RepositoryName.name).in_(names), ~col(Repository.is_unavailable))
    )
    return dict(rows.all())


def fetch_picks_by_id(session: Session, ids: list[int]) -> dict[int, schemas.Pick]:
    statement = (
        select(col(Repository.id), col(Repository.full_name).label("repo_full_name"))
        .add_columns(
            col(Repository.github_id).label("repo_id"),
            col(Repository.summary),
            col(Repository.language),
            TOTAL_SCORE.label("total_score"),
        )
        .where(col(Repository.id).in_(ids))
    )
    rows = session.connection().execute(statement).mappings()
    return {row["id"]: schemas.Pick.model_validate(row) for row in rows}
