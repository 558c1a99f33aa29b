"""History lines, and reads that each use a new session and so see the latest commit."""

import datetime as dt

from sqlmodel import Session, SQLModel, select

from starwake.database import get_engine
from starwake.ingestion.repositories import find_repositories
from starwake.models import ALL_LANGUAGES, Period, Repository, TrendingList, TrendingListItem


def get_date(days_ago=0):
    return dt.datetime.now(dt.UTC).date() - dt.timedelta(days=days_ago)


def build_line(full_name="acme/widget", days_ago=1, **fields):
    return {
        "date": get_date(days_ago).isoformat(),
        "period": "daily",
        "list_language": None,
        "rank": 1,
        "full_name": full_name,
        "description": "A widget toolkit",
        "language": "Python",
        "stars": 1200,
        "forks": 80,
        "period_stars": 100,
    } | fields


def load_all(model):
    with Session(get_engine()) as session:
        return session.exec(select(model)).all()


def load_repository(name="acme/widget"):
    with Session(get_engine()) as session:
        return find_repositories(session, [name])[name.lower()]


def load_list(period=Period.DAILY, list_language=ALL_LANGUAGES):
    with Session(get_engine()) as session:
        return session.get(TrendingList, (period, list_language))


def load_items(period=Period.DAILY, list_language=ALL_LANGUAGES):
    """Return the served list's items by repository name, in rank order."""
    query = (
        select(Repository.full_name, TrendingListItem)
        .join(Repository)
        .where(TrendingListItem.period == period, TrendingListItem.list_language == list_language)
        .order_by(TrendingListItem.rank)
    )
    with Session(get_engine()) as session:
        return dict(session.exec(query).all())


def load_names(period=Period.DAILY, list_language=ALL_LANGUAGES):
    return list(load_items(period, list_language))


def dump_tables(excluded_names=()):
    with get_engine().connect() as connection:
        return {
            name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for name, table in SQLModel.metadata.tables.items()
            if name not in excluded_names
        }
