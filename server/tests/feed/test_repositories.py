import pytest

from starwake.models import ObservedDay
from tests.builders import TODAY, add_entry, add_list, add_repository, days_ago


def test_insight_carries_the_trending_record(client, session):
    add_repository(session, appearances=16, best_rank=2, streak_days=4, stars_gained_trending=900)
    expected = {"appearances": 16, "bestRank": 2, "streakDays": 4, "starsGainedTrending": 900}

    assert client.get("/insight/acme/widget").json().items() >= expected.items()


@pytest.mark.parametrize("name", ["ACME/WIDGET", "%20acme/widget%20", "old-owner/gadget"])
@pytest.mark.parametrize("route", ["insight", "ranks", "deepdive"])
def test_repository_is_found_in_any_case_and_by_a_former_name(client, session, route, name):
    add_repository(session, "Acme/Widget", former_names=["Old-Owner/Gadget"])

    assert client.get(f"/{route}/{name}").json()["repoFullName"] == "Acme/Widget"


@pytest.mark.parametrize("route", ["insight", "ranks", "deepdive"])
def test_unknown_repository_gives_404(client, route):
    assert client.get(f"/{route}/acme/unknown").status_code == 404


def test_insight_ranks_come_from_the_repository_s_rank_list(client, session):
    leader = add_repository(session, "acme/leader")
    repository = add_repository(session, rank_list_language="Rust")
    add_list(session, [leader, repository], list_language="Rust")
    add_entry(session, repository, days_ago(1), list_language="Rust", rank=7)
    add_entry(session, repository, days_ago(1), list_language="C", rank=3)

    body = client.get("/insight/acme/widget").json()

    assert (body["rankListLanguage"], body["currentRank"], body["previousRank"]) == ("Rust", 2, 7)


def test_repository_that_left_the_list_has_no_current_rank(client, session):
    add_entry(session, add_repository(session), days_ago(1), rank=4)
    add_list(session, [])

    body = client.get("/insight/acme/widget").json()

    assert (body["currentRank"], body["previousRank"]) == (None, 4)


@pytest.mark.parametrize(
    ("unread_lists", "expected_rank"), [([], None), (["Nim"], 1)], ids=["not requested", "failed"]
)
def test_rank_on_an_older_list_is_current_only_after_a_failed_read(
    client, session, unread_lists, expected_rank
):
    repository = add_repository(session, rank_list_language="Nim")
    session.add(ObservedDay(date=TODAY, unread_lists=unread_lists))
    add_list(session, [repository], list_language="Nim", date=days_ago(1))

    assert client.get("/insight/acme/widget").json()["currentRank"] == expected_rank


def test_previous_rank_skips_a_day_on_which_the_list_was_not_read(client, session):
    repository = add_repository(session)
    session.add(ObservedDay(date=days_ago(1), unread_lists=[""]))
    add_entry(session, repository, days_ago(2), rank=5)
    add_list(session, [repository])

    assert client.get("/insight/acme/widget").json()["previousRank"] == 5


def test_ranks_have_one_item_a_day_up_to_the_latest_observed_day(client, session):
    repository = add_repository(session)
    add_entry(session, repository, days_ago(3), rank=9)
    add_entry(session, repository, days_ago(2), rank=4)
    add_entry(session, repository, TODAY, rank=1, list_language="Python")

    assert client.get("/ranks/acme/widget?days=3").json()["items"] == [
        {"date": "2026-12-13", "rank": 4},
        {"date": "2026-12-14", "rank": None},
        {"date": "2026-12-15", "rank": None},
    ]


def test_ranks_cover_180_days_by_default(client, session):
    add_entry(session, add_repository(session))

    assert len(client.get("/ranks/acme/widget").json()["items"]) == 180


def test_deep_dive_carries_the_stored_analysis(client, session):
    deep_dive = {"techStack": ["Rust"], "coreFeatures": ["Parses logs."], "useCases": []}
    add_repository(session, deep_dive=deep_dive, is_provisional=False)

    assert client.get("/deepdive/acme/widget").json() == {
        "repoFullName": "acme/widget",
        "isProvisional": False,
        **deep_dive,
    }
