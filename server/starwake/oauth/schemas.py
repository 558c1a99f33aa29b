"""Request and response bodies of the OAuth routes."""

from typing import Annotated

from pydantic import Field

from starwake.api_model import ApiModel, ErrorResponse

PrintableAscii = Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")]


class OAuthConfig(ApiModel):
    client_id: str | None = Field(description="Null if the server has no OAuth app.")


class TokenRequest(ApiModel):
    code: PrintableAscii
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    redirect_uri: PrintableAscii


class RefreshRequest(ApiModel):
    refresh_token: PrintableAscii


class RevokeRequest(ApiModel):
    access_token: PrintableAscii


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str | None = Field(description="Null if the access token does not expire.")
    expires_in: int | None = Field(description="Seconds; null if the token does not expire.")
    scopes: list[str]


class OAuthRefusal(ErrorResponse):
    error: str = Field(description="GitHub's error code, such as bad_refresh_token.")
