"""The served trending lists."""

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from starwake.feed import schemas
from starwake.feed.queries import fetch_list_languages
from starwake.models import Period, RankingSource, Repository, TrendingList, TrendingListItem

# The columns are the fields of schemas.TrendingItem.
SELECT_ITEMS = (
    select(TrendingListItem.rank)
    .add_columns(
        col(TrendingListItem.rank_change),
        col(TrendingListItem.is_first_appearance),
        col(TrendingListItem.period_stars).label("stars_today"),
        col(Repository.full_name).label("repo_full_name"),
        col(Repository.github_id).label("repo_id"),
        col(Repository.summary),
        col(Repository.language),
        col(Repository.stars),
        col(Repository.scores),
        col(Repository.total_score),
        col(Repository.is_provisional),
    )
    .join(Repository)
    .where(
        col(TrendingListItem.period) == bindparam("period"),
        col(TrendingListItem.list_language) == bindparam("list_language"),
    )
    .order_by(col(TrendingListItem.rank))
)


def fetch_trending(session: Session, period: Period, language: str) -> schemas.Trending:
    """Return the latest read of a list, or a null date and no items if there is no such list."""
    available_languages = fetch_list_languages(session, period)
    display_names = {name.lower(): name for name in available_languages}
    list_language = display_names.get(language.lower(), language)
    list_key = {"period": period, "list_language": list_language}
    trending_list = session.get(TrendingList, list_key)
    rows = session.connection().execute(SELECT_ITEMS, list_key).all()
    return schemas.Trending(
        period=period,
        language=list_language or None,
        date=trending_list.date if trending_list else None,
        updated_at=trending_list.updated_at if trending_list else None,
        ranking_source=trending_list.ranking_source if trending_list else RankingSource.GITHUB,
        available_languages=available_languages,
        items=[schemas.TrendingItem.model_validate(row._asdict()) for row in rows],
    )
