import pytest

from starwake.models import Period, RankingSource
from tests.builders import SCORES, add_list, add_repository


def get_names(response):
    return [item["repoFullName"] for item in response.json()["items"]]


def test_one_request_carries_everything_that_a_row_shows(client, session):
    add_list(session, [add_repository(session, github_id=42)])

    assert client.get("/trending").json() == {
        "period": "daily",
        "language": None,
        "date": "2026-12-15",
        "updatedAt": "2026-12-15T12:00:00Z",
        "rankingSource": "github",
        "availableLanguages": [],
        "items": [
            {
                "repoFullName": "acme/widget",
                "repoId": 42,
                "summary": "A widget toolkit.",
                "rank": 1,
                "rankChange": None,
                "isFirstAppearance": False,
                "language": "Python",
                "stars": 1200,
                "starsToday": 100,
                "scores": SCORES,
                "totalScore": 6.5,
                "isProvisional": True,
            }
        ],
    }


def test_items_are_in_rank_order(client, session):
    second, first = add_repository(session, "acme/a"), add_repository(session, "acme/b")
    add_list(session, [first, second])

    assert get_names(client.get("/trending")) == ["acme/b", "acme/a"]


@pytest.mark.parametrize(
    ("query_value", "expected_language"),
    [
        ("c", "C"),
        ("C%20%20", "C"),
        ("c%23", "C#"),
        ("C%2B%2B", "C++"),
        ("c++", "C++"),
        ("%20c++%20", "C++"),
        ("+jupyter++NOTEBOOK%0D%0A", "Jupyter Notebook"),
    ],
)
def test_language_matches_in_any_case_and_spacing(client, session, query_value, expected_language):
    for index, language in enumerate(["C", "C#", "C++", "Jupyter Notebook"]):
        repository = add_repository(session, f"acme/r{index}", language=language)
        add_list(session, [repository], list_language=language)

    body = client.get(f"/trending?language={query_value}").json()

    assert (body["language"], body["items"][0]["language"]) == (expected_language,) * 2


def test_period_matches_in_any_case_and_spacing(client, session):
    add_list(session, [add_repository(session)], Period.WEEKLY)

    assert get_names(client.get("/trending?period=%20Weekly")) == ["acme/widget"]


def test_empty_parameters_select_the_daily_list_of_all_languages(client, session):
    add_list(session, [add_repository(session)])

    assert get_names(client.get("/trending?period=&language=")) == ["acme/widget"]


def test_available_languages_are_those_with_a_list_in_the_period(client, session):
    add_list(session, [], list_language="Rust")
    add_list(session, [], list_language="Go")
    add_list(session, [], Period.WEEKLY, "Zig")

    assert client.get("/trending").json()["availableLanguages"] == ["Go", "Rust"]


def test_language_without_a_list_has_no_date_and_no_items(client, session):
    add_list(session, [add_repository(session)])

    body = client.get("/trending?language=COBOL").json()

    assert (body["language"], body["date"], body["items"]) == ("COBOL", None, [])


def test_empty_list_keeps_its_date(client, session):
    add_list(session, [], list_language="Zig")

    body = client.get("/trending?language=Zig").json()

    assert (body["date"], body["items"]) == ("2026-12-15", [])


def test_computed_list_is_labelled(client, session):
    add_list(session, [], Period.MONTHLY, ranking_source=RankingSource.COMPUTED)

    assert client.get("/trending?period=monthly").json()["rankingSource"] == "computed"
