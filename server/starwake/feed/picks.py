"""Fills the collections of the picks file."""

import datetime as dt
import json
import re
from itertools import chain

from sqlalchemy import text
from sqlmodel import Session, col, select

from starwake.feed import schemas
from starwake.feed.pick_rules import CollectionRules, PickRules
from starwake.feed.queries import fetch_latest_day, get_window_start
from starwake.models import Repository, RepositoryName

CANDIDATE_WINDOW_DAYS = 2

# Returns one row a collection: the best ids that pass its rules and that no earlier row holds.
# A materialized CTE is scanned in its stored order, so each scan stops at `size` matches.
SELECT_MATCHING_IDS = text("""
    WITH RECURSIVE candidate AS MATERIALIZED (
        SELECT id, summary, topics, scores, stars, appearances, first_trending_date
        FROM repository
        WHERE last_trending_date >= :first_day
            AND has_summary AND NOT is_archived AND NOT is_unavailable
        ORDER BY total_score DESC, stars DESC, id
    ), condition AS MATERIALIZED (
        SELECT * FROM jsonb_to_recordset(:conditions) AS condition (
            index int, size int, min_appearances int, max_stars int, max_days_since_debut int,
            score_predicate jsonpath, like_patterns text[], keyword_pattern text
        )
    ), collection (index, earlier_ids, ids) AS (
        SELECT 0, CAST(:named_ids AS int[]), CAST('{}' AS int[])
        UNION ALL
        SELECT condition.index, earlier_ids || ids, ARRAY(
            SELECT id FROM candidate, LATERAL (
                SELECT lower(concat_ws(',', summary, array_to_string(topics, ','))) AS search_text
            ) AS search
            WHERE appearances >= min_appearances
                AND id <> ALL(earlier_ids) AND id <> ALL(ids)
                AND (max_stars IS NULL OR stars <= max_stars)
                AND (
                    max_days_since_debut IS NULL
                    OR CAST(:last_day AS date) - first_trending_date <= max_days_since_debut
                )
                AND (score_predicate IS NULL OR scores @@ score_predicate)
                AND (
                    keyword_pattern IS NULL
                    -- LIKE rejects most rows in a fraction of the regular expression's time.
                    OR (search_text LIKE ANY(like_patterns) AND search_text ~ keyword_pattern)
                )
            LIMIT size
        )
        FROM collection JOIN condition ON condition.index = collection.index + 1
    )
    SELECT ids FROM collection WHERE index > 0 ORDER BY index
""")
SELECT_PICKS = text("""
    SELECT id, full_name AS repo_full_name, github_id AS repo_id, summary, language, total_score
    FROM repository WHERE id = ANY(CAST(:ids AS integer[]))
""")


def fetch_picks(session: Session, rules: PickRules) -> schemas.Picks:
    last_day = fetch_latest_day(session)
    if last_day is None:
        return schemas.Picks(collections=[])
    ids_by_name = fetch_ids_by_name(session, rules)
    matching_id_lists = fetch_matching_ids(session, rules, last_day, list(ids_by_name.values()))
    id_lists = [
        select_included_ids(collection, rules, ids_by_name) + matching_ids
        for collection, matching_ids in zip(rules.collections, matching_id_lists, strict=True)
    ]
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


def select_included_ids(
    collection: CollectionRules, rules: PickRules, ids_by_name: dict[str, int]
) -> list[int]:
    excluded_ids = {ids_by_name.get(name) for name in rules.exclude}
    ids = dict.fromkeys(ids_by_name[name] for name in collection.include if name in ids_by_name)
    return [repository_id for repository_id in ids if repository_id not in excluded_ids]


def fetch_matching_ids(
    session: Session, rules: PickRules, last_day: dt.date, named_ids: list[int]
) -> list[list[int]]:
    """Return the ids that each collection's rules select, which are never among `named_ids`."""
    conditions = [
        {"index": index, **build_condition(collection)}
        for index, collection in enumerate(rules.collections, start=1)
    ]
    parameters = {
        "first_day": get_window_start(last_day, CANDIDATE_WINDOW_DAYS),
        "last_day": last_day,
        "named_ids": named_ids,
        "conditions": json.dumps(conditions),
    }
    return list(session.connection().scalars(SELECT_MATCHING_IDS, parameters))


def build_condition(collection: CollectionRules) -> dict[str, object]:
    score_terms = [f"$.{key} >= {score}" for key, score in collection.min_scores.items()]
    return {
        **collection.model_dump(
            include={"size", "min_appearances", "max_stars", "max_days_since_debut"}
        ),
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
