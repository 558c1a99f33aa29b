from tests.builders import add_entry, add_list, add_repository, days_ago


def add_entries(session, language, ages, **columns):
    repository = add_repository(session, f"acme/{language}", language=language)
    for age in ages:
        add_entry(session, repository, days_ago(age), **columns)


def get_values(client, field):
    return [(item["language"], item[field]) for item in client.get("/languages").json()["items"]]


def test_languages_are_ordered_by_their_entries_in_seven_days(client, session):
    add_entries(session, "Go", [6, 7, 8])
    add_entries(session, "Rust", [0, 1])

    assert get_values(client, "count") == [("Rust", 2), ("Go", 1)]


def test_window_ends_on_the_latest_observed_day(client, session):
    add_entries(session, "Go", [0])

    body = client.get("/languages").json()

    assert (body["startDate"], body["endDate"]) == ("2026-12-09", "2026-12-15")


def test_language_lists_and_repositories_without_a_language_are_not_counted(client, session):
    add_entries(session, "Go", [0], list_language="Go")
    add_entries(session, None, [0])

    assert get_values(client, "count") == []


def test_change_is_against_the_week_before(client, session):
    add_entries(session, "Go", range(14))
    add_entries(session, "Rust", [0, 1, 2, 7])
    add_entries(session, "Zig", [0, 7, 8])

    assert get_values(client, "change") == [("Go", 0), ("Rust", 2), ("Zig", -1)]


def test_unobserved_days_do_not_show_as_a_change(client, session):
    add_entries(session, "Go", [0, 1, *range(7, 14)])

    assert get_values(client, "change") == [("Go", 0)]


def test_change_is_null_without_a_week_to_compare(client, session):
    add_entries(session, "Go", range(8))

    assert get_values(client, "change") == [("Go", None)]


def test_language_says_whether_it_has_a_list(client, session):
    add_entries(session, "Go", [0])
    add_entries(session, "Nim", [0])
    add_list(session, [], list_language="Go")

    assert get_values(client, "hasList") == [("Go", True), ("Nim", False)]
