import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from starwake.github.trending_page import (
    FULL_NAME_PATTERN,
    PageParseError,
    build_trending_path,
    parse_trending_page,
)
from starwake.models import ALL_LANGUAGES, Period
from tests.github.pages import build_row, render_page
from tests.sample_data import SAMPLE_DATA_DIRECTORY

PAGE = render_page([build_row("acme/first"), build_row("acme/second", rank=2)])

words = st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=1, max_size=12)
counts = st.integers(0, 9_999_999)
rows = st.builds(
    build_row,
    full_name=st.from_regex(FULL_NAME_PATTERN, fullmatch=True),
    description=st.none() | st.lists(words, min_size=1, max_size=5).map(" ".join),
    language=st.sampled_from([None, "C#", "C++", "Ren'Py"]),
    stars=counts,
    forks=counts,
    period_stars=counts,
)


def parse_daily_page(html, list_language=ALL_LANGUAGES):
    return parse_trending_page(html, Period.DAILY, list_language)


@pytest.mark.parametrize(
    ("period", "language", "expected_path"),
    [
        (Period.DAILY, ALL_LANGUAGES, "/trending"),
        (Period.WEEKLY, ALL_LANGUAGES, "/trending?since=weekly"),
        (Period.DAILY, "C", "/trending/c"),
        (Period.DAILY, "C#", "/trending/c%23"),
        (Period.MONTHLY, "C++", "/trending/c++?since=monthly"),
        (Period.DAILY, "Jupyter Notebook", "/trending/jupyter-notebook"),
        (Period.DAILY, "PL/I", "/trending/pl%2Fi"),
    ],
)
def test_path_uses_the_language_slug(period, language, expected_path):
    assert build_trending_path(period, language) == expected_path


@given(st.lists(rows, max_size=5), st.sampled_from(Period))
def test_rows_are_parsed_in_page_order(unranked_rows, period):
    expected_rows = [row._replace(rank=rank) for rank, row in enumerate(unranked_rows, start=1)]

    html = render_page(expected_rows, period)

    assert parse_trending_page(html, period, ALL_LANGUAGES) == expected_rows


@given(st.integers(0, len(PAGE.rstrip()) - 1))
def test_page_truncated_at_any_length_is_rejected(length):
    with pytest.raises(PageParseError, match="truncated"):
        parse_daily_page(PAGE[:length])


@given(st.text())
def test_unrelated_page_is_never_an_empty_list(body):
    with pytest.raises(PageParseError):
        parse_daily_page(f"<html><body>{body}</body></html>")


@pytest.mark.parametrize(
    ("old_markup", "new_markup", "expected_message"),
    [
        ("Box-row", "TrendingCard", "neither rows nor the empty list notice"),
        ("h2", "header", "row 1 has no repository link"),
        ("/stargazers", "/stars", "row 1 has the unexpected count ''"),
        ("1,200", "1.2k", "row 1 has the unexpected count '1.2k'"),
        ("float-sm-right", "gain", "no row has a star gain"),
    ],
)
def test_changed_markup_is_rejected(old_markup, new_markup, expected_message):
    with pytest.raises(PageParseError, match=expected_message):
        parse_daily_page(PAGE.replace(old_markup, new_markup))


def test_maintenance_notice_is_not_an_empty_list():
    notice = '<div class="blankslate">Trending repositories results are being prepared.</div>'

    with pytest.raises(PageParseError):
        parse_daily_page(f"<html><body>{notice}</body></html>")


def test_page_of_another_period_is_rejected():
    with pytest.raises(PageParseError, match="stars today"):
        parse_trending_page(PAGE, Period.WEEKLY, ALL_LANGUAGES)


def test_page_of_another_language_is_rejected():
    with pytest.raises(PageParseError, match="no row has the language 'C#'"):
        parse_daily_page(render_page([build_row(language="C")]), "C#")


def test_single_row_without_a_star_gain_has_gained_none():
    parsed_rows = parse_daily_page(PAGE.replace("float-sm-right", "gain", 1))

    assert [row.period_stars for row in parsed_rows] == [0, 100]


def test_link_in_the_description_is_not_read_as_a_count():
    link = '<a href="https://example.com/acme/first/stargazers">fans</a>'

    assert parse_daily_page(PAGE.replace("A widget toolkit", link))[0].stars == 1200


if SAMPLE_DATA_DIRECTORY:
    PAGES_DIRECTORY = SAMPLE_DATA_DIRECTORY / "trending_pages"
    RECORDED_PAGES = json.loads((PAGES_DIRECTORY / "index.json").read_text())

    @pytest.mark.parametrize("page", RECORDED_PAGES, ids=lambda page: page["file"])
    def test_recorded_page_has_its_indexed_row_count(page):
        html = (PAGES_DIRECTORY / page["file"]).read_text(encoding="utf-8")

        parsed_rows = parse_trending_page(
            html, Period(page["period"]), page["list_language"] or ALL_LANGUAGES
        )

        assert len(parsed_rows) == page["row_count"]
