"""Summary, score and rank of every repository that trended recently."""

import datetime as dt

from sqlmodel import Session, Text, cast, col, func, select

from starwake.feed.queries import (
    IS_CURRENT_RANK,
    fetch_latest_day,
    get_window_start,
    open_snapshot,
)
from starwake.models import RECENT_WINDOW_DAYS, Repository, TrendingListItem


def render_summaries() -> bytes:
    with open_snapshot() as session:
        return fetch_summaries_json(session).encode()


def fetch_summaries_json(session: Session) -> str:
    """Return the body of schemas.Summaries.

    PostgreSQL serializes it, which takes less time and memory than thousands of Python models.
    """
    last_day = fetch_latest_day(session) or dt.date.max
    rows = (
        select(
            col(Repository.full_name).label("repoFullName"),
            col(Repository.github_id).label("repoId"),
            col(Repository.summary),
            col(Repository.total_score).label("totalScore"),
        )
        .add_columns(
            col(Repository.rank_list_language).label("rankListLanguage"),
            col(TrendingListItem.rank).label("currentRank"),
        )
        .outerjoin(TrendingListItem, IS_CURRENT_RANK)
        .where(
            col(Repository.last_trending_date) >= get_window_start(last_day, RECENT_WINDOW_DAYS),
            ~col(Repository.is_unavailable),
        )
        .order_by(col(Repository.id))
        .subquery()
    )
    items = func.array_to_json(func.array(select(rows.table_valued()).scalar_subquery()))
    return session.exec(select(cast(func.json_build_object("items", items), Text))).one()
