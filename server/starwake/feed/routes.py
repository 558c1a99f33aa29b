"""HTTP routes of the feed."""

from anyio import to_thread
from fastapi import APIRouter, Request, Response

from starwake.api_model import describe_errors
from starwake.feed import repositories, schemas
from starwake.feed.brief import fetch_brief
from starwake.feed.health import fetch_health
from starwake.feed.languages import fetch_language_trends
from starwake.feed.parameters import (
    DateParameter,
    DaysParameter,
    FullNameParameter,
    LanguageParameter,
    PeriodParameter,
)
from starwake.feed.picks import fetch_picks
from starwake.feed.queries import open_snapshot
from starwake.feed.summaries import render_summaries
from starwake.feed.trending import fetch_trending
from starwake.models import Period

router = APIRouter(tags=["feed"], responses=describe_errors(503))


@router.get("/trending")
def read_trending(
    language: LanguageParameter, period: PeriodParameter = Period.DAILY
) -> schemas.Trending:
    with open_snapshot() as session:
        return fetch_trending(session, period, language)


@router.get("/insight/{owner}/{repo}", responses=describe_errors(404))
def read_insight(full_name: FullNameParameter) -> schemas.RepoInsight:
    with open_snapshot() as session:
        repository = repositories.fetch_repository(session, full_name)
        return repositories.fetch_insight(session, repository)


@router.get("/ranks/{owner}/{repo}", responses=describe_errors(404))
def read_ranks(full_name: FullNameParameter, days: DaysParameter = 180) -> schemas.RankHistory:
    with open_snapshot() as session:
        repository = repositories.fetch_repository(session, full_name)
        return repositories.fetch_rank_history(session, repository, days)


@router.get("/deepdive/{owner}/{repo}", responses=describe_errors(404))
def read_deep_dive(full_name: FullNameParameter) -> schemas.DeepDive:
    with open_snapshot() as session:
        return repositories.build_deep_dive(repositories.fetch_repository(session, full_name))


@router.get("/brief")
def read_brief(date: DateParameter = None) -> schemas.DailyBrief:
    with open_snapshot() as session:
        return fetch_brief(session, date)


@router.get("/languages")
def read_languages() -> schemas.LanguageTrends:
    with open_snapshot() as session:
        return fetch_language_trends(session)


@router.get("/picks")
def read_picks(request: Request) -> schemas.Picks:
    with open_snapshot() as session:
        return fetch_picks(session, request.app.state.pick_rules)


@router.get("/summaries", response_model=schemas.Summaries)
async def read_summaries(request: Request) -> Response:
    # One render at a time, because each holds several copies of a body of over a megabyte.
    body = await to_thread.run_sync(render_summaries, limiter=request.app.state.summaries_limiter)
    return Response(body, media_type="application/json")


@router.get("/health", responses={503: {"model": schemas.Health}})
def read_health(response: Response) -> schemas.Health:
    health = fetch_health()
    response.status_code = 200 if health.database == "ok" else 503
    response.headers["Cache-Control"] = "no-store"
    return health
