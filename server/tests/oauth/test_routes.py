import base64
import json
import logging
from urllib.parse import parse_qsl

import httpx
import pytest
import respx
from fastapi.testclient import TestClient

from starwake.config import Settings
from starwake.main import create_app

GITHUB_URL = "http://github.test"
CODE_VERIFIER = "v" * 43
BODIES = {
    "/oauth/token": {
        "code": "secret-code",
        "codeVerifier": CODE_VERIFIER,
        "redirectUri": "starwake://oauth",
    },
    "/oauth/refresh": {"refreshToken": "secret-refresh"},
    "/oauth/revoke": {"accessToken": "secret-access"},
}
GITHUB_TOKEN = {
    "access_token": "secret-new-access",
    "refresh_token": "secret-new-refresh",
    "expires_in": 28800,
    "scope": "read:org,repo",
    "token_type": "bearer",
}


def create_client(**overrides):
    settings = {
        "github_client_id": "client-id",
        "github_client_secret": "secret-client",
        "github_web_url": GITHUB_URL,
        "github_api_url": f"{GITHUB_URL}/api",
    }
    return TestClient(create_app(Settings(**(settings | overrides))))


def post_body(client, path):
    return client.post(path, json=BODIES[path])


@pytest.fixture
def client():
    return create_client()


@pytest.fixture(autouse=True)
def github():
    with respx.mock(base_url=GITHUB_URL, assert_all_called=False) as router:
        router.post("/login/oauth/access_token", name="token").respond(json=GITHUB_TOKEN)
        router.delete("/api/applications/client-id/token", name="revoke").respond(204)
        yield router


def test_config_gives_only_the_client_id(client):
    assert client.get("/oauth/config").json() == {"clientId": "client-id"}


def test_config_has_no_client_id_without_a_secret():
    client = create_client(github_client_secret=None)

    assert client.get("/oauth/config").json() == {"clientId": None}


def test_exchange_without_an_oauth_app_gives_503():
    assert post_body(create_client(github_client_id=None), "/oauth/token").status_code == 503


@pytest.mark.parametrize(
    ("path", "expected_grant"),
    [
        (
            "/oauth/token",
            {
                "grant_type": "authorization_code",
                "code": "secret-code",
                "code_verifier": CODE_VERIFIER,
                "redirect_uri": "starwake://oauth",
            },
        ),
        ("/oauth/refresh", {"grant_type": "refresh_token", "refresh_token": "secret-refresh"}),
    ],
)
def test_grant_is_sent_with_the_client_credentials(client, github, path, expected_grant):
    post_body(client, path)

    form = dict(parse_qsl(github.calls.last.request.content.decode()))
    assert form == {**expected_grant, "client_id": "client-id", "client_secret": "secret-client"}


@pytest.mark.parametrize("path", ["/oauth/token", "/oauth/refresh"])
def test_token_request_asks_for_json(client, github, path):
    post_body(client, path)

    assert github.calls.last.request.headers["Accept"] == "application/json"


@pytest.mark.parametrize("path", ["/oauth/token", "/oauth/refresh"])
def test_granted_tokens_are_returned_with_their_scopes(client, path):
    assert post_body(client, path).json() == {
        "accessToken": "secret-new-access",
        "refreshToken": "secret-new-refresh",
        "expiresIn": 28800,
        "scopes": ["read:org", "repo"],
    }


def test_token_without_expiry_has_no_refresh_token(client, github):
    github["token"].respond(json={"access_token": "gho_a", "scope": ""})

    assert post_body(client, "/oauth/token").json() == {
        "accessToken": "gho_a",
        "refreshToken": None,
        "expiresIn": None,
        "scopes": [],
    }


@pytest.mark.parametrize("path", BODIES)
def test_response_forbids_caching(client, path):
    assert post_body(client, path).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "error"),
    [("/oauth/token", "bad_verification_code"), ("/oauth/refresh", "bad_refresh_token")],
)
def test_refusal_under_http_200_gives_400_with_its_code(client, github, path, error):
    github["token"].respond(json={"error": error})

    response = post_body(client, path)

    assert (response.status_code, response.json()["error"]) == (400, error)


def test_wrong_client_secret_is_not_reported_as_a_refusal(client, github):
    github["token"].respond(json={"error": "incorrect_client_credentials"})

    assert post_body(client, "/oauth/refresh").status_code == 503


@pytest.mark.parametrize("path", ["/oauth/token", "/oauth/refresh"])
@pytest.mark.parametrize(
    "outcome",
    [
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timeout"),
        httpx.Response(502, text="Bad gateway"),
        httpx.Response(429, json={"error": "too_many_requests"}),
        httpx.Response(403, json={"message": "Rate limit"}),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json=[]),
        httpx.Response(200, json={"error": ["x"]}),
    ],
    ids=repr,
)
def test_unreachable_or_faulty_github_gives_502(client, github, path, outcome):
    github["token"].mock(side_effect=[outcome])

    assert post_body(client, path).status_code == 502


def test_revoke_deletes_one_token_with_basic_authentication(client, github):
    post_body(client, "/oauth/revoke")

    request = github["revoke"].calls.last.request
    credentials = base64.b64encode(b"client-id:secret-client").decode()
    assert request.headers["Authorization"] == f"Basic {credentials}"
    assert json.loads(request.content) == {"access_token": "secret-access"}


@pytest.mark.parametrize(("github_status", "expected_status"), [(204, 204), (404, 204), (500, 502)])
def test_revoke_succeeds_when_the_token_is_gone(client, github, github_status, expected_status):
    github["revoke"].respond(github_status)

    assert post_body(client, "/oauth/revoke").status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [
        '{"refreshToken": "secret \\u0000"}',
        '{"token": "secret"}',
        '["secret"]',
        '{"secret',
        b"\xff",
    ],
)
def test_invalid_body_gives_422_without_echoing_it(client, content):
    response = client.post(
        "/oauth/refresh", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert "secret" not in response.text


@pytest.mark.parametrize("reply", [GITHUB_TOKEN, GITHUB_TOKEN | {"expires_in": "secret-invalid"}])
def test_no_token_is_logged(client, github, caplog, reply):
    github["token"].respond(json=reply)
    caplog.set_level(logging.DEBUG)

    for path in BODIES:
        post_body(client, path)

    assert "secret" not in caplog.text


@pytest.mark.parametrize("content", [b"x" * 5000, [b"x" * 3000] * 2], ids=["sized", "chunked"])
@pytest.mark.parametrize("path", BODIES)
def test_oversized_body_gives_413(client, path, content):
    assert client.post(path, content=content).status_code == 413


def test_requests_past_the_limit_give_429_without_reaching_github(github):
    client = create_client(oauth_requests_per_minute=2)

    statuses = [post_body(client, path).status_code for path in BODIES]

    assert (statuses, github.calls.call_count) == ([200, 200, 429], 2)


def test_each_client_address_has_its_own_limit():
    client = create_client(oauth_requests_per_minute=1)
    other_client = TestClient(client.app, client=("other-client", 50000))
    post_body(client, "/oauth/token")

    assert post_body(other_client, "/oauth/token").status_code == 200
