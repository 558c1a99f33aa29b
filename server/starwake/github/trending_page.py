"""The URL and the markup of GitHub's trending page."""

import re
from typing import NamedTuple
from urllib.parse import quote

from bs4 import BeautifulSoup, Tag

from starwake.models import ALL_LANGUAGES, Period

FULL_NAME_PATTERN = r"[A-Za-z0-9_-]{1,100}/[A-Za-z0-9_.-]{1,100}"
COUNT_PATTERN = r"[0-9]{1,3}(?:,?[0-9]{3}){0,2}"
PERIOD_LABELS = {Period.DAILY: "today", Period.WEEKLY: "this week", Period.MONTHLY: "this month"}
EMPTY_LIST_PATTERN = re.compile(r"don.t have any trending repositories")
PERIOD_STARS_SELECTOR = "span.float-sm-right"


class PageParseError(ValueError):
    """The page is truncated, or its markup is not that of the requested trending list."""


class TrendingRow(NamedTuple):
    rank: int
    full_name: str
    description: str | None
    language: str | None
    stars: int
    forks: int
    period_stars: int


def build_trending_path(period: Period, list_language: str) -> str:
    """Return the page's path. A daily page has no query, which robots.txt could disallow."""
    path = "/trending"
    if list_language != ALL_LANGUAGES:
        path += "/" + quote(list_language.lower().replace(" ", "-"), safe="+")
    return path if period == Period.DAILY else f"{path}?since={period}"


def parse_trending_page(html: str, period: Period, list_language: str) -> list[TrendingRow]:
    """Return the rows of the requested list in page order, or raise PageParseError."""
    if not html.rstrip().endswith("</html>"):
        raise PageParseError("the page is truncated: it does not end with </html>")

    page = BeautifulSoup(html, "lxml")
    articles = page.select("article.Box-row")
    if not articles:
        if any(
            EMPTY_LIST_PATTERN.search(get_text(notice)) for notice in page.select(".blankslate")
        ):
            return []
        raise PageParseError("the page has neither rows nor the empty list notice")

    # GitHub omits the star gain from an occasional row, but never from all of them.
    if not any(article.select_one(PERIOD_STARS_SELECTOR) for article in articles):
        raise PageParseError("no row has a star gain")

    rows = [parse_row(article, rank, period) for rank, article in enumerate(articles, start=1)]
    row_languages = {row.language.lower() for row in rows if row.language}
    if list_language != ALL_LANGUAGES and list_language.lower() not in row_languages:
        raise PageParseError(f"no row has the language {list_language!r}")
    return rows


def parse_row(article: Tag, rank: int, period: Period) -> TrendingRow:
    link = article.select_one(":is(h1, h2, h3) a[href]")
    name_match = re.fullmatch(f"/({FULL_NAME_PATTERN})", str(link["href"])) if link else None
    if name_match is None:
        raise PageParseError(f"row {rank} has no repository link in its heading")

    def parse_count(selector: str, suffix_pattern: str = "") -> int:
        text = select_text(article, selector) or ""
        count_match = re.fullmatch(f"({COUNT_PATTERN}){suffix_pattern}", text)
        if count_match is None:
            raise PageParseError(f"row {rank} has the unexpected count {text!r} at {selector}")
        return int(count_match[1].replace(",", ""))

    period_stars = 0
    if article.select_one(PERIOD_STARS_SELECTOR):
        period_stars = parse_count(PERIOD_STARS_SELECTOR, f" stars? {PERIOD_LABELS[period]}")

    link_selector = f'a[href^="/{name_match[1]}/"]'
    return TrendingRow(
        rank=rank,
        full_name=name_match[1],
        description=select_text(article, "p"),
        language=select_text(article, "[itemprop=programmingLanguage]"),
        stars=parse_count(f'{link_selector}[href$="/stargazers"]'),
        forks=parse_count(f'{link_selector}:is([href$="/forks"], [href*="/network/members"])'),
        period_stars=period_stars,
    )


def get_text(element: Tag) -> str:
    return " ".join(element.get_text().split())


def select_text(parent: Tag, selector: str) -> str | None:
    element = parent.select_one(selector)
    return (get_text(element) or None) if element else None
