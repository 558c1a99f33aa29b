"""Fills the collections of the picks file."""

import datetime as dt
import json
import re
from itertools import chain, islice

from sqlalchemy import text
from sqlmodel import Session, col, select

from starwake.feed import schemas
from starwake.feed.pick_rules import CollectionRules, PickRules
from starwake.feed.queries import fetch_latest_day, get_window_start
from starwake.models import Repository, RepositoryName

CANDIDATE_WINDOW_DAYS = 2

# Returns one row a collection: the ids that pass its rules, highest total score first.
# A materialized CTE is scanned in its stored order, so each scan stops at `max_count` matches.
SELECT_MATCHING_IDS = text("""
    WITH candidate AS MATERIALIZED (
        SELECT
            id, scores, stars, appearances,
            CAST(:last_day AS date) - first_trending_date AS days_since_debut,
            lower(concat_ws(',', summary, array_to_string(topics, ','))) AS search_text
        FROM repository
        WHERE last_trending_date >= :first_day
            AND has_summary AND NOT is_archived AND NOT is_unavailable
        ORDER BY total_score DESC, stars DESC, id
    )
    SELECT ARRAY(
        SELECT id FROM candidate
        WHERE appearances >= min_appearances
            AND (max_stars IS NULL OR stars <= max_stars)
            AND (max_days_since_debut IS NULL OR days_since_debut <= max_days_since_debut)
            AND (score_predicate IS NULL OR scores @@ score_predicate)
            AND (
                keyword_pattern IS NULL
                -- LIKE rejects most rows in a fraction of the regular expression's time.
                OR (search_text LIKE ANY(like_patterns) AND search_text ~ keyword_pattern)
            )
        LIMIT max_count
    )
    FROM jsonb_to_recordset(:conditions) AS condition (
        index int, max_count int, min_appearances int, max_stars int, max_days_since_debut int,
        score_predicate jsonpath, like_patterns text[], keyword_pattern text
    )
    ORDER BY index
""")
SELECT_PICKS = text("""
    SELECT id, full_name AS repo_full_name, github_id AS repo_id, summary, language, total_score
    FROM repository WHERE id = ANY(CAST(:ids AS integer[]))
""")


def fetch_picks(session: Session, rules: PickRules) -> schemas.Picks:
    last_day = fetch_latest_day(session)
    if last_day is None:
        return schemas.Picks(collections=[])
    id_lists = assign_repositories(
        rules, fetch_matching_ids(session, rules, last_day), fetch_ids_by_name(session, rules)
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
    rules: PickRules, matching_id_lists: list[list[int]], ids_by_name: dict[str, int]
) -> list[list[int]]:
    """Return the repository ids of each collection: included ones, then the first matches."""
    excluded_ids = {ids_by_name[name] for name in rules.exclude if name in ids_by_name}
    used_ids = set(ids_by_name.values())
    id_lists = []
    for collection, matching_ids in zip(rules.collections, matching_id_lists, strict=True):
        included_ids = (ids_by_name[name] for name in collection.include if name in ids_by_name)
        unused_ids = (matching_id for matching_id in matching_ids if matching_id not in used_ids)
        member_ids = dict.fromkeys([*included_ids, *islice(unused_ids, collection.size)])
        used_ids.update(member_ids)
        id_lists.append([member_id for member_id in member_ids if member_id not in excluded_ids])
    return id_lists


def fetch_matching_ids(session: Session, rules: PickRules, last_day: dt.date) -> list[list[int]]:
    conditions = []
    # Enough matches to fill a collection even if the named and earlier picks are all among them.
    max_count = len(rules.full_names)
    for index, collection in enumerate(rules.collections):
        max_count += collection.size
        conditions.append({"index": index, "max_count": max_count, **build_condition(collection)})
    parameters = {
        "first_day": get_window_start(last_day, CANDIDATE_WINDOW_DAYS),
        "last_day": last_day,
        "conditions": json.dumps(conditions),
    }
    return list(session.connection().scalars(SELECT_MATCHING_IDS, parameters))


def build_condition(collection: CollectionRules) -> dict[str, object]:
    score_terms = [f"$.{key} >= {score}" for key, score in collection.min_scores.items()]
    return {
        **collection.model_dump(include={"min_appearances", "max_stars", "max_days_since_debut"}),
        "score_predicate": " && ".join(score_terms) or None,
        "like_patterns": ["%" + re.sub(r"\W", "_", word) + "%" for word in collection.keywords],
        "keyword_pattern": build_keyword_pattern(collection.keywords),
    }


def build_keyword_pattern(keywords: list[str]) -> str | None:
    """Match whole keywords, reading a hyphen in one as a hyphen or a space."""
    alternatives = "|".join("[- ]".join(map(re.escape, word.split("-"))) for word in keywords)
    return f"(?:^|[^a-z0-9_])(?:{alternatives})(?:[^a-z0-9_]|$)" if keywords else None


def fetch_ids_by_name(session: Session, rules: PickRules) -> dict[str, int]:
    if not rules.full_names:
        return {}
    rows = session.exec(
        select(RepositoryName.name, RepositoryName.repository_id)
        .join(Repository)
        .where(col(RepositoryName.name).in_(rules.full_names), ~col(Repository.is_unavailable))
    )
    return dict(rows.all())


def fetch_picks_by_id(session: Session, ids: list[int]) -> dict[int, schemas.Pick]:
    rows = session.connection().execute(SELECT_PICKS, {"ids": ids})
    return {row.id: schemas.Pick.model_validate(row._asdict()) for row in rows}
