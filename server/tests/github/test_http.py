import time

import httpx
import pytest

from starwake.github.http import HostUnavailableError, RequestError, RetryingClient

OK = httpx.Response(200)


def create_client(*outcomes):
    """Return a client that gets `outcomes` in order, repeating the last, and its list of waits."""
    remaining_outcomes = list(outcomes)

    def handle_request(_request):
        outcome = remaining_outcomes.pop(0) if remaining_outcomes else outcomes[-1]
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    waits = []
    client = httpx.Client(
        base_url="http://127.0.0.1", transport=httpx.MockTransport(handle_request)
    )
    return RetryingClient(client, waits.append), waits


@pytest.mark.parametrize(
    ("failure", "expected_waits"),
    [
        (httpx.Response(502), [2, 4, 8]),
        (httpx.ReadTimeout("timed out"), [2, 4, 8]),
        (httpx.Response(429), [60, 120, 240]),
        (httpx.Response(429, headers={"Retry-After": "100"}), [100, 200, 300]),
        (httpx.Response(403, text="You have exceeded a secondary rate limit"), [60, 120, 240]),
    ],
)
def test_transient_failure_is_retried_with_backoff(failure, expected_waits):
    client, waits = create_client(failure, failure, failure, OK)

    client.send_request("GET", "/")

    assert waits == expected_waits


def test_client_error_is_not_retried():
    client, waits = create_client(httpx.Response(404))

    with pytest.raises(RequestError, match="GET / returned HTTP 404"):
        client.send_request("GET", "/")

    assert waits == []


def test_quota_with_a_distant_reset_stops_the_host_without_waiting():
    headers = {"X-RateLimit-Remaining": "0", "X-RateLimit-Reset": str(int(time.time()) + 3000)}
    client, waits = create_client(httpx.Response(403, headers=headers))

    with pytest.raises(HostUnavailableError, match="rate limited"):
        client.send_request("GET", "/")

    assert waits == []


def test_rejected_token_stops_the_host():
    client, _ = create_client(httpx.Response(401))

    with pytest.raises(HostUnavailableError, match="GITHUB_TOKEN"):
        client.send_request("GET", "/")


def test_third_consecutive_failure_stops_the_host():
    client, _ = create_client(httpx.Response(502))
    for _ in range(2):
        with pytest.raises(RequestError):
            client.send_request("GET", "/")

    with pytest.raises(HostUnavailableError):
        client.send_request("GET", "/")
