"""HTTP routes of the feed."""

import datetime

from fastapi import APIRouter, HTTPException

from starwake.feed import schemas

router = APIRouter(tags=["feed"])


@router.get("/trending")
def read_trending(period: schemas.Period = "daily", language: str = "") -> schemas.Trending:
    raise HTTPException(501)


@router.get("/insight/{owner}/{repo}")
def read_insight(owner: str, repo: str) -> schemas.RepoInsight:
    raise HTTPException(501)


@router.get("/ranks/{owner}/{repo}")
def read_ranks(owner: str, repo: str, days: int = 180) -> schemas.RankHistory:
    raise HTTPException(501)


@router.get("/deepdive/{owner}/{repo}")
def read_deep_dive(owner: str, repo: str) -> schemas.DeepDive:
    raise HTTPException(501)


@router.get("/brief")
def read_brief(date: datetime.date | None = None) -> schemas.DailyBrief:
    raise HTTPException(501)


@router.get("/languages")
def read_languages() -> schemas.LanguageTrends:
    raise HTTPException(501)


@router.get("/picks")
def read_picks() -> schemas.Picks:
    raise HTTPException(501)


@router.get("/summaries")
def read_summaries() -> schemas.Summaries:
    raise HTTPException(501)


@router.get("/health")
def read_health() -> schemas.Health:
    raise HTTPException(501)
