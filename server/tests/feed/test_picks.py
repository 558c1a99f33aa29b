import pytest

from starwake.feed.pick_rules import PickRules, load_pick_rules
from starwake.models import ObservedDay
from tests.builders import SCORES, TODAY, add_repository, days_ago


@pytest.fixture
def add_candidate(session):
    session.add(ObservedDay(date=TODAY))
    return lambda name, **columns: add_repository(
        session, name, **({"last_trending_date": TODAY} | columns)
    )


def get_picked_names(client, *collection_rules, exclude=()):
    collections = [
        {"id": str(index), "title": "Title", "description": "Description.", **rules}
        for index, rules in enumerate(collection_rules)
    ]
    client.app.state.pick_rules = PickRules(collections=collections, exclude=exclude)
    return [
        [item["repoFullName"] for item in collection["items"]]
        for collection in client.get("/picks").json()["collections"]
    ]


@pytest.mark.parametrize(
    ("rules", "matching_columns", "other_columns"),
    [
        ({"max_stars": 10}, {"stars": 10}, {"stars": 11}),
        ({"min_appearances": 3}, {"appearances": 3}, {"appearances": 2}),
        ({"min_scores": {"pain": 7}}, {}, {"scores": SCORES | {"pain": 6}}),
        ({"keywords": ["cli"]}, {"summary": "A CLI for logs."}, {"summary": "A client."}),
        ({"keywords": ["self-hosted"]}, {"summary": "Self hosted notes."}, {}),
        ({"keywords": ["tui"]}, {"topics": ["tui"]}, {}),
        ({"keywords": ["c++"]}, {"summary": "A C++ parser."}, {"summary": "A C parser."}),
        (
            {"max_days_since_debut": 7},
            {"first_trending_date": days_ago(7)},
            {"first_trending_date": days_ago(8)},
        ),
        ({"keywords": ["笔记"]}, {"summary": "本地笔记工具"}, {}),
        ({"min_scores": {"pain": 7, "value": 6}}, {}, {"scores": SCORES | {"value": 5}}),
        ({}, {}, {"has_summary": False}),
        ({}, {}, {"is_archived": True}),
        ({}, {}, {"is_unavailable": True}),
        ({}, {"last_trending_date": days_ago(1)}, {"last_trending_date": days_ago(2)}),
    ],
)
def test_collection_holds_only_matches(
    client, add_candidate, rules, matching_columns, other_columns
):
    add_candidate("acme/match", **matching_columns)
    add_candidate("acme/other", **other_columns)

    assert get_picked_names(client, rules) == [["acme/match"]]


def test_best_score_goes_to_the_first_collection_only(client, add_candidate):
    add_candidate("acme/good")
    add_candidate("acme/best", scores=SCORES | {"value": 10})

    assert get_picked_names(client, {"size": 1}, {"size": 2}) == [["acme/best"], ["acme/good"]]


def test_collection_is_filled_past_excluded_matches(client, add_candidate):
    add_candidate("acme/spam", stars=2)
    add_candidate("acme/good", stars=1)

    assert get_picked_names(client, {"size": 1}, exclude=["acme/spam"]) == [["acme/good"]]


def test_included_repository_comes_first_whatever_the_rules(client, add_candidate):
    add_candidate("acme/match", stars=1)
    add_candidate("acme/chosen", last_trending_date=days_ago(90))
    rules = {"max_stars": 1, "include": [" Acme/Chosen ", "acme/unknown"]}

    assert get_picked_names(client, rules) == [["acme/chosen", "acme/match"]]


def test_exclusion_follows_a_rename(client, add_candidate):
    add_candidate("acme/renamed", former_names=["acme/spam"])

    assert get_picked_names(client, {"include": ["acme/renamed"]}, exclude=["Acme/Spam"]) == []


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("exclude = [", "Invalid value"),
        ('exclude = ["no-owner"]', "exclude.0"),
        ("exlcude = []", "exlcude"),
        ('[[collections]]\nid = "a"\ntitle = "A"\ndescription = ""\n' * 2, "unique id"),
    ],
)
def test_invalid_picks_file_names_the_cause(tmp_path, content, expected_cause):
    path = tmp_path / "picks.toml"
    path.write_text(content)

    with pytest.raises(ValueError, match=expected_cause):
        load_pick_rules(path)
