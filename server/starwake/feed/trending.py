"""The served trending lists."""

from sqlmodel import Session, col, select

from starwake.feed import schemas
from starwake.feed.queries import fetch_list_languages
from starwake.models import Period, RankingSource, Repository, TrendingList, TrendingListItem


def fetch_trending(session: Session, period: Period, language: str) -> schemas.Trending:
    """Return the latest read of a list, or a null date and no items if there is no such list."""
    available_languages = fetch_list_languages(session, period)
    display_names = {name.lower(): name for name in available_languages}
    list_language = display_names.get(language.lower(), language)
    trending_list = session.get(TrendingList, {"period": period, "list_language": list_language})
    rows = session.exec(
        select(TrendingListItem, Repository)
        .join(Repository)
        .where(TrendingListItem.period == period, TrendingListItem.list_language == list_language)
        .order_by(col(TrendingListItem.rank))
    )
    return schemas.Trending(
        period=period,
        language=list_language or None,
        date=trending_list.date if trending_list else None,
        updated_at=trending_list.updated_at if trending_list else None,
        ranking_source=trending_list.ranking_source if trending_list else RankingSource.GITHUB,
        available_languages=available_languages,
        items=[build_trending_item(item, repository) for item, repository in rows],
    )


def build_trending_item(item: TrendingListItem, repository: Repository) -> schemas.TrendingItem:
    return schemas.TrendingItem(
        repo_full_name=repository.full_name,
        repo_id=repository.github_id,
        summary=repository.summary,
        rank=item.rank,
        rank_change=item.rank_change,
        is_first_appearance=item.is_first_appearance,
        language=repository.language,
        stars=repository.stars,
        stars_today=item.period_stars,
        scores=schemas.Scores.model_validate(repository.scores),
        total_score=repository.total_score,
        is_provisional=repository.is_provisional,
    )
