import pytest

from starwake.models import ObservedDay
from tests.builders import TODAY, add_entry, add_repository, days_ago


@pytest.fixture
def add_history(session):
    """Add a repository with its all-languages ranks, keyed by days ago."""

    def add(name, ranks_by_age, **columns):
        repository = add_repository(session, f"acme/{name}", **columns)
        for age, rank in ranks_by_age.items():
            add_entry(session, repository, days_ago(age), rank=rank, period_stars=2841)
        return repository

    return add


def get_titles(client, kind, query=""):
    items = client.get(f"/brief{query}").json()["items"]
    return [item["title"] for item in items if item["kind"] == kind]


@pytest.mark.parametrize(
    ("ranks_by_age", "expected_action"),
    [({1: 2, 0: 1}, "takes"), ({1: 1, 0: 1}, "keeps"), ({0: 1}, "debuts in")],
)
def test_leader_headline_says_whether_the_lead_is_new(
    client, add_history, ranks_by_age, expected_action
):
    add_history("other", {1: 3})
    add_history("quill", ranks_by_age)

    assert get_titles(client, "leader") == [
        f"quill {expected_action} first place with 2,841 new stars"
    ]


def test_debut_is_a_first_entry_on_the_list(client, add_history):
    add_history("leader", {1: 1, 0: 1})
    add_history("quill", {0: 2})

    assert get_titles(client, "debut") == ["quill enters the list for the first time, at #2"]


def test_first_observed_day_has_no_debuts(client, add_history):
    add_history("leader", {0: 1})
    add_history("quill", {0: 2})

    assert get_titles(client, "debut") == []


def test_climber_is_compared_with_the_previous_day(client, add_history):
    add_history("leader", {0: 1})
    add_history("quill", {1: 7, 0: 2})

    assert get_titles(client, "climber") == ["quill climbs 5 places to #2"]


def test_streak_starts_after_the_last_absence(client, add_history):
    add_history("leader", dict.fromkeys(range(6), 1))
    add_history("quill", {5: 2, 4: 2, 2: 2, 1: 2, 0: 2})

    assert get_titles(client, "streak") == ["quill makes the list 3 days in a row"]


def test_days_without_a_read_neither_break_nor_extend_a_streak(client, session, add_history):
    session.add(ObservedDay(date=days_ago(2), unread_lists=[""]))
    add_history("leader", {0: 1})
    add_history("quill", {4: 2, 3: 2, 0: 2})

    assert get_titles(client, "streak") == ["quill makes the list 3 days in a row"]


def test_return_counts_the_days_of_absence(client, add_history):
    add_history("leader", dict.fromkeys(range(10), 1))
    add_history("quill", {9: 2, 0: 3})

    assert get_titles(client, "return") == ["quill returns at #3 after 8 days away"]


def test_earlier_day_ignores_later_entries(client, add_history):
    add_history("leader", dict.fromkeys(range(6), 1))
    add_history("quill", dict.fromkeys(range(5), 2))

    assert get_titles(client, "streak", f"?date={days_ago(2)}") == [
        "quill makes the list 3 days in a row"
    ]


def test_unavailable_leader_is_neither_shown_nor_replaced(client, add_history):
    add_history("deleted", {0: 1}, is_unavailable=True)
    add_history("quill", {0: 2})

    assert get_titles(client, "leader") == []


def test_language_lists_stand_in_for_a_missing_all_languages_list(client, session):
    add_entry(session, add_repository(session), TODAY, list_language="Rust")

    assert get_titles(client, "languageLeader") == ["widget leads the Rust list with 100 new stars"]


def test_headline_leaves_out_a_gain_of_zero(client, session):
    add_entry(session, add_repository(session), period_stars=0)

    assert get_titles(client, "leader") == ["widget leads the list"]


def test_brief_links_to_the_neighbouring_observed_days(client, add_history):
    add_history("quill", {5: 1, 2: 1, 0: 1})

    body = client.get(f"/brief?date={days_ago(2)}").json()

    assert (body["previousDate"], body["nextDate"]) == ("2026-12-10", "2026-12-15")


def test_unobserved_day_has_no_headlines(client, add_history):
    add_history("quill", {2: 1, 0: 1})

    assert client.get(f"/brief?date={days_ago(1)}").json()["items"] == []


def test_empty_date_selects_the_latest_day(client, add_history):
    add_history("quill", {2: 1, 1: 1})

    assert client.get("/brief?date=").json()["date"] == "2026-12-14"
