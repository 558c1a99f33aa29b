"""HTTP routes of the OAuth exchange."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response

from starwake.api_model import describe_errors
from starwake.config import Settings
from starwake.errors import ApiError
from starwake.oauth import schemas
from starwake.oauth.github_oauth import GitHubOAuth
from starwake.oauth.rate_limit import WINDOW_SECONDS


def create_github_oauth(settings: Settings) -> GitHubOAuth | None:
    if not settings.github_client_id or not settings.github_client_secret:
        return None
    return GitHubOAuth(
        client_id=settings.github_client_id,
        client_secret=settings.github_client_secret.get_secret_value(),
        web_url=settings.github_web_url,
        api_url=settings.github_api_url,
    )


async def get_github_oauth(request: Request) -> GitHubOAuth:
    github_oauth: GitHubOAuth | None = request.app.state.github_oauth
    if github_oauth is None:
        raise ApiError(503, "This server has no OAuth app.")
    return github_oauth


async def enforce_rate_limit(request: Request) -> None:
    client_address = request.client.host if request.client else ""
    if not request.app.state.oauth_rate_limiter.allow_request(client_address):
        raise HTTPException(429, "Too many requests.", {"Retry-After": str(WINDOW_SECONDS)})


async def forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


GitHubOAuthDependency = Annotated[GitHubOAuth, Depends(get_github_oauth)]

config_router = APIRouter(prefix="/oauth", tags=["oauth"])
token_router = APIRouter(
    prefix="/oauth",
    tags=["oauth"],
    dependencies=[Depends(enforce_rate_limit), Depends(forbid_caching)],
    responses=describe_errors(429, 502, 503),
)


@config_router.get("/config")
async def read_config(request: Request) -> schemas.OAuthConfig:
    github_oauth: GitHubOAuth | None = request.app.state.github_oauth
    return schemas.OAuthConfig(client_id=github_oauth.client_id if github_oauth else None)


@token_router.post("/token", responses={400: {"model": schemas.OAuthRefusal}})
async def exchange_code(
    body: schemas.TokenRequest, github_oauth: GitHubOAuthDependency
) -> schemas.TokenResponse:
    return await github_oauth.exchange_code(body.code, body.code_verifier, body.redirect_uri)


@token_router.post("/refresh", responses={400: {"model": schemas.OAuthRefusal}})
async def refresh_token(
    body: schemas.RefreshRequest, github_oauth: GitHubOAuthDependency
) -> schemas.TokenResponse:
    return await github_oauth.refresh_token(body.refresh_token)


@token_router.post("/revoke", status_code=204)
async def revoke_token(body: schemas.RevokeRequest, github_oauth: GitHubOAuthDependency) -> None:
    await github_oauth.revoke_token(body.access_token)
