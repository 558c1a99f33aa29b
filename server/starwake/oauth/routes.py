"""HTTP routes of the OAuth exchange."""

from fastapi import APIRouter, HTTPException

from starwake.oauth import schemas

router = APIRouter(prefix="/oauth", tags=["oauth"])


@router.get("/config")
def read_config() -> schemas.OAuthConfig:
    raise HTTPException(501)


@router.post("/token", responses={400: {"model": schemas.OAuthRefusal}})
def exchange_code(body: schemas.TokenRequest) -> schemas.TokenResponse:
    raise HTTPException(501)


@router.post("/refresh", responses={400: {"model": schemas.OAuthRefusal}})
def refresh_token(body: schemas.RefreshRequest) -> schemas.TokenResponse:
    raise HTTPException(501)


@router.post("/revoke", status_code=204)
def revoke_token(body: schemas.RevokeRequest) -> None:
    raise HTTPException(501)
