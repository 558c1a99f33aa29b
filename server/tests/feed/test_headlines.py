from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from starwake.feed.headlines import Standing, build_headlines

standing_lists = st.lists(
    st.builds(
        Standing,
        stars_gained=st.integers(0, 9000),
        previous_rank=st.none() | st.integers(1, 25),
        streak_days=st.integers(1, 20),
        absence_days=st.integers(0, 90),
        is_unavailable=st.just(False),
    ),
    min_size=5,
    max_size=25,
).map(
    lambda standings: [
        replace(standing, full_name=f"acme/r{rank}", rank=rank)
        for rank, standing in enumerate(standings, start=1)
    ]
)


@given(standing_lists, st.booleans())
def test_list_of_five_or_more_gives_five_to_eight_headlines(standings, has_history):
    assert 5 <= len(build_headlines(standings, [], has_history)) <= 8


@given(standing_lists)
def test_no_repository_has_two_headlines(standings):
    names = [item.repo_full_name for item in build_headlines(standings, [], has_history=True)]

    assert len(names) == len(set(names))


@given(standing_lists)
def test_every_title_starts_with_the_short_name(standings):
    for headline in build_headlines(standings, [], has_history=True):
        assert f"acme/{headline.title.split()[0]}" == headline.repo_full_name
