from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.builders import add_entry, add_repository

PATHS = [
    "/trending",
    "/insight/acme/widget",
    "/ranks/acme/widget",
    "/deepdive/acme/widget",
    "/brief",
    "/languages",
    "/picks",
    "/summaries",
    "/health",
]
URL_TEMPLATES = [
    "/trending?period={}",
    "/trending?language={}",
    "/insight/acme/x{}",
    "/deepdive/x{}/widget",
    "/ranks/x{0}/x{0}",
    "/ranks/acme/widget?days={}",
    "/brief?date={}",
]


@pytest.mark.parametrize("path", PATHS)
def test_unchanged_response_gives_304(client, session, path):
    add_entry(session, add_repository(session))
    entity_tag = client.get(path).headers["ETag"]

    response = client.get(path, headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(
    ("path", "list_field"),
    [
        ("/trending", "items"),
        ("/brief", "items"),
        ("/languages", "items"),
        ("/picks", "collections"),
        ("/summaries", "items"),
    ],
)
def test_empty_database_gives_empty_lists(client, path, list_field):
    assert client.get(path).json()[list_field] == []


@pytest.mark.parametrize(
    ("url", "expected_parameter"),
    [
        ("/trending?period=yearly", "period"),
        ("/trending?language=%00", "language"),
        (f"/trending?language={'a' * 5000}", "language"),
        ("/insight/ac%00me/widget", "owner"),
        (f"/deepdive/acme/{'a' * 101}", "repo"),
        ("/ranks/acme/widget?days=-1", "days"),
        ("/ranks/acme/widget?days=0", "days"),
        (f"/ranks/acme/widget?days={'9' * 5000}", "days"),
        ("/brief?date=2026-02-30", "date"),
        ("/brief?date=0000-01-01", "date"),
    ],
    ids=lambda value: value[:40],
)
def test_invalid_parameter_gives_422_with_its_name(client, url, expected_parameter):
    response = client.get(url)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"][-1] == expected_parameter


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
def test_extreme_date_gives_an_empty_brief(client, date):
    assert client.get(f"/brief?date={date}").json()["items"] == []


@pytest.fixture
def listed_repository(session):
    add_entry(session, add_repository(session))


@pytest.mark.usefixtures("listed_repository")
@pytest.mark.parametrize("template", URL_TEMPLATES)
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(value=st.text() | st.binary() | st.integers().map(str) | st.dates().map(str))
def test_no_parameter_value_gives_a_server_error(client, template, value):
    assert client.get(template.format(quote(value, safe=""))).status_code in (200, 404, 422)
