"""Calls to GitHub's OAuth endpoints. No token outlives the call that handles it."""

import logging
import warnings
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

import httpx
from authlib.deprecate import AuthlibDeprecationWarning
from authlib.integrations.base_client import OAuthError

from starwake.errors import ApiError
from starwake.oauth.schemas import TokenResponse

# Authlib prefers httpx2, and warns at import that it uses httpx, as the rest of the server does.
with warnings.catch_warnings(action="ignore", category=AuthlibDeprecationWarning):
    from authlib.integrations.httpx_client import AsyncOAuth2Client

logger = logging.getLogger(__name__)

# Below the app's timeout of 10 seconds, so that the app receives the 502.
TIMEOUT_SECONDS = 8

# Errors about the user's grant. Any other error is no reason to sign the user out.
REFUSAL_MESSAGES = {
    "access_denied": "GitHub denied access.",
    "bad_refresh_token": "The refresh token is incorrect or expired.",
    "bad_verification_code": "The code is incorrect or expired.",
    "invalid_grant": "The grant is incorrect or expired.",
    "redirect_uri_mismatch": "The redirect URI is not registered for the OAuth app.",
    "unverified_user_email": "Verify your primary email address on GitHub, then sign in again.",
}
CONFIGURATION_ERRORS = {"application_suspended", "incorrect_client_credentials"}

# Loading the CA bundle takes tens of milliseconds, so all clients share one context.
SSL_CONTEXT = httpx.create_ssl_context()


@dataclass(frozen=True)
class GitHubOAuth:
    client_id: str
    client_secret: str = field(repr=False)
    web_url: str
    api_url: str

    @property
    def token_url(self) -> str:
        return f"{self.web_url}/login/oauth/access_token"

    async def exchange_code(
        self, code: str, code_verifier: str, redirect_uri: str
    ) -> TokenResponse:
        with translate_errors():
            async with self.create_client() as client:
                token = await client.fetch_token(
                    self.token_url,
                    grant_type="authorization_code",
                    code=code,
                    code_verifier=code_verifier,
                    redirect_uri=redirect_uri,
                )
            return parse_token(token)

    async def refresh_token(self, refresh_token: str) -> TokenResponse:
        with translate_errors():
            async with self.create_client() as client:
                token = await client.refresh_token(self.token_url, refresh_token=refresh_token)
            return parse_token(token)

    async def revoke_token(self, access_token: str) -> None:
        with translate_errors():
            async with self.create_client() as client:
                response = await client.request(
                    "DELETE",
                    f"{self.api_url}/applications/{self.client_id}/token",
                    auth=(self.client_id, self.client_secret),
                    json={"access_token": access_token},
                )
            # GitHub answers 404 for a token that is already revoked or expired.
            if response.status_code != httpx.codes.NOT_FOUND:
                response.raise_for_status()

    def create_client(self) -> AsyncOAuth2Client:
        """Authlib keeps the last token on the client, so users never share one."""
        return AsyncOAuth2Client(
            self.client_id,
            self.client_secret,
            token_endpoint_auth_method="client_secret_post",
            timeout=TIMEOUT_SECONDS,
            verify=SSL_CONTEXT,
        )


def parse_token(token: Mapping[str, Any]) -> TokenResponse:
    return TokenResponse(
        access_token=token["access_token"],
        refresh_token=token.get("refresh_token"),
        expires_in=token.get("expires_in"),
        scopes=(token.get("scope") or "").replace(",", " ").split(),
    )


@contextmanager
def translate_errors() -> Iterator[None]:
    """Raise ApiError without GitHub's text or the exception's, which may quote a token."""
    try:
        yield
    except OAuthError as error:
        error_code = str(error.error)
        if error_code in REFUSAL_MESSAGES:
            raise ApiError(400, REFUSAL_MESSAGES[error_code], error=error_code) from None
        if error_code in CONFIGURATION_ERRORS:
            logger.error("GitHub rejected the OAuth app: %s", error_code)
            raise ApiError(503, "GitHub rejected this server's OAuth app.") from None
        logger.warning("GitHub returned an unknown OAuth error")
        raise ApiError(502, "GitHub could not complete the request.") from None
    except (httpx.HTTPError, KeyError, TypeError, ValueError) as error:
        logger.warning("OAuth request to GitHub failed: %s", type(error).__name__)
        raise ApiError(502, "GitHub is unreachable or sent an invalid response.") from None
