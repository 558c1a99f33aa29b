"""HTTP requests to GitHub, with retries, backoff and a circuit breaker."""

import time
from collections.abc import Callable, Collection
from importlib.metadata import version

import httpx
import tenacity

PRODUCT_TOKEN = "Starwake"
USER_AGENT = f"{PRODUCT_TOKEN}/{version('starwake')} (trending list reader)"
TIMEOUT_SECONDS = 30
MAX_ATTEMPTS = 4
MAX_CONSECUTIVE_FAILURES = 3
MAX_WAIT_SECONDS = 300
SERVER_ERROR_BACKOFF_SECONDS = 2
RATE_LIMIT_BACKOFF_SECONDS = 60


class GitHubError(Exception):
    """Base class of the failures of a request to GitHub."""


class RequestError(GitHubError):
    """One request failed. Other requests to the host can still succeed."""


class HostUnavailableError(GitHubError):
    """The host is down, rate limited or refuses the token. The run must stop using it."""


class TransientError(RequestError):
    """A failure that a later attempt can resolve."""

    def __init__(self, message: str, wait_seconds: float, *, is_rate_limit: bool = False) -> None:
        super().__init__(message)
        self.wait_seconds = wait_seconds
        self.is_rate_limit = is_rate_limit


def create_http_client(base_url: str, headers: dict[str, str]) -> httpx.Client:
    return httpx.Client(
        base_url=base_url,
        headers={"User-Agent": USER_AGENT, **headers},
        timeout=TIMEOUT_SECONDS,
        follow_redirects=True,
    )


def get_requested_wait_seconds(response: httpx.Response) -> float | None:
    """Return the wait that the headers of `response` ask for, if any."""
    retry_after = response.headers.get("retry-after", "")
    reset_time = response.headers.get("x-ratelimit-reset", "")
    if retry_after.isdecimal():
        return int(retry_after)
    if response.headers.get("x-ratelimit-remaining") == "0" and reset_time.isdecimal():
        return max(int(reset_time) - time.time(), 1)
    return None


def is_rate_limited(response: httpx.Response) -> bool:
    if response.status_code == httpx.codes.FORBIDDEN:
        has_wait = get_requested_wait_seconds(response) is not None
        return has_wait or "rate limit" in response.text.lower()
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS


def get_backoff_seconds(state: tenacity.RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    wait_seconds = error.wait_seconds if isinstance(error, TransientError) else 0
    return min(wait_seconds * 2.0 ** (state.attempt_number - 1), MAX_WAIT_SECONDS)


class RetryingClient:
    def __init__(self, client: httpx.Client, sleep: Callable[[float], None] = time.sleep) -> None:
        self.client = client
        self.sleep = sleep
        self.consecutive_failure_count = 0

    def send_request(
        self,
        method: str,
        path: str,
        *,
        json: object = None,
        accepted_statuses: Collection[int] = (),
    ) -> httpx.Response:
        """Return a response whose status is 200 or in `accepted_statuses`, or raise GitHubError."""
        retrying = tenacity.Retrying(
            retry=tenacity.retry_if_exception_type(TransientError),
            stop=tenacity.stop_after_attempt(MAX_ATTEMPTS),
            wait=get_backoff_seconds,
            sleep=self.sleep,
            reraise=True,
        )
        try:
            response = retrying(self.attempt_request, method, path, json, accepted_statuses)
        except TransientError as error:
            self.consecutive_failure_count += 1
            if error.is_rate_limit or self.consecutive_failure_count >= MAX_CONSECUTIVE_FAILURES:
                raise HostUnavailableError(str(error)) from error
            raise
        # An accepted 502 does not show that the host has recovered.
        if not response.is_server_error:
            self.consecutive_failure_count = 0
        return response

    def attempt_request(
        self, method: str, path: str, json: object, accepted_statuses: Collection[int]
    ) -> httpx.Response:
        try:
            response = self.client.request(method, path, json=json)
        except httpx.RequestError as error:
            message = f"{method} {path} failed with {type(error).__name__}"
            raise TransientError(message, SERVER_ERROR_BACKOFF_SECONDS) from error

        message = f"{method} {path} returned HTTP {response.status_code}"
        wait_seconds = get_requested_wait_seconds(response)
        if is_rate_limited(response):
            if wait_seconds is not None and wait_seconds > MAX_WAIT_SECONDS:
                raise HostUnavailableError(f"{message}: rate limited for {wait_seconds:.0f} s")
            wait_seconds = wait_seconds or RATE_LIMIT_BACKOFF_SECONDS
            raise TransientError(f"{message}: rate limited", wait_seconds, is_rate_limit=True)
        if response.status_code == httpx.codes.OK or response.status_code in accepted_statuses:
            return response
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise HostUnavailableError(f"{message}: check GITHUB_TOKEN")
        if response.is_server_error:
            raise TransientError(message, wait_seconds or SERVER_ERROR_BACKOFF_SECONDS)
        raise RequestError(message)
