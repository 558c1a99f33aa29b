import pytest

from starwake.feed.schemas import Summaries
from tests.builders import SCORES, TODAY, add_entry, add_list, add_repository, days_ago


def get_names(client):
    return [item["repoFullName"] for item in client.get("/summaries").json()["items"]]


def test_summaries_cover_the_last_180_days(client, session):
    add_entry(session, add_repository(session, "acme/recent", last_trending_date=days_ago(179)))
    add_repository(session, "acme/old", last_trending_date=days_ago(180))

    assert get_names(client) == ["acme/recent"]


def test_summaries_leave_out_unavailable_repositories(client, session):
    add_entry(session, add_repository(session, last_trending_date=TODAY, is_unavailable=True))

    assert get_names(client) == []


def test_summaries_list_a_repository_of_which_nothing_is_known(client, session):
    add_entry(session, add_repository(session, last_trending_date=TODAY, has_summary=False))

    assert get_names(client) == ["acme/widget"]


def test_outdated_list_gives_no_current_rank(client, session):
    repository = add_repository(session, last_trending_date=TODAY, rank_list_language="Nim")
    add_list(session, [repository], list_language="Nim", date=days_ago(1))
    add_entry(session, repository)

    assert client.get("/summaries").json()["items"][0]["currentRank"] is None


def test_body_built_by_the_database_matches_the_schema(client, session):
    add_entry(session, add_repository(session, last_trending_date=TODAY, summary='"引号" \\'))

    body = client.get("/summaries").json()

    assert body == Summaries.model_validate(body).model_dump(by_alias=True)


@pytest.mark.parametrize(
    ("rank_list_language", "expected_rank"), [(None, 2), ("Rust", 1), ("Go", None)]
)
def test_item_agrees_with_the_insight(client, session, rank_list_language, expected_rank):
    repository = add_repository(
        session,
        last_trending_date=TODAY,
        rank_list_language=rank_list_language,
        scores=SCORES | {"pain": 8},
    )
    add_entry(session, repository)
    add_list(session, [add_repository(session, "acme/leader"), repository])
    add_list(session, [repository], list_language="Rust")

    [item] = client.get("/summaries").json()["items"]

    assert (item["currentRank"], item["totalScore"]) == (expected_rank, 6.7)
    assert item.items() <= client.get("/insight/acme/widget").json().items()
